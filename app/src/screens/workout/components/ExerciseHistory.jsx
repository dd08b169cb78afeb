import { formatRelativeDay, formatSetList } from '@kilomile/domain';
import { DividedList, EmptyState, ListRow, Skeleton } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useExerciseHistory } from '../../../stores/useExerciseHistory.js';

export function ExerciseHistory({ session, exercise }) {
  const today = useToday();
  const { weightUnit } = useProfile();
  const history = useExerciseHistory(session, exercise.id);

  if (history === null) return <Skeleton height={180} />;
  if (history.length === 0) {
    return (
      <EmptyState
        illustration="chart"
        title="No history yet"
        message="Log this exercise, and your sets will be here next time."
      />
    );
  }
  return (
    <DividedList>
      {history.map(({ sessionId, date, sets }) => (
        <ListRow
          key={sessionId}
          icon="calendar-clear"
          title={formatSetList(sets, { exercise, weightUnit })}
          subtitle={formatRelativeDay(date, today)}
        />
      ))}
    </DividedList>
  );
}
