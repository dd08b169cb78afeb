import { getWeekEnd, getWeekStart } from '../../dates/dates.js';

/**
 * Returns the planned session to offer when `today` has none, from `sessions` in date order.
 * A session missed this week precedes those of later weeks: it counts at this week's check-in,
 * whereas a later week's session counts for its own week even when it is done early.
 */
export function findNextSession(sessions, today) {
  const plannedSessions = sessions.filter(({ state }) => state === 'planned');
  const upcomingSession = plannedSessions.find(({ date }) => date > today);
  if (upcomingSession && upcomingSession.date <= getWeekEnd(today)) return upcomingSession;

  const weekStart = getWeekStart(today);
  const missedSession = plannedSessions.findLast(({ date }) => date >= weekStart && date < today);
  return missedSession ?? upcomingSession;
}
