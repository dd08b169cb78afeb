import {
  MAX_REST_SEC,
  MAX_SET_COUNT,
  MIN_REST_SEC,
  REST_STEP_SEC,
  formatDuration,
  getRestSec,
} from '@kilomile/domain';
import { DividedList, ListRow, Stepper } from '../../../components/index.js';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue.js';

export function ExerciseOptions({
  slot,
  preference,
  minSetCount,
  onSetCountChange,
  onRestChange,
  onShowSheet,
  onRemove,
}) {
  const [restSec, changeRestSec] = useOptimisticValue(getRestSec(slot, preference), onRestChange);
  const [setCount, changeSetCount] = useOptimisticValue(slot.sets, onSetCountChange);

  const restStepper = (
    <Stepper
      label="rest"
      value={restSec}
      min={MIN_REST_SEC}
      max={MAX_REST_SEC}
      step={REST_STEP_SEC}
      formatValue={formatDuration}
      onChange={changeRestSec}
    />
  );
  const setStepper = (
    <Stepper
      label="sets"
      value={setCount}
      min={minSetCount}
      max={MAX_SET_COUNT}
      onChange={changeSetCount}
    />
  );

  return (
    <DividedList>
      <ListRow icon="timer" title="Rest" subtitle="From now on" trailing={restStepper} />
      <ListRow icon="layers" title="Sets" subtitle="This workout" trailing={setStepper} />
      <ListRow icon="body" title="Technique and history" onPress={() => onShowSheet('technique')} />
      <ListRow icon="swap-horizontal" title="Swap exercise" onPress={() => onShowSheet('swap')} />
      <ListRow icon="create" title="Exercise note" onPress={() => onShowSheet('note')} />
      <ListRow
        icon="trash"
        color="danger"
        title="Remove exercise"
        titleColor="danger"
        trailing={null}
        onPress={onRemove}
      />
    </DividedList>
  );
}
