import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../../theme/index.js';

/** Five columns leave no room for more on a narrow phone. */
export const MAX_TABLE_FONT_SCALE = 1.3;
export const LOGGED_TINT_OPACITY = 0.09;

export const setTableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: SPACING.md,
  },
  number: { width: SIZES.touchTarget, paddingLeft: SPACING.lg },
  previous: { flex: 1 },
  load: { width: 70 },
  reps: { width: 52 },
  check: { width: SIZES.touchTarget },
});
