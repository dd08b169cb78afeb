import { addDays, getWeekEnd, getWeekStart } from '@kilomile/domain';
import { weekRepository } from '../plan/weekRepository.js';
import { targetsRepository } from '../profile/targetsRepository.js';
import { sessionRepository } from '../training/sessionRepository.js';
import { mealRepository } from './mealRepository.js';

// This week, next week and, after an early check-in, the draft that follows it.
const MAX_MENU_WEEK_COUNT = 3;

/** Returns the records that the menus from `startDate` to `endDate` depend on. */
export async function loadMenuInputs(client, userId, { startDate, endDate }) {
  return {
    targetsList: await targetsRepository.listEffectiveFrom(client, userId, startDate),
    sessions: await sessionRepository.listFrom(client, userId, getWeekStart(startDate)),
    weeks: await weekRepository.listLatest(client, userId, MAX_MENU_WEEK_COUNT),
    meals: await mealRepository.listBetween(client, userId, {
      startDate: addDays(getWeekStart(startDate), -1),
      endDate: addDays(getWeekEnd(endDate), 1),
    }),
  };
}
