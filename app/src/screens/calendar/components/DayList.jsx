import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { useActivities } from '../../activities/useActivities.js';
import { useActivitySheet } from '../../activities/useActivitySheet.jsx';
import { useSheetState } from '../useSheetState.js';
import { AddTrainingSheets } from './AddTrainingSheets.jsx';
import { DayRow } from './DayRow.jsx';
import { SessionSheets } from './SessionSheets.jsx';

/** A row for each day, and the sheets that change them. `week` is undefined without a plan. */
export function DayList({ days, week, nearbySessions }) {
  const today = useToday();
  const optionsSheet = useSheetState();
  const addSheet = useSheetState();
  const defaultDay = days.find(({ date }) => date === today) ?? days[0];
  const activities = useActivities(days[0].date, days.at(-1).date);
  const { activitySheet, openActivity } = useActivitySheet();

  return (
    <View style={styles.stack}>
      {days.map((day) => (
        <DayRow
          key={day.date}
          day={day}
          activities={activities.filter(({ date }) => date === day.date)}
          isRestDay={week !== undefined && day.date >= week.firstDate}
          onShowOptions={optionsSheet.openSheet}
          onOpenActivity={openActivity}
          onAdd={() => addSheet.openSheet(day.date)}
        />
      ))}
      <Button
        label="Add a lift, run or activity"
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
        <AddTrainingSheets
          key={`add ${addSheet.sheetKey}`}
          isOpen={addSheet.isOpen}
          initialDate={addSheet.value}
          nearbySessions={nearbySessions}

          onClose={addSheet.closeSheet}
        />
      )}
      {activitySheet}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },

  addButton: { marginTop: SPACING.xs },
});
