import { listExerciseStats } from '@kilomile/domain';
import { Card, StatRow } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useHistoryQuery } from '../../../stores/useHistoryQuery.js';
import { useTheme } from '../../../theme/index.js';
import { selectBestSetsNowAndBefore } from '../../../stores/exerciseSets.js';

/** The athlete's best in `exercise`, once they have logged it. */
export function ExerciseStats({ exercise }) {
  const { colors } = useTheme();
  const profile = useProfile();
  const today = useToday();
  const { result } = useHistoryQuery(selectBestSetsNowAndBefore, {
    exerciseId: exercise.id,
    today,
  });
  const stats = result ? listExerciseStats(result, { exercise, profile }) : [];
  if (stats.length === 0) return null;

  return (
    <Card style={{ backgroundColor: colors.background }}>
      <StatRow stats={stats} variant="figureSmall" align="left" />
    </Card>
  );
}
