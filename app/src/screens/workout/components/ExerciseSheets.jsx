import { getExercise, getSlotCompletion } from '@kilomile/domain';
import { Button, ConfirmSheet, Sheet } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useExercise } from '../../../hooks/useExercise.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { useWorkoutValue } from '../WorkoutContext.js';
import { useUpdateExercisePreference } from '../useUpdateExercisePreference.js';
import { ArrangeSheet } from './ArrangeSheet.jsx';
import { CustomExerciseSheet } from './CustomExerciseSheet.jsx';
import { ExerciseOptions } from './ExerciseOptions.jsx';
import { PlatesSheet } from './PlatesSheet.jsx';
import { SwapSheet } from './SwapSheet.jsx';
import { TechniqueSheet } from './TechniqueSheet.jsx';
import { TextSheet } from './TextSheet.jsx';

/** The sheets of one exercise. `sheetName` names the open one, or is null. */
export function ExerciseSheets({ sheetName, session, slot, slotActions, onShowSheet, onSwap }) {
  const exercise = useExercise(slot.exerciseId);
  const customExercise = useRecord('customExercise', exercise.id);
  const preference = useRecord('exercisePreference', exercise.id);
  const updatePreference = useUpdateExercisePreference(exercise.id);
  // A closed sheet has no use for the count, and would render again for each logged set.
  const loggedCount = useWorkoutValue(({ setLogs }) =>
    sheetName ? getSlotCompletion(slot, setLogs).loggedCount : 0,
  );
  const closeSheet = () => onShowSheet(null);
  const getSheetProps = (name) => ({ isOpen: sheetName === name, onClose: closeSheet });

  // The slot's load and reps were suggested for the previous equipment and unit.
  const [applyExerciseEdit] = useAsyncAction(async (savedExercise) => {
    closeSheet();
    const { id, loadType, repUnit } = savedExercise;
    if (loggedCount > 0 || (loadType === exercise.loadType && repUnit === exercise.repUnit)) return;
    await slotActions.swapSlot({ slot, exercise: getExercise(id, { [id]: savedExercise }) });
  });

  function removeExercise() {
    closeSheet();
    slotActions.removeSlot(slot);
  }

  return (
    <>
      <Sheet {...getSheetProps('options')} title={exercise.name}>
        <ExerciseOptions
          slots={session.exerciseSlots}
          slot={slot}
          exercise={exercise}
          loggedCount={loggedCount}
          slotActions={slotActions}
          onShowSheet={onShowSheet}
        />
      </Sheet>
      <TechniqueSheet
        {...getSheetProps('technique')}
        session={session}
        exercise={exercise}
        footer={
          <Button label="Swap exercise" variant="secondary" onPress={() => onShowSheet('swap')} />
        }
      />
      <SwapSheet
        {...getSheetProps('swap')}
        session={session}
        slot={slot}
        exercise={exercise}
        loggedCount={loggedCount}
        onSwap={onSwap}
      />
      <ArrangeSheet
        {...getSheetProps('arrange')}
        slots={session.exerciseSlots}
        onSave={slotActions.arrangeSlots}
      />
      <TextSheet
        {...getSheetProps('note')}
        title={exercise.name}
        subtitle="Shown every time you do this exercise"
        placeholder="Seat height, grip, a cue that works for you"
        kind="note"
        text={preference?.note ?? null}
        onSave={(note) => updatePreference({ note })}
      />
      <PlatesSheet {...getSheetProps('plates')} />
      <CustomExerciseSheet
        values={sheetName === 'custom' ? customExercise : null}
        onSaved={applyExerciseEdit}
        onClose={closeSheet}
      />
      <ConfirmSheet
        {...getSheetProps('remove')}
        title={`Remove ${exercise.name}?`}
        message="The sets that you logged for it in this workout will be deleted."
        confirmLabel="Remove"
        onConfirm={removeExercise}
      />
    </>
  );
}
