import { sortBy } from '../collections/collections.js';
import { addDays, countDaysBetween } from '../dates/dates.js';
import { findBestPlacement } from '../scheduling/placement.js';
import { getSessionStatus, listEffectiveSessions } from '../sessions/calendarStatus.js';
import { estimateSessionMinutes } from '../sessions/sessionDuration.js';
import { isRace } from '../sessions/sessionTypes.js';
import { getWeekProfile } from './overrides.js';
import { listTrainingDays } from './weekOutline.js';

const WEEK_DAYS = [0, 1, 2, 3, 4, 5, 6];
const MOVE_COST = 300;

// With a race ahead, the long and quality runs come before every lift.
function getPriorityRank({ kind, focus, order }, week) {
  const isRaceRun = week.phase !== null && kind === 'run' && focus !== 'easy';
  return isRaceRun ? order - week.layout.length : order;
}

// A day that the athlete has moved a session to is usable, whatever the profile says.
function listUsableDays(week, { currentDays, usesRestDays }) {
  const profile = getWeekProfile(week);
  const availableDays = WEEK_DAYS.filter(
    (day) => usesRestDays || profile.availableDays.includes(day) || currentDays.includes(day),
  );
  return listTrainingDays(week, { ...profile, availableDays });
}

/**
 * Finds the best days from `today` for the unstarted sessions of `week`, missed ones included.
 * `sessions` should include the neighbouring weeks. Returns `{ moves, droppedSessionIds }`:
 * sessions are fitted in order of importance, and one that no longer fits is dropped.
 * `usesRestDays` also offers the days on which the athlete does not usually train.
 */
export function proposeRearrangement({ week, sessions, today, usesRestDays = false }) {
  const getDay = (date) => countDaysBetween(week.startDate, date);
  const isMovable = (session) =>
    session.weekId === week.id &&
    ['planned', 'missed'].includes(getSessionStatus(session, { today, sessions })) &&
    !isRace(session);
  const movableSessions = sortBy(sessions.filter(isMovable), (session) =>
    getPriorityRank(session, week),
  );
  const currentDays = movableSessions.map(({ date }) => getDay(date));
  const days = listUsableDays(week, { currentDays, usesRestDays }).filter(
    ({ day }) => day >= getDay(today),
  );
  const fixedEntries = listEffectiveSessions(sessions, today)
    .filter((session) => !isMovable(session))
    .map(({ focus, date }) => ({ focus, day: getDay(date) }));

  let bestPlacement = [];
  const droppedSessionIds = [];
  for (const session of movableSessions) {
    const currentDay = getDay(session.date);
    const fittingDays = days.filter(
      ({ day, minutes }) => day === currentDay || estimateSessionMinutes(session) <= minutes,
    );
    const entry = {
      sessionId: session.id,
      focus: session.focus,
      preferredDays: [currentDay],
      allowedDays: fittingDays.map(({ day }) => day),
    };
    const placement = findBestPlacement({
      entries: [...bestPlacement, entry],
      days,
      fixedEntries,
      moveCost: MOVE_COST,
    });
    if (placement) bestPlacement = placement;
    else droppedSessionIds.push(session.id);
  }

  const moves = bestPlacement
    .filter(({ day, preferredDays }) => !preferredDays.includes(day))
    .map(({ sessionId, day }) => ({ sessionId, date: addDays(week.startDate, day) }));
  return { moves, droppedSessionIds };
}

/** Returns `sessions` as they would stand after a result of `proposeRearrangement`. */
export function applyRearrangement(sessions, { moves, droppedSessionIds }) {
  return sessions.map((session) => {
    if (droppedSessionIds.includes(session.id)) return { ...session, state: 'skipped' };
    const move = moves.find(({ sessionId }) => sessionId === session.id);
    return move ? { ...session, date: move.date } : session;
  });
}
