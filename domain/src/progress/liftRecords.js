import { groupBy, sortBy } from '../collections/collections.js';
import { LOAD_TOLERANCE_KG } from '../lifting/loads.js';
import { getExercise } from '../sessions/exercises.js';
import { canSetRecord, findBestSet, findRecordSet } from '../workout/workoutRecords.js';

export function isHeavier(set, otherSet) {
  return (set.loadKg ?? 0) > (otherSet.loadKg ?? 0) + LOAD_TOLERANCE_KG;
}

function getDisplayRank({ exercise }) {
  if (!exercise.isCompound) return 2;
  return exercise.loadType === 'barbell' ? 0 : 1;
}

/** Puts barbell lifts first and isolation work last, and otherwise keeps the order of `lifts`. */
export function sortLifts(lifts) {
  return sortBy(lifts, getDisplayRank);
}

/** Returns the sets that no other one matches in both load and reps, heaviest first. */
function listRepRecords(sets) {
  const repRecords = [];
  for (const set of sortBy(sets, ({ reps }) => -reps)) {
    const [heaviestSet] = repRecords;
    if (heaviestSet && !isHeavier(set, heaviestSet)) continue;
    if (heaviestSet?.reps === set.reps) repRecords.shift();
    repRecords.unshift(set);
  }
  return repRecords;
}

/**
 * Returns `{ exercise, record, repRecords }` for each exercise in `sets` (oldest first). Among
 * lifts of one rank, the latest record comes first.
 */
export function listLiftRecords(sets, { profile, customExercises }) {
  const setsByExerciseId = groupBy(sets.filter(canSetRecord), (set) => set.exerciseId);
  const lifts = [...setsByExerciseId].map(([exerciseId, exerciseSets]) => {
    const exercise = getExercise(exerciseId, customExercises);
    const record = findBestSet(exerciseSets, { exercise, profile });
    return { exercise, record, repRecords: listRepRecords(exerciseSets) };
  });
  return sortLifts(sortBy(lifts, ({ record }) => -Date.parse(record.date)));
}

/** Returns the ids of the workouts that set a record with one exercise's `sets` (oldest first). */
export function listRecordSessionIds(sets, context) {
  const sessionIds = [];
  let bestSets = [];
  for (const [sessionId, sessionSets] of groupBy(
    sets.filter(canSetRecord),
    (set) => set.sessionId,
  )) {
    if (findRecordSet(sessionSets, bestSets, context)) sessionIds.push(sessionId);
    bestSets = [findBestSet([...bestSets, ...sessionSets], context)];
  }
  return sessionIds;
}
