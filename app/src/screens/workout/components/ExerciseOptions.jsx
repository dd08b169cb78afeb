import { MAX_SET_COUNT, getRestSec, isLinkedToNext, toggleSupersetLink } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { Button, DividedList, ListRow, Row, Stepper } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { useSetActions } from '../WorkoutContext.js';
import { useUpdateExercisePreference } from '../useUpdateExercisePreference.js';
import { RestStepper } from './RestStepper.jsx';

export function ExerciseOptions({ slots, slot, exercise, loggedCount, slotActions, onShowSheet }) {
  const { saveSlot, arrangeSlots, removeSlot } = slotActions;
  const { addWarmUps, addDropSet } = useSetActions();
  const isCustom = exercise.id in useCustomExercises();
  const updatePreference = useUpdateExercisePreference(exercise.id);
  const [restSec, changeRestSec] = useOptimisticValue(
    getRestSec(slot, useRecord('exercisePreference', exercise.id)),
    (value) => updatePreference({ restSec: value }),
  );
  const [setCount, changeSetCount] = useOptimisticValue(slot.sets, (sets) =>
    saveSlot({ ...slot, sets }),
  );
  const index = slots.indexOf(slot);
  const canLink = index !== -1 && index < slots.length - 1 && !isLinkedToNext(slots, index);

  const closeAnd = (runAction) => () => {
    onShowSheet(null);
    runAction(slot);
  };
  const renderAddButton = (label, addSets) => (
    <Button
      label={label}
      aria-label={`Add ${label.toLowerCase()}`}
      icon="add"
      variant="secondary"
      isCompact
      onPress={closeAnd(addSets)}
      style={styles.button}
    />
  );
  const renderLink = (sheetName, icon, title) => (
    <ListRow icon={icon} title={title} onPress={() => onShowSheet(sheetName)} />
  );
  const setStepper = (
    <Stepper
      label="sets"
      value={setCount}
      min={Math.max(1, loggedCount)}
      max={MAX_SET_COUNT}
      onChange={changeSetCount}
    />
  );

  return (
    <>
      <Row>
        {renderAddButton('Warm-up', addWarmUps)}
        {renderAddButton('Drop set', addDropSet)}
      </Row>
      <DividedList>
        <ListRow
          icon="timer"
          title="Rest"
          subtitle="From now on"
          trailing={<RestStepper value={restSec} onChange={changeRestSec} />}
        />
        <ListRow icon="layers" title="Sets" subtitle="This workout" trailing={setStepper} />
        {renderLink('technique', 'body', 'Technique and history')}
        {renderLink('swap', 'swap-horizontal', 'Swap exercise')}
        {canLink && (
          <ListRow
            icon="link"
            color="assistant"
            title="Superset with the next one"
            trailing={null}
            onPress={closeAnd(() => arrangeSlots(toggleSupersetLink(slots, index)))}
          />
        )}
        {slots.length > 1 && renderLink('arrange', 'swap-vertical', 'Order and supersets')}
        {renderLink('note', 'create', 'Exercise note')}
        {exercise.loadType === 'barbell' && renderLink('plates', 'disc', 'Bar and plates')}
        {isCustom && renderLink('custom', 'construct', 'Edit exercise')}
        <ListRow
          icon="trash"
          color="danger"
          title="Remove exercise"
          titleColor="danger"
          trailing={null}
          onPress={loggedCount > 0 ? () => onShowSheet('remove') : closeAnd(removeSlot)}
        />
      </DividedList>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
