import { addDays, getWeekEnd, parseDate } from './dates.js';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const US_PATTERNS = {
  'D MMM': 'MMM D',
  'D MMMM': 'MMMM D',
  'D MMM YYYY': 'MMM D, YYYY',
  'D MMMM YYYY': 'MMMM D, YYYY',
  'ddd D MMM': 'ddd, MMM D',
  'ddd D MMM YYYY': 'ddd, MMM D, YYYY',
  'dddd D MMM': 'dddd, MMM D',
  'dddd D MMMM': 'dddd, MMMM D',
  'dddd D MMMM YYYY': 'dddd, MMMM D, YYYY',
};

let isMonthFirst = false;

/** Call once at start-up. Dates have the day first, except in the region 'US'. */
export function setDateRegion(regionCode) {
  isMonthFirst = regionCode === 'US';
}

/** Calls the synchronous `action` with the dates of `regionCode`, for a server with many regions. */
export function withDateRegion(regionCode, action) {
  const wasMonthFirst = isMonthFirst;
  setDateRegion(regionCode);
  try {
    return action();
  } finally {
    isMonthFirst = wasMonthFirst;
  }
}

/** `pattern` is a moment format string with the day first. */
export function formatDate(date, pattern) {
  return parseDate(date).format((isMonthFirst && US_PATTERNS[pattern]) || pattern);
}

export function formatLongDate(date) {
  return formatDate(date, 'dddd D MMMM');
}

export function formatShortDate(date) {
  return formatDate(date, 'D MMM');
}

export function formatWeekday(date) {
  return formatDate(date, 'dddd');
}

export function formatRelativeDay(date, today) {
  if (date === today) return 'Today';
  if (date === addDays(today, 1)) return 'Tomorrow';
  if (date === addDays(today, -1)) return 'Yesterday';
  return formatDate(date, 'ddd D MMM');
}

export function formatWeekRange(startDate) {
  const endDate = getWeekEnd(startDate);
  const isOneMonth = parseDate(startDate).isSame(parseDate(endDate), 'month');
  const [start, end] = [startDate, endDate].map(formatShortDate);
  if (!isOneMonth) return `${start} – ${end}`;
  return isMonthFirst
    ? `${start} – ${formatDate(endDate, 'D')}`
    : `${formatDate(startDate, 'D')} – ${end}`;
}
