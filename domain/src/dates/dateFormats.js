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

/** `pattern` is a moment format string. */
export function formatDate(date, pattern) {
  return parseDate(date).format(pattern);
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
  const start = isOneMonth ? formatDate(startDate, 'D') : formatShortDate(startDate);
  return `${start} – ${formatShortDate(endDate)}`;
}
