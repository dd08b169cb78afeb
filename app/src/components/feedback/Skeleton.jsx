import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, useTheme } from '../../theme/index.js';

/** A pulsing block in the place of a card that is loading. */
export function Skeleton({ height }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ height, borderRadius: RADIUS.card, backgroundColor: colors.input }, opacityStyle]}
    />
  );
}
