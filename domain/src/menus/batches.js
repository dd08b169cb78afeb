import { isRice } from '../catalog/recipes/foodSafety.js';
import { groupBy, sortBy } from '../collections/collections.js';
import { countDaysBetween } from '../dates/dates.js';
import { resizeMealItem, sumGrams } from '../nutrition/mealItems.js';
import { MEAL_SLOTS, findMealRecipe, splitRecipeItems } from '../nutrition/meals.js';

// A batch is one cooking of a dish. Each of its portions is an ordinary meal, and what to cook is
// derived from them, so it stays right when one of them is edited, replaced or skipped.

// Cooked rice can carry Bacillus cereus spores, so it keeps for less than other leftovers.
const MAX_CHILLED_RICE_DAY_COUNT = 1;

function sortByTime(meals) {
  return sortBy(meals, ({ date, slot }) => `${date} ${MEAL_SLOTS.indexOf(slot)}`);
}

/** A meal that was given another dish on the phone still has its old `batch.id`. */
function getBatchKey({ batch, recipeId }) {
  return `${batch.id} ${recipeId}`;
}

function isPortion(meal) {
  return Boolean(meal.batch) && !meal.isSkipped && findMealRecipe(meal) !== undefined;
}

/** Returns the portions of `meal`'s batch among `meals`, the one at which it is cooked first. */
export function listBatchPortions(meals, meal) {
  if (!isPortion(meal)) return [];
  const batchKey = getBatchKey(meal);
  return sortByTime(
    meals.filter((other) => other.batch && getBatchKey(other) === batchKey && isPortion(other)),
  );
}

export function isBatchCooked(portions, today) {
  return portions.some((portion) => portion.checked || portion.date < today);
}

/** Returns the items of a portion that belong to its recipe, without its sides. */
export function listDishItems(portion) {
  return splitRecipeItems(findMealRecipe(portion), portion.items).ingredients;
}

/**
 * Returns the `items` to cook for the batch of `meal`, whether it `hasRice` and `isCooked`, and its
 * `portions` as `{ meal, items, percent, needsFreezing }`.
 * Returns null if no other meal shares the batch.
 */
export function summarizeBatch({ meals, meal, today }) {
  const portionMeals = listBatchPortions(meals, meal);
  if (portionMeals.length < 2) return null;

  const itemLists = portionMeals.map(listDishItems);
  const items = [...groupBy(itemLists.flat(), ({ foodId }) => foodId).values()].map((foodItems) =>
    resizeMealItem(foodItems[0], sumGrams(foodItems)),
  );
  const hasRice = items.some(({ foodId }) => isRice(foodId));
  // Rounding the running total makes the percentages add up to 100.
  const getPercentBefore = (index) =>
    Math.round((100 * sumGrams(itemLists.slice(0, index).flat())) / sumGrams(items));
  const portions = portionMeals.map((portionMeal, index) => ({
    meal: portionMeal,
    items: itemLists[index],
    percent: getPercentBefore(index + 1) - getPercentBefore(index),
    needsFreezing:
      hasRice &&
      countDaysBetween(portionMeals[0].date, portionMeal.date) > MAX_CHILLED_RICE_DAY_COUNT,
  }));
  return { items, portions, hasRice, isCooked: isBatchCooked(portionMeals, today) };
}

/** Returns the meals whose batch lost its cooking meal, with the id of their first one instead. */
export function reassignBatchIds(meals) {
  const batchMeals = meals.filter((meal) => meal.batch);
  return [...groupBy(batchMeals, getBatchKey).values()].flatMap((members) => {
    const { id } = sortByTime(members)[0];
    return members
      .filter((meal) => meal.batch.id !== id)
      .map((meal) => ({ ...meal, batch: { id } }));
  });
}
