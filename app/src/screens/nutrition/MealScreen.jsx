import { MEAL_SLOT_LABELS, formatRelativeDay, getMealName, hasItems } from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, ListCard, Row, Screen, ScreenHeader } from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { EditableItemRow } from './components/EditableItemRow.jsx';
import { EditItemSheet } from './components/EditItemSheet.jsx';
import { MealSummaryCard } from './components/MealSummaryCard.jsx';
import { MealTile } from './components/MealTile.jsx';
import { useMeal } from './hooks/useMeal.js';
import { useMealEditor } from './hooks/useMealEditor.js';

/** Edits the meal that the route's `date` and `slot` name. */
export function MealScreen({ navigation, route }) {
  const { date, slot } = route.params;
  const meal = useMeal({ date, slot });
  const { replaceItem, removeItem } = useMealEditor(meal);
  const [selection, setSelection] = useState(null);
  // The server can replan the meal while the sheet is open. The sheet closes if its food has gone.
  const isSelectionCurrent =
    selection !== null && meal.items[selection.index]?.food === selection.item.food;

  function finishEditing(saveEdit) {
    // The buttons of a closing sheet can still be tapped.
    if (isSelectionCurrent) saveEdit(selection.index);
    setSelection(null);
  }

  const header = (
    <ScreenHeader
      hasBackButton
      overline={`${formatRelativeDay(date, useToday())} · ${MEAL_SLOT_LABELS[slot]}`}
      title={getMealName(meal)}
    >
      <MealTile meal={meal} />
    </ScreenHeader>
  );
  const footer = (
    <Row>
      <Button
        label="Add food"
        icon="add"
        variant="secondary"
        style={styles.button}
        onPress={() => navigation.navigate('AddFood', { date, slot })}
      />
      <Button label="Done" style={styles.button} onPress={navigation.goBack} />
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      {hasItems(meal) ? (
        <>
          <MealSummaryCard meal={meal} />
          <ListCard>
            {meal.items.map((item, index) => (
              <EditableItemRow
                key={index}
                item={item}
                onPress={() => setSelection({ item, index })}
              />
            ))}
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
        item={isSelectionCurrent ? selection.item : null}
        onSave={(item) => finishEditing((index) => replaceItem(index, item))}
        onRemove={() => finishEditing(removeItem)}
        onClose={() => setSelection(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
