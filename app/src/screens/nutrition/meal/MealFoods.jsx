import { findItem, getMealName, hasItems } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListCard, ListRow } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { EditableItemRow } from '../components/EditableItemRow.jsx';
import { useMealEditor } from '../hooks/useMealEditor.js';
import { useNutritionDays } from '../hooks/useNutritionDays.js';
import { formatMealAim } from '../mealText.js';
import { EditItemSheet } from './EditItemSheet.jsx';

/** The editable items of `meal`, and what can be done with them as a whole. */
export function MealFoods({ meal }) {
  const navigation = useNavigation();
  const { changeItem, removeItem } = useMealEditor(meal);
  const [editedItemId, setEditedItemId] = useState(null);
  // The server can replan the meal while the sheet is open. The sheet closes if its food has gone.
  const editedItem = findItem(meal.items, editedItemId);
  const { date, slot, items } = meal;
  const [day] = useNutritionDays([date]);
  const isPlanning = hasItems(meal) && !meal.checked;

  const closeSheet = () => setEditedItemId(null);

  // The sheet stays open until the edit is stored, so that the next action sees its result.
  const [finishEditing] = useAsyncAction(async (saveEdit) => {
    // The buttons of a closing sheet can still be tapped.
    if (editedItem) await saveEdit();
  });

  return (
    <>
      <ListCard>
        {items.map((item) => (
          <EditableItemRow key={item.id} item={item} onPress={() => setEditedItemId(item.id)} />
        ))}
        <ListRow
          icon="add"
          color="success"
          title={isPlanning ? 'Add to plan' : 'Add food'}
          subtitle={isPlanning && formatMealAim(day, slot)}
          onPress={() => navigation.navigate('AddFood', { date, slot, isPlanning })}
        />
      </ListCard>
      {hasItems(meal) && (
        <ListCard>
          <ListRow
            icon="bookmark"
            color="success"
            title="Save as my recipe"
            subtitle="Log it again by the serving"
            onPress={() =>
              navigation.navigate('CustomRecipe', { name: getMealName(meal), ingredients: items })
            }
          />
        </ListCard>
      )}
      <EditItemSheet
        item={editedItem}
        onSave={(item) => finishEditing(() => changeItem(editedItem, item, closeSheet))}
        onRemove={() => finishEditing(() => removeItem(editedItem, closeSheet))}
        onClose={closeSheet}
      />
    </>
  );
}
