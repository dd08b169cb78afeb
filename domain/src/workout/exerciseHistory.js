import { groupBy, sortBy } from '../collections/collections.js';
import { formatNumber } from '../numbers/numberText.js';
import { estimateOneRepMaxKg } from '../progress/oneRepMax.js';
import { isLoadedExercise } from '../training/lifting/loads.js';
import { convertFromKg } from '../units/units.js';
import { formatSetWithUnit } from './setText.js';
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

/** Returns the `{ value, label }` figures that head a `history` of at least one workout. */
export function listExerciseHistoryStats(history, { exercise, weightUnit }) {
  const topSet = findTopSet(history.flatMap((workout) => workout.sets));
  const stats = [
    { value: formatSetWithUnit(topSet, { exercise, weightUnit }), label: 'recent best' },
  ];
  if (isLoadedExercise(exercise) && topSet.loadKg > 0) {
    const oneRepMax = convertFromKg(estimateOneRepMaxKg(topSet), weightUnit);
    stats.push({ value: `${formatNumber(oneRepMax)} ${weightUnit}`, label: 'estimated 1RM' });
  }
  return stats;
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
