import {
  MAX_SET_COUNT,
  findSlotGroup,
  getRestSec,
  isLinkedToNext,
  toggleSupersetLink,
} from '@kilomile/domain';
import { DividedList, ListRow, Row, Stepper } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { useSetActions } from '../WorkoutContext.js';
import { useUpdateExercisePreference } from '../useUpdateExercisePreference.js';
import { OptionTile } from './OptionTile.jsx';
import { RestStepper } from './RestStepper.jsx';

export function ExerciseOptions({ slots, slot, exercise, loggedCount, slotActions, onShowSheet }) {
  const { saveSlot, arrangeSlots, removeSlot } = slotActions;
  const { addWarmUps, addDropSet } = useSetActions();
  const isCustom = exercise.id in useCustomExercises();
  // A superset rests for as long as its last exercise does.
  const restSlot = findSlotGroup(slots, slot.id)?.at(-1) ?? slot;
  const updatePreference = useUpdateExercisePreference(restSlot.exerciseId);
  const [restSec, changeRestSec] = useOptimisticValue(
    getRestSec(restSlot, useRecord('exercisePreference', restSlot.exerciseId)),
    (value) => updatePreference({ restSec: value }),
  );
  const [setCount, changeSetCount] = useOptimisticValue(slot.sets, (sets) =>
    saveSlot({ ...slot, sets }),
  );
  const index = slots.indexOf(slot);
  const canLink = index !== -1 && index < slots.length - 1 && !isLinkedToNext(slots, index);

  const createCloseHandler = (runAction) => () => {
    onShowSheet(null);
    runAction(slot);
  };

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
      <Row align="stretch" isWrapping>
        <OptionTile
          icon="swap-horizontal"
          title="Swap"
          label="Swap exercise"
          onPress={() => onShowSheet('swap')}
        />
        <OptionTile
          icon="flame"
          color="run"
          title="Warm-up"
          label="Add warm-up"
          onPress={createCloseHandler(addWarmUps)}
        />
        <OptionTile
          icon="trending-down"
          color="assistant"
          title="Drop set"
          label="Add drop set"
          onPress={createCloseHandler(addDropSet)}
        />
        {canLink && (
          <OptionTile
            icon="link"
            color="assistant"
            title="Superset"
            label="Superset with the next one"
            onPress={createCloseHandler(() => arrangeSlots(toggleSupersetLink(slots, index)))}
          />
        )}
        <OptionTile
          icon="body"
          title="Technique"
          label="Technique and history"
          onPress={() => onShowSheet('technique')}
        />
        <OptionTile
          icon="create"
          title="Note"
          label="Exercise note"
          onPress={() => onShowSheet('note')}
        />
        {slots.length > 1 && (
          <OptionTile
            icon="swap-vertical"
            title="Order"
            label="Order and supersets"
            onPress={() => onShowSheet('arrange')}
          />
        )}
        {exercise.loadType === 'barbell' && (
          <OptionTile
            icon="disc"
            title="Plates"
            label="Bar and plates"
            onPress={() => onShowSheet('plates')}
          />
        )}
        {isCustom && (
          <OptionTile
            icon="construct"
            title="Edit"
            label="Edit exercise"
            onPress={() => onShowSheet('custom')}
          />
        )}
      </Row>
      <DividedList>
        <ListRow
          icon="timer"
          title="Rest"
          subtitle="From now on"
          trailing={<RestStepper value={restSec} onChange={changeRestSec} />}
        />
        <ListRow icon="layers" title="Sets" subtitle="This workout" trailing={setStepper} />

        <ListRow
          icon="trash"
          color="danger"
          title="Remove exercise"
          titleColor="danger"
          trailing={null}
          onPress={loggedCount > 0 ? () => onShowSheet('remove') : createCloseHandler(removeSlot)}
        />
      </DividedList>
    </>
  );
}
