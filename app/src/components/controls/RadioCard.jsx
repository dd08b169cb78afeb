import { StyleSheet } from 'react-native';
import { RADIUS, useTheme } from '../../theme/index.js';
import { PressableScale } from './PressableScale.jsx';

/** The surface of a large radio option, outlined while it is selected. */
export function RadioCard({ isSelected, onPress, style, children }) {
  const { colors, shadows } = useTheme();
  const surface = {
    backgroundColor: colors.card,
    borderColor: isSelected ? colors.primary : colors.border,
    boxShadow: shadows.card,
  };

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, surface, style]}
    >
      {children}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 2 },
});
