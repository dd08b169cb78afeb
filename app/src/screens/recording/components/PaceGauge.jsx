import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText, useAnimatedProgress } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';

const MARKER_SIZE = 24;

/** The target as the middle third of a bar, with a marker at the current pace. */
export function PaceGauge({ gauge: { slowLabel, fastLabel, position } }) {
  const { colors } = useTheme();
  const animatedPosition = useAnimatedProgress(position ?? 0.5);
  const positionStyle = useAnimatedStyle(() => ({ left: `${animatedPosition.get() * 100}%` }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Target pace ${fastLabel} to ${slowLabel}`}
      style={styles.gauge}
    >
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        <View style={[styles.target, { backgroundColor: colors.zone3 }]} />
        {position !== null && (
          <Animated.View
            style={[
              styles.marker,
              { backgroundColor: colors.text, borderColor: colors.card },
              positionStyle,
            ]}
          />
        )}
      </View>
      <View style={styles.labels}>
        {[slowLabel, fastLabel].map((label) => (
          <AppText
            key={label}
            variant="bodyStrong"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.label}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: SPACING.sm },
  track: { height: 10, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  target: { width: '33.3%', height: '100%', borderRadius: RADIUS.round },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADIUS.round,
  },
  labels: { flexDirection: 'row', justifyContent: 'center' },
  label: { width: '33.3%' },
});
