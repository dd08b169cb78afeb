import { findMaxBy, groupBy } from '../collections/collections.js';
import { estimateOneRepMaxKg } from '../lifting/oneRepMax.js';
import { getExercise } from '../sessions/exercises.js';
import { findTopSet, getSetTrend } from './setTrends.js';

const ONE_REP_MAX_TOLERANCE_KG = 0.1;

function getStrengthKg(set) {
  return estimateOneRepMaxKg(set) ?? 0;
}

function findRecordSet(exercise, sets, earlierSets) {
  const topSet = findTopSet(sets);
  if (getSetTrend(topSet, findTopSet(earlierSets)) === 'up') return topSet;
  if (exercise.repUnit !== 'rep') return null;

  const strongestSet = findMaxBy(sets, getStrengthKg);
  const gainKg = getStrengthKg(strongestSet) - Math.max(...earlierSets.map(getStrengthKg));
  return gainKg > ONE_REP_MAX_TOLERANCE_KG ? strongestSet : null;
}

/**
 * Returns one `{ exercise, set }` for each exercise in `setLogs` that beats its `earlierSets`: by
 * load, by reps at the top load, or by estimated one-rep maximum. A first attempt is no record.
 */
export function listWorkoutRecords(setLogs, earlierSets) {
  const earlierSetsByExerciseId = groupBy(earlierSets, (set) => set.exerciseId);
  const realSetLogs = setLogs.filter((setLog) => !setLog.isAssumed);
  return [...groupBy(realSetLogs, (setLog) => setLog.exerciseId)]
    .filter(([exerciseId]) => earlierSetsByExerciseId.has(exerciseId))
    .flatMap(([exerciseId, sets]) => {
      const exercise = getExercise(exerciseId);
      const set = findRecordSet(exercise, sets, earlierSetsByExerciseId.get(exerciseId));
      return set ? [{ exercise, set }] : [];
    });
}
