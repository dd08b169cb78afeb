import { sortBy, sumBy } from '../collections/collections.js';
import { clampNumber } from '../numbers/numbers.js';
import { sumNutrients } from '../nutrition/mealItems.js';
import {
  MEAL_KCAL_SHARES,
  MEAL_SLOTS,
  createMeal,
  getMealShareKcal,
  getMenuAmount,
  sumMealNutrients,
} from '../nutrition/meals.js';
import { DAY_TOLERANCES, MEAL_KCAL_TOLERANCE, NUTRIENTS } from '../nutrition/menuAccuracy.js';
import { solvePortions } from '../nutrition/portionSolver.js';
import { listPortionItems } from './dishes.js';

// The fraction of a day's macro that the open meals may add or drop to make up for the fixed ones.
const MAX_MACRO_COMPENSATION = 0.12;
// The same for kcal, as a fraction of the open meals' share.
const MAX_KCAL_COMPENSATION = 0.025;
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

/** Returns the nutrients that the meals of `openSlots` should have together, beside `fixedMeals`. */
export function calculateOpenAmounts({ targets, fixedMeals, openSlots }) {
  const share = sumBy(openSlots, (slot) => MEAL_KCAL_SHARES[slot]);
  // A skipped meal counts as planned, because the other meals do not grow to replace it.
  const fixedTotals = sumNutrients(fixedMeals.flatMap((meal) => meal.items));
  function calculateAmount(nutrient, maxCompensation) {
    const menuAmount = getMenuAmount(targets, nutrient);
    return clampNumber(
      menuAmount - fixedTotals[nutrient],
      menuAmount * (share - maxCompensation),
      menuAmount * (share + maxCompensation),
    );
  }
  return {
    kcal: calculateAmount('kcal', share * MAX_KCAL_COMPENSATION),
    proteinG: calculateAmount('proteinG', MAX_MACRO_COMPENSATION),
    carbsG: calculateAmount('carbsG', MAX_MACRO_COMPENSATION),
    fatG: calculateAmount('fatG', MAX_MACRO_COMPENSATION),
  };
}

function portionDishes({ date, targets, openAmounts, rules }, dishes) {
  const goals = [
    ...DAY_GOALS.map((goal) => ({ ...goal, amount: openAmounts[goal.nutrient] })),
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
  const { kcal, proteinG, carbsG, fatG, carbShiftG = 0 } = targets;
  return sortBy(dishes, ({ slot }) => MEAL_SLOTS.indexOf(slot)).map(({ slot, recipe }) =>
    createMeal({
      date,
      slot,
      recipeId: recipe.id,
      items: portions.filter((portion) => portion.slot === slot).flatMap(listPortionItems),
      dayTargets: { kcal, proteinG, carbsG, fatG, carbShiftG },
      menuRule: rules[slot],
    }),
  );
}

/** Returns by how many tolerances `difference` exceeds its `tolerance`. */
function calculateExcess(difference, tolerance) {
  return Math.max(0, Math.abs(difference) / tolerance - 1);
}

/** Portions `dishes` together. Returns their `meals`, and an `error` that is 0 on target. */
export function attemptMenu(day, dishes) {
  const { targets, openAmounts } = day;
  const meals = portionDishes(day, dishes);
  const totals = sumMealNutrients(meals);
  const gaps = NUTRIENTS.map((nutrient) => ({
    nutrient,
    shortfall: openAmounts[nutrient] - totals[nutrient],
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
