import { ZONE_DESCRIPTIONS, formatCount, isMainStep } from '@kilomile/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { GRADIENTS, useTheme } from '../../../theme/index.js';

const WALKING_BAR_HEIGHT = 14;
const BAR_HEIGHTS_BY_ZONE = { 1: 20, 2: 40, 3: 56, 4: 70, 5: 84 };
const MAX_SPACED_STEP_COUNT = 24;

/** One bar for each step: its width is the duration and its height the zone. */
export function StepChart({ runTarget: { steps, zone, durationMin } }) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(steps.length, 'step')} in ${durationMin} minutes, up to Zone ${zone}`}
      style={[styles.chart, steps.length > MAX_SPACED_STEP_COUNT && styles.denseChart]}
    >
      {steps.map((step, index) => (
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
        >
          {steps.length === 1 && (
            <AppText variant="captionStrong" color="onRunFill" maxFontSizeMultiplier={1.4}>
              {`Zone ${zone} · ${ZONE_DESCRIPTIONS[zone].name} all the way`}
            </AppText>
          )}
        </LinearGradient>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  denseChart: { gap: 1 },
  bar: { alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
});
