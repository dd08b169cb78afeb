import { describeCurrentStep } from '@kilomile/domain';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText, ProgressBar } from '../../../components/index.js';
import { RADIUS, SCREEN_MARGIN, SPACING, useTheme } from '../../../theme/index.js';
import { StepBars } from '../../run/components/StepBars.jsx';

const FONT_SIZE = 136;
const COMPACT_FONT_SIZE = 104;
// Both are multiples of the font size, for the figure font.
const CHARACTER_WIDTH = 0.5;
const LINE_HEIGHT = 1.2;

/** The current step, what is left of it, and its position among all. Outside a step, `color` is null. */
export function StepReadout({ openRun, status, color, isDimmed, isCompact }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { label, value, caption } = describeCurrentStep(openRun, status);
  const steps = openRun.session?.runTarget.steps ?? [];
  const fontSize = Math.min(
    isCompact ? COMPACT_FONT_SIZE : FONT_SIZE,
    (width - 2 * SCREEN_MARGIN) / (value.length * CHARACTER_WIDTH),
  );

  return (
    <View style={styles.readout}>
      <View accessible role="timer" style={styles.texts}>
        <View style={[styles.badge, color && { backgroundColor: colors[color] }]}>
          <AppText
            variant={isCompact ? 'heading' : 'subtitle'}
            color={color ? 'onRunFill' : 'text'}
            align="center"
            maxFontSizeMultiplier={1.25}
          >
            {label}
          </AppText>
        </View>
        <AppText
          variant="display"
          color={isDimmed ? 'textSecondary' : 'text'}
          maxFontSizeMultiplier={1}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
        >
          {value}
        </AppText>
        <AppText variant="heading" align="center" maxFontSizeMultiplier={1.25}>
          {caption}
        </AppText>
      </View>
      {steps.length > 1 && (
        <StepBars
          steps={steps}
          height={isCompact ? 34 : 46}
          currentIndex={status.phase === 'ready' ? undefined : status.stepIndex}
        />
      )}
      {steps.length === 1 && color && (
        <ProgressBar
          label="Run progress"
          progress={status.step.progress}
          color={color}
          height={14}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.xs },
  texts: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  badge: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, borderRadius: RADIUS.card },
});
