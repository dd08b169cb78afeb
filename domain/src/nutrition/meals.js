import { sumNutrients } from './mealItems.js';

export const MEAL_SLOT_LABELS = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  snack: 'Snack',
  dinner: 'Dinner',
};
export const MEAL_SLOTS = Object.keys(MEAL_SLOT_LABELS);
export const MEAL_KCAL_SHARES = { breakfast: 0.25, lunch: 0.3, snack: 0.15, dinner: 0.3 };

const MIN_COMPLETE_MEAL_COUNT = 3;

export function getMealId(date, slot) {
  return `${date}/${slot}`;
}

/** `dayTargets` are the targets that a generated meal was portioned for; null for any other. */
export function createMeal({ date, slot, recipeId = null, items = [], dayTargets = null }) {
  return {
    id: getMealId(date, slot),
    date,
    slot,
    recipeId,
    items,
    dayTargets,
    checked: false,
    checkedAt: null,
    isEdited: false,
  };
}

export function hasItems(meal) {
  return meal.items.length > 0;
}

/** Returns the four meals of `date` in order, with an empty one for a slot that has no record. */
export function listDayMeals(mealsById, date) {
  return MEAL_SLOTS.map((slot) => mealsById[getMealId(date, slot)] ?? createMeal({ date, slot }));
}

export function sumMealNutrients(meals) {
  return sumNutrients(meals.flatMap((meal) => meal.items));
}

export function sumEatenNutrients(meals) {
  return sumMealNutrients(meals.filter((meal) => meal.checked));
}

/** `meals` are those of one date. */
export function isDayOfMealsComplete(meals) {
  const filledMeals = meals.filter(hasItems);
  return filledMeals.length >= MIN_COMPLETE_MEAL_COUNT && filledMeals.every((meal) => meal.checked);
}
