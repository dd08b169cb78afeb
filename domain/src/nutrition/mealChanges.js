import { findFood } from '../catalog/foods/index.js';
import { RECIPES, findRecipe } from '../catalog/recipes/index.js';
import { clampNumber } from '../numbers/numbers.js';
import {
  MAX_ITEM_GRAMS,
  createMealItem,
  hasWeight,
  resizeMealItem,
  scaleNutrients,
  sumNutrients,
} from './mealItems.js';
import { getMealShareKcal, isMealEatenOrSkipped } from './meals.js';
import { MEAL_KCAL_TOLERANCE } from './menuAccuracy.js';
import { solvePortions } from './portionSolver.js';
import { sumPlannedNutrients } from './raceFuel.js';

// A swap, addition or removal returns the meal's new items. `shareKcal` is from `calculateShareKcal`.
// None of them tests `food` against exclusions: call `isFoodAllowed` first.

// A range grows by these factors only while the meal cannot reach its kcal.
const RANGE_FACTORS = [1, 1.5, 2.5];
// For foods that no recipe uses.
const GRAM_RANGES_BY_GROUP = {
  vegetable: [30, 200],
  fruit: [40, 250],
  meat: [30, 180],
  seafood: [50, 200],
  dairy: [20, 200],
  plantProtein: [60, 250],
  bakery: [25, 150],
  grain: [30, 350],
  nut: [8, 40],
  fat: [3, 20],
  pantry: [5, 40],
  supplement: [20, 60],
  snack: [15, 100],
  drink: [100, 400],
  prepared: [80, 400],
};

/** Returns the sensible `{ minG, maxG }` of a catalog `food` in one meal. */
export function getPortionRange(food) {
  const uses = RECIPES.flatMap((recipe) => recipe.ingredients).filter(
    ({ foodId }) => foodId === food.id,
  );
  if (uses.length > 0) {
    return {
      minG: Math.min(...uses.map(({ minG }) => minG)),
      maxG: Math.max(...uses.map(({ maxG }) => maxG)),
    };
  }
  const [minG, maxG] = GRAM_RANGES_BY_GROUP[food.group];
  return { minG, maxG };
}

function createItemPortion(item, recipe) {
  const food = findFood(item.foodId) ?? scaleNutrients(item, 100 / item.grams);
  const ingredient = recipe?.ingredients.find(({ foodId }) => foodId === item.foodId);
  const { minG, maxG } = ingredient ?? { minG: item.grams / 2, maxG: item.grams * 1.25 };
  return {
    item,
    food,
    grams: item.grams,
    minG: Math.min(minG, item.grams),
    maxG: Math.max(maxG, item.grams),
  };
}

function createNewPortion(food, { exactGrams, preferredGrams }) {
  const { minG, maxG } = exactGrams
    ? { minG: exactGrams, maxG: exactGrams }
    : getPortionRange(food);
  const grams = clampNumber(preferredGrams, minG, maxG);
  return { item: createMealItem(food, grams, 'assistant'), food, grams, minG, maxG, isNew: true };
}

function widenRange(portion, factor) {
  if (portion.isNew) return portion;
  const minG = Math.min(portion.grams, Math.ceil(portion.minG / factor));
  return { ...portion, minG, maxG: Math.min(portion.maxG * factor, MAX_ITEM_GRAMS) };
}

/**
 * Returns the share of its day's `targets` that `meal` should have. A meal that was resized to make up
 * for the eaten or skipped ones of the day's `meals` keeps its own kcal.
 */
export function calculateShareKcal({ meal, meals, targets }) {
  const shareKcal = getMealShareKcal(targets, meal.slot);
  const { kcal } = sumNutrients(meal.items);
  const dayErrorKcal = sumPlannedNutrients(meals, targets).kcal - targets.kcal;
  const isResized = Math.abs(kcal - shareKcal) > shareKcal * MEAL_KCAL_TOLERANCE;
  const reducesDayError = Math.abs(dayErrorKcal) < Math.abs(dayErrorKcal + shareKcal - kcal);
  return isResized && reducesDayError && meals.some(isMealEatenOrSkipped) ? kcal : shareKcal;
}

