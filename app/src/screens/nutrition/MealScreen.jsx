import {
  MEAL_SLOT_LABELS,
  findItem,
  formatRelativeDay,
  getMealName,
  hasItems,
} from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  DishPicture,
  EmptyState,
  ListCard,
  ListRow,
  Row,
  Screen,
  ScreenHeader,
} from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { EditableItemRow } from './components/EditableItemRow.jsx';
import { EditItemSheet } from './components/EditItemSheet.jsx';
import { MealAlternatives } from './components/MealAlternatives.jsx';
import { MealSummaryCard } from './components/MealSummaryCard.jsx';
import { useMeal } from './hooks/useMeal.js';
import { useMealEditor } from './hooks/useMealEditor.js';

/** Edits the meal that the route's `date` and `slot` name. */
export function MealScreen({ navigation, route }) {
  const { date, slot } = route.params;
  const meal = useMeal({ date, slot });
  const { changeItem, removeItem } = useMealEditor(meal);
  const [editedItemId, setEditedItemId] = useState(null);
  // The server can replan the meal while the sheet is open. The sheet closes if its food has gone.
  const editedItem = findItem(meal.items, editedItemId);
  const isPlanning = hasItems(meal) && !meal.checked;
  const name = getMealName(meal);

  function finishEditing(saveEdit) {
    // The buttons of a closing sheet can still be tapped.
    if (editedItem) saveEdit();
    setEditedItemId(null);
  }

  const overline = [
    formatRelativeDay(date, useToday()),
    MEAL_SLOT_LABELS[slot],
    meal.isSkipped && 'Skipped',
  ];
  const header = (
    <ScreenHeader hasBackButton overline={overline.filter(Boolean).join(' · ')} title={name}>
      <DishPicture meal={meal} size={48} />
    </ScreenHeader>
  );
  const footer = (
    <Row>
      <Button
        label={isPlanning ? 'Add to plan' : 'Add food'}
        icon="add"
        variant="secondary"
        style={styles.button}
        onPress={() => navigation.navigate('AddFood', { date, slot, isPlanning })}
      />
      <Button label="Done" style={styles.button} onPress={navigation.goBack} />
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      {isPlanning && <MealAlternatives meal={meal} />}
      {hasItems(meal) ? (
        <>
          <MealSummaryCard meal={meal} />
          <ListCard>
            {meal.items.map((item) => (
              <EditableItemRow key={item.id} item={item} onPress={() => setEditedItemId(item.id)} />
            ))}
          </ListCard>
          <ListCard>
            <ListRow
              icon="bookmark"
              color="success"
              title="Save as my recipe"
              subtitle="Log it again by the serving"
              onPress={() => navigation.navigate('CustomRecipe', { name, ingredients: meal.items })}
            />
          </ListCard>
        </>
      ) : (
        <EmptyState
          illustration="meal"
          title="An empty plate"
          message="Add a food, or copy a meal from another day."
        />
      )}
      <EditItemSheet
        item={editedItem}
        onSave={(item) => finishEditing(() => changeItem(editedItem, item))}
        onRemove={() => finishEditing(() => removeItem(editedItem))}
        onClose={() => setEditedItemId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
