import { sumBy } from '../collections/collections.js';
import { resolveDayTargets } from './dayTargets.js';
import { hasItems, isDayOfMealsComplete, sumEatenNutrients, sumMealNutrients } from './meals.js';
import { listMenuMisses } from './menuAccuracy.js';
import { KCAL_PER_GRAM } from './targets.js';

const MIN_LOGGED_MEAL_COUNT = 3;

/** `meals` are the four of `date`. Only a full day with a planned dish has `misses`. */
export function summarizeNutritionDay({ date, today, meals, targetsList, sessions, weeks }) {
  const targets = resolveDayTargets({ date, today, targetsList, sessions, weeks, meals });
  const planned = sumMealNutrients(meals);
  const hasMenu = meals.some((meal) => meal.dayTargets !== null);
  const misses = hasMenu && meals.every(hasItems) ? listMenuMisses(planned, targets) : [];
  return { date, meals, targets, planned, eaten: sumEatenNutrients(meals), hasMenu, misses };
}

function isDayLogged({ date, meals }, today) {
  if (isDayOfMealsComplete(meals)) return true;
  const checkedCount = meals.filter((meal) => meal.checked).length;
  return date < today && checkedCount >= MIN_LOGGED_MEAL_COUNT;
}

/** Leaves out partly logged `days`, which would pull an average down. */
export function listLoggedDays(days, today) {
  return days.filter((day) => isDayLogged(day, today));
}

function calculateMean(days, getAmount) {
  return days.length === 0 ? null : sumBy(days, getAmount) / days.length;
}

/** Averages what is planned on the `days` with food, and eaten on the logged ones; null without any. */
export function summarizeNutritionWeek(days, today) {
  const loggedDays = listLoggedDays(days, today);
  const plannedDays = days.filter((day) => day.meals.some(hasItems));
  // Leaving out the shifts removes their rounding error from the average.
  const getLevelKcal = ({ targets }) => targets.kcal - targets.carbShiftG * KCAL_PER_GRAM.carbs;
  return {
    targetKcal: sumBy(days, getLevelKcal) / days.length,
    plannedKcal: calculateMean(plannedDays, (day) => day.planned.kcal),
    plannedProteinG: calculateMean(plannedDays, (day) => day.planned.proteinG),
    eatenKcal: calculateMean(loggedDays, (day) => day.eaten.kcal),
    eatenProteinG: calculateMean(loggedDays, (day) => day.eaten.proteinG),
    maxKcal: Math.max(...days.flatMap((day) => [day.targets.kcal, day.eaten.kcal])),
  };
}
