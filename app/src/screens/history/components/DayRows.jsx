import { formatCount } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import {
  DividedList,
  HistoryErrorState,
  ListRow,
  Note,
  Skeleton,
} from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useDayHistory } from '../../../stores/useHistory.js';
import { EntryRow } from './EntryRow.jsx';

export function DayRows({ date, onOpenEntry }) {
  const navigation = useNavigation();
  const today = useToday();
  const { result, error, retryQuery } = useDayHistory(date);
  if (error) return <HistoryErrorState error={error} onRetry={retryQuery} />;
  if (!result) return <Skeleton rowCount={2} />;

  const { entries, mealCount, hasRecoveryCheck } = result;
  // Without a `date`, Nutrition follows today into the next day.
  const params = { view: 'day', date: date === today ? undefined : date };

  return (
    <>
      {entries.length === 0 && !hasRecoveryCheck && <Note>No training logged on this day.</Note>}
      <DividedList>
        {entries.map((entry) => (
          <EntryRow
            key={`${entry.kind} ${entry.record.id}`}
            entry={entry}
            onPress={() => onOpenEntry(entry)}
          />
        ))}
        {hasRecoveryCheck && (
          <ListRow icon="moon" color="assistant" title="Rest day" subtitle="Recovery check done" />
        )}
        <ListRow
          icon="restaurant"
          color="success"
          title="Meals"
          subtitle={mealCount > 0 ? `${formatCount(mealCount, 'meal')} logged` : 'None logged'}
          onPress={() => navigation.popTo('Tabs', { screen: 'Nutrition', params })}
        />
      </DividedList>
    </>
  );
}
