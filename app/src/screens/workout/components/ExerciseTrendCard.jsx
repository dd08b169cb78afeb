import { listLiftProgress } from '@kilomile/domain';
import { Card } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useTheme } from '../../../theme/index.js';
import { LiftChart } from '../../progress/components/LiftChart.jsx';

/** `history` has at least one workout, latest first. */
export function ExerciseTrendCard({ history, today, weightUnit }) {
  const { colors } = useTheme();
  const profile = useProfile();
  const customExercises = useCustomExercises();
  const sets = history.flatMap((workout) => workout.sets).reverse();
  const [lift] = listLiftProgress(sets, { today, profile, customExercises });
  if (!lift) return null;

  return (
    <Card style={{ backgroundColor: colors.background }}>
      <LiftChart lift={lift} periodId="all" weightUnit={weightUnit} />
    </Card>
  );
}
