import { clampNumber, roundToStep } from '../numbers/numbers.js';
import { isLoadedExercise } from '../sessions/exercises.js';
import { getBarWeightKg, roundLoadDownKg } from './loads.js';
import { calculateMaxRatio, calculatePossibleReps } from './oneRepMax.js';
import {
  STANDARD_RESERVE,
  getBaseLoadKg,
  getEstimate,
  getEstimateMaxKg,
  getRepStep,
} from './strength.js';

const MAX_LOADED_REPS = 20;
const MIN_REPS_WITH_BAR = 5;
// A rep that is this close to possible is prescribed.
const REP_TOLERANCE = 0.1;

/** A negative load is assistance, which only an exercise that lifts body weight can have. */
function getMinLoadKg(maxKg, { exercise, profile }) {
  if (exercise.bodyWeightFraction) return -Infinity;
  const barWeightKg = getBarWeightKg(profile);
  const canLiftBar =
    exercise.loadType === 'barbell' &&
    maxKg >= barWeightKg * calculateMaxRatio(MIN_REPS_WITH_BAR + STANDARD_RESERVE);
  return canLiftBar ? barWeightKg : 0;
}

function selectWorkingLoadKg(maxKg, { exercise, profile, reps, loadFactor }) {
  const maxRatio = calculateMaxRatio(reps / getRepStep(exercise) + STANDARD_RESERVE);
  const idealLoadKg = (maxKg * loadFactor) / maxRatio - getBaseLoadKg(exercise, profile);
  const loadKg = Math.max(idealLoadKg, getMinLoadKg(maxKg, { exercise, profile }));
  return roundLoadDownKg(loadKg, { loadType: exercise.loadType, profile });
}

/** Returns the `loadKg` for `reps`, and the reps that make up for rounding it down, without a limit. */
function calculateWorkingSet(exercise, { lifter, reps, loadFactor }) {
  const { profile } = lifter;
  const estimate = getEstimate(exercise, lifter);
  const maxKg = getEstimateMaxKg(estimate, { exercise, profile });
  const loadKg =
    estimate.maxKg === null
      ? 0
      : selectWorkingLoadKg(maxKg, { exercise, profile, reps, loadFactor });

  const maxRatio = (maxKg * loadFactor) / (getBaseLoadKg(exercise, profile) + loadKg);
  const repCount = Math.floor(calculatePossibleReps(maxRatio) - STANDARD_RESERVE + REP_TOLERANCE);
  return { loadKg: loadKg || null, reps: Math.max(1, repCount) * getRepStep(exercise) };
}

function getMaxReps(exercise) {
  const maxLoadedReps = isLoadedExercise(exercise) ? MAX_LOADED_REPS : 0;
  return Math.max(exercise.repRange[1], maxLoadedReps);
}

/**
 * Turns the estimate of `exercise` into a slot's `{ exerciseId, loadKg, reps, repRange }`. The load
 * suits the bottom of `repRange`. Where the equipment's next step is too large, reps rise instead.
 */
export function prescribeExercise(exercise, { lifter, repRange, loadFactor = 1 }) {
  const fullSet = calculateWorkingSet(exercise, { lifter, reps: repRange[0], loadFactor: 1 });
  const { loadKg, reps: reducedReps } = calculateWorkingSet(exercise, {
    lifter,
    reps: repRange[0],
    loadFactor,
  });

  // Without a lighter load to go to, a reduction takes away at most a third of the reps.
  const minReps =
    loadKg === fullSet.loadKg ? roundToStep((fullSet.reps * 2) / 3, getRepStep(exercise)) : 1;
  // A load that is only a guess starts at the bottom of its range.
  const isGuess = loadKg !== null && !lifter.strength[exercise.id];
  const maxReps = isGuess ? repRange[0] : Math.max(getMaxReps(exercise), repRange[1]);
  const reps = clampNumber(Math.min(reducedReps, fullSet.reps), minReps, maxReps);
  const [rangeMin, rangeMax] = loadKg === null ? exercise.repRange : repRange;
  return {
    exerciseId: exercise.id,
    loadKg,
    reps,
    repRange: [Math.min(rangeMin, reps), Math.max(rangeMax, reps)],
  };
}

/** Returns whether neither more reps nor the athlete's equipment can make `exercise` harder. */
export function exceedsRepLimit(exercise, lifter) {
  const maxReps = getMaxReps(exercise);
  const [lowRepSet, highRepSet] = [1, maxReps].map((reps) =>
    calculateWorkingSet(exercise, { lifter, reps, loadFactor: 1 }),
  );
  return lowRepSet.loadKg === highRepSet.loadKg && highRepSet.reps > maxReps;
}
