import { formatCount, formatSetWithUnit, getExercise } from '@kilomile/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Button, DividedList, ListRow, Sheet } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useSetActions, useWorkoutStore } from '../WorkoutContext.js';

/**
 * Ends the correction of a finished workout, and first asks about sets that were typed but not
 * checked. On a screen that `hasBackButton`, going back does the same.
 */
export function StopEditingButton({ hasBackButton, onStop }) {
  const { weightUnit } = useProfile();
  const customExercises = useCustomExercises();
  const { endAllEditing, toggleRow } = useSetActions();
  const selectSlot = useWorkoutStore((state) => state.selectSlot);
  const [unsavedSets, setUnsavedSets] = useState([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function stopOrAsk() {
    const sets = await endAllEditing();
    if (sets.length === 0) return onStop();
    setUnsavedSets(sets);
    setIsSheetOpen(true);
  }

  usePreventRemove(hasBackButton, stopOrAsk);

  async function saveSets() {
    setIsSheetOpen(false);
    for (const { slot, row } of unsavedSets) await toggleRow(slot, row);
    const [refusedSet] = await endAllEditing();
    if (refusedSet) selectSlot(refusedSet.slot.id);
    else onStop();
  }

  function renderSet({ slot, row }) {
    const exercise = getExercise(slot.exerciseId, customExercises);
    return (
      <ListRow
        key={`${slot.id} ${row.setIndex}`}
        title={`${exercise.name}, ${row.name.toLowerCase()}`}
        subtitle={row.error?.message ?? formatSetWithUnit(row, { exercise, weightUnit })}
      />
    );
  }

  const footer = (
    <>
      <Button label={`Save ${formatCount(unsavedSets.length, 'set')}`} onPress={saveSets} />
      <Button label="Don’t save" variant="secondary" onPress={onStop} />
    </>
  );

  return (
    <>
      <Button label="Done" isCompact onPress={stopOrAsk} />
      <Sheet
        isOpen={isSheetOpen}
        icon="checkmark"
        title="Save what you entered?"
        subtitle="Only checked sets are logged"
        footer={footer}
        onClose={() => setIsSheetOpen(false)}
      >
        <DividedList>{unsavedSets.map(renderSet)}</DividedList>
      </Sheet>
    </>
  );
}
