import { SET_TYPES, isWorkingSet } from '@kilomile/domain';
import { CheckMark, DividedList, ListRow, Sheet } from '../../../components/index.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { useSetActions } from '../WorkoutContext.js';
import { APPEARANCES_BY_SET_TYPE } from './setTypeAppearance.js';

/** Changes the type of the one of `rows` with `setIndex`, or removes it. It is closed while that is null. */
export function SetSheet({ slot, exercise, rows, setIndex, onClose }) {
  const { changeSetType, removeRow } = useSetActions();
  const openRow = rows.find((entry) => entry.setIndex === setIndex) ?? null;
  const row = useRetainedValue(openRow);
  if (!row) return null;

  const isRemovable = rows.some((entry) => entry.setIndex !== row.setIndex && isWorkingSet(entry));
  const createCloseHandler = (runAction) => () => {
    onClose();
    runAction();
  };

  function renderType(setType) {
    const { letter, ...rowProps } = APPEARANCES_BY_SET_TYPE[setType];
    return (
      <ListRow
        key={setType}
        {...rowProps}
        role="radio"
        aria-checked={setType === row.setType}
        trailing={<CheckMark isChecked={setType === row.setType} />}
        disabled={!openRow}
        onPress={createCloseHandler(() => changeSetType(slot, row, setType))}
      />
    );
  }

  return (
    <Sheet isOpen={openRow !== null} title={row.name} subtitle={exercise.name} onClose={onClose}>
      <DividedList>
        {SET_TYPES.map(renderType)}
        {isRemovable && (
          <ListRow
            icon="trash"
            color="danger"
            title="Remove set"
            titleColor="danger"
            trailing={null}
            disabled={!openRow}
            onPress={createCloseHandler(() => removeRow(slot, row))}
          />
        )}
      </DividedList>
    </Sheet>
  );
}
