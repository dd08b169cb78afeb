import { findFood } from '../catalog/foods/index.js';
import { findMinBy, sortBy, sumBy } from '../collections/collections.js';
import { clampNumber } from '../numbers/numbers.js';
import { sumPortionNutrient } from './dishes.js';
import { createMealItem } from './mealItems.js';
import { MEAL_KCAL_SHARES, createMeal, getMealShareKcal, sumMealNutrients } from './meals.js';
import { DAY_TOLERANCES, MEAL_KCAL_TOLERANCE, NUTRIENTS } from './menuAccuracy.js';
import { solvePortions } from './portionSolver.js';

// Eight attempts at a whole day, or 32 at one meal.
const MAX_SOLVED_DISH_COUNT = 32;
const MAX_LOOKAHEAD_COUNT = 6;
// A small gain is not worth the loss of variety, or of a dish that the athlete has shopped for.
const REPLACEMENT_ERROR_RATIO = 0.75;
// These avoid the previous day's main foods, or the densest protein would close every day's gap.
const VARIED_REPLACEMENT_COUNT = 2;
// The fraction of a day's macro that the open meals may add or drop to make up for the fixed ones.
const MAX_COMPENSATION = 0.12;
const MEAL_KCAL_GOAL = { nutrient: 'kcal', slack: 0.025, weight: 100 };
// Each nutrient has a weak goal near its target, and a strong one just inside its tolerance.
const DAY_GOALS = [
  { nutrient: 'kcal', slack: 0.002, weight: 10 },
  { nutrient: 'kcal', slack: 0.02, weight: 200 },
  { nutrient: 'proteinG', slack: 0.01, weight: 3 },
  { nutrient: 'proteinG', slack: 0.038, weight: 40 },
  { nutrient: 'fatG', slack: 0.01, weight: 2 },
  { nutrient: 'fatG', slack: 0.03, weight: 25 },
  { nutrient: 'carbsG', slack: 0.04, weight: 1 },
  { nutrient: 'carbsG', slack: 0.085, weight: 25 },
];

function calculateOpenAmounts({ targets, fixedMeals, slots }) {
  const share = sumBy(slots, (slot) => MEAL_KCAL_SHARES[slot]);
  const fixedTotals = sumMealNutrients(fixedMeals);
  const calculateMacro = (nutrient) =>
    clampNumber(
      targets[nutrient] - fixedTotals[nutrient],
      targets[nutrient] * (share - MAX_COMPENSATION),
      targets[nutrient] * (share + MAX_COMPENSATION),
    );
  return {
    kcal: targets.kcal * share,
    proteinG: calculateMacro('proteinG'),
    carbsG: calculateMacro('carbsG'),
    fatG: calculateMacro('fatG'),
  };
}

function portionDishes(dishes, { date, targets, amounts }) {
  const goals = [
    ...DAY_GOALS.map((goal) => ({ ...goal, amount: amounts[goal.nutrient] })),
    ...dishes.map(({ slot }) => ({
      ...MEAL_KCAL_GOAL,
      slot,
      amount: getMealShareKcal(targets, slot),
    })),
  ];
  const portions = solvePortions(
    dishes.flatMap((dish) => dish.portions),
    goals,
  );
  const { kcal, proteinG, carbsG, fatG } = targets;
  return dishes.map(({ slot, recipe }) => {
    const items = portions
      .filter((portion) => portion.slot === slot)
      .map(({ food, grams }) => createMealItem(food, grams, 'plan'));
    return createMeal({
      date,
      slot,
      recipeId: recipe.id,
      items,
      dayTargets: { kcal, proteinG, carbsG, fatG },
    });
  });
}

/** Returns by how many tolerances `difference` exceeds its `tolerance`. */
function calculateExcess(difference, tolerance) {
  return Math.max(0, Math.abs(difference) / tolerance - 1);
}

function attemptMenu(dishes, day) {
  const { targets, amounts } = day;
  const meals = portionDishes(dishes, day);
  const totals = sumMealNutrients(meals);
  const gaps = NUTRIENTS.map((nutrient) => ({
    nutrient,
    shortfall: amounts[nutrient] - totals[nutrient],
    tolerance: targets[nutrient] * DAY_TOLERANCES[nutrient],
  }));
  const calculateMealError = (meal) => {
    const shareKcal = getMealShareKcal(targets, meal.slot);
    return calculateExcess(
      sumMealNutrients([meal]).kcal - shareKcal,
      shareKcal * MEAL_KCAL_TOLERANCE,
    );
  };
  const missedSlot = meals.find((meal) => calculateMealError(meal) > 0)?.slot;
  const dayError = sumBy(gaps, ({ shortfall, tolerance }) => calculateExcess(shortfall, tolerance));
  return { dishes, meals, gaps, missedSlot, error: sumBy(meals, calculateMealError) + dayError };
}

function isSupplement(food) {
  return food?.group === 'supplement';
}

function hasSupplement(dish) {
  return dish.portions.some(({ food }) => isSupplement(food));
}

