import { StyleSheet } from 'react-native';
import { RADIUS, SIZES, useTheme } from '../../theme/index.js';
import { Icon } from '../base/Icon.jsx';
import { PressableScale } from './PressableScale.jsx';

/** `label` is read by screen readers. `fill` and `color` name theme colours. */
export function IconButton({
  icon,
  label,
  fill = 'card',
  color = 'text',
  isDisabled = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();

  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
  disabled: { opacity: 0.4 },
});
