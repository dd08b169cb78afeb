import { formatCount, formatSetWithUnit, getExercise } from '@kilomile/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Button, DividedList, ListRow, Sheet } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useSetActions, useWorkoutStore } from '../WorkoutContext.js';

/**
 * Finish or Done. Before it calls `onEnd`, it asks about sets that were typed but not checked. With
 * `interceptsBack`, going back does the same. Its other props are those of Button.
 */
export function EndEditingButton({ interceptsBack = false, onEnd, ...buttonProps }) {
  const { weightUnit } = useProfile();
  const customExercises = useCustomExercises();
  const { endAllEditing, toggleRow } = useSetActions();
  const selectSlot = useWorkoutStore((state) => state.selectSlot);
  const [unsavedSets, setUnsavedSets] = useState([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function endEditing() {
    const sets = await endAllEditing();
    if (sets.length === 0) return onEnd();
    setUnsavedSets(sets);
    setIsSheetOpen(true);
  }

  usePreventRemove(interceptsBack, endEditing);

  async function saveSets() {
    setIsSheetOpen(false);
    for (const { slot, row } of unsavedSets) await toggleRow(slot, row);
    const [invalidSet] = await endAllEditing();
    if (invalidSet) selectSlot(invalidSet.slot.id);
    else onEnd();
  }

  function discardSets() {
    setIsSheetOpen(false);
    onEnd();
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
      <Button label="Don’t save" variant="secondary" onPress={discardSets} />
    </>
  );

  return (
    <>
      <Button {...buttonProps} onPress={endEditing} />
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
