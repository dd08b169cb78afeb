import { StyleSheet } from 'react-native';
import { Pill, PressableScale } from '../../../components/index.js';
import { SIZES, SPACING, useTheme } from '../../../theme/index.js';

/** A compact radio button, or a plain button without `isSelected`. */
export function OptionPill({ label, isSelected, onPress }) {
  const { colors } = useTheme();
  const borderColor = isSelected ? colors.lift : colors.transparent;

  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Pill
        label={label}
        color={isSelected ? 'lift' : 'textSecondary'}
        style={[styles.pill, { borderColor }]}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pill: { paddingHorizontal: SPACING.sm, borderWidth: 1 },
});
