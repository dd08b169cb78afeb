import { countDaysBetween, listDates } from '../dates/dates.js';
import { isDayOfMealsComplete, listDayMeals } from '../nutrition/meals.js';

export const ACTIVITY_RECORD_TYPES = ['session', 'meal', 'recoveryCheck'];

/** A day counts with a finished session, a recovery check, or all of its meals checked. */
export function listActiveDates(records, { fromDate, toDate }) {
  const doneSessions = Object.values(records.session).filter(({ state }) => state === 'done');
  const sessionDates = new Set(doneSessions.map((session) => session.date));

  return listDates(fromDate, countDaysBetween(fromDate, toDate) + 1).filter(
    (date) =>
      sessionDates.has(date) ||
      date in records.recoveryCheck ||
      isDayOfMealsComplete(listDayMeals(records.meal, date)),
  );
}
