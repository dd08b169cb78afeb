import { DAYS_PER_WEEK, addDays, getWeekStart } from '../dates/dates.js';
import { readDayTargetInputs, resolveDayTargets } from '../nutrition/dayTargets.js';
import { findDerivedTargets } from '../nutrition/targets.js';
import { listWeeks } from '../planning/weekLifecycle.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { sortSessions } from '../sessions/sessions.js';

/**
 * Returns what the assistants know. `week` is the latest week that has begun, which is next week
 * after an early check-in, and undefined without a plan. `shownSession` is the one on screen, if any.
 */
export function createAthleteContext({ records, today, now, request = {} }) {
  return {
    records,
    today,
    now,
    requestId: request.requestId,
    shownSession: records.session[request.sessionId],
    profile: records.profile[PROFILE_ID],
    week: listWeeks(records).findLast(
      ({ state, startDate }) => state !== 'draft' || startDate <= today,
    ),
    sessions: sortSessions(Object.values(records.session)),
  };
}

export function listWeekSessions({ sessions }, date) {
  const startDate = getWeekStart(date);
  const nextStartDate = addDays(startDate, DAYS_PER_WEEK);
  return sessions.filter((session) => session.date >= startDate && session.date < nextStartDate);
}

export function getAverageTargets({ records }, date) {
  return findDerivedTargets(records, date);
}

/** `date` must not be in the past. */
export function getDayTargets({ records, today }, date) {
  return resolveDayTargets({ ...readDayTargetInputs(records), date, today });
}
