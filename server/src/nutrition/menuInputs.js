import { addDays, getWeekEnd, getWeekStart } from '@kilomile/domain';
import { weekRepository } from '../plan/weekRepository.js';
import { targetsRepository } from '../profile/targetsRepository.js';
import { activityLogRepository, activityPlanRepository } from '../training/activityRepositories.js';
import { runLogRepository } from '../training/runLogRepository.js';
import { sessionRepository } from '../training/sessionRepository.js';
import { mealRepository } from './mealRepository.js';

// This week, next week and, after an early check-in, the draft that follows it.
const MAX_MENU_WEEK_COUNT = 3;

/** Returns the meals of the weeks from `startDate` to `endDate`, and of the day on each side. */
export function loadMenuMeals(client, userId, { startDate, endDate }) {
  return mealRepository.listBetween(client, userId, {
    startDate: addDays(getWeekStart(startDate), -1),
    endDate: addDays(getWeekEnd(endDate), 1),
  });
}

/** Returns the records that the menus from `startDate` to `endDate` depend on. */
export async function loadMenuInputs(client, userId, { startDate, endDate }) {
  const weekStart = getWeekStart(startDate);
  return {
    targetsList: await targetsRepository.listEffectiveFrom(client, userId, startDate),
    sessions: await sessionRepository.listFrom(client, userId, weekStart),
    runLogs: await runLogRepository.listFrom(client, userId, weekStart),
    activityLogs: await activityLogRepository.listFrom(client, userId, weekStart),
    activityPlans: await activityPlanRepository.listAll(client, userId),
    weeks: await weekRepository.listLatest(client, userId, MAX_MENU_WEEK_COUNT),
    meals: await loadMenuMeals(client, userId, { startDate, endDate }),
  };
}
