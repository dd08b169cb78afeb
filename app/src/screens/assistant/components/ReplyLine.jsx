import { parseListItem } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

/** One line of a reply: a gap, plain text, a list's heading, a list item, or an item with a bar. */
export function ReplyLine({ line }) {
  if (line === '') return <View style={styles.gap} />;

  const item = parseListItem(line);
  if (!item) return <AppText variant={line.endsWith(':') ? 'bodyStrong' : 'body'}>{line}</AppText>;

  const itemText = (
    <AppText style={styles.itemText}>
      {item.label && <AppText color="textSecondary">{item.label}</AppText>}
      <AppText>{item.text}</AppText>
    </AppText>
  );
  if (item.fraction !== null) {
    return (
      <View style={styles.barItem}>
        {itemText}
        <ProgressBar label={item.text} progress={item.fraction} color="assistant" />
      </View>
    );
  }

  return (
    <Row align="flex-start" gap="xs" style={styles.item}>
      <AppText variant="bodyStrong" color="assistant" style={styles.marker}>
        {item.marker}
      </AppText>
      {itemText}
    </Row>
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACING.md },
  item: { marginTop: SPACING.xs },
  barItem: { minWidth: 220, gap: SPACING.xs, marginVertical: SPACING.xs },
  marker: { minWidth: SPACING.lg, flexShrink: 0 },
  itemText: { flexShrink: 1 },
});
