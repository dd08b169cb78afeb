import { describeCurrentStep } from '@kilomile/domain';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText, ProgressBar } from '../../../components/index.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { StepBars } from '../../run/components/StepBars.jsx';
import { getZoneColors } from '../../run/runAppearance.js';

const FONT_SIZE = 128;
const COMPACT_FONT_SIZE = 96;
// Both are multiples of the font size, for the figure font.
const CHARACTER_WIDTH = 0.5;
const LINE_HEIGHT = 1.2;

/** The current step, what is left of it, and its place among all the steps. */
export function StepReadout({ openRun, status, isDimmed, isCompact }) {
  const { width } = useWindowDimensions();
  const { label, value, caption } = describeCurrentStep(openRun, status);
  const steps = openRun.session?.runTarget.steps ?? [];
  const zoneColors = status.step && getZoneColors(steps[status.stepIndex].zone);
  const fontSize = Math.min(
    isCompact ? COMPACT_FONT_SIZE : FONT_SIZE,
    (width - 2 * SCREEN_MARGIN) / (value.length * CHARACTER_WIDTH),
  );

  return (
    <View style={styles.readout}>
      <View accessible role="timer">
        <AppText
          variant="bodyStrong"
          color={zoneColors?.text ?? 'run'}
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
        </AppText>
        <AppText
          variant="display"
          color={isDimmed ? 'textSecondary' : 'text'}
          align="center"
          maxFontSizeMultiplier={1}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
        >
          {value}
        </AppText>
        <AppText color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
          {caption}
        </AppText>
      </View>
      {steps.length > 1 && (
        <StepBars steps={steps} height={isCompact ? 34 : 46} currentIndex={status.stepIndex} />
      )}
      {steps.length === 1 && status.step && (
        <ProgressBar
          label="Share done"
          progress={status.step.progress}
          color={zoneColors.fill}
          height={14}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  label: { letterSpacing: 1, textTransform: 'uppercase' },
});
