import { findMinBy, sortBy } from '../../collections/collections.js';
import { DAYS_PER_WEEK, addDays, countDaysBetween } from '../../dates/dates.js';
import { getAvailableMinutes } from '../../profile/profileOptions.js';
import { getWeekProfile } from '../plan/planInputs.js';
import { estimateSessionMinutes } from '../sessionDuration.js';
import { listValidPlacements } from './placement.js';
import { listTrainingDays } from './weekLayout.js';

/**
 * Finds the best days from `today` for the unstarted sessions of `week`, missed ones included.
 * `sessions` should include the neighbouring weeks. Returns `{ moves, droppedSessionIds }`:
 * sessions are fitted in order of importance, and one that no longer fits is dropped.
 */
export function proposeRearrangement({ week, sessions, today }) {
  const profile = getWeekProfile(week);
  const getDay = (date) => countDaysBetween(week.startDate, date);
  const isMovable = (session) =>
    session.weekId === week.id && session.state === 'planned' && session.focus !== 'race';

  const fixedEntries = sessions
    .filter((session) => !isMovable(session) && session.state !== 'skipped')
    .map(({ focus, date }) => ({ focus, day: getDay(date) }));
  const busyDays = new Set(
    fixedEntries.map(({ day }) => day).filter((day) => day >= 0 && day < DAYS_PER_WEEK),
  );
  const days = listTrainingDays(week).filter((day) => day >= getDay(today) && !busyDays.has(day));
  const candidates = sortBy(sessions.filter(isMovable), (session) => session.order).map(
    (session) => ({
      sessionId: session.id,
      focus: session.focus,
      currentDay: getDay(session.date),
      minutes: estimateSessionMinutes(session),
    }),
  );

  const isMoved = ({ day, currentDay }) => day !== currentDay;
  const fitsDay = (entry) =>
    !isMoved(entry) || entry.minutes <= getAvailableMinutes(profile, entry.day);

  let bestPlacement = [];
  const droppedSessionIds = [];
  for (const candidate of candidates) {
    const entries = [...bestPlacement, candidate];
    const keepsRestDay = entries.length + busyDays.size < DAYS_PER_WEEK;
    const placements = listValidPlacements({ entries, days, fixedEntries }).filter((placement) =>
      placement.every(fitsDay),
    );
    if (keepsRestDay && placements.length > 0)
      bestPlacement = findMinBy(placements, (placement) => placement.filter(isMoved).length);
    else droppedSessionIds.push(candidate.sessionId);
  }

  const moves = bestPlacement
    .filter(isMoved)
    .map(({ sessionId, day }) => ({ sessionId, date: addDays(week.startDate, day) }));
  return { moves, droppedSessionIds };
}
