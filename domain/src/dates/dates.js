import moment from 'moment';

// A calendar day is a YYYY-MM-DD string. Arithmetic runs in UTC, where every day has 24 hours.

export const DAYS_PER_WEEK = 7;

const MS_PER_DAY = 24 * 3_600_000;
const MAX_WEEKS_IN_MONTH = 6;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const SUPPORTED_DATE = /^20\d\d-\d\d-\d\d$/;

export function parseDate(date) {
  // Date.parse reads this format as UTC midnight, many times faster than moment's own parser.
  return moment.utc(Date.parse(date));
}

function serializeDate(day) {
  return day.toISOString().slice(0, DATE_LENGTH);
}

export function isCalendarDate(text) {
  // An impossible day either rolls over into the next month, or makes `toJSON` return null.
  return SUPPORTED_DATE.test(text) && new Date(text).toJSON() === `${text}T00:00:00.000Z`;
}

// One logged change calls this some 300 times, so it skips moment's objects.
export function addDays(date, dayCount) {
  return serializeDate(new Date(Date.parse(date) + dayCount * MS_PER_DAY));
}

export function addMonths(date, monthCount) {
  return serializeDate(parseDate(date).add(monthCount, 'months'));
}

export function countDaysBetween(fromDate, toDate) {
  return parseDate(toDate).diff(parseDate(fromDate), 'days');
}

/** Returns 0 for Monday and 6 for Sunday. */
export function getWeekdayIndex(date) {
  return parseDate(date).isoWeekday() - 1;
}

export function getWeekStart(date) {
  return addDays(date, -getWeekdayIndex(date));
}

export function getWeekEnd(date) {
  return addDays(date, DAYS_PER_WEEK - 1 - getWeekdayIndex(date));
}

export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}

export function listWeekDates(date) {
  return listDates(getWeekStart(date), DAYS_PER_WEEK);
}

export function getFirstOfMonth(date) {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the weeks of the month from `firstDate`, with null for each day of another month. */
export function listMonthRows(firstDate) {
  return Array.from({ length: MAX_WEEKS_IN_MONTH }, (_, weekIndex) =>
    listWeekDates(addDays(getWeekStart(firstDate), weekIndex * DAYS_PER_WEEK)).map((date) =>
      getFirstOfMonth(date) === firstDate ? date : null,
    ),
  ).filter((dates) => dates.some(Boolean));
}
