import isDeepEqual from 'fast-deep-equal';
import { removeItems, sumNutrients } from './mealItems.js';
import { createMeal, isMealLocked, sumEatenNutrients } from './meals.js';

/** Returns `meal` after `items` were eaten: they replace an uneaten plan, and add to an eaten meal. */
export function logItems(meal, { items, checkedAt, recipeId = null }) {
  if (meal.checked) {
    const itemIds = items.map(({ id }) => id);
    return { ...meal, items: [...removeItems(meal.items, itemIds), ...items], isEdited: true };
  }
  const { date, slot, dayTargets } = meal;
  const loggedMeal = createMeal({ date, slot, dayTargets, recipeId, items });
  return { ...loggedMeal, checked: true, checkedAt, isEdited: true };
}

/** Returns what logging `items` would make of `meal`, and leave of the summary of its `day`. */
export function previewLog({ day, meal, items }) {
  const mealKcal = sumNutrients(logItems(meal, { items, checkedAt: null }).items).kcal;
  const otherKcal = day.eaten.kcal - sumEatenNutrients([meal]).kcal;
  return { mealKcal, remainingKcal: day.targets.kcal - otherKcal - mealKcal };
}

/**
 * Returns the operations that restore each planned meal that a menu request replaced. A meal that
 * another phone logged or edited meanwhile is locked, and stays.
 */
export function listMenuUndoOperations(previousMealsById, mealsById) {
  return Object.values(mealsById).flatMap((meal) => {
    const replacedMeal = previousMealsById[meal.id];
    if (!replacedMeal || isMealLocked(meal) || isDeepEqual(replacedMeal, meal)) return [];

    const { date, slot, items } = meal;
    const itemIds = items.map(({ id }) => id);
    return { op: 'unlogMealItems', payload: { date, slot, itemIds, replacedMeal } };
  });
}
