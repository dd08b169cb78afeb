import { findStandIns, isReplacedSession, omitReplacedSessions } from './standIns.js';

const MISSING_STATUSES = ['skipped', 'missed'];

/** Returns the session's `state`, or 'missed' for a planned one whose day has passed. */
export function getCalendarStatus({ state, date }, today) {
  return state === 'planned' && date < today ? 'missed' : state;
}

/** Like `getCalendarStatus`, but 'madeUp' where an unplanned one of `sessions` stands in for `session`. */
export function getSessionStatus(session, { today, sessions }) {
  if (isReplacedSession(session, { sessions })) return 'madeUp';

  const { id, weekId } = session;
  const status = getCalendarStatus(session, today);
  const isMissing = Boolean(weekId) && MISSING_STATUSES.includes(status);
  return isMissing && findStandIns({ weekId, sessions }).has(id) ? 'madeUp' : status;
}

/** Leaves out skipped, missed and replaced sessions, which add neither volume nor fatigue. */
export function listEffectiveSessions(sessions, today) {
  return omitReplacedSessions(sessions).filter(
    (session) => !MISSING_STATUSES.includes(getCalendarStatus(session, today)),
  );
}
