import { groupBy } from '../collections/collections.js';
import { getFirstOfMonth, listMonthRows, listWeekDates } from '../dates/dates.js';

function getStreakDay({ statusesByDate }, date) {
  return { date, status: statusesByDate[date] ?? 'inactive' };
}

/** Returns `{ date, status }` for Monday to Sunday of the week that contains `weekDate`. */
export function listStreakWeek(streak, weekDate) {
  return listWeekDates(weekDate).map((date) => getStreakDay(streak, date));
}

/** Returns the weeks of the month from `startDate`, with null for each day of another month. */
export function listStreakMonthWeeks(streak, startDate) {
  return listMonthRows(startDate).map((dates) =>
    dates.map((date) => date && getStreakDay(streak, date)),
  );
}

/** Returns `{ startDate, activeDayCount, freezeCount }` for each month, newest first. */
export function listStreakMonths({ statusesByDate }) {
  const datesByMonth = groupBy(Object.keys(statusesByDate), getFirstOfMonth);
  const countDays = (dates, status) =>
    dates.filter((date) => statusesByDate[date] === status).length;

  return [...datesByMonth].reverse().map(([startDate, dates]) => ({
    startDate,
    activeDayCount: countDays(dates, 'active'),
    freezeCount: countDays(dates, 'frozen'),
  }));
}
