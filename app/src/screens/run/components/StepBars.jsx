import { SEC_PER_MIN, formatCount, sumStepsSec } from '@kilomile/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme/index.js';
import { getZoneColor } from '../runAppearance.js';

const WALKING_HEIGHT_SHARE = 0.2;
const HEIGHT_SHARES_BY_ZONE = { 1: 0.28, 2: 0.42, 3: 0.62, 4: 0.82, 5: 1 };
// A chart without hard steps is lower, but not as low as its zone alone would make it.
const MIN_TOP_SHARE = 0.62;
const MAX_SPACED_STEP_COUNT = 16;
// A stride is drawn wider than its 20 seconds, unless so many bars would not fit.
const MIN_BAR_WIDTH = 4;
const MAX_WIDENED_STEP_COUNT = 48;

function getHeightShare({ zone }) {
  return HEIGHT_SHARES_BY_ZONE[zone] ?? WALKING_HEIGHT_SHARE;
}

function describeSteps(steps, currentIndex) {
  if (currentIndex !== undefined)
    return `${Math.min(currentIndex, steps.length)} of ${steps.length} steps done`;
  const topZone = Math.max(...steps.map(({ zone }) => zone ?? 1));
  const durationMin = Math.round(sumStepsSec(steps) / SEC_PER_MIN);
  return `${formatCount(steps.length, 'step')} in ${durationMin} minutes, up to Zone ${topZone}`;
}

/**
 * One bar for each step: its width is the duration, and its height and colour the zone. During a
 * run, the step at `currentIndex` is outlined and later ones are faint.
 */
export const StepBars = memo(function StepBars({ steps, height, currentIndex }) {
  const { colors } = useTheme();
  const topShare = Math.max(MIN_TOP_SHARE, ...steps.map(getHeightShare));

  return (
    <View
      accessible
      role="img"
      aria-label={describeSteps(steps, currentIndex)}
      style={[styles.bars, steps.length > MAX_SPACED_STEP_COUNT && styles.denseBars]}
    >
      {steps.map((step, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              flex: step.durationSec,
              minWidth: steps.length > MAX_WIDENED_STEP_COUNT ? 0 : MIN_BAR_WIDTH,
              height: (height * getHeightShare(step)) / topShare,
              backgroundColor: colors[getZoneColor(step.zone)],
            },
            index === currentIndex && { boxShadow: `0 0 0 2px ${colors.text}`, zIndex: 1 },
            index > currentIndex && styles.laterBar,
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  denseBars: { gap: 1.5 },
  bar: { borderRadius: 6 },
  laterBar: { opacity: 0.28 },
});
