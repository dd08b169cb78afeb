import { createMealItem, findFood } from '@kilomile/domain';
import { useState } from 'react';
import { Button, Sheet } from '../../../components/index.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { PortionForm } from '../../nutrition/components/PortionForm.jsx';
import { FoodPicker } from './FoodPicker.jsx';

/** Corrects the amount or the food of a recognised item. Open while there is an `item`. */
export function PlateItemSheet({ item, onSave, onRemove, onClose }) {
  const shownItem = useRetainedValue(item);
  const [misidentifiedItem, setMisidentifiedItem] = useState(null);
  if (!shownItem) return null;

  const isChoosingFood = misidentifiedItem === shownItem;
  const { food, foodId, grams } = shownItem;

  function closeSheet() {
    setMisidentifiedItem(null);
    onClose();
  }

  return (
    <Sheet
      isOpen={Boolean(item)}
      isTall={isChoosingFood}
      title={isChoosingFood ? 'Which food is it?' : food}
      onClose={closeSheet}
    >
      {isChoosingFood ? (
        <FoodPicker
          grams={grams}
          onChoose={(newFood) => onSave(createMealItem(newFood, grams, 'photo'))}
        />
      ) : (
        <>
          <PortionForm
            item={shownItem}
            food={findFood(foodId)}
            submitLabel="Update"
            onSubmit={onSave}
          />
          <Button
            label="It’s a different food"
            variant="secondary"
            onPress={() => setMisidentifiedItem(shownItem)}
          />
          <Button label="Remove from the plate" variant="dangerText" isCompact onPress={onRemove} />
        </>
      )}
    </Sheet>
  );
}
