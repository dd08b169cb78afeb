import { findFood } from '@kilomile/domain';
import { Button, Divider, Sheet } from '../../../components/index.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { DislikeSwitch } from '../components/DislikeSwitch.jsx';
import { ItemForm } from '../components/ItemForm.jsx';

/** Open while there is an `item`. */
export function EditItemSheet({ item, onSave, onRemove, onClose }) {
  const shownItem = useRetainedValue(item);
  if (!shownItem) return null;

  const food = findFood(shownItem.foodId);
  const isMenuFood = food !== undefined && !food.hasUnknownAllergens;
  return (
    <Sheet isOpen={Boolean(item)} title={shownItem.food} onClose={onClose}>
      <ItemForm item={shownItem} submitLabel="Save" onSubmit={onSave} />
      <Button label="Remove from this meal" variant="dangerText" isCompact onPress={onRemove} />
      {isMenuFood && <Divider />}
      {isMenuFood && (
        <DislikeSwitch food={food} title="I dislike this food" subtitle="Keeps it off your menus" />
      )}
    </Sheet>
  );
}
