import { formatRelativeDay, formatSetList, listExerciseHistoryStats } from '@kilomile/domain';
import {
  Card,
  DividedList,
  EmptyState,
  ListRow,
  Skeleton,
  StatRow,
} from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useExerciseHistory } from '../../../stores/useExerciseHistory.js';
import { useTheme } from '../../../theme/index.js';
import { APPEARANCES_BY_TREND } from './trendAppearance.js';

export function ExerciseHistory({ session, exercise }) {
  const { colors } = useTheme();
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
    <>
      <Card style={{ backgroundColor: colors.background }}>
        <StatRow stats={listExerciseHistoryStats(history, { exercise, weightUnit })} />
      </Card>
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
