import { sortBy } from '../collections/collections.js';
import { getWeekStart, listWeekDates } from '../dates/dates.js';
import { sortSessions } from '../sessions/sessions.js';
import { isReplacedSession } from '../sessions/standIns.js';

const STATES_BY_URGENCY = ['inProgress', 'planned', 'done'];

function listDaySessions(sessions, date) {
  return sortSessions(sessions.filter((session) => session.date === date)).filter(
    (session) => session.state !== 'skipped' && !isReplacedSession(session, { sessions }),
  );
}

/** Returns the sessions of `date` that are not skipped, the one to act on first. */
export function listSessionsByUrgency(sessions, date) {
  return sortBy(listDaySessions(sessions, date), ({ state }) => STATES_BY_URGENCY.indexOf(state));
}

export function findPlannedSessionAfter(sessions, date) {
  return sortSessions(sessions).find(
    (session) => session.date > date && session.state === 'planned',
  );
}

function getPlanStatus(weeks, today) {
  const week = weeks.find(({ startDate }) => startDate === getWeekStart(today));
  if (week) return week.override?.isIll ? 'ill' : 'current';
  if (weeks.length === 0) return 'none';
  return weeks.some(({ startDate }) => startDate > today) ? 'upcoming' : 'expired';
}

/**
 * Returns what Today shows. `planStatus` is 'current', 'ill', 'upcoming' (the plan starts on
 * Monday), 'expired' (its last week is past) or 'none'.
 */
export function summarizeToday({ weeks, sessions, today }) {
  const [mainSession, ...otherSessions] = listSessionsByUrgency(sessions, today);
  return {
    planStatus: getPlanStatus(weeks, today),
    hasSkippedSession: sessions.some(({ date, state }) => date === today && state === 'skipped'),
    mainSession,
    otherSessions,
    nextSession: findPlannedSessionAfter(sessions, today),
    unfinishedSession: sortSessions(sessions).findLast(
      ({ date, state }) => date < today && state === 'inProgress',
    ),
  };
}

/** Returns `{ date, sessions, isRestDay }` for each day of `today`'s week. `week` may be absent. */
export function listWeekStripDays({ week, sessions, today }) {
  return listWeekDates(today).map((date) => {
    const daySessions = listDaySessions(sessions, date);
    const isPlanned = week !== undefined && date >= week.firstDate;
    return { date, sessions: daySessions, isRestDay: isPlanned && daySessions.length === 0 };
  });
}
