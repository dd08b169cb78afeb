import { sumBy } from '../collections/collections.js';
import { findEffectiveRecord } from '../records/records.js';
import { calculateDayTargets } from './dayTargets.js';
import { hasItems, sumEatenNutrients, sumMealNutrients } from './meals.js';
import { listMenuMisses } from './menuAccuracy.js';

/** `meals` are the four of `date`. Only a full day with a planned dish has `misses`. */
export function summarizeNutritionDay({ date, meals, targetsList, sessions }) {
  const targets = calculateDayTargets({
    targets: findEffectiveRecord(targetsList, date),
    sessions,
    date,
  });
  const planned = sumMealNutrients(meals);
  const hasMenu = meals.some((meal) => meal.dayTargets !== null);
  const misses = hasMenu && meals.every(hasItems) ? listMenuMisses(planned, targets) : [];
  return { date, meals, targets, planned, eaten: sumEatenNutrients(meals), hasMenu, misses };
}

/** Averages what was eaten over the `days` that have a checked meal; null if none has. */
export function summarizeNutritionWeek(days) {
  const loggedDays = days.filter((day) => day.meals.some((meal) => meal.checked));
  const averageEaten = (nutrient) =>
    loggedDays.length === 0
      ? null
      : sumBy(loggedDays, (day) => day.eaten[nutrient]) / loggedDays.length;
  return {
    targetKcal: sumBy(days, (day) => day.targets.kcal) / days.length,
    eatenKcal: averageEaten('kcal'),
    eatenProteinG: averageEaten('proteinG'),
    maxKcal: Math.max(...days.flatMap((day) => [day.targets.kcal, day.eaten.kcal])),
  };
}
