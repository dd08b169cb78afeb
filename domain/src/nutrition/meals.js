import { isSameFood } from '../catalog/foods/purchasing.js';
import { findRecipe } from '../catalog/recipes/index.js';
import { assignItemIds, sumNutrients } from './mealItems.js';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'snack', 'dinner'];
/** The slot of what is eaten outside the four meals. It is never planned. */
export const EXTRAS_SLOT = 'extras';
export const MEAL_SLOT_LABELS = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  snack: 'Snack',
  dinner: 'Dinner',
  extras: 'Extras',
};
export const MEAL_KCAL_SHARES = { breakfast: 0.25, lunch: 0.3, snack: 0.15, dinner: 0.3 };

const MIN_COMPLETE_MEAL_COUNT = 2;

/** Returns the part of a day's `targets` for `nutrient` that its four meals supply. */
export function getMenuAmount(targets, nutrient) {
  return targets[nutrient] - (targets.raceFuel?.[nutrient] ?? 0);
}

export function getMealShareKcal(targets, slot) {
  return getMenuAmount(targets, 'kcal') * MEAL_KCAL_SHARES[slot];
}

export function getMealId(date, slot) {
  return `${date}/${slot}`;
}

/** `dayTargets` are the targets that a generated meal was portioned for; null for any other. */
export function createMeal({
  date,
  slot,
  recipeId = null,
  items = [],
  dayTargets = null,
  menuRule = null,
  batch = null,
}) {
  return {
    id: getMealId(date, slot),
    date,
    slot,
    recipeId,
    items: assignItemIds(items),
    dayTargets,
    menuRule,
    batch,
    checked: false,
    checkedAt: null,
    isEdited: false,
    isSkipped: false,
  };
}

/** The server never replans a locked meal by itself. */
export function isMealLocked(meal) {
  return meal.checked || meal.isEdited || meal.isSkipped;
}

export function hasItems(meal) {
  return meal.items.length > 0;
}

export function isExtras(meal) {
  return meal.slot === EXTRAS_SLOT;
}

export function isMealEatenOrSkipped(meal) {
  return meal.checked || meal.isSkipped;
}

/** A pending meal is planned and still to be eaten. */
export function isMealPending(meal) {
  return hasItems(meal) && !isMealEatenOrSkipped(meal);
}

/** Returns the meal's record, or an empty meal if there is none. */
export function getMeal(mealsById, { date, slot }) {
  return mealsById[getMealId(date, slot)] ?? createMeal({ date, slot });
}

/** Returns the four meals of `date` in order. */
export function listDayMeals(mealsById, date) {
  return MEAL_SLOTS.map((slot) => getMeal(mealsById, { date, slot }));
}

/** Returns all that counts toward the totals of `date`: its four meals, then its extras. */
export function listMealsAndExtras(mealsById, date) {
  return [...listDayMeals(mealsById, date), getMeal(mealsById, { date, slot: EXTRAS_SLOT })];
}

export function sumMealNutrients(meals) {
  return sumNutrients(meals.flatMap((meal) => (meal.isSkipped ? [] : meal.items)));
}

export function sumEatenNutrients(meals) {
  return sumMealNutrients(meals.filter((meal) => meal.checked));
}

export function listEatenMeals(meals) {
  return meals.filter((meal) => meal.checked && !isExtras(meal));
}

/** Prefers a meal after the last eaten or skipped one of a day's four `meals` to one left unchecked. */
export function findNextMeal(meals) {
  const laterMeals = meals.slice(meals.findLastIndex(isMealEatenOrSkipped) + 1);
  return laterMeals.find(isMealPending) ?? meals.find(isMealPending);
}

/** `meals` are those of one date. Without dinner, a day that is logged by hand is not over. */
export function isDayOfMealsComplete(meals) {
  const isSlotEatenOrSkipped = (slot) =>
    meals.some((meal) => meal.slot === slot && isMealEatenOrSkipped(meal));
  if (meals.some(isMealPending) || !isSlotEatenOrSkipped('dinner')) return false;

  const minEatenCount = MEAL_SLOTS.every(isSlotEatenOrSkipped) ? 1 : MIN_COMPLETE_MEAL_COUNT;
  return listEatenMeals(meals).length >= minEatenCount;
}

/** Returns the meal's recipe, unless an edit has removed the ingredient that defines it. */
export function findMealRecipe({ recipeId, items }) {
  const recipe = findRecipe(recipeId);
  const isIntact =
    recipe && items.some((item) => isSameFood(item.foodId, recipe.ingredients[0].foodId));
  return isIntact ? recipe : undefined;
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
