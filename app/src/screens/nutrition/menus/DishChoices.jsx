import {
  MEAL_SLOT_LABELS,
  formatCount,
  getWeekEnd,
  getWeekStart,
  hasItems,
  listDishChoices,
} from '@kilomile/domain';
import { useState } from 'react';
import { Button, EmptyState, Note, Row, SegmentedControl } from '../../../components/index.js';
import { useProfile, useRecordList } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMealBatch } from '../hooks/useMealBatch.js';
import { useMenuRequest } from '../hooks/useMenuRequest.js';
import { useNutritionDays } from '../hooks/useNutritionDays.js';
import { DishTile } from './DishTile.jsx';

const PAGE_SIZE = 8;

function formatNewGroceries(count) {
  return count === 0 ? 'Nothing new to buy' : `${formatCount(count, 'new thing')} to buy`;
}

export function DishChoices({ meal, onChosen }) {
  const { date, slot } = meal;
  const today = useToday();
  const profile = useProfile();
  const [{ targets }] = useNutritionDays([date]);
  const [startDate, endDate] = [getWeekStart(date), getWeekEnd(date)];
  const meals = useRecordList('meal', (other) => other.date >= startDate && other.date <= endDate);
  const batch = useMealBatch(meal);
  const canReplaceBatch = batch !== null && !batch.isLeftover && !batch.isCooked;
  const [isBatch, setIsBatch] = useState(canReplaceBatch);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [chosenRecipeId, setChosenRecipeId] = useState(null);
  const [requestDish, isLoading] = useMenuRequest({
    url: '/menu/dish',
    message: `${MEAL_SLOT_LABELS[slot]} planned`,
    onSuccess: onChosen,
  });
  const choices = listDishChoices({ date, slot, isBatch, targets, profile, meals, today });

  function chooseDish(recipeId) {
    if (isLoading) return;
    setChosenRecipeId(recipeId);
    requestDish({ date, slot, recipeId, isBatch });
  }

  return (
    <>
      {canReplaceBatch && (
        <SegmentedControl
          label="Meals to replace"
          options={[
            { value: true, label: `All ${batch.portions.length} portions` },
            { value: false, label: 'Only this meal' },
          ]}
          value={isBatch}
          onChange={setIsBatch}
        />
      )}
      {meal.isEdited && hasItems(meal) && (
        <Note>Another dish replaces the changes that you made to this meal.</Note>
      )}
      {choices.length === 0 && (
        <EmptyState
          illustration="meal"
          title="No other dish"
          message="None suits the foods that you leave out. Edit this meal, or review the foods you dislike."
        />
      )}
      <Row isWrapping align="stretch">
        {choices.slice(0, shownCount).map(({ recipe, newGroceryCount }) => (
          <DishTile
            key={recipe.id}
            recipe={recipe}
            caption={formatNewGroceries(newGroceryCount)}
            isLoading={isLoading && recipe.id === chosenRecipeId}
            onPress={() => chooseDish(recipe.id)}
          />
        ))}
      </Row>
      {choices.length > shownCount && (
        <Button
          label="More dishes"
          variant="secondary"
          onPress={() => setShownCount(shownCount + 2 * PAGE_SIZE)}
        />
      )}
    </>
  );
}
