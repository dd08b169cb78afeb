import { findFood, hasWeight } from '@kilomile/domain';
import { Button, Divider, Sheet } from '../../../components/index.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { DislikeSwitch } from './DislikeSwitch.jsx';
import { PortionForm } from './PortionForm.jsx';
import { QuickEntryForm } from './QuickEntryForm.jsx';

/** Open while there is an `item`. */
export function EditItemSheet({ item, onSave, onRemove, onClose }) {
  const shownItem = useRetainedValue(item);
  if (!shownItem) return null;

  const food = findFood(shownItem.foodId);
  return (
    <Sheet isOpen={Boolean(item)} title={shownItem.food} onClose={onClose}>
      {hasWeight(shownItem) ? (
        <PortionForm item={shownItem} food={food} submitLabel="Save" onSubmit={onSave} />
      ) : (
        <QuickEntryForm item={shownItem} submitLabel="Save" onSubmit={onSave} />
      )}
      <Button label="Remove from this meal" variant="dangerText" isCompact onPress={onRemove} />
      {food && <Divider />}
      {food && (
        <DislikeSwitch food={food} title="I dislike this food" subtitle="Keeps it off your menus" />
      )}
    </Sheet>
  );
}
