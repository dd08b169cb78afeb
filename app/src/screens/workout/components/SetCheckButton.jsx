import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/index.js';
import { RADIUS, SIZES, useTheme } from '../../../theme/index.js';
import { TableButton } from './TableButton.jsx';

const APPEARANCES = {
  unchecked: { fill: 'input', icon: 'checkmark-sharp', color: 'textSecondary' },
  checked: { fill: 'successFill', icon: 'checkmark-sharp', color: 'onSuccessFill' },
  record: { fill: 'runFill', icon: 'trophy', color: 'onRunFill', hint: 'A new record' },
};

export const SetCheckButton = memo(function SetCheckButton({
  label,
  isChecked,
  isRecord,
  onPress,
}) {
  const { colors } = useTheme();
  const checkedAppearance = isRecord ? APPEARANCES.record : APPEARANCES.checked;
  const { fill, icon, color, hint } = isChecked ? checkedAppearance : APPEARANCES.unchecked;

  return (
    <TableButton
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={22} color={color} />
    </TableButton>
  );
});

const styles = StyleSheet.create({
  button: { width: SIZES.touchTarget, alignItems: 'center', borderRadius: RADIUS.input },
});
