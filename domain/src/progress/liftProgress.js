import { findMaxBy, groupBy, sortBy } from '../collections/collections.js';
import { estimateOneRepMaxKg } from '../lifting/oneRepMax.js';
import { getExercise } from '../sessions/exercises.js';
import { convertFromKg } from '../units/units.js';
import { mapPeriods } from './periods.js';
import { createSeries } from './series.js';

function selectMeasure(exercise, sets) {
  if (exercise.repUnit === 'second') return 'seconds';
  if (exercise.repUnit === 'metre') return 'metres';
  const hasLoads = exercise.loadType !== 'bodyweight' && sets.some((set) => set.loadKg > 0);
  return hasLoads ? 'oneRepMax' : 'reps';
}

function listScoredSets(sets, measure, weightUnit) {
  if (measure !== 'oneRepMax') return sets.map((set) => ({ ...set, value: set.reps }));
  return sets
    .filter((set) => set.loadKg > 0)
    .map((set) => ({ ...set, value: convertFromKg(estimateOneRepMaxKg(set), weightUnit) }));
}

function summarizeLift(exercise, sets, { today, weightUnit }) {
  const measure = selectMeasure(exercise, sets);
  const setsByDate = groupBy(listScoredSets(sets, measure, weightUnit), (set) => set.date);
  const dailyBests = [...setsByDate.values()].map((daySets) =>
    findMaxBy(daySets, (set) => set.value),
  );
  const recordValue = Math.max(...dailyBests.map((set) => set.value));

  return {
    exercise,
    measure,
    record: dailyBests.find((set) => set.value === recordValue),
    seriesByPeriod: mapPeriods(today, (startDate) => createSeries(dailyBests, startDate)),
  };
}

function getDisplayRank({ exercise }) {
  if (!exercise.isCompound) return 2;
  return exercise.loadType === 'barbell' ? 0 : 1;
}

/**
 * Summarises `sets` (`{ exerciseId, date, loadKg, reps }`, oldest first) for each exercise, with
 * the big lifts first. Values are in the lift's `measure`: 'oneRepMax' (in `weightUnit`), 'reps',
 * 'seconds' or 'metres'.
 */
export function listLiftProgress(sets, { today, weightUnit }) {
  const lifts = [...groupBy(sets, (set) => set.exerciseId)].map(([exerciseId, exerciseSets]) =>
    summarizeLift(getExercise(exerciseId), exerciseSets, { today, weightUnit }),
  );
  const liftsByName = sortBy(lifts, (lift) => lift.exercise.name);
  return sortBy(liftsByName, getDisplayRank);
}
