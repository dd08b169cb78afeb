import {
  describeExerciseEquipment,
  findExercise,
  formatCount,
  getMinSetCount,
  getSlotCompletion,
} from '@kilomile/domain';
import { ConfirmSheet, Sheet } from '../../../components/index.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { useUpdateExercisePreference } from '../useUpdateExercisePreference.js';
import { ExerciseOptions } from './ExerciseOptions.jsx';
import { NoteSheet } from './NoteSheet.jsx';
import { SwapOptions } from './SwapOptions.jsx';
import { TechniqueSections } from './TechniqueSections.jsx';

/** The sheets of one exercise. `sheetName` names the open one, or is null. */
export function ExerciseSheets({
  sheetName,
  session,
  slot,
  setLogs,
  onShowSheet,
  onSaveSlot,
  onSwap,
  onRemove,
}) {
  const exercise = findExercise(slot.exerciseId);
  const preference = useRecord('exercisePreference', exercise.id);
  const updatePreference = useUpdateExercisePreference(exercise.id);
  const { loggedCount } = getSlotCompletion(slot, setLogs);
  const getSheetProps = (name) => ({
    isOpen: sheetName === name,
    onClose: () => onShowSheet(null),
  });

  function removeExercise() {
    onShowSheet(null);
    onRemove(slot);
  }

  return (
    <>
      <Sheet {...getSheetProps('options')} title={exercise.name}>
        <ExerciseOptions
          slot={slot}
          preference={preference}
          minSetCount={getMinSetCount(slot, setLogs)}
          onSetCountChange={(sets) => onSaveSlot({ ...slot, sets })}
          onRestChange={(restSec) => updatePreference({ restSec })}
          onShowSheet={onShowSheet}
          onRemove={loggedCount > 0 ? () => onShowSheet('remove') : removeExercise}
        />
      </Sheet>
      <Sheet
        {...getSheetProps('technique')}
        icon="barbell"
        title={exercise.name}
        subtitle={describeExerciseEquipment(exercise)}
        isTall
      >
        <TechniqueSections session={session} exercise={exercise} />
      </Sheet>
      <Sheet
        {...getSheetProps('swap')}
        icon="swap-horizontal"
        title={`Swap ${exercise.name}`}
        subtitle="Similar moves for your equipment"
        isTall
        isScrollable={false}
      >
        <SwapOptions
          session={session}
          slot={slot}
          hasLogs={loggedCount > 0}
          isDisabled={sheetName !== 'swap'}
          onSwap={onSwap}
        />
      </Sheet>
      <NoteSheet
        {...getSheetProps('note')}
        title={exercise.name}
        subtitle="Shown every time you do this exercise"
        placeholder="Seat height, grip, a cue that works for you"
        note={preference?.note ?? null}
        onSave={(note) => updatePreference({ note })}
      />
      <ConfirmSheet
        {...getSheetProps('remove')}
        title={`Remove ${exercise.name}?`}
        message={`The ${formatCount(loggedCount, 'set')} you logged for it in this workout will be deleted.`}
        confirmLabel="Remove"
        onConfirm={removeExercise}
      />
    </>
  );
}
