import { DAYS_PER_WEEK } from '../dates/dates.js';
import { calculateMean } from '../numbers/statistics.js';
import { resolveDayTargets } from './dayTargets.js';
import { KCAL_PER_GRAM } from './macros.js';
import {
  hasItems,
  isDayOfMealsComplete,
  isExtras,
  listEatenMeals,
  sumEatenNutrients,
} from './meals.js';
import { listMenuMisses } from './menuAccuracy.js';
import { findPendingRaceFuel, sumPlannedNutrients } from './raceFuel.js';

const MIN_LOGGED_MEAL_COUNT = 3;
const MAX_SHIFT_ROUNDING_G = 5;

function isOffPlan(meal) {
  return meal.isSkipped || (meal.checked && meal.isEdited);
}

/**
 * Takes the `meals` from `listMealsAndExtras`, and returns the four `meals` and the `extras` apart.
 * `misses` describe the menu, so a day that was eaten differently has none.
 */
export function summarizeNutritionDay({ date, meals: mealsAndExtras, ...targetInputs }) {
  const meals = mealsAndExtras.filter((meal) => !isExtras(meal));
  const targets = resolveDayTargets({ ...targetInputs, date, meals });
  const planned = sumPlannedNutrients(mealsAndExtras, targets);
  const hasMenu = meals.some((meal) => meal.dayTargets !== null);
  const isAsPlanned = hasMenu && meals.every(hasItems) && !mealsAndExtras.some(isOffPlan);
  return {
    date,
    meals,
    extras: mealsAndExtras.find(isExtras),
    pendingRaceFuel: findPendingRaceFuel(mealsAndExtras, targets),
    targets,
    planned,
    eaten: sumEatenNutrients(mealsAndExtras),
    hasMenu,
    misses: isAsPlanned ? listMenuMisses(planned, targets) : [],
  };
}

function isDayLogged({ date, meals }, today) {
  if (isDayOfMealsComplete(meals)) return true;
  return date < today && listEatenMeals(meals).length >= MIN_LOGGED_MEAL_COUNT;
}

/** Leaves out partly logged `days`, which would pull an average down. */
export function listLoggedDays(days, today) {
  return days.filter((day) => isDayLogged(day, today));
}

// A whole week's shifts cancel out but for their rounding, unless a floor or carb loading adds to it.
function calculateMeanTargetKcal(days) {
  const meanKcal = calculateMean(days, (day) => day.targets.kcal);
  const meanShiftG = calculateMean(days, (day) => day.targets.carbShiftG);
  const isRounding = days.length === DAYS_PER_WEEK && Math.abs(meanShiftG) < MAX_SHIFT_ROUNDING_G;
  return isRounding ? Math.round(meanKcal - meanShiftG * KCAL_PER_GRAM.carbs) : meanKcal;
}

/**
 * Averages what is planned on the `days` with food, and eaten on the logged ones; null without any.
 * `targetKcal` covers the `dayCount` days that it is compared with: logged, or else planned.
 */
export function summarizeNutritionWeek(days, today) {
  const loggedDays = listLoggedDays(days, today);
  const plannedDays = days.filter((day) => day.meals.some(hasItems));
  const comparedDays = [loggedDays, plannedDays, days].find((list) => list.length > 0);
  return {
    dayCount: comparedDays.length,
    targetKcal: calculateMeanTargetKcal(comparedDays),
    plannedKcal: calculateMean(plannedDays, (day) => day.planned.kcal),
    plannedProteinG: calculateMean(plannedDays, (day) => day.planned.proteinG),
    eatenKcal: calculateMean(loggedDays, (day) => day.eaten.kcal),
    eatenProteinG: calculateMean(loggedDays, (day) => day.eaten.proteinG),
    maxKcal: Math.max(...days.flatMap((day) => [day.targets.kcal, day.planned.kcal])),
  };
}