/** Aims between the share and the previous kcal, or at the share if an edit took them apart. */
function calculateKcalGoal(meal, shareKcal) {
  const previousKcal = sumNutrients(meal.items).kcal;
  const minKcal = Math.max(shareKcal, previousKcal) * (1 - MEAL_KCAL_TOLERANCE);
  const maxKcal = Math.min(shareKcal, previousKcal) * (1 + MEAL_KCAL_TOLERANCE);
  if (minKcal > maxKcal) return { kcal: shareKcal, toleranceKcal: shareKcal * MEAL_KCAL_TOLERANCE };
  return { kcal: (minKcal + maxKcal) / 2, toleranceKcal: (maxKcal - minKcal) / 2 };
}

function solveMeal({ meal, shareKcal, portions }) {
  const quickItems = meal.items.filter((item) => !hasWeight(item));
  const { proteinG, fatG } = sumNutrients(meal.items.filter(hasWeight));
  const { kcal, toleranceKcal } = calculateKcalGoal(meal, shareKcal);
  const goals = [
    { nutrient: 'kcal', amount: kcal - sumNutrients(quickItems).kcal, slack: 0.005, weight: 100 },
    { nutrient: 'proteinG', amount: proteinG, slack: 0.02, weight: 3 },
    { nutrient: 'fatG', amount: fatG, slack: 0.1, weight: 0.6 },
  ].filter((goal) => goal.amount > 0);

  let items;
  for (const factor of RANGE_FACTORS) {
    const solvedPortions = solvePortions(
      portions.map((portion) => widenRange(portion, factor)),
      goals,
    );
    items = [
      ...solvedPortions.map(({ item, grams }) => resizeMealItem(item, grams)),
      ...quickItems,
    ];
    if (Math.abs(sumNutrients(items).kcal - kcal) <= toleranceKcal) break;
  }
  return items;
}

function listPortionsWithout(meal, foodIds) {
  return meal.items
    .filter((item) => hasWeight(item) && !foodIds.includes(item.foodId))
    .map((item) => createItemPortion(item, findRecipe(meal.recipeId)));
}

/** Replaces the item with `foodId` by the catalog `food`. `grams` fixes the new portion. */
export function swapMealFood({ meal, shareKcal, foodId, food, grams }) {
  const index = meal.items.findIndex((item) => item.foodId === foodId);
  const preferredGrams = (meal.items[index].kcal / Math.max(1, food.kcal)) * 100;
  const portions = listPortionsWithout(meal, [foodId, food.id]);
  portions.splice(index, 0, createNewPortion(food, { exactGrams: grams, preferredGrams }));
  return solveMeal({ meal, shareKcal, portions });
}

/** Adds `grams` of the catalog `food`, or a usual portion, and shrinks the rest to make room. */
export function addMealFood({ meal, shareKcal, food, grams }) {
  const { minG, maxG } = getPortionRange(food);
  const presentGrams = meal.items.find((item) => item.foodId === food.id)?.grams ?? 0;
  const addedGrams = grams ?? clampNumber(food.portions[0].grams, minG, maxG);
  const exactGrams = Math.min(presentGrams + addedGrams, MAX_ITEM_GRAMS);
  const newPortion = createNewPortion(food, { exactGrams, preferredGrams: exactGrams });
  return solveMeal({
    meal,
    shareKcal,
    portions: [...listPortionsWithout(meal, [food.id]), newPortion],
  });
}

export function removeMealFood({ meal, shareKcal, foodId }) {
  return solveMeal({ meal, shareKcal, portions: listPortionsWithout(meal, [foodId]) });
}
