import { readWeekPlan } from '@kilomile/domain';
import { buildCheckIn } from '../../factories/plans.js';

/** Checks in through the API with every session done. */
export function completeWeek(athlete, weekId) {
  return athlete.callRoute(
    '/checkin',
    buildCheckIn(readWeekPlan(athlete.records, weekId).sessions),
  );
}
