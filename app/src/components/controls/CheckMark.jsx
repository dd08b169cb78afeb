import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { RADIUS, useTheme } from '../../theme/index.js';
import { Icon } from '../base/Icon.jsx';

const CONTENT_COLORS = { primary: 'onPrimary', successFill: 'onSuccessFill' };
const SPRING = { damping: 16, stiffness: 320, mass: 0.8 };

/** The round mark of a checkbox or radio. Its pressable parent carries the role and label. */
export function CheckMark({ isChecked, fill = 'primary', size = 24 }) {
  const { colors, iconScale } = useTheme();
  const dimensions = { width: size * iconScale, height: size * iconScale };
  const scale = useSharedValue(Number(isChecked));
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(isChecked ? withSpring(1, SPRING) : 0);
  }, [isChecked, scale]);

  if (!isChecked) {
    return (
      <View
        style={[styles.circle, styles.outline, dimensions, { borderColor: colors.textSecondary }]}
      />
    );
  }
  return (
    <Animated.View
      style={[styles.circle, dimensions, { backgroundColor: colors[fill] }, scaleStyle]}
    >
      <Icon name="checkmark-sharp" size={size * 0.68} color={CONTENT_COLORS[fill]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  outline: { borderWidth: 1.5 },
});
