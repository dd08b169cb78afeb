import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

const LIST_ITEM = /^(•|\d\.) ([^:]+: )?(.+)/;

/** One line of a reply: a gap, a list item, the heading of a list, or plain text. */
export function ReplyLine({ line }) {
  if (line === '') return <View style={styles.gap} />;

  const [, marker, itemLabel, itemText] = line.match(LIST_ITEM) ?? [];
  if (!marker)
    return <AppText variant={line.endsWith(':') ? 'bodyStrong' : 'body'}>{line}</AppText>;

  return (
    <Row align="flex-start" gap="xs" style={styles.item}>
      <AppText variant="bodyStrong" color="assistant" style={styles.marker}>
        {marker}
      </AppText>
      <AppText style={styles.itemText}>
        {itemLabel && <AppText color="textSecondary">{itemLabel}</AppText>}
        {itemText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACING.md },
  item: { marginTop: SPACING.xs },
  marker: { minWidth: SPACING.lg, flexShrink: 0 },
  itemText: { flexShrink: 1 },
});
