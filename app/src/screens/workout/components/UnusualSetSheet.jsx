import { formatSetWithUnit } from '@kilomile/domain';
import { ConfirmSheet } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { useWorkoutStore } from '../WorkoutContext.js';

export function UnusualSetSheet() {
  const { weightUnit } = useProfile();
  const confirmation = useWorkoutStore((state) => state.unusualSet);
  const shownConfirmation = useRetainedValue(confirmation);
  if (!shownConfirmation) return null;

  const { exercise, set, onAnswer } = shownConfirmation;
  return (
    <ConfirmSheet
      isOpen={confirmation !== null}
      icon="help"
      color="run"
      title={`Is ${formatSetWithUnit(set, { exercise, weightUnit })} right?`}
      subtitle={exercise.name}
      message="That’s far more than we expected. It would count for your records and your next loads."
      confirmLabel="Yes, log it"
      confirmVariant="primary"
      cancelLabel="No, change it"
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(false)}
    />
  );
}
