import { Pressable, StyleSheet } from 'react-native';
import { SIZES } from '../../../theme/index.js';

/** A button of the set table. It dims when pressed, which is far cheaper to render than `PressableScale`. */
export function TableButton({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.button, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
