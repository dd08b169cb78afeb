import { findItem, findItemFood, hasWeight, resizeMealItem } from '@kilomile/domain';
import { Button, Sheet } from '../../../components/index.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { useRecordStore } from '../../../stores/AppContext.js';
import { FoodPicker } from './FoodPicker.jsx';
import { ItemForm } from './ItemForm.jsx';

/**
 * Adds to `items` or corrects one of them. Open while there is a `draft`, which is `{ id, item }`
 * with a null `item` while its food is being chosen.
 */
export function DraftItemSheet({ draft, items, removeLabel, onChangeDraft, onSave, onRemove }) {
  const shownDraft = useRetainedValue(draft);
  const customFoodsById = useRecordStore((state) => state.records.customFood);
  if (!shownDraft) return null;

  const { id, item } = shownDraft;
  const listedItem = findItem(items, id);

  function chooseFood(choice) {
    const newItem = { ...choice, id };
    if (listedItem && hasWeight(listedItem) && hasWeight(newItem)) {
      onSave(resizeMealItem(newItem, listedItem.grams, findItemFood(newItem, customFoodsById)));
    } else {
      onChangeDraft({ id, item: newItem });
    }
  }

  return (
    <Sheet
      isOpen={Boolean(draft)}
      isTall={!item}
      title={item?.food ?? 'Which food is it?'}
      onClose={() => onChangeDraft(null)}
    >
      {!item && <FoodPicker onChoose={chooseFood} />}
      {item && <ItemForm item={item} submitLabel="Use this amount" onSubmit={onSave} />}
      {item && item === listedItem && (
        <>
          <Button
            label="It’s a different food"
            variant="secondary"
            onPress={() => onChangeDraft({ id, item: null })}
          />
          <Button label={removeLabel} variant="dangerText" isCompact onPress={() => onRemove(id)} />
        </>
      )}
    </Sheet>
  );
}
