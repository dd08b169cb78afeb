import { formatHistoryTotals, formatHistoryWeek } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, ListCard, Row, SectionLabel } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { EntryRow } from './EntryRow.jsx';

export function HistoryWeek({ week: { startDate, entries, isComplete }, onOpenEntry }) {
  const today = useToday();
  const { distanceUnit } = useProfile();

  return (
    <View style={styles.week}>
      <Row isWrapping justify="space-between" align="baseline">
        <SectionLabel>{formatHistoryWeek(startDate, today)}</SectionLabel>
        <AppText variant="captionStrong" color="textSecondary">
          {isComplete && formatHistoryTotals(entries, distanceUnit)}
        </AppText>
      </Row>
      <ListCard>
        {entries.map((entry) => (
          <EntryRow
            key={`${entry.kind} ${entry.record.id}`}
            entry={entry}
            onPress={() => onOpenEntry(entry)}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: SPACING.md },
});
