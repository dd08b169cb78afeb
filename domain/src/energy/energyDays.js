import { sortBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, addDays, listDates } from '../dates/dates.js';
import {
  isDayOfMealsComplete,
  isMealEatenOrSkipped,
  listDayMeals,
  listMealsAndExtras,
  sumEatenNutrients,
} from '../nutrition/meals.js';
import { PROFILE_ID } from '../profile/profileOptions.js';

const ENERGY_DAY_COUNT = 26 * DAYS_PER_WEEK;

/** Returns the first day that the estimate reads, so that its cost does not grow with the history. */
export function getFirstEnergyDate(today) {
  return addDays(today, 1 - ENERGY_DAY_COUNT);
}

/** Every meal must be eaten or skipped. Only a snack can be left empty. */
function isFullyLogged(meals) {
  return (
    isDayOfMealsComplete(meals) &&
    meals.every((meal) => meal.slot === 'snack' || isMealEatenOrSkipped(meal))
  );
}

/**
 * Returns the days up to `today`, oldest first, as `estimateExpenditure` takes them. Each also has
 * the `eaten` nutrients, which are null unless the day is fully logged.
 */
export function listEnergyDays(records, today) {
  const { weightKg } = records.profile[PROFILE_ID];
  const targetsList = sortBy(Object.values(records.targets), ({ id }) => id);
  const findLoad = (date) => targetsList.findLast(({ id }) => id <= date)?.training?.load;
  const currentLoad = findLoad(today);

  return listDates(getFirstEnergyDate(today), ENERGY_DAY_COUNT).map((date) => {
    const load = findLoad(date);
    const eaten = isFullyLogged(listDayMeals(records.meal, date))
      ? sumEatenNutrients(listMealsAndExtras(records.meal, date))
      : null;
    return {
      date,
      eaten,
      intakeKcal: eaten?.kcal ?? null,
      weightKg: records.weighIn[date]?.weightKg ?? null,
      trainingChangeKcal:
        load && currentLoad ? (load.kcalPerKg - currentLoad.kcalPerKg) * weightKg : 0,
    };
  });
}
