import { isLift } from '../sessions/sessionTypes.js';
import { filterWeekSessions, isSessionCompleted } from '../sessions/sessions.js';
import { findStandIns } from '../sessions/standIns.js';

export const VOLUME_INCREASE = 0.05;

const VOLUME_DECREASE = -0.1;
const MAX_MANAGEABLE_EFFORT = 7;
const MIN_TOO_HARD_EFFORT = 9;
const MIN_COMPLETION_TO_HOLD = 0.6;
const MIN_COMPLETION_TO_INCREASE = 0.9;
const MIN_LOGGED_VOLUME_SHARE = 0.5;

/** Returns `{ dueCount, doneCount }` for `all` of the week's sessions, and for each `lift` and `run`. */
export function scoreWeek({ week, sessions, runLogs }) {
  const standIns = findStandIns({ weekId: week.id, sessions, runLogs });
  const isDone = (session) => isSessionCompleted(session) || standIns.has(session.id);
  const dueSessions = filterWeekSessions(sessions, week.id);
  const countSessions = (counted) => ({
    dueCount: counted.length,
    doneCount: counted.filter(isDone).length,
  });
  return {
    all: countSessions(dueSessions),
    lift: countSessions(dueSessions.filter(isLift)),
    run: countSessions(dueSessions.filter((session) => !isLift(session))),
  };
}

function getCompletion({ dueCount, doneCount }) {
  return dueCount === 0 ? 0 : doneCount / dueCount;
}

export function isWeekTrained(sessionCounts) {
  return getCompletion(sessionCounts) >= MIN_COMPLETION_TO_HOLD;
}

/** Returns the `{ change, reason }` that a week earned for the volume of `kind`. */
export function calculateEarnedChange({ week, score, volumes, checkIn, isIll }, kind) {
  if (!checkIn) return { change: 0, reason: 'noCheckIn' };
  if (isIll) return { change: 0, reason: 'ill' };
  if (score.all.dueCount === 0) return { change: 0, reason: 'noSessions' };
  // A race is meant to be at the athlete's limit, and has its own recovery.
  if (checkIn.effort >= MIN_TOO_HARD_EFFORT && week.phase !== 'race')
    return { change: VOLUME_DECREASE, reason: 'tooHard' };
  if (!isWeekTrained(score.all)) return { change: VOLUME_DECREASE, reason: 'lowCompletion' };

  const completion = Math.max(getCompletion(score.all), getCompletion(score[kind]));
  if (completion < MIN_COMPLETION_TO_INCREASE) return { change: 0, reason: 'partialCompletion' };
  if (volumes[kind].logged < volumes[kind].prescribed * MIN_LOGGED_VOLUME_SHARE)
    return { change: 0, reason: 'lowVolume' };
  if (checkIn.effort > MAX_MANAGEABLE_EFFORT) return { change: 0, reason: 'hardEnough' };
  return { change: VOLUME_INCREASE, reason: 'manageable' };
}
