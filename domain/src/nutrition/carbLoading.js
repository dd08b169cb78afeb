import { addDays, listDates } from '../dates/dates.js';

export const CARB_LOADING_G_PER_KG = 8;

const LONG_RACE_DISTANCES = ['halfMarathon', 'marathon'];
const CARB_LOADING_DAY_COUNT = 2;

export function isLongRace(raceGoal) {
  return LONG_RACE_DISTANCES.includes(raceGoal?.distance);
}

export function listCarbLoadingDates(raceGoal) {
  if (!isLongRace(raceGoal)) return [];
  return listDates(addDays(raceGoal.date, -CARB_LOADING_DAY_COUNT), CARB_LOADING_DAY_COUNT);
}
