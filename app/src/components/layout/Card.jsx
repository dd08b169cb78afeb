import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../theme/index.js';

/** `isFlush` removes the padding, for content that reaches the card's edges. */
export function Card({ isFlush = false, style, ...viewProps }) {
  const { colors, shadows } = useTheme();
  const surface = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    boxShadow: shadows.card,
  };

  return (
    <View
      style={[styles.card, isFlush ? styles.flush : styles.padded, surface, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1 },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  flush: { overflow: 'hidden' },
});
