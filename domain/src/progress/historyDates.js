import {
  formatDate,
  formatLongDate,
  formatRelativeDay,
  formatShortDate,
  formatWeekRange,
} from '../dates/dateFormats.js';
import { DAYS_PER_WEEK, addDays, getWeekEnd, getWeekStart } from '../dates/dates.js';

// Each format adds the year to a date outside the year of `today`.

function isSameYear(date, otherDate) {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

export function formatHistoryDate(date, today) {
  return isSameYear(date, today) ? formatShortDate(date) : formatDate(date, 'D MMM YYYY');
}

/** Formats as "Yesterday", "Tue 5 Jan" or "Tue 5 Jan 2021". */
export function formatHistoryDay(date, today) {
  const isYearClear = isSameYear(date, today) || date === addDays(today, -1);
  return isYearClear ? formatRelativeDay(date, today) : formatDate(date, 'ddd D MMM YYYY');
}

export function formatLongHistoryDate(date, today) {
  return isSameYear(date, today) ? formatLongDate(date) : formatDate(date, 'dddd D MMMM YYYY');
}

/** Formats as "This week", "Last week" or "14 – 20 Dec, 2026". */
export function formatHistoryWeek(startDate, today) {
  const currentWeekStart = getWeekStart(today);
  if (startDate === currentWeekStart) return 'This week';
  if (startDate === addDays(currentWeekStart, -DAYS_PER_WEEK)) return 'Last week';
  const endDate = getWeekEnd(startDate);
  const range = formatWeekRange(startDate);
  return isSameYear(endDate, today) ? range : `${range}, ${formatDate(endDate, 'YYYY')}`;
}
