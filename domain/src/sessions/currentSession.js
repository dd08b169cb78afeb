import { sortBy } from '../collections/collections.js';
import { getWeekEnd, getWeekStart } from '../dates/dates.js';
import { getSessionStatus } from './calendarStatus.js';
import { sortSessions } from './sessions.js';
import { omitReplacedSessions } from './standIns.js';

/**
 * A session missed this week precedes those of later weeks: it counts at this week's check-in,
 * whereas a later week's session counts for its own week even when it is done early.
 */
function findNextSession(sessions, today) {
  const plannedSessions = sessions.filter(({ state }) => state === 'planned');
  const upcomingSession = plannedSessions.find(({ date }) => date > today);
  if (upcomingSession && upcomingSession.date <= getWeekEnd(today)) return upcomingSession;

  const weekStart = getWeekStart(today);
  const missedSession = plannedSessions.findLast(
    (session) =>
      session.date >= weekStart && getSessionStatus(session, { today, sessions }) === 'missed',
  );
  return missedSession ?? upcomingSession;
}

/**
 * Returns the session of `kind` (of either, if absent) that is in progress, else today's, else the
 * next one to do, else one that was skipped today, else undefined.
 */
export function findCurrentSession(sessions, { today, kind }) {
  const candidates = sortSessions(omitReplacedSessions(sessions)).filter(
    (session) => session.kind === (kind ?? session.kind),
  );
  const latestStartedLast = sortBy(candidates, (session) => session.startedAt ?? '');
  return (
    latestStartedLast.findLast(({ state }) => state === 'inProgress') ??
    candidates.find(({ state, date }) => state === 'planned' && date === today) ??
    latestStartedLast.findLast(({ state, date }) => state === 'done' && date === today) ??
    findNextSession(candidates, today) ??
    candidates.find(({ date }) => date === today)
  );
}
