import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/index.js';

/** Lays children out horizontally. `gap` names a SPACING step. */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping = false,
  style,
  ...viewProps
}) {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[styles.row, isWrapping && styles.wrapping, layout, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
