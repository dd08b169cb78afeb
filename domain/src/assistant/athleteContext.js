import { WEEKDAY_NAMES } from '../dates/dateFormats.js';
import { DAYS_PER_WEEK, addDays, getWeekStart, getWeekdayIndex } from '../dates/dates.js';
import { resolveDayTargets } from '../nutrition/dayTargets.js';
import { listWeeks } from '../planning/weekLifecycle.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { findEffectiveRecord } from '../records/records.js';
import { sortSessions } from '../sessions/sessions.js';
import { UNSPECIFIED } from './intents.js';

/**
 * Returns what the assistants know. `week` is the latest week that has begun, which is next week
 * after an early check-in, and undefined without a plan.
 */
export function createAthleteContext({ records, today }) {
  return {
    records,
    today,
    profile: records.profile[PROFILE_ID],
    week: listWeeks(records).findLast(
      ({ state, startDate }) => state !== 'draft' || startDate <= today,
    ),
    sessions: sortSessions(Object.values(records.session)),
  };
}

/** Returns the date of an intent's `day`. A weekday name means its next occurrence from `today`. */
export function resolveDate(day, today) {
  if (day === UNSPECIFIED || day === 'today') return today;
  if (day === 'tomorrow') return addDays(today, 1);
  const dayCount = WEEKDAY_NAMES.indexOf(day) - getWeekdayIndex(today);
  return addDays(today, (dayCount + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

export function listWeekSessions({ sessions }, date) {
  const startDate = getWeekStart(date);
  const nextStartDate = addDays(startDate, DAYS_PER_WEEK);
  return sessions.filter((session) => session.date >= startDate && session.date < nextStartDate);
}

export function getAverageTargets({ records }, date) {
  return findEffectiveRecord(Object.values(records.targets), date);
}

/** `date` must not be in the past. */
export function getDayTargets({ records, sessions, today }, date) {
  return resolveDayTargets({
    date,
    today,
    targetsList: Object.values(records.targets),
    sessions,
    weeks: Object.values(records.week),
  });
}
