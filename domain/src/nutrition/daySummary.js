import { sumBy } from '../collections/collections.js';
import { resolveDayTargets } from './dayTargets.js';
import { hasItems, isDayOfMealsComplete, sumEatenNutrients, sumMealNutrients } from './meals.js';
import { listMenuMisses } from './menuAccuracy.js';
import { KCAL_PER_GRAM } from './targets.js';

/** `meals` are the four of `date`. Only a full day with a planned dish has `misses`. */
export function summarizeNutritionDay({ date, today, meals, targetsList, sessions, weeks }) {
  const targets = resolveDayTargets({ date, today, targetsList, sessions, weeks, meals });
  const planned = sumMealNutrients(meals);
  const hasMenu = meals.some((meal) => meal.dayTargets !== null);
  const misses = hasMenu && meals.every(hasItems) ? listMenuMisses(planned, targets) : [];
  return { date, meals, targets, planned, eaten: sumEatenNutrients(meals), hasMenu, misses };
}

/** Returns the `days` with a checked meal. An unfinished `today` would pull an average down. */
export function listLoggedDays(days, today) {
  return days.filter(({ date, meals }) =>
    date < today ? meals.some((meal) => meal.checked) : isDayOfMealsComplete(meals),
  );
}

/** Averages what was eaten on the logged `days`; null without any. */
export function summarizeNutritionWeek(days, today) {
  const loggedDays = listLoggedDays(days, today);
  // Leaving out the shifts removes their rounding error from the average.
  const getLevelKcal = ({ targets }) => targets.kcal - targets.carbShiftG * KCAL_PER_GRAM.carbs;
  const calculateMeanEaten = (nutrient) =>
    loggedDays.length === 0
      ? null
      : sumBy(loggedDays, (day) => day.eaten[nutrient]) / loggedDays.length;
  return {
    targetKcal: sumBy(days, getLevelKcal) / days.length,
    eatenKcal: calculateMeanEaten('kcal'),
    eatenProteinG: calculateMeanEaten('proteinG'),
    maxKcal: Math.max(...days.flatMap((day) => [day.targets.kcal, day.eaten.kcal])),
  };
}
