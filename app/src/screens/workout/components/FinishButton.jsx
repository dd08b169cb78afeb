import { getWorkoutCompletion } from '@kilomile/domain';
import { Button } from '../../../components/index.js';
import { useWorkoutValue } from '../WorkoutContext.js';

/** Appears below the exercises once every set is logged. */
export function FinishButton({ onPress }) {
  const isComplete = useWorkoutValue(
    ({ session, setLogs }) => getWorkoutCompletion(session, setLogs).fraction === 1,
  );
  return isComplete && <Button label="Finish workout" icon="checkmark" onPress={onPress} />;
}
