import { findMinBy, sortBy } from '../../collections/collections.js';
import { DAYS_PER_WEEK, addDays, countDaysBetween } from '../../dates/dates.js';
import { getAvailableMinutes } from '../../profile/profileOptions.js';
import { listEffectiveSessions } from '../calendar/calendarStatus.js';
import { getWeekProfile } from '../plan/planInputs.js';
import { estimateSessionMinutes } from '../sessionDuration.js';
import { listValidPlacements } from './placement.js';
import { isHeavyLower } from './recoveryRules.js';
import { listTrainingDays } from './weekLayout.js';

const WEEK_DAYS = [0, 1, 2, 3, 4, 5, 6];
// Leg days back to back break no rule, but avoiding them is worth two more moves.
const CONSECUTIVE_LEG_DAYS_COST = 2.5;

function isMoved({ day, currentDay }) {
  return day !== currentDay;
}

// With a race ahead, the long and quality runs come before every lift.
function getPriorityRank({ kind, focus, order }, week) {
  const isRaceRun = week.phase !== null && kind === 'run' && focus !== 'easy';
  return isRaceRun ? order - DAYS_PER_WEEK : order;
}

function getPlacementCost(placement, fixedEntries) {
  const legDays = [...placement, ...fixedEntries].filter(isHeavyLower).map(({ day }) => day);
  const consecutiveCount = legDays.filter((day) => legDays.includes(day + 1)).length;
  return placement.filter(isMoved).length + consecutiveCount * CONSECUTIVE_LEG_DAYS_COST;
}

// A day that the athlete has moved a session to is usable, whatever the profile says.
function listUsableDays(week, { candidates, usesRestDays }) {
  const override = usesRestDays ? { ...week.override, availableDays: WEEK_DAYS } : week.override;
  const trainingDays = listTrainingDays({ ...week, override });
  return WEEK_DAYS.filter(
    (day) => trainingDays.includes(day) || candidates.some(({ currentDay }) => currentDay === day),
  );
}

/**
 * Finds the best days from `today` for the unstarted sessions of `week`, missed ones included.
 * `sessions` should include the neighbouring weeks. Returns `{ moves, droppedSessionIds }`:
 * sessions are fitted in order of importance, and one that no longer fits is dropped.
 * `usesRestDays` also offers the days on which the athlete does not usually train.
 */
export function proposeRearrangement({ week, sessions, today, usesRestDays = false }) {
  const profile = getWeekProfile(week);
  const getDay = (date) => countDaysBetween(week.startDate, date);
  const isMovable = (session) =>
    session.weekId === week.id && session.state === 'planned' && session.focus !== 'race';

  const candidates = sortBy(sessions.filter(isMovable), (session) =>
    getPriorityRank(session, week),
  ).map((session) => ({
    sessionId: session.id,
    focus: session.focus,
    currentDay: getDay(session.date),
    minutes: estimateSessionMinutes(session),
  }));
  const fixedEntries = listEffectiveSessions(sessions, today)
    .filter((session) => !isMovable(session))
    .map(({ focus, date }) => ({ focus, day: getDay(date) }));
  const busyDays = WEEK_DAYS.filter((day) => fixedEntries.some((entry) => entry.day === day));
  const days = listUsableDays(week, { candidates, usesRestDays }).filter(
    (day) => day >= getDay(today) && !busyDays.includes(day),
  );
  const fitsDay = (entry) =>
    !isMoved(entry) || entry.minutes <= getAvailableMinutes(profile, entry.day);

  let bestPlacement = [];
  const droppedSessionIds = [];
  for (const candidate of candidates) {
    const entries = [...bestPlacement, candidate];
    const keepsRestDay = entries.length + busyDays.length < DAYS_PER_WEEK;
    const placements = listValidPlacements({ entries, days, fixedEntries }).filter((placement) =>
      placement.every(fitsDay),
    );
    if (keepsRestDay && placements.length > 0)
      bestPlacement = findMinBy(placements, (placement) =>
        getPlacementCost(placement, fixedEntries),
      );
    else droppedSessionIds.push(candidate.sessionId);
  }

  const moves = bestPlacement
    .filter(isMoved)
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
