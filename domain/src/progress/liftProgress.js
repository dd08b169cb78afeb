import { findMaxBy, groupBy, sortBy } from '../collections/collections.js';
import { calculatePossibleReps } from '../lifting/oneRepMax.js';
import { getBaseLoadKg, getRepStep } from '../lifting/strength.js';
import { roundToDecimals } from '../numbers/numbers.js';
import { getExercise, isLoadedExercise } from '../sessions/exercises.js';
import { convertFromKg } from '../units/units.js';
import { calculateProvenMaxKg, canSetRecord, findBestSet } from '../workout/workoutRecords.js';
import { isHeavier, sortLifts } from './liftRecords.js';
import { TREND_DAY_COUNT } from './periods.js';
import { countElapsedDays, createSeries } from './series.js';

const MEASURES_BY_REP_UNIT = { rep: 'reps', second: 'seconds', metre: 'metres' };

function selectMeasure(exercise, sets) {
  const { repUnit, bodyWeightFraction } = exercise;
  if (!sets.some((set) => set.loadKg)) return MEASURES_BY_REP_UNIT[repUnit];
  if (isLoadedExercise(exercise)) return repUnit === 'rep' ? 'oneRepMax' : 'load';
  return repUnit === 'rep' && bodyWeightFraction ? 'oneRepMax' : MEASURES_BY_REP_UNIT[repUnit];
}

/** Rises with the maximum that `set` proves, so a record is always the top of its chart. */
function measureSet(set, { measure, bestSet }, context) {
  const { exercise, profile } = context;
  const maxKg = calculateProvenMaxKg(set, context);
  if (measure === 'oneRepMax') return convertFromKg(maxKg, profile.weightUnit);
  if (measure === 'load') {
    const loadKg = (bestSet.loadKg * maxKg) / calculateProvenMaxKg(bestSet, context);
    return convertFromKg(loadKg, profile.weightUnit);
  }
  if (!set.loadKg) return set.reps;
  const possibleReps = calculatePossibleReps(maxKg / getBaseLoadKg(exercise, profile));
  return Math.max(0, possibleReps) * getRepStep(exercise);
}

/**
 * Returns the rolling best on the day of each of `points`. A lighter day proves no loss, so a
 * best is valid for four weeks, counted again from each heavier load after it.
 */
function listRollingBests(points) {
  let [best] = points;
  let heaviest = best;
  return points.map((point, index) => {
    const isRecent = (earlierPoint) => countElapsedDays(earlierPoint, point) <= TREND_DAY_COUNT;
    if (point.value >= best.value) best = point;
    if (point === best || isHeavier(point, heaviest)) heaviest = point;
    if (isRecent(heaviest)) return best;

    const candidates = points.slice(Math.max(0, index - TREND_DAY_COUNT), index + 1);
    best = findMaxBy(candidates.filter(isRecent), ({ value }) => value);
    heaviest = best;
    return best;
  });
}

function createLiftSeries(dailyPoints, startDate) {
  const rollingBests = listRollingBests(dailyPoints);
  const series = createSeries(
    dailyPoints.map((point, index) => ({ ...point, trend: rollingBests[index].value })),
    startDate,
  );
  if (!series) return null;

  const { points } = series;
  return {
    points,
    headlinePoint: { ...rollingBests.at(-1), position: points.at(-1).position },
    change: points.length > 1 ? roundToDecimals(points.at(-1).trend - points[0].trend, 1) : null,
  };
}

function summarizeLift(exercise, sets, { startDate, profile }) {
  const context = { exercise, profile };
  const dailyBests = [...groupBy(sets, (set) => set.date).values()].map((daySets) =>
    findBestSet(daySets, context),
  );
  const scale = {
    measure: selectMeasure(exercise, dailyBests),
    bestSet: findBestSet(dailyBests, context),
  };
  const dailyPoints = dailyBests.map((set) => ({
    ...set,
    value: measureSet(set, scale, context),
  }));
  return { exercise, ...scale, series: createLiftSeries(dailyPoints, startDate) };
}

/**
 * Summarises `sets` (`{ exerciseId, date, loadKg, reps }`, oldest first) for each exercise that has
 * one from `startDate` on. Values are in the lift's `measure`: 'reps', 'seconds', 'metres', or in
 * the profile's unit 'oneRepMax' or 'load' (for the time or distance of `bestSet`).
 */
export function listLiftProgress(sets, { startDate, profile, customExercises }) {
  const setsByExerciseId = groupBy(sets.filter(canSetRecord), (set) => set.exerciseId);
  const lifts = [...setsByExerciseId]
    .map(([exerciseId, exerciseSets]) =>
      summarizeLift(getExercise(exerciseId, customExercises), exerciseSets, { startDate, profile }),
    )
    .filter((lift) => lift.series);
  return sortLifts(sortBy(lifts, (lift) => -lift.series.points.length));
}
