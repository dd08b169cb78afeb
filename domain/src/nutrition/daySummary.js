import { sumBy } from '../collections/collections.js';
import { DAYS_PER_WEEK } from '../dates/dates.js';
import { resolveDayTargets } from './dayTargets.js';
import {
  hasItems,
  isDayOfMealsComplete,
  isExtras,
  listEatenMeals,
  sumEatenNutrients,
  sumMealNutrients,
} from './meals.js';
import { listMenuMisses } from './menuAccuracy.js';
import { KCAL_PER_GRAM } from './targets.js';

const MIN_LOGGED_MEAL_COUNT = 3;

function isOffPlan(meal) {
  return meal.isSkipped || (meal.checked && meal.isEdited);
}

/**
 * Takes the `meals` from `listMealsAndExtras`, and returns the four `meals` and the `extras` apart.
 * `misses` judge the menu and not the athlete, so a day that was eaten differently has none.
 */
export function summarizeNutritionDay({ date, meals: mealsAndExtras, ...targetInputs }) {
  const meals = mealsAndExtras.filter((meal) => !isExtras(meal));
  const targets = resolveDayTargets({ ...targetInputs, date, meals });
  const planned = sumMealNutrients(mealsAndExtras);
  const hasMenu = meals.some((meal) => meal.dayTargets !== null);
  const isAsPlanned = hasMenu && meals.every(hasItems) && !mealsAndExtras.some(isOffPlan);
  return {
    date,
    meals,
    extras: mealsAndExtras.find(isExtras),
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

function calculateMean(days, getAmount) {
  return days.length === 0 ? null : sumBy(days, getAmount) / days.length;
}

function calculateMeanTargetKcal(days) {
  if (days.length < DAYS_PER_WEEK) return calculateMean(days, (day) => day.targets.kcal);
  // Over a whole week, leaving out the shifts removes their rounding error.
  return calculateMean(
    days,
    ({ targets }) => targets.kcal - targets.carbShiftG * KCAL_PER_GRAM.carbs,
  );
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
