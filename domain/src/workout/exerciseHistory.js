import { groupBy, sortBy } from '../collections/collections.js';
import { findTopSet, getSetTrend } from './setTrends.js';
import { listSlotLogs } from './workoutProgress.js';

/** Groups one exercise's `setLogs` as `{ sessionId, date, sets, trend }`, latest workout first. */
export function listExerciseHistory(setLogs) {
  const chronologicalLogs = sortBy(setLogs, ({ date, loggedAt }) => `${date} ${loggedAt}`);
  const logsBySessionId = groupBy(chronologicalLogs, (setLog) => setLog.sessionId);
  const workouts = [...logsBySessionId].reverse().map(([sessionId, sessionLogs]) => ({
    sessionId,
    date: sessionLogs[0].date,
    sets: sortBy(sessionLogs, (setLog) => setLog.setIndex),
  }));

  const topSets = workouts.map((workout) => findTopSet(workout.sets));
  return workouts.map((workout, index) => {
    const previousTopSet = topSets[index + 1];
    return {
      ...workout,
      trend: previousTopSet ? getSetTrend(topSets[index], previousTopSet) : null,
    };
  });
}

/** Starts an added `slot` from last time's top set, which beats any estimate. */
export function adoptPreviousSets(slot, previousSets) {
  if (previousSets.length === 0) return slot;
  const { loadKg, reps } = findTopSet(previousSets);
  return { ...slot, loadKg, reps };
}

/** Returns the slots for doing a finished `session` again, at the loads of its `setLogs`. */
export function listRepeatedSlots(session, setLogs) {
  return session.exerciseSlots.map((slot) => adoptPreviousSets(slot, listSlotLogs(slot, setLogs)));
}