/** A day serves no dish twice, and has protein powder in one meal at most. */
function canJoinDay(dish, dishes, fixedMeals) {
  const otherDishes = dishes.filter(({ slot }) => slot !== dish.slot);
  const isRepeated =
    otherDishes.some(({ recipe }) => recipe === dish.recipe) ||
    fixedMeals.some(({ recipeId }) => recipeId === dish.recipe.id);
  const hasOtherSupplement =
    otherDishes.some(hasSupplement) ||
    fixedMeals.some(({ items }) => items.some(({ foodId }) => isSupplement(findFood(foodId))));
  return !isRepeated && !(hasOtherSupplement && hasSupplement(dish));
}

/** Estimates, without solving, how much of the gaps of `attempt` would remain with `candidate`. */
function estimateRemainingGap(attempt, candidate) {
  const replacedDish = attempt.dishes.find(({ slot }) => slot === candidate.slot);
  return sumBy(attempt.gaps, ({ nutrient, shortfall, tolerance }) => {
    if (Math.abs(shortfall) <= tolerance) return 0;
    const gain =
      sumPortionNutrient(candidate.portions, nutrient) -
      sumPortionNutrient(replacedDish.portions, nutrient);
    return Math.max(0, Math.abs(shortfall) - gain * Math.sign(shortfall)) / tolerance;
  });
}

function getMainFoodId({ recipe }) {
  return recipe.ingredients[0].foodId;
}

/** Keeps a meal's current dish, and otherwise avoids a main food of this day or the one before. */
function chooseFirstDishes(candidateLists, fixedMeals) {
  const dishes = [];
  for (const candidates of candidateLists) {
    const joinableDishes = candidates.filter((dish) => canJoinDay(dish, dishes, fixedMeals));
    const usedFoodIds = dishes.map(getMainFoodId);
    const variedDish = joinableDishes.find(
      (dish) =>
        dish.isCurrent ||
        (dish.sizeError === 0 &&
          !dish.hasRecentMainFood &&
          !usedFoodIds.includes(getMainFoodId(dish))),
    );
    dishes.push(variedDish ?? joinableDishes[0] ?? candidates[0]);
  }
  return dishes;
}

/**
 * Returns a meal for each of `candidateLists`, which hold one slot's dishes in order of preference.
 * It starts with the first of each, and replaces one dish at a time while the day misses `targets`.
 */
export function searchMenu({ date, targets, candidateLists, fixedMeals }) {
  const firstDishes = chooseFirstDishes(candidateLists, fixedMeals);
  const slots = firstDishes.map(({ slot }) => slot);
  const day = { date, targets, amounts: calculateOpenAmounts({ targets, fixedMeals, slots }) };
  const maxAttemptCount = MAX_SOLVED_DISH_COUNT / slots.length;
  const triedDishes = new Set(firstDishes);
  let attempt = attemptMenu(firstDishes, day);
  let bestAttempt = attempt;

  for (let count = 1; count < maxAttemptCount && bestAttempt.error > 0; count += 1) {
    const candidates = candidateLists
      .flat()
      .filter((dish) => dish.sizeError === 0 && !triedDishes.has(dish))
      .filter((dish) => !attempt.missedSlot || dish.slot === attempt.missedSlot)
      .filter((dish) => canJoinDay(dish, attempt.dishes, fixedMeals));
    const variedCandidates = candidates.filter((dish) => !dish.hasRecentMainFood);
    const prefersVariety = count <= VARIED_REPLACEMENT_COUNT && variedCandidates.length > 0;
    const replacement = findMinBy(prefersVariety ? variedCandidates : candidates, (dish) =>
      estimateRemainingGap(attempt, dish),
    );
    if (!replacement) break;

    triedDishes.add(replacement);
    const dishes = attempt.dishes.map((dish) =>
      dish.slot === replacement.slot ? replacement : dish,
    );
    attempt = attemptMenu(dishes, day);
    if (attempt.error < bestAttempt.error * REPLACEMENT_ERROR_RATIO) bestAttempt = attempt;
  }
  return bestAttempt.meals;
}

/**
 * Returns the meal of the first of `candidates` that keeps the day on `targets`, or else of the
 * closest. It looks only a few dishes ahead, so that repeated calls don't circle among the best fits.
 */
export function searchNextMeal({ date, targets, candidates, fixedMeals }) {
  const slots = [candidates[0].slot];
  const day = { date, targets, amounts: calculateOpenAmounts({ targets, fixedMeals, slots }) };
  const joinableDishes = candidates.filter((dish) => canJoinDay(dish, [], fixedMeals));
  const dishes = joinableDishes.length > 0 ? joinableDishes : candidates;
  const attempts = dishes.slice(0, MAX_LOOKAHEAD_COUNT).map((dish) => attemptMenu([dish], day));
  const closestFirst = sortBy(attempts, ({ error }) => error);
  const { meals } = closestFirst.find(({ missedSlot }) => !missedSlot) ?? closestFirst[0];
  return meals[0];
}
