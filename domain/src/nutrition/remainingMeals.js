import { findFood } from '../catalog/foods/index.js';
import { isSameFood } from '../catalog/foods/purchasing.js';
import { findRecipe } from '../catalog/recipes/index.js';
import { sumBy } from '../collections/collections.js';
import { clampNumber, roundToStep } from '../numbers/numbers.js';
import { getPortionRange } from './mealChanges.js';
import { calculateMixtureNutrients, hasWeight, resizeMealItem, sumGrams } from './mealItems.js';
import {
  MEAL_SLOTS,
  getMealShareKcal,
  hasItems,
  isMealPending,
  sumMealNutrients,
} from './meals.js';
import { isOnKcalTarget } from './menuAccuracy.js';
import { solvePortions } from './portionSolver.js';
import { sumPlannedNutrients } from './raceFuel.js';

const MIN_CHANGE_KCAL = 40;
const MIN_SHARE_FACTOR = 0.6;
const MAX_SHARE_FACTOR = 1.5;
const SUGGESTION_STEP_KCAL = 10;
const MIN_BATCH_PORTION_FACTOR = 0.5;
// Less salad would save next to nothing.
const MAX_LIGHT_VEGETABLE_KCAL = 50;
const DAY_KCAL_GOAL = { nutrient: 'kcal', slack: 0.005, weight: 30 };
const MACRO_GOALS = [
  { nutrient: 'proteinG', slack: 0.05, weight: 3 },
  { nutrient: 'fatG', slack: 0.1, weight: 0.6 },
];
const MEAL_KCAL_GOAL = { nutrient: 'kcal', slack: 0.03, weight: 100 };

// A portion is what the solver sizes as one: a single food, or the mixed `items` of a batch.

function findIngredient(meal, item) {
  return findRecipe(meal.recipeId)?.ingredients.find(({ foodId }) =>
    isSameFood(foodId, item.foodId),
  );
}

/** Returns the portion of `item` with its sensible range, or null if it keeps its size. */
function createFoodPortion(meal, item) {
  const food = findFood(item.foodId);
  if (!food || !hasWeight(item)) return null;
  if (food.group === 'vegetable' && food.kcal <= MAX_LIGHT_VEGETABLE_KCAL) return null;

  const { minG, maxG } = findIngredient(meal, item) ?? getPortionRange(food);
  return { items: [item], food, minG, maxG };
}

/** It keeps the batch's ratio, and cannot grow, because the rest belongs to other meals. */
function createBatchPortion(items) {
  if (items.length === 0) return null;
  const grams = sumGrams(items);
  const food = calculateMixtureNutrients(items);
  return { items, food, minG: grams * MIN_BATCH_PORTION_FACTOR, maxG: grams, stepG: 1 };
}

/** A `factor` under 1 lets no portion grow, and one over 1 lets none shrink. */
function listPortions(meal, factor) {
  const batchItems = meal.items.filter((item) => meal.batch && findIngredient(meal, item));
  const otherItems = meal.items.filter((item) => !batchItems.includes(item));
  const portions = [
    createBatchPortion(batchItems),
    ...otherItems.map((item) => createFoodPortion(meal, item)),
  ];
  return portions.filter(Boolean).map((portion) => {
    const plannedGrams = sumGrams(portion.items);
    const minG = factor < 1 ? Math.min(portion.minG, plannedGrams) : plannedGrams;
    const maxG = factor < 1 ? plannedGrams : Math.max(portion.maxG, plannedGrams);
    const grams = clampNumber(plannedGrams * factor, minG, maxG);
    return { ...portion, slot: meal.slot, grams, minG, maxG };
  });
}

function resizeItem(item, solvedPortions) {
  const portion = solvedPortions.find(({ items }) => items.includes(item));
  const factor = portion ? portion.grams / sumGrams(portion.items) : 1;
  return factor === 1 ? item : resizeMealItem(item, Math.max(1, Math.round(item.grams * factor)));
}

/** Aims to change the nutrient of `portions` by `difference`, or as far as their ranges reach. */
function createGoal(goal, portions, difference) {
  const sumAt = (getGrams) =>
    sumBy(portions, (portion) => (portion.food[goal.nutrient] * getGrams(portion)) / 100);
  const amount = clampNumber(
    sumAt(({ items }) => sumGrams(items)) + difference,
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

/** Returns the kcal that a day's `meals` come to with the `fits` of `fitRemainingMeals`. */
export function calculateFittedKcal({ meals, targets, fits }) {
  const fittedMeals = meals.map((meal) => fits.find((fit) => fit.meal.id === meal.id) ?? meal);
  return sumPlannedNutrients(fittedMeals, targets).kcal;
}

/**
 * Resizes the pending ones of a day's `meals`, extras included, to what is left of its `targets`.
 * Returns `{ meal, items }` with all the items of each meal that changes, and nothing for a day that
 * is on target or that sensible portions can bring no closer.
 */
export function fitRemainingMeals({ meals, targets }) {
  const totals = sumPlannedNutrients(meals, targets);
  const pendingMeals = meals.filter(isMealPending);
  const pendingKcal = sumMealNutrients(pendingMeals).kcal;
  if (isOnKcalTarget(totals.kcal, targets) || pendingKcal === 0) return [];

  const portions = solvePendingMeals(pendingMeals, { totals, targets });
  const fits = pendingMeals.map((meal) => ({
    meal,
    items: meal.items.map((item) => resizeItem(item, portions)),
  }));
  if (Math.abs(sumMealNutrients(fits).kcal - pendingKcal) < MIN_CHANGE_KCAL) return [];
  return fits.filter(({ meal, items }) => items.some((item) => !meal.items.includes(item)));
}

/**
 * Returns the kcal to suggest for `slot` in the summary of a `day`: its share, or less if the other
 * meals leave too little for it and for the empty meals after it.
 */
export function suggestMealKcal({ meals, targets, planned }, slot) {
  const [meal, ...laterMeals] = meals.slice(MEAL_SLOTS.indexOf(slot));
  const openMeals = [meal, ...laterMeals.filter((other) => !hasItems(other) && !other.isSkipped)];
  const remainingKcal = targets.kcal - planned.kcal + sumMealNutrients([meal]).kcal;
  const factor = remainingKcal / sumBy(openMeals, (other) => getMealShareKcal(targets, other.slot));
  const kcal = getMealShareKcal(targets, slot) * clampNumber(factor, MIN_SHARE_FACTOR, 1);
  return roundToStep(kcal, SUGGESTION_STEP_KCAL);
}
