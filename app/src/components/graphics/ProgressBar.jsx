import { clampNumber } from '@kilomile/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS, useTheme } from '../../theme/index.js';
import { useAnimatedProgress } from './useAnimatedProgress.js';

export const ProgressBar = memo(function ProgressBar({
  label,
  progress,
  color = 'primary',
  trackColor = 'track',
  height = 6,
  style,
}) {
  const { colors } = useTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampNumber(progress, 0, 1) * 100)}
      style={[styles.track, { height, backgroundColor: colors[trackColor] }, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
});

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round },
});
