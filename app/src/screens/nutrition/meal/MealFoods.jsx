import { findItem, getMealName, hasItems } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListCard, ListRow } from '../../../components/index.js';
import { EditableItemRow } from '../components/EditableItemRow.jsx';
import { useMealEditor } from '../hooks/useMealEditor.js';
import { EditItemSheet } from './EditItemSheet.jsx';
import { MoveMealRow } from './MoveMealRow.jsx';

/** The editable items of `meal`, and what can be done with them as a whole. */
export function MealFoods({ meal }) {
  const navigation = useNavigation();
  const { changeItem, removeItem } = useMealEditor(meal);
  const [editedItemId, setEditedItemId] = useState(null);
  // The server can replan the meal while the sheet is open. The sheet closes if its food has gone.
  const editedItem = findItem(meal.items, editedItemId);
  const { date, slot, items } = meal;
  const isPlanning = hasItems(meal) && !meal.checked;

  function finishEditing(saveEdit) {
    // The buttons of a closing sheet can still be tapped.
    if (editedItem) saveEdit();
    setEditedItemId(null);
  }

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
          {meal.checked && <MoveMealRow meal={meal} />}
        </ListCard>
      )}
      <EditItemSheet
        item={editedItem}
        onSave={(item) => finishEditing(() => changeItem(editedItem, item))}
        onRemove={() => finishEditing(() => removeItem(editedItem))}
        onClose={() => setEditedItemId(null)}
      />
    </>
  );
}
