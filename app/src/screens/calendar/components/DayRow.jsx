import { describeSessionOrder, formatWeekday } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { Card, Note, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { ActivityRow } from '../../activities/components/ActivityRow.jsx';
import { DayLabel } from './DayLabel.jsx';
import { EmptyDayRow } from './EmptyDayRow.jsx';
import { SessionRow } from './SessionRow.jsx';

const ENTRY_HEIGHT = 66;

export function DayRow({
  day: { date, entries },
  activities,
  isRestDay,
  onShowOptions,
  onOpenActivity,
  onAdd,
}) {
  const today = useToday();
  const orderAdvice = date >= today && describeSessionOrder(entries.map(({ session }) => session));

  return (
    <Row role="group" aria-label={formatWeekday(date)}>
      <View style={styles.date}>
        <DayLabel date={date} isHighlighted={date === today} />
      </View>
      <View style={styles.entries}>
        {entries.map((entry) => (
          <SessionRow
            key={entry.session.id}
            entry={entry}
            onShowOptions={() => onShowOptions(entry.session)}
          />
        ))}
        {orderAdvice && <Note icon="time-outline">{orderAdvice}</Note>}
        {activities.map((activity) => (
          <Card key={activity.id} isFlush style={styles.activity}>
            <ActivityRow activity={activity} onPress={() => onOpenActivity(activity)} />
          </Card>
        ))}
        {entries.length + activities.length === 0 && (
          <EmptyDayRow date={date} isRestDay={isRestDay} onPress={onAdd} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Beside the first entry, which otherwise reads as part of the previous day.
  date: { alignSelf: 'stretch', maxHeight: ENTRY_HEIGHT, justifyContent: 'center' },
  entries: { flex: 1, gap: SPACING.sm },
  activity: { paddingHorizontal: SPACING.md, borderRadius: 18 },
});
