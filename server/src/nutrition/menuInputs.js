import { addDays, getWeekStart } from '@kilomile/domain';
import { targetsRepository } from '../profile/targetsRepository.js';
import { sessionRepository } from '../training/sessionRepository.js';
import { mealRepository } from './mealRepository.js';

/** Returns the records that the menus from `startDate` to `endDate` depend on. */
export async function loadMenuInputs(client, userId, { startDate, endDate }) {
  return {
    targetsList: await targetsRepository.listEffectiveFrom(client, userId, startDate),
    sessions: await sessionRepository.listFrom(client, userId, getWeekStart(startDate)),
    meals: await mealRepository.listBetween(client, userId, {
      startDate: addDays(startDate, -1),
      endDate: addDays(endDate, 1),
    }),
  };
}
