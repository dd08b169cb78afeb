import { WEEKDAY_NAMES } from '../dates/dateFormats.js';
import { DAYS_PER_WEEK, addDays, getWeekStart, getWeekdayIndex } from '../dates/dates.js';
import { UNSPECIFIED } from './intents.js';

const DAY_OFFSETS = { [UNSPECIFIED]: 0, today: 0, tomorrow: 1, yesterday: -1 };

/** Returns the date of an intent's `day`. A weekday name means its next occurrence from `today`. */
export function resolveDate(day, today) {
  if (day in DAY_OFFSETS) return addDays(today, DAY_OFFSETS[day]);
  const dayCount = WEEKDAY_NAMES.indexOf(day) - getWeekdayIndex(today);
  return addDays(today, (dayCount + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** Like `resolveDate`, but a weekday name means its latest occurrence up to `today`. */
export function resolvePastDate(day, today) {
  const date = resolveDate(day, today);
  return day in DAY_OFFSETS || date === today ? date : addDays(date, -DAYS_PER_WEEK);
}

/** Returns the Monday of an intent's `week`. */
export function resolveWeekId(week, today) {
  return addDays(getWeekStart(today), week === 'next' ? DAYS_PER_WEEK : 0);
}
