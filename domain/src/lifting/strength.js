import { EXERCISES } from '../catalog/exercises/index.js';
import { sortBy } from '../collections/collections.js';
import { clampNumber, roundToStep } from '../numbers/numbers.js';
import { getExercise, isLoadedExercise } from '../sessions/exercises.js';
import { isLowerBody } from './movementPatterns.js';
import { calculateMaxRatio, calculatePossibleReps } from './oneRepMax.js';

// An estimate is `{ maxKg, reps }`, unrounded. It has `maxKg` for an exercise done with a load
// (body weight included), and otherwise `reps`: the reps of a working set.
// A lifter is `{ profile, strength, customExercises }`, with estimates and records by exercise id.

/** The reps in reserve of a set that is done as prescribed. */
export const STANDARD_RESERVE = 2;

// Relative to the catalog's `strengthRatio`, which describes an intermediate man.
const LEVEL_STRENGTH = { beginner: 0.65, intermediate: 1, advanced: 1.3 };
const FEMALE_STRENGTH = { lowerBody: 0.75, upperBody: 0.6 };
// Weight above this body mass index adds little strength.
const MAX_STRENGTH_BMI = 27;
// An exercise that the athlete has not done starts below what is likely.
const CAUTION = { level: 0.845, samePattern: 0.92, sameRegion: 0.88 };
// How far into its rep range an exercise without a load starts.
const RANGE_FRACTIONS = { beginner: 0, intermediate: 0.25, advanced: 0.5 };
// The resistance of a band or a hold is unknown. It cancels out, so any constant serves.
const NOMINAL_RESISTANCE_KG = 50;
const TIMED_STEPS_PER_RANGE = 15;

/** Returns how many seconds or metres of `exercise` count as one rep. */
export function getRepStep({ repUnit, repRange }) {
  if (repUnit === 'rep') return 1;
  return Math.max(5, roundToStep(repRange[1] / TIMED_STEPS_PER_RANGE, 5));
}

/** Returns what a set of `exercise` moves besides its `loadKg`. */
export function getBaseLoadKg(exercise, { weightKg }) {
  if (isLoadedExercise(exercise)) return 0;
  return exercise.bodyWeightFraction
    ? exercise.bodyWeightFraction * weightKg
    : NOMINAL_RESISTANCE_KG;
}

/** Returns the maximum of an athlete who does the set with `reserve` reps left. */
export function calculateSetMaxKg({ loadKg, reps }, reserve, { exercise, profile }) {
  const possibleReps = reps / getRepStep(exercise) + reserve;
  const totalLoadKg = Math.max(0, getBaseLoadKg(exercise, profile) + (loadKg ?? 0));
  return possibleReps <= 1 ? totalLoadKg : totalLoadKg * calculateMaxRatio(possibleReps);
}

export function createEstimate(maxKg, { exercise, profile, usesLoad }) {
  if (usesLoad) return { maxKg, reps: null };
  const reps = calculatePossibleReps(maxKg / getBaseLoadKg(exercise, profile)) - STANDARD_RESERVE;
  return { maxKg: null, reps: Math.max(1, reps) * getRepStep(exercise) };
}

export function getEstimateMaxKg({ maxKg, reps }, context) {
  return maxKg ?? calculateSetMaxKg({ loadKg: null, reps }, STANDARD_RESERVE, context);
}

function getSexFactor(exercise, { sex }) {
  if (sex !== 'female') return 1;
  return isLowerBody(exercise) ? FEMALE_STRENGTH.lowerBody : FEMALE_STRENGTH.upperBody;
}

function calculateTypicalMaxKg(exercise, profile) {
  const strengthWeightKg = Math.min(
    profile.weightKg,
    MAX_STRENGTH_BMI * (profile.heightCm / 100) ** 2,
  );
  return exercise.strengthRatio * strengthWeightKg * getSexFactor(exercise, profile);
}

// Machines differ between gyms, so only free weights say how strong the athlete is elsewhere.
const REFERENCE_EXERCISES = sortBy(
  EXERCISES.filter(
    ({ isCompound, loadType }) => isCompound && ['barbell', 'dumbbell'].includes(loadType),
  ),
  ({ loadType }) => (loadType === 'barbell' ? 0 : 1),
);

/** Returns the athlete's likely strength in `exercise`, as a multiple of the typical one. */
function estimateRelativeStrength(exercise, { profile, strength }) {
  const levelStrength = LEVEL_STRENGTH[profile.liftLevel] * CAUTION.level;
  const references = REFERENCE_EXERCISES.filter(({ id }) => strength[id]?.maxKg);
  const reference =
    references.find(({ pattern }) => pattern === exercise.pattern) ??
    references.find((other) => isLowerBody(other) === isLowerBody(exercise));
  if (!reference) return levelStrength;

  const referenceStrength =
    strength[reference.id].maxKg / calculateTypicalMaxKg(reference, profile);
  const caution = reference.pattern === exercise.pattern ? CAUTION.samePattern : CAUTION.sameRegion;
  return clampNumber(levelStrength, referenceStrength * caution, referenceStrength / caution);
}

/** Returns the estimate of `exercise`: its own, else from a related lift, else from the profile. */
export function getEstimate(exercise, lifter) {
  const { profile, strength } = lifter;
  const ownEstimate = strength[exercise.id];
  // A custom exercise that was changed from bodyweight to a load has an estimate without `maxKg`.
  const lacksMaxKg = isLoadedExercise(exercise) && (!ownEstimate || ownEstimate.maxKg === null);
  if (lacksMaxKg) {
    const maxKg =
      calculateTypicalMaxKg(exercise, profile) * estimateRelativeStrength(exercise, lifter);
    return { maxKg, reps: null };
  }
  if (ownEstimate) return ownEstimate;
  const [minReps, maxReps] = exercise.repRange;
  const extraReps =
    (maxReps - minReps) * RANGE_FRACTIONS[profile.liftLevel] * getSexFactor(exercise, profile);
  return { maxKg: null, reps: minReps + roundToStep(extraReps, getRepStep(exercise)) };
}

/** Returns estimates by exercise id. Each of `knownLifts` is a best effort, with nothing in reserve. */
export function estimateKnownLifts(knownLifts, profile) {
  return Object.fromEntries(
    knownLifts.map((lift) => {
      const exercise = getExercise(lift.exerciseId);
      const context = {
        exercise,
        profile,
        usesLoad: isLoadedExercise(exercise) || Boolean(lift.loadKg),
      };
      return [exercise.id, createEstimate(calculateSetMaxKg(lift, 0, context), context)];
    }),
  );
}
