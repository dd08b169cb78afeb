import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/index.js';

/** The line where scrolling content passes under a header or a footer. It takes no height. */
export function ScrollEdge() {
  const { colors } = useTheme();
  return <View style={[styles.edge, { backgroundColor: colors.muted }]} />;
}

const styles = StyleSheet.create({
  edge: { height: 1, marginTop: -1, opacity: 0.6 },
});
