import { formatCount, getExercise, isLift, summarizeSlot } from '@kilomile/domain';
import { AppText, DividedList, ExerciseTile, ListRow } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';

const SHOWN_SLOT_COUNT = 3;

export function FirstWorkoutList({ firstWeek }) {
  const profile = useProfile();
  const customExercises = useCustomExercises();
  const { exerciseSlots } = firstWeek.sessions.find(isLift);
  const hiddenCount = exerciseSlots.length - SHOWN_SLOT_COUNT;

  return (
    <>
      <DividedList>
        {exerciseSlots.slice(0, SHOWN_SLOT_COUNT).map((slot) => {
          const exercise = getExercise(slot.exerciseId, customExercises);
          return (
            <ListRow
              key={slot.id}
              accessible
              leading={<ExerciseTile exercise={exercise} />}
              title={exercise.name}
              subtitle={summarizeSlot(slot, profile, customExercises)}
            />
          );
        })}
      </DividedList>
      {hiddenCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {`And ${formatCount(hiddenCount, 'more exercise')}, chosen for your equipment and time.`}
        </AppText>
      )}
    </>
  );
}
