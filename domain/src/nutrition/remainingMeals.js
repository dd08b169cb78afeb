import { findFood } from '../catalog/foods/index.js';
import { isSameFood } from '../catalog/foods/purchasing.js';
import { findRecipe } from '../catalog/recipes/index.js';
import { sumBy } from '../collections/collections.js';
import { clampNumber } from '../numbers/numbers.js';
import { getPortionRange } from './mealChanges.js';
import { hasWeight, resizeMealItem } from './mealItems.js';
import { getMealShareKcal, isMealPending, sumMealNutrients } from './meals.js';
import { DAY_TOLERANCES } from './menuAccuracy.js';
import { solvePortions } from './portionSolver.js';

const MIN_CHANGE_KCAL = 40;
const MIN_SHARE_FACTOR = 0.6;
const MAX_SHARE_FACTOR = 1.5;
// Less salad would save next to nothing.
const MAX_LIGHT_VEGETABLE_KCAL = 50;
const DAY_KCAL_GOAL = { nutrient: 'kcal', slack: 0.005, weight: 30 };
const MACRO_GOALS = [
  { nutrient: 'proteinG', slack: 0.05, weight: 3 },
  { nutrient: 'fatG', slack: 0.1, weight: 0.6 },
];
const MEAL_KCAL_GOAL = { nutrient: 'kcal', slack: 0.03, weight: 100 };

/** Returns the sensible `{ minG, maxG }` of `item`, or null if it keeps its size. */
function findSensibleRange(meal, item) {
  const food = findFood(item.foodId);
  if (!food || !hasWeight(item)) return null;
  if (food.group === 'vegetable' && food.kcal <= MAX_LIGHT_VEGETABLE_KCAL) return null;

  const ingredient = findRecipe(meal.recipeId)?.ingredients.find(({ foodId }) =>
    isSameFood(foodId, item.foodId),
  );
  if (ingredient && meal.batch) return null;
  return ingredient ?? getPortionRange(food);
}

/** A `factor` under 1 lets no portion grow, and one over 1 lets none shrink. */
function listPortions(meal, factor) {
  return meal.items.flatMap((item) => {
    const range = findSensibleRange(meal, item);
    if (!range) return [];
    const minG = factor < 1 ? Math.min(range.minG, item.grams) : item.grams;
    const maxG = factor < 1 ? item.grams : Math.max(range.maxG, item.grams);
    const grams = clampNumber(item.grams * factor, minG, maxG);
    return { item, food: findFood(item.foodId), slot: meal.slot, grams, minG, maxG };
  });
}

/** Aims to change the nutrient of `portions` by `difference`, or as far as their ranges reach. */
function createGoal(goal, portions, difference) {
  const sumAt = (getGrams) =>
    sumBy(portions, (portion) => (portion.food[goal.nutrient] * getGrams(portion)) / 100);
  const amount = clampNumber(
    sumAt(({ item }) => item.grams) + difference,
    sumAt(({ minG }) => minG),
    sumAt(({ maxG }) => maxG),
  );
  return { ...goal, amount };
}

/** Returns by how many kcal `meal` changes when scaled by `factor`, as far as is sensible. */
function calculateMealChange(meal, { factor, targets }) {
  const { kcal } = sumMealNutrients([meal]);
  const shareKcal = getMealShareKcal(targets, meal.slot);
  const minKcal = Math.min(kcal, shareKcal * MIN_SHARE_FACTOR);
  const maxKcal = Math.max(kcal, shareKcal * MAX_SHARE_FACTOR);
  return clampNumber(kcal * factor, minKcal, maxKcal) - kcal;
}

function solvePendingMeals(pendingMeals, { totals, targets }) {
  const factor = 1 + (targets.kcal - totals.kcal) / sumMealNutrients(pendingMeals).kcal;
  const portions = pendingMeals.flatMap((meal) => listPortions(meal, factor));
  const getKcalChange = (meal) => calculateMealChange(meal, { factor, targets });
  const goals = [
    createGoal(DAY_KCAL_GOAL, portions, sumBy(pendingMeals, getKcalChange)),
    ...MACRO_GOALS.map((goal) =>
      createGoal(goal, portions, targets[goal.nutrient] - totals[goal.nutrient]),
    ),
    ...pendingMeals.map((meal) =>
      createGoal(
        { ...MEAL_KCAL_GOAL, slot: meal.slot },
        portions.filter(({ slot }) => slot === meal.slot),
        getKcalChange(meal),
      ),
    ),
  ];
  return solvePortions(
    portions,
    goals.filter((goal) => goal.amount > 0),
  );
}

/**
 * Resizes the pending ones of a day's `meals`, extras included, to what is left of its `targets`.
 * Returns `{ meal, items }` with all the items of each meal that changes, and nothing for a day that
 * is on target or that sensible portions can bring no closer.
 */
export function fitRemainingMeals({ meals, targets }) {
  const totals = sumMealNutrients(meals);
  const pendingMeals = meals.filter(isMealPending);
  const pendingKcal = sumMealNutrients(pendingMeals).kcal;
  const isOnTarget = Math.abs(targets.kcal - totals.kcal) <= targets.kcal * DAY_TOLERANCES.kcal;
  if (isOnTarget || pendingKcal === 0) return [];

  const portions = solvePendingMeals(pendingMeals, { totals, targets });
  const resizeItem = (item) => {
    const { grams } = portions.find((portion) => portion.item === item) ?? item;
    return grams === item.grams ? item : resizeMealItem(item, grams);
  };
  const fits = pendingMeals.map((meal) => ({ meal, items: meal.items.map(resizeItem) }));
  if (Math.abs(sumMealNutrients(fits).kcal - pendingKcal) < MIN_CHANGE_KCAL) return [];
  return fits.filter(({ meal, items }) => items.some((item) => !meal.items.includes(item)));
}
