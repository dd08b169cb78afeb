import { formatRelativeDay, formatSetList } from '@kilomile/domain';
import { DividedList, EmptyState, ListRow, Skeleton } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useExerciseHistory } from '../../../stores/useExerciseHistory.js';
import { ExerciseTrendCard } from './ExerciseTrendCard.jsx';
import { APPEARANCES_BY_TREND } from './trendAppearance.js';

export function ExerciseHistory({ session, exercise }) {
  const today = useToday();
  const { weightUnit } = useProfile();
  const history = useExerciseHistory(session, exercise.id);

  if (history === null) return <Skeleton hasChart />;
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
    <>
      <ExerciseTrendCard history={history} today={today} weightUnit={weightUnit} />
      <DividedList>
        {history.map(({ sessionId, date, sets, trend }) => (
          <ListRow
            key={sessionId}
            icon={APPEARANCES_BY_TREND[trend]?.icon ?? 'barbell'}
            color={APPEARANCES_BY_TREND[trend]?.color}
            title={formatSetList(sets, { exercise, weightUnit })}
            subtitle={formatRelativeDay(date, today)}
          />
        ))}
      </DividedList>
    </>
  );
}
