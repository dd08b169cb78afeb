import { formatCount, isMainStep } from '@kilomile/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { GRADIENTS, SPACING, useTheme } from '../../../theme/index.js';

const WALKING_BAR_HEIGHT = 14;
const BAR_HEIGHTS_BY_ZONE = { 1: 20, 2: 40, 3: 56, 4: 70, 5: 84 };
const MAX_SPACED_STEP_COUNT = 24;
// One wide bar would look like a button, so a run of one step is drawn as equal narrow bars.
const SINGLE_STEP_BAR_COUNT = 24;

/** One bar for each step: its width is the duration and its height the zone. */
export function StepChart({ runTarget: { steps, zone, durationMin } }) {
  const { colors } = useTheme();
  const hasSingleStep = steps.length === 1;
  const drawnSteps = hasSingleStep ? Array(SINGLE_STEP_BAR_COUNT).fill(steps[0]) : steps;

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(steps.length, 'step')} in ${durationMin} minutes, up to Zone ${zone}`}
      style={styles.chart}
    >
      <View style={[styles.bars, steps.length > MAX_SPACED_STEP_COUNT && styles.denseBars]}>
        {drawnSteps.map((step, index) => (
          <LinearGradient
            key={index}
            colors={isMainStep(step) ? GRADIENTS.run : [colors.muted, colors.muted]}
            style={[
              styles.bar,
              {
                flex: step.durationSec,
                height: step.zone === null ? WALKING_BAR_HEIGHT : BAR_HEIGHTS_BY_ZONE[step.zone],
              },
            ]}
          />
        ))}
      </View>
      {hasSingleStep && (
        <Row justify="space-between">
          {['Start', 'One even effort', 'Finish'].map((label) => (
            <AppText
              key={label}
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </AppText>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  denseBars: { gap: 1 },
  bar: { borderRadius: 6 },
});
