import { listLiftProgress } from '@kilomile/domain';
import { Card } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';
import { LiftChart } from '../../progress/components/LiftChart.jsx';

/** `history` has at least one workout, latest first. */
export function ExerciseTrendCard({ history, today, weightUnit }) {
  const { colors } = useTheme();
  const sets = history.flatMap((workout) => workout.sets).reverse();
  const [lift] = listLiftProgress(sets, { today, weightUnit });

  return (
    <Card style={{ backgroundColor: colors.background }}>
      <LiftChart lift={lift} periodId="all" weightUnit={weightUnit} />
    </Card>
  );
}
