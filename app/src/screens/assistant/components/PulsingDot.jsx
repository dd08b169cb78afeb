import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, useTheme } from '../../../theme/index.js';

export function PulsingDot({ color, delayMs = 0 }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: 500 }), -1, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, { backgroundColor: colors[color] }, opacityStyle]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
});
