import { groupBy } from '../collections/collections.js';
import { LOAD_TOLERANCE_KG } from '../lifting/loads.js';
import { calculateSetMaxKg } from '../lifting/strength.js';
import { getExercise } from '../sessions/exercises.js';
import { isWorkingSet } from '../sessions/logs.js';

// A record is a set that proves a higher maximum than every earlier set of its exercise.
// A context is `{ exercise, profile }`. All sets use today's body weight, so a weigh-in sets no record.

export function canSetRecord(set) {
  return isWorkingSet(set) && !set.isAssumed && set.reps > 0;
}

/** Returns the maximum that `set` proves, including body weight where the exercise lifts it. */
export function calculateProvenMaxKg(set, context) {
  return calculateSetMaxKg(set, 0, context);
}

/** Returns the earliest of the strongest `sets` (oldest first), or undefined if none can be a record. */
export function findBestSet(sets, context) {
  let best = { set: undefined, maxKg: -Infinity };
  for (const set of sets.filter(canSetRecord)) {
    const maxKg = calculateProvenMaxKg(set, context);
    if (maxKg > best.maxKg + LOAD_TOLERANCE_KG) best = { set, maxKg };
  }
  return best.set;
}

/** Returns the one of `sets` that beats all `earlierSets`, or null. A first attempt is no record. */
export function findRecordSet(sets, earlierSets, context) {
  const earlierBestSet = findBestSet(earlierSets, context);
  if (!earlierBestSet) return null;
  const bestSet = findBestSet([earlierBestSet, ...sets], context);
  return bestSet === earlierBestSet ? null : bestSet;
}

/** Returns one `{ exercise, set }` for each exercise in `setLogs` that has a record. */
export function listWorkoutRecords(setLogs, { earlierSets, profile, customExercises }) {
  const earlierSetsByExerciseId = groupBy(earlierSets, (set) => set.exerciseId);
  return [...groupBy(setLogs, (setLog) => setLog.exerciseId)].flatMap(([exerciseId, sets]) => {
    const exercise = getExercise(exerciseId, customExercises);
    const exerciseSets = earlierSetsByExerciseId.get(exerciseId) ?? [];
    const set = findRecordSet(sets, exerciseSets, { exercise, profile });
    return set ? [{ exercise, set }] : [];
  });
}
