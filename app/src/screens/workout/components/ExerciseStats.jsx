import { listExerciseStats } from '@kilomile/domain';
import { Card, StatRow } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useExerciseSetLogs } from '../../../stores/useExerciseHistory.js';
import { useTheme } from '../../../theme/index.js';

/** The athlete's best in `exercise`, once they have logged it. */
export function ExerciseStats({ exercise }) {
  const { colors } = useTheme();
  const profile = useProfile();
  const today = useToday();
  const customExercises = useCustomExercises();
  const setLogs = useExerciseSetLogs(exercise.id);
  const stats = listExerciseStats(setLogs, { today, profile, customExercises });
  if (stats.length === 0) return null;

  return (
    <Card style={{ backgroundColor: colors.background }}>
      <StatRow stats={stats} variant="figureSmall" align="left" />
    </Card>
  );
}
