import { StyleSheet } from 'react-native';
import { RADIUS, SIZES, SPACING, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { Icon } from '../base/Icon.jsx';
import { PressableScale } from './PressableScale.jsx';

/** A small option. `role` is 'checkbox', or 'radio' where only one can be chosen. */
export function Chip({ label, isSelected, role = 'checkbox', onPress }) {
  const { colors } = useTheme();

  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.input }]}
    >
      {isSelected && <Icon name="checkmark" size={16} color="onPrimary" />}
      <AppText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
