import { findFood } from '../catalog/foods/index.js';
import { isSameFood } from '../catalog/foods/purchasing.js';
import { findRecipe } from '../catalog/recipes/index.js';
import { sumNutrients } from './mealItems.js';

export const MEAL_SLOT_LABELS = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  snack: 'Snack',
  dinner: 'Dinner',
};
export const MEAL_SLOTS = Object.keys(MEAL_SLOT_LABELS);
export const MEAL_KCAL_SHARES = { breakfast: 0.25, lunch: 0.3, snack: 0.15, dinner: 0.3 };

const MIN_COMPLETE_MEAL_COUNT = 2;

export function getMealShareKcal(targets, slot) {
  return targets.kcal * MEAL_KCAL_SHARES[slot];
}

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

/** The server never replans a locked meal by itself. */
export function isMealLocked(meal) {
  return meal.checked || meal.isEdited;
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

/** `meals` are those of one date. Without dinner, a day that is logged by hand is not over. */
export function isDayOfMealsComplete(meals) {
  const filledMeals = meals.filter(hasItems);
  return (
    filledMeals.length >= MIN_COMPLETE_MEAL_COUNT &&
    filledMeals.some((meal) => meal.slot === 'dinner') &&
    filledMeals.every((meal) => meal.checked)
  );
}

/** Returns the meal's recipe, unless an edit has removed the ingredient that defines it. */
export function findMealRecipe({ recipeId, items }) {
  const recipe = findRecipe(recipeId);
  const isIntact =
    recipe && items.some((item) => isSameFood(item.foodId, recipe.ingredients[0].foodId));
  return isIntact ? recipe : undefined;
}

/** Returns the name of the dish, or else one made of the meal's first foods. */
export function getMealName(meal) {
  const recipe = findMealRecipe(meal);
  if (recipe) return recipe.name;

  const names = meal.items.map((item) => item.food.split(', ')[0]);
  if (names.length <= 1) return names[0] ?? MEAL_SLOT_LABELS[meal.slot];
  const secondName = findFood(meal.items[1].foodId) ? names[1].toLowerCase() : names[1];
  return names.length === 2
    ? `${names[0]} and ${secondName}`
    : `${names[0]}, ${secondName} and more`;
}

/**
 * Splits a meal's `items` into the ingredients of `recipe` and whatever is served with it.
 * `substitutions` are `{ food, item }`: a swap leaves its `item` at the index of the missing `food`.
 */
export function splitRecipeItems(recipe, items) {
  const isListed = (item) =>
    recipe.ingredients.some(({ foodId }) => isSameFood(foodId, item.foodId));
  const isSubstitution = ({ item }) => item?.source === 'assistant' && !isListed(item);
  const missingEntries = recipe.ingredients
    .map(({ food }, index) => ({ food, item: items[index] }))
    .filter(({ food }) => !items.some((item) => isSameFood(item.foodId, food.id)));
  const substitutions = missingEntries.filter(isSubstitution);
  const isIngredient = (item) =>
    isListed(item) || substitutions.some((entry) => entry.item === item);
  return {
    ingredients: items.filter(isIngredient),
    sides: items.filter((item) => !isIngredient(item)),
    substitutions,
    omittedFoods: missingEntries.filter((entry) => !isSubstitution(entry)).map(({ food }) => food),
  };
}
