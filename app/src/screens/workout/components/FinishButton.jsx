import { getWorkoutCompletion } from '@kilomile/domain';
import { useWorkoutValue } from '../WorkoutContext.js';
import { EndEditingButton } from './EndEditingButton.jsx';

/** Once every set is logged, the button below the exercises appears and becomes the primary one. */
export function FinishButton({ isInHeader = false, onPress }) {
  const isEmpty = useWorkoutValue(({ session }) => session.exerciseSlots.length === 0);
  const isComplete = useWorkoutValue(
    ({ session, setLogs }) => getWorkoutCompletion(session, setLogs).fraction === 1,
  );

  if (!isInHeader)
    return (
      isComplete && <EndEditingButton label="Finish workout" icon="checkmark" onEnd={onPress} />
    );
  return (
    <EndEditingButton
      label="Finish"
      variant={isComplete ? 'secondary' : 'primary'}
      isCompact
      isDisabled={isEmpty}
      onEnd={onPress}
    />
  );
}
