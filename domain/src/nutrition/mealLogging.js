import { removeItems, sumNutrients } from './mealItems.js';
import { createMeal, sumEatenNutrients } from './meals.js';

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
