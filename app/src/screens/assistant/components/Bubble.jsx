import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../../../theme/index.js';

const TAIL_RADIUS = 6;

export function Bubble({ isOwn = false, ...viewProps }) {
  const { colors } = useTheme();
  const backgroundColor = isOwn ? colors.assistantFill : colors.input;
  return (
    <View
      style={[styles.bubble, isOwn ? styles.own : styles.other, { backgroundColor }]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  other: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL_RADIUS },
});
