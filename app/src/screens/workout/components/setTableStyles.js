import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../../theme/index.js';

/** Five columns leave no room for more on a narrow phone. */
export const MAX_TABLE_FONT_SCALE = 1.3;

export const setTableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  number: { width: 26 },
  previous: { flex: 1 },
  load: { width: 70 },
  reps: { width: 52 },
  check: { width: SIZES.touchTarget },
});
