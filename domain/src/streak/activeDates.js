import { countDaysBetween, listDates } from '../dates/dates.js';
import { IMPORTED_ID_PREFIX } from '../import/importRequests.js';
import { isDayOfMealsComplete, listDayMeals } from '../nutrition/meals.js';
import { isSessionCompleted } from '../sessions/sessions.js';

const LOG_TYPES = ['runLog', 'activityLog', 'recoveryCheck'];

export const ACTIVITY_RECORD_TYPES = [...LOG_TYPES, 'session', 'meal'];

/** A day counts with a logged set, run or activity, a done session, a recovery check, or all of its meals checked. */
export function listActiveDates(records, { fromDate, toDate }) {
  const doneSessions = Object.values(records.session).filter(isSessionCompleted);
  const logs = LOG_TYPES.flatMap((type) => Object.values(records[type]));
  // The gaps in an imported history would spend freezes, and end a streak that never began.
  const ownLogs = [...doneSessions, ...logs].filter(({ id }) => !id.startsWith(IMPORTED_ID_PREFIX));
  const loggedDates = new Set(ownLogs.map(({ date }) => date));

  return listDates(fromDate, countDaysBetween(fromDate, toDate) + 1).filter(
    (date) => loggedDates.has(date) || isDayOfMealsComplete(listDayMeals(records.meal, date)),
  );
}
