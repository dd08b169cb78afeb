import { advancePlan, closeWeek } from '@kilomile/domain';
import { NOW, TODAY } from './athletes.js';
import { applyOperation, buildCheckIn, readWeekPlan } from './plans.js';

export function findSession(records, weekId, focus) {
  return readWeekPlan(records, weekId).sessions.find((session) => session.focus === focus);
}

/** Closes a week with every session done. By default it is the first week, on its Sunday. */
export function submitCheckIn(records, { weekId = TODAY, today = '2027-01-10', ...answers } = {}) {
  return closeWeek(records, {
    checkIn: buildCheckIn(readWeekPlan(records, weekId).sessions, answers),
    today,
    now: new Date(NOW),
  });
}

export function changeProfile(records, date, changes) {
  return advancePlan(applyOperation(records, 'updateProfile', { date, changes }), date);
}
