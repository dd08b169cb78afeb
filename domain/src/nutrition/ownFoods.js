import isDeepEqual from 'fast-deep-equal';
import { findFood } from '../catalog/foods/index.js';
import { sumBy } from '../collections/collections.js';
import { addDays } from '../dates/dates.js';
import { createUpsert, mergeChanges } from '../records/records.js';
import { findItem, resizeMealItem, scaleNutrients } from './mealItems.js';

/** How far back recent foods, copied meals and the corrections of a custom food reach. */
export const RECENT_MEAL_DAY_COUNT = 14;

/** Gives a custom food record the shape of a catalog food. */
export function convertCustomFood({ servingGrams, ...customFood }) {
  const portions = [{ label: 'serving', grams: servingGrams }];
  return { ...customFood, tags: [], portions, isCustom: true };
}

/** Returns the catalog or custom food behind `item`, if there is one. */
export function findItemFood({ foodId }, customFoodsById) {
  const customFood = customFoodsById[foodId];
  return customFood ? convertCustomFood(customFood) : findFood(foodId);
}

/** The item has no weight, because cooking changes that of the ingredients. */
export function createRecipeItem(recipe, servingCount) {
  const getShare = (nutrient) =>
    (sumBy(recipe.ingredients, (item) => item[nutrient]) * servingCount) / recipe.servingCount;
  return {
    foodId: recipe.id,
    food: recipe.name,
    grams: 0,
    servingCount,
    kcal: getShare('kcal'),
    proteinG: getShare('proteinG'),
    carbsG: getShare('carbsG'),
    fatG: getShare('fatG'),
    source: 'manual',
  };
}

/** Returns `item` with the current name and figures of its custom food or recipe, if it has one. */
export function refreshOwnItem(item, records) {
  const recipe = records.customRecipe[item.foodId];
  if (recipe) return { ...item, ...createRecipeItem(recipe, item.servingCount) };
  const customFood = records.customFood[item.foodId];
  return customFood ? resizeMealItem(item, item.grams, convertCustomFood(customFood)) : item;
}

function scaleItem(item, factor) {
  return { ...item, ...scaleNutrients(item, factor), grams: item.grams * factor };
}

/** Replaces the servings of each custom recipe in `items` with their share of its ingredients. */
export function listItemIngredients(items, customRecipesById) {
  return items.flatMap((item) => {
    if (!customRecipesById[item.foodId]) return item;
    // Leaving `recipe` out ends the recursion for a recipe that contains itself.
    const { [item.foodId]: recipe, ...otherRecipesById } = customRecipesById;
    return listItemIngredients(recipe.ingredients, otherRecipesById).map((ingredient) =>
      scaleItem(ingredient, item.servingCount / recipe.servingCount),
    );
  });
}

export function hasUncheckedAllergens(item) {
  return findFood(item.foodId)?.hasUnknownAllergens ?? true;
}

function listItemCorrections(records, { foodId, fromDate }) {
  return Object.values(records.meal)
    .filter((meal) => meal.date >= fromDate)
    .flatMap((meal) =>
      meal.items
        .filter((item) => item.foodId === foodId)
        .map((item) => refreshOwnItem(item, records))
        .filter((item) => !isDeepEqual(item, findItem(meal.items, item.id)))
        .map((item) => ({ op: 'saveMealItem', payload: { meal, item } })),
    );
}

/**
 * Returns the operations that save `recipe` and correct its servings from `today` on. Earlier ones
 * stay, because the dish may have been cooked the old way then.
 */
export function listCustomRecipeOperations(recipe, { records: storedRecords, today }) {
  const records = mergeChanges(storedRecords, [createUpsert('customRecipe', recipe)]);
  return [
    { op: 'saveCustomRecipe', payload: recipe },
    ...listItemCorrections(records, { foodId: recipe.id, fromDate: today }),
  ];
}

/** Returns the operations that save `customFood` and correct it in recent meals and in recipes. */
export function listCustomFoodOperations(customFood, { records: storedRecords, today }) {
  const records = mergeChanges(storedRecords, [createUpsert('customFood', customFood)]);
  const recipes = Object.values(records.customRecipe)
    .filter(({ ingredients }) => ingredients.some((item) => item.foodId === customFood.id))
    .map((recipe) => ({
      ...recipe,
      ingredients: recipe.ingredients.map((item) => refreshOwnItem(item, records)),
    }));
  const fromDate = addDays(today, -RECENT_MEAL_DAY_COUNT);
  return [
    { op: 'saveCustomFood', payload: customFood },
    ...listItemCorrections(records, { foodId: customFood.id, fromDate }),
    ...recipes.flatMap((recipe) => listCustomRecipeOperations(recipe, { records, today })),
  ];
}
