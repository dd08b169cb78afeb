import { createMealItem } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Sheet } from '../../../components/index.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { formatKcal } from '../mealText.js';
import { PortionForm } from './PortionForm.jsx';

/** Open while there is a `choice`. */
export function AddFoodSheet({ choice, slot, onAdd, onClose }) {
  const navigation = useNavigation();
  const shownChoice = useRetainedValue(choice);
  if (!shownChoice) return null;

  const { food, grams } = shownChoice;
  function editFood() {
    onClose();
    navigation.navigate('CustomFood', { customFoodId: food.id });
  }

  return (
    <Sheet
      isOpen={Boolean(choice)}
      title={food.name}
      subtitle={`${formatKcal(food)} per 100 g`}
      onClose={onClose}
    >
      <PortionForm
        key={food.id}
        item={createMealItem(food, grams, 'manual')}
        food={food}
        submitLabel={`Add to ${slot}`}
        onSubmit={onAdd}
      />
      {food.isCustom && (
        <Button label="Edit this food" variant="text" isCompact onPress={editFood} />
      )}
    </Sheet>
  );
}
