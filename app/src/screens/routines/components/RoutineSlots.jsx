import { MAX_SLOT_COUNT, createRoutineSlot, findRepRangeError, groupSlots } from '@kilomile/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button, Card, EmptyState, Note } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useServices } from '../../../stores/AppContext.js';
import { ArrangeSheet } from '../../workout/components/ArrangeSheet.jsx';
import { ExerciseGroup } from '../../workout/components/ExerciseGroup.jsx';
import { ExercisePicker } from '../../workout/components/ExercisePicker.jsx';
import { RoutineSlot } from './RoutineSlot.jsx';

/** The form field of a routine's exercises. */
export function RoutineSlots({ value: slots, onChange }) {
  const { device } = useServices();
  const profile = useProfile();
  const today = useToday();
  const [openSlotId, setOpenSlotId] = useState(null);
  const [sheetName, setSheetName] = useState(null);
  const getSheetProps = (name) => ({
    isOpen: sheetName === name,
    onClose: () => setSheetName(null),
  });

  function showSheet(name) {
    Keyboard.dismiss();
    setSheetName(name);
  }

  function addExercise(exercise) {
    const usedSlot = slots.find((slot) => slot.exerciseId === exercise.id);
    const slot = usedSlot ?? createRoutineSlot({ id: device.createId(), exercise, profile });
    if (!usedSlot) onChange([...slots, slot]);
    setOpenSlotId(slot.id);
    setSheetName(null);
  }

  const renderSlot = (slot, _, group) => (
    <RoutineSlot
      key={slot.id}
      slot={slot}
      hasRest={slot === group.at(-1)}
      isOpen={slot.id === openSlotId || findRepRangeError(slot.repRange) !== null}
      onToggle={() => setOpenSlotId(slot.id === openSlotId ? null : slot.id)}
      onChange={(changes) =>
        onChange(slots.map((entry) => (entry === slot ? { ...slot, ...changes } : entry)))
      }
      onRemove={() => onChange(slots.filter((entry) => entry !== slot))}
    />
  );
  const addButton = (
    <Button
      label="Add exercise"
      icon="add"
      variant="secondary"
      isDisabled={slots.length === MAX_SLOT_COUNT}
      onPress={() => showSheet('add')}
    />
  );

  return (
    <>
      {groupSlots(slots).map((group) => (
        <ExerciseGroup key={group[0].id} group={group} restSec={group.at(-1).restSec}>
          {group.map(renderSlot)}
        </ExerciseGroup>
      ))}
      {slots.length > 0 ? (
        addButton
      ) : (
        <Card>
          <EmptyState
            illustration="lift"
            title="What’s in it?"
            message="Add the exercises in the order that you do them."
          >
            {addButton}
          </EmptyState>
        </Card>
      )}
      {slots.length > 1 && (
        <Button
          label="Order and supersets"
          icon="swap-vertical"
          variant="secondary"
          onPress={() => showSheet('arrange')}
        />
      )}
      <Note>Loads follow what you last lifted, so there are none to keep up to date here.</Note>
      <ExercisePicker
        {...getSheetProps('add')}
        title="Add an exercise"
        slots={slots}
        usedLabel="In this routine"
        date={today}
        onSelect={addExercise}
      />
      <ArrangeSheet {...getSheetProps('arrange')} slots={slots} onSave={onChange} />
    </>
  );
}
