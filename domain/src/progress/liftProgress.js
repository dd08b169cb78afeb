import { groupBy, sortBy } from '../collections/collections.js';
import { calculatePossibleReps } from '../lifting/oneRepMax.js';
import { getBaseLoadKg, getRepStep } from '../lifting/strength.js';
import { getExercise, isLoadedExercise } from '../sessions/exercises.js';
import { convertFromKg } from '../units/units.js';
import { calculateProvenMaxKg, canSetRecord, findBestSet } from '../workout/workoutRecords.js';
import { mapPeriods } from './periods.js';
import { createSeries } from './series.js';

const MEASURES_BY_REP_UNIT = { rep: 'reps', second: 'seconds', metre: 'metres' };

function selectMeasure(exercise, sets) {
  const isLoadKnown = isLoadedExercise(exercise) || exercise.bodyWeightFraction !== null;
  const hasLoads = isLoadKnown && sets.some((set) => set.loadKg);
  return hasLoads ? 'oneRepMax' : MEASURES_BY_REP_UNIT[exercise.repUnit];
}

/** Rises with the maximum that `set` proves, so a record is always the top of its chart. */
function measureSet(set, measure, context) {
  const { exercise, profile } = context;
  const maxKg = calculateProvenMaxKg(set, context);
  if (measure === 'oneRepMax') return convertFromKg(maxKg, profile.weightUnit);
  if (!set.loadKg) return set.reps;
  return calculatePossibleReps(maxKg / getBaseLoadKg(exercise, profile)) * getRepStep(exercise);
}

function summarizeLift(exercise, sets, { today, profile }) {
  const context = { exercise, profile };
  const measure = selectMeasure(exercise, sets);
  const dailyBests = [...groupBy(sets, (set) => set.date).values()]
    .map((daySets) => findBestSet(daySets, context))
    .map((set) => ({ ...set, value: measureSet(set, measure, context) }));

  return {
    exercise,
    measure,
    record: findBestSet(dailyBests, context),
    seriesByPeriod: mapPeriods(today, (startDate) => createSeries(dailyBests, startDate)),
  };
}

function getDisplayRank({ exercise }) {
  if (!exercise.isCompound) return 2;
  return exercise.loadType === 'barbell' ? 0 : 1;
}

/**
 * Summarises `sets` (`{ exerciseId, date, loadKg, reps }`, oldest first) for each exercise, with
 * the big lifts first. Values are in the lift's `measure`: 'oneRepMax' (in the profile's unit), 'reps',
 * 'seconds' or 'metres'.
 */
export function listLiftProgress(sets, { today, profile, customExercises }) {
  const setsByExerciseId = groupBy(sets.filter(canSetRecord), (set) => set.exerciseId);
  const lifts = [...setsByExerciseId].map(([exerciseId, exerciseSets]) =>
    summarizeLift(getExercise(exerciseId, customExercises), exerciseSets, { today, profile }),
  );
  const liftsByName = sortBy(lifts, (lift) => lift.exercise.name);
  return sortBy(liftsByName, getDisplayRank);
}
