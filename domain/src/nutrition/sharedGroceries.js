import { findFood } from '../catalog/foods/index.js';
import { getPurchaseFoodId, isStaple } from '../catalog/foods/purchasing.js';
import { sortBy } from '../collections/collections.js';

const MAX_WEEKLY_SERVING_COUNT = 2;

/** Groceries are the foods to buy for meal `items` or recipe ingredients, without the staples. */
function listGroceries(items) {
  return items
    .map(({ foodId }) => findFood(foodId))
    .filter((food) => food && !isStaple(food))
    .map((food) => getPurchaseFoodId(food.id));
}

/**
 * Orders `recipes` by the fraction of their groceries that `weekMeals` don't need already, which
 * keeps the shopping list short. A recipe that the week serves twice comes last.
 */
export function sortBySharedGroceries(recipes, weekMeals) {
  const weekGroceries = new Set(listGroceries(weekMeals.flatMap((meal) => meal.items)));
  return sortBy(recipes, (recipe) => {
    const servingCount = weekMeals.filter(({ recipeId }) => recipeId === recipe.id).length;
    if (servingCount >= MAX_WEEKLY_SERVING_COUNT) return Infinity;

    const groceries = listGroceries(recipe.ingredients);
    const sharedCount = groceries.filter((food) => weekGroceries.has(food)).length;
    return 1 - sharedCount / Math.max(1, groceries.length);
  });
}
