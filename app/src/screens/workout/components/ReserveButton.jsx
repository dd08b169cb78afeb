import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/index.js';
import { RADIUS, SIZES, SPACING, useTheme } from '../../../theme/index.js';
import { TableButton } from './TableButton.jsx';
import { MAX_TABLE_FONT_SCALE } from './setTableStyles.js';

const MAX_NUMBER_LENGTH = 2;

export const ReserveButton = memo(function ReserveButton({ value, label, isSelected, onSelect }) {
  const { colors } = useTheme();

  return (
    <TableButton
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(value)}
      style={[styles.button, { backgroundColor: isSelected ? colors.primary : colors.inputBorder }]}
    >
      <AppText
        variant={label.length > MAX_NUMBER_LENGTH ? 'captionStrong' : 'button'}
        color={isSelected ? 'onPrimary' : 'text'}
        align="center"
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      >
        {label}
      </AppText>
    </TableButton>
  );
});

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
  },
});
