import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText, Icon } from '../../../components/index.js';
import { useServices } from '../../../stores/AppContext.js';
import { PULSE_INTENSITY, RADIUS, SPACING, createTint, useTheme } from '../../../theme/index.js';

const HOLD_DURATION_MS = 1000;
// The fill shows how much longer to hold, so it also moves under Reduce Motion.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** A button that a pocket or a stray tap cannot trigger. A screen reader activates it as usual. */
export function HoldButton({ label, icon, onHold, style }) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  function completeHold() {
    haptics.playPulse(PULSE_INTENSITY.timer);
    onHold();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={completeHold}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={completeHold}
      onPressIn={() => progress.set(withTiming(1, FILL_TIMING))}
      onPressOut={() => progress.set(withTiming(0))}
      style={[styles.button, { backgroundColor: colors.input }, style]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.fill,
          { backgroundColor: createTint(colors.runFill, 0.4) },
          fillStyle,
        ]}
      />
      {icon && <Icon name={icon} size={18} />}
      <AppText variant="button" align="center" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  fill: { transformOrigin: 'left' },
  label: { flexShrink: 1 },
});
