import { formatWeekday } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { Button, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { useSheetState } from '../useSheetState.js';
import { AddSessionSheet } from './AddSessionSheet.jsx';
import { DayLabel } from './DayLabel.jsx';
import { EmptyDayRow } from './EmptyDayRow.jsx';
import { SessionRow } from './SessionRow.jsx';
import { SessionSheets } from './SessionSheets.jsx';

/** A row for each day, and the sheets that change them. `week` is undefined without a plan. */
export function DayList({ days, week, nearbySessions }) {
  const today = useToday();
  const optionsSheet = useSheetState();
  const addSheet = useSheetState();
  const defaultDay = days.find(({ date }) => date === today) ?? days[0];

  return (
    <View style={styles.stack}>
      {days.map(({ date, entries }) => (
        <Row key={date} role="group" aria-label={formatWeekday(date)}>
          <DayLabel date={date} isHighlighted={date === today} />
          <View style={[styles.stack, styles.entries]}>
            {entries.map((entry) => (
              <SessionRow
                key={entry.session.id}
                entry={entry}
                onShowOptions={() => optionsSheet.openSheet(entry.session)}
              />
            ))}
            {entries.length === 0 && (
              <EmptyDayRow
                date={date}
                isRestDay={week !== undefined && date >= week.firstDate}
                onPress={() => addSheet.openSheet(date)}
              />
            )}
          </View>
        </Row>
      ))}
      <Button
        label="Add a lift or run"
        icon="add"
        variant="secondary"
        onPress={() => addSheet.openSheet(defaultDay.date)}
        style={styles.addButton}
      />
      {optionsSheet.value && (
        <SessionSheets
          key={`options ${optionsSheet.sheetKey}`}
          isOpen={optionsSheet.isOpen}
          session={optionsSheet.value}
          onClose={optionsSheet.closeSheet}
        />
      )}
      {addSheet.value && (
        <AddSessionSheet
          key={`add ${addSheet.sheetKey}`}
          isOpen={addSheet.isOpen}
          initialDate={addSheet.value}
          nearbySessions={nearbySessions}
          onClose={addSheet.closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  entries: { flex: 1 },
  addButton: { marginTop: SPACING.xs },
});
