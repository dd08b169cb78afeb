import { findMinBy } from '../collections/collections.js';
import { MEAL_KCAL_SHARES, getMealShareKcal } from '../nutrition/meals.js';
import { attemptMenu } from './dayPortions.js';
import { calculateMaxMacroScore, createDish } from './dishes.js';
import { rankRecipes } from './recipeRanking.js';

// An open meal is `{ slot, recipes, isBatch, currentDish }`. It starts with `currentDish`, if it has
// one, and may be given any of `recipes`.

// Each further replacement is tried only on a day within `maxError` tolerances, so the search ends early
// for a diet that cannot reach its macros. `costWeight` falls, so later steps favour accuracy.
const REPLACEMENT_STEPS = [
  { maxError: Infinity, costWeight: 0.4 },
  { maxError: 2.5, costWeight: 0.2 },
  { maxError: 1.2, costWeight: 0.1 },
  { maxError: 0.7, costWeight: 0.05 },
  { maxError: 0.4, costWeight: 0.05 },
];
// A small gain is not worth the loss of variety, or of a dish that the athlete has shopped for.
const REPLACEMENT_ERROR_RATIO = 0.75;
// Dinner has the most groceries, so the other meals are chosen around it.
const SLOTS_IN_CHOICE_ORDER = ['dinner', 'lunch', 'breakfast', 'snack'];
// The other meals can make up for this fraction of one meal's protein or fat.
const MACRO_ERROR_TOLERANCE = 0.15;
const MACRO_ERROR_COST = 6;
const SIZE_ERROR_COST = 30;
// In tolerances, as a day's error is.
const REPLACEMENT_MARGIN = 1;
const CURRENT_DISH_COSTS = { breakfast: 5, lunch: 6, snack: 3, dinner: 6 };

// The directions in which a dish can fall short, as weights of protein, carbs and fat: too little
// or too much protein, too many carbs and fat, too much or too little fat, and protein only with fat.
const MACRO_ERROR_DIRECTIONS = [
  [1, 0, 0],
  [-1, 0, 0],
  [0, -2, -1],
  [0, 0, -1],
  [0, 0, 0.5],
  [1, 0, -1],
];

/** Returns the cost of how far `dish` stays from its share of the macros that the day needs. */
export function calculateMacroErrorCost(day, dish) {
  const kcal = getMealShareKcal(day.targets, dish.slot);
  const share = kcal / day.openAmounts.kcal;
  const shortfalls = MACRO_ERROR_DIRECTIONS.map(([proteinWeight, carbsWeight, fatWeight]) => {
    const weights = {
      proteinG: proteinWeight / (day.openAmounts.proteinG * share),
      carbsG: carbsWeight / (day.openAmounts.carbsG * share),
      fatG: fatWeight / (day.openAmounts.fatG * share),
    };
    return proteinWeight + carbsWeight + fatWeight - calculateMaxMacroScore(dish, kcal, weights);
  });
  const macroError = Math.max(0, Math.max(...shortfalls) - MACRO_ERROR_TOLERANCE);
  const slotWeight = MEAL_KCAL_SHARES[dish.slot] / MEAL_KCAL_SHARES.dinner;
  return macroError * slotWeight * MACRO_ERROR_COST + dish.sizeError * SIZE_ERROR_COST;
}

function listOtherRecipes(dishes, slot) {
  return dishes.filter((dish) => dish.slot !== slot).map((dish) => dish.recipe);
}

/** A macro error only adds to a recipe's cost, so the recipes after the best total need no sizing. */
function chooseDish(day, openMeal, dishes) {
  let best = { totalCost: Infinity };
  for (const { recipe, cost } of rankRecipes(
    day,
    openMeal.recipes,
    listOtherRecipes(dishes, openMeal.slot),
  )) {
    if (cost >= best.totalCost) break;
    const dish = createDish(day, openMeal, recipe);
    const totalCost = cost + calculateMacroErrorCost(day, dish);
    if (totalCost < best.totalCost) best = { dish, totalCost };
  }
  return best.dish;
}

function chooseFirstDishes(day, openMeals) {
  const dishes = openMeals.map(({ currentDish }) => currentDish).filter(Boolean);
  for (const slot of SLOTS_IN_CHOICE_ORDER) {
    const openMeal = openMeals.find((meal) => meal.slot === slot && !meal.currentDish);
    if (openMeal) dishes.push(chooseDish(day, openMeal, dishes));
  }
  return dishes;
}

/** Returns the untried dish that promises to close the gaps of `attempt` at the lowest cost. */
function findReplacement(day, { openMeals, attempt, triedRecipes, costWeight }) {
  const weights = Object.fromEntries(
    attempt.gaps.map(({ nutrient, shortfall, tolerance }) => [
      nutrient,
      Math.abs(shortfall) > tolerance ? Math.sign(shortfall) / tolerance : 0,
    ]),
  );
  const replaceableMeals = openMeals.filter(
    ({ slot }) => !attempt.missedSlot || slot === attempt.missedSlot,
  );
  const candidates = replaceableMeals.flatMap((openMeal) => {
    const { slot, recipes, currentDish } = openMeal;
    const kcal = getMealShareKcal(day.targets, slot);
    const replacedDish = attempt.dishes.find((dish) => dish.slot === slot);
    const replacedScore = calculateMaxMacroScore(replacedDish, kcal, weights);
    const lossCost = replacedDish === currentDish ? CURRENT_DISH_COSTS[slot] : 0;
    return rankRecipes(day, recipes, listOtherRecipes(attempt.dishes, slot))
      .filter(
        ({ recipe, excessGroceryCount }) => excessGroceryCount === 0 && !triedRecipes.has(recipe),
      )
      .map(({ recipe, cost }) => {
        const dish = createDish(day, openMeal, recipe);
        const gain = calculateMaxMacroScore(dish, kcal, weights) - replacedScore;
        const remainingError = Math.max(0, attempt.error + REPLACEMENT_MARGIN - gain);
        return { dish, gain, score: remainingError + (cost + lossCost) * costWeight };
      });
  });
  const usefulCandidates = candidates.filter(
    ({ dish, gain }) => dish.sizeError === 0 && (gain > 0 || attempt.missedSlot),
  );
  return findMinBy(usefulCandidates, ({ score }) => score)?.dish;
}

/**
 * Returns a meal for each of `openMeals`. It starts with the best dish of each, and replaces one
 * dish at a time while the day misses its targets.
 */
export function searchMenu(day, openMeals) {
  let attempt = attemptMenu(day, chooseFirstDishes(day, openMeals));
  let bestAttempt = attempt;
  const triedRecipes = new Set(attempt.dishes.map(({ recipe }) => recipe));

  for (const { maxError, costWeight } of REPLACEMENT_STEPS) {
    if (attempt.error === 0 || (attempt.error > maxError && !attempt.missedSlot)) break;
    const replacement = findReplacement(day, { openMeals, attempt, triedRecipes, costWeight });
    if (!replacement) break;

    triedRecipes.add(replacement.recipe);
    const dishes = attempt.dishes.map((dish) =>
      dish.slot === replacement.slot ? replacement : dish,
    );
    attempt = findMinBy([attempt, attemptMenu(day, dishes)], ({ error }) => error);
    if (attempt.error < bestAttempt.error * REPLACEMENT_ERROR_RATIO) bestAttempt = attempt;
  }
  return bestAttempt.meals;
}
