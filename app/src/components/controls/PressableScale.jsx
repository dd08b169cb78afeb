import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

/** The base of everything that can be tapped. */
export function PressableScale({ role = 'button', style, ...pressableProps }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: 70 }))}
      onPressOut={() => scale.set(withTiming(1, { duration: 140 }))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
