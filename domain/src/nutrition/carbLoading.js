import { addDays, listDates } from '../dates/dates.js';
import { isLongRace } from '../running/raceDemands.js';

export const CARB_LOADING_G_PER_KG = 8;

const CARB_LOADING_DAY_COUNT = 2;

export function listCarbLoadingDates(raceGoal) {
  if (!isLongRace(raceGoal?.distance)) return [];
  return listDates(addDays(raceGoal.date, -CARB_LOADING_DAY_COUNT), CARB_LOADING_DAY_COUNT);
}
