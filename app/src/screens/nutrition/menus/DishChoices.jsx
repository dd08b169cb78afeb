import {
  MEAL_SLOT_LABELS,
  getWeekEnd,
  getWeekStart,
  hasItems,
  listDishChoices,
} from '@kilomile/domain';
import { useState } from 'react';
import { EmptyState, Note, SegmentedControl } from '../../../components/index.js';
import { useProfile, useRecordList } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMealBatch } from '../hooks/useMealBatch.js';
import { useMenuRequest } from '../hooks/useMenuRequest.js';
import { useNutritionDays } from '../hooks/useNutritionDays.js';
import { DishGrid } from './DishGrid.jsx';

/** The other dishes for `meal`, or for its whole batch. */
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
      {choices.length > 0 ? (
        <DishGrid
          choices={choices}
          loadingRecipeId={isLoading ? chosenRecipeId : null}
          onChoose={chooseDish}
        />
      ) : (
        <EmptyState
          illustration="meal"
          title="No other dish"
          message="None suits the foods that you leave out. Edit this meal, or review the foods you dislike."
        />
      )}
    </>
  );
}
