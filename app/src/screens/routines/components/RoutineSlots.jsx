import {
  MAX_SLOT_COUNT,
  createRoutineSlot,
  findRepRangeError,
  groupSlots,
  swapRoutineSlot,
} from '@kilomile/domain';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, Card, EmptyState, Note, Row } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useServices } from '../../../stores/AppContext.js';
import { ArrangeSheet } from '../../workout/components/ArrangeSheet.jsx';
import { ExerciseGroup } from '../../workout/components/ExerciseGroup.jsx';
import { ExercisePicker } from '../../workout/components/ExercisePicker.jsx';
import { RoutineOverview } from './RoutineOverview.jsx';
import { RoutineSlot } from './RoutineSlot.jsx';

/** The form field of a routine's exercises. */
export function RoutineSlots({ value: slots, onChange }) {
  const { device } = useServices();
  const profile = useProfile();
  const customExercises = useCustomExercises();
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

  const isUnused = ({ id }) => slots.every((slot) => slot.exerciseId !== id);
  const replaceSlot = (slot) =>
    onChange(slots.map((entry) => (entry.id === slot.id ? slot : entry)));

  function addExercises(exercises) {
    const newSlots = exercises
      .filter(isUnused)
      .map((exercise) => createRoutineSlot({ id: device.createId(), exercise, profile }));
    onChange([...slots, ...newSlots].slice(0, MAX_SLOT_COUNT));
    setOpenSlotId(newSlots.length === 1 ? newSlots[0].id : null);
    setSheetName(null);
  }

  function startSwap(slot) {
    setOpenSlotId(slot.id);
    showSheet('swap');
  }

  function swapExercise([exercise]) {
    const slot = slots.find(({ id }) => id === openSlotId);
    if (isUnused(exercise))
      replaceSlot(swapRoutineSlot(slot, { exercise, profile, customExercises }));
    setSheetName(null);
  }

  const renderSlot = (slot, _, group) => (
    <RoutineSlot
      key={slot.id}
      slot={slot}
      hasRest={slot === group.at(-1)}
      isOpen={slot.id === openSlotId || findRepRangeError(slot.repRange) !== null}
      onToggle={() => setOpenSlotId(slot.id === openSlotId ? null : slot.id)}
      onChange={(changes) => replaceSlot({ ...slot, ...changes })}
      onSwap={() => startSwap(slot)}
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
      style={styles.button}
    />
  );
  const pickerProps = { slots, usedLabel: 'In this routine', date: today };

  return (
    <>
      {slots.length > 0 && <RoutineOverview slots={slots} />}
      {groupSlots(slots).map((group) => (
        <ExerciseGroup key={group[0].id} group={group} restSec={group.at(-1).restSec}>
          {group.map(renderSlot)}
        </ExerciseGroup>
      ))}
      {slots.length > 0 ? (
        <Row isWrapping>
          {addButton}
          {slots.length > 1 && (
            <Button
              label="Arrange"
              aria-label="Order and supersets"
              icon="swap-vertical"
              variant="secondary"
              onPress={() => showSheet('arrange')}
              style={styles.button}
            />
          )}
        </Row>
      ) : (
        <Card>
          <EmptyState
            illustration="lift"
            title="What’s in it?"
            message="Pick your exercises, then set their reps and rest."
          >
            {addButton}
          </EmptyState>
        </Card>
      )}
      <Note>We fill in the loads from what you last lifted.</Note>
      <ExercisePicker
        {...getSheetProps('add')}
        {...pickerProps}
        title="Add exercises"
        isMultiple
        onSelect={addExercises}
      />
      <ExercisePicker
        {...getSheetProps('swap')}
        {...pickerProps}
        title="Swap exercise"
        onSelect={swapExercise}
      />
      <ArrangeSheet {...getSheetProps('arrange')} slots={slots} onSave={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
