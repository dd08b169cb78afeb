import { estimateLiftMinutes } from '../sessions/sessionDuration.js';
import { SEC_PER_HOUR, SEC_PER_MIN } from '../units/durations.js';

// A training event is a workout, a run or another activity, reduced to what identifies it:
// `{ type, id, sport, date, startedAt, durationSec, distanceKm, exerciseIds, isAssumed }`.
// `type` is its record type, and `sport` is 'lift', 'run' or an activity type.

// A longer workout is one that the athlete forgot to finish.
const MAX_WORKOUT_SEC = 6 * SEC_PER_HOUR;
const MIN_LONG_RUN_SEC = 80 * SEC_PER_MIN;

/** Neither a file nor a watch says what kind of run it holds. */
export function guessRunFocus({ durationSec }) {
  return durationSec >= MIN_LONG_RUN_SEC ? 'long' : 'easy';
}

function createEvent(type, { id, date, startedAt }, fields) {
  const defaults = { distanceKm: null, exerciseIds: [], isAssumed: false };
  return { type, id, date, startedAt, ...defaults, ...fields };
}

/** Returns `measuredSec`, or an estimate from `exerciseSlots` if it is missing or implausible. */
export function getWorkoutDurationSec(measuredSec, exerciseSlots) {
  const isPlausible = measuredSec > 0 && measuredSec <= MAX_WORKOUT_SEC;
  if (isPlausible) return measuredSec;
  return Math.min(estimateLiftMinutes(exerciseSlots) * SEC_PER_MIN, MAX_WORKOUT_SEC);
}

export function getWorkoutEvent(session) {
  const measuredSec = (Date.parse(session.finishedAt) - Date.parse(session.startedAt)) / 1000;
  return createEvent('session', session, {
    sport: 'lift',
    durationSec: getWorkoutDurationSec(measuredSec, session.exerciseSlots),
    exerciseIds: [...new Set(session.exerciseSlots.map((slot) => slot.exerciseId))],
  });
}

export function getRunEvent(runLog) {
  const { durationSec, distanceKm, isAssumed } = runLog;
  return createEvent('runLog', runLog, { sport: 'run', durationSec, distanceKm, isAssumed });
}

export function getActivityEvent(activityLog) {
  return createEvent('activityLog', activityLog, {
    sport: activityLog.type,
    durationSec: activityLog.durationMin * SEC_PER_MIN,
  });
}

/** Each argument is an array of records. A workout without a logged set is not an event. */
export function listTrainingEvents({ sessions, runLogs, activityLogs }) {
  const workouts = sessions.filter(({ kind, logState }) => kind === 'lift' && logState !== 'none');
  return [
    ...workouts.map(getWorkoutEvent),
    ...runLogs.map(getRunEvent),
    ...activityLogs.map(getActivityEvent),
  ];
}
