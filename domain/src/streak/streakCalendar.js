import { groupBy } from '../collections/collections.js';
import {
  DAYS_PER_WEEK,
  addDays,
  addMonths,
  countDaysBetween,
  getWeekStart,
  listWeekDates,
} from '../dates/dates.js';
import { getMonth } from './streak.js';

/** Returns `{ date, status }` for Monday to Sunday of the week that contains `weekDate`. */
export function listStreakWeek({ statusesByDate }, weekDate) {
  return listWeekDates(weekDate).map((date) => ({
    date,
    status: statusesByDate[date] ?? 'inactive',
  }));
}

/** Returns the weeks of the month from `startDate`, with null for each day of another month. */
export function listStreakMonthWeeks(streak, startDate) {
  const dayCount = countDaysBetween(getWeekStart(startDate), addMonths(startDate, 1));
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_, weekIndex) =>
    listStreakWeek(streak, addDays(startDate, weekIndex * DAYS_PER_WEEK)).map((day) =>
      getMonth(day.date) === getMonth(startDate) ? day : null,
    ),
  );
}

/** Returns `{ startDate, activeDayCount, freezeCount }` for each month, newest first. */
export function listStreakMonths({ statusesByDate }) {
  const datesByMonth = groupBy(Object.keys(statusesByDate), getMonth);
  const countDays = (dates, status) =>
    dates.filter((date) => statusesByDate[date] === status).length;

  return [...datesByMonth].reverse().map(([month, dates]) => ({
    startDate: `${month}-01`,
    activeDayCount: countDays(dates, 'active'),
    freezeCount: countDays(dates, 'frozen'),
  }));
}
