import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/index.js';
import { RADIUS, SIZES, useTheme } from '../../../theme/index.js';
import { TableButton } from './TableButton.jsx';

export const SetCheckButton = memo(function SetCheckButton({ label, isChecked, onPress }) {
  const { colors } = useTheme();

  return (
    <TableButton
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.button, { backgroundColor: isChecked ? colors.successFill : colors.input }]}
    >
      <Icon
        name="checkmark-sharp"
        size={22}
        color={isChecked ? 'onSuccessFill' : 'textSecondary'}
      />
    </TableButton>
  );
});

const styles = StyleSheet.create({
  button: { width: SIZES.touchTarget, alignItems: 'center', borderRadius: RADIUS.input },
});
