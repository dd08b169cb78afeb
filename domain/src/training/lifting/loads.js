import { clampNumber, roundToStep } from '../../numbers/numbers.js';
import { convertFromKg, convertToKg } from '../../units/units.js';
import { isLowerBody } from './movementPatterns.js';

export const BAR_WEIGHTS = { kg: 20, lb: 45 };
// Below any real plate, and above the error of a round trip between units.
export const LOAD_TOLERANCE_KG = 0.05;

// In the athlete's unit. Up to `fineLimit`, the equipment also comes in half steps.
const AVAILABLE_LOADS = {
  barbell: {
    kg: { min: BAR_WEIGHTS.kg, max: 500, step: 2.5 },
    lb: { min: BAR_WEIGHTS.lb, max: 1100, step: 5 },
  },
  dumbbell: {
    kg: { min: 1, max: 70, step: 2, fineLimit: 10 },
    lb: { min: 2.5, max: 150, step: 5, fineLimit: 15 },
  },
  kettlebell: {
    kg: { min: 4, max: 48, step: 4, fineLimit: 12 },
    lb: { min: 10, max: 105, step: 5 },
  },
  stack: { kg: { min: 2.5, max: 500, step: 2.5 }, lb: { min: 5, max: 1100, step: 5 } },
};

// Relative to the catalog's `strengthRatio`, which describes an intermediate man.
const LEVEL_STRENGTH = { beginner: 0.65, intermediate: 1, advanced: 1.3 };
const FEMALE_STRENGTH = { lowerBody: 0.75, upperBody: 0.6 };
const CEILING_STRENGTH = 1.5;
const STARTING_LOAD_FRACTION = 0.8;
// Weight above this body mass index adds little strength.
const MAX_STRENGTH_BMI = 27;

/** Returns the nearest load that `loadType` equipment can make in `weightUnit`, in kilograms. */
export function roundLoadKg(loadKg, { loadType, weightUnit = 'kg' }) {
  const { min, max, step, fineLimit = 0 } = AVAILABLE_LOADS[loadType][weightUnit];
  const load = convertFromKg(loadKg, weightUnit);
  const roundedLoad = roundToStep(load, load <= fineLimit ? step / 2 : step);
  return convertToKg(clampNumber(roundedLoad, min, max), weightUnit);
}

export function isLoadedExercise(exercise) {
  return exercise.strengthRatio !== null;
}

/** Epley's formula: the fraction of a one-rep max that can be lifted `reps` times. */
function getRepFraction(reps) {
  return 1 / (1 + reps / 30);
}

function estimateTypicalLoadKg(exercise, reps, { sex, weightKg, heightCm }) {
  const strengthWeightKg = Math.min(weightKg, MAX_STRENGTH_BMI * (heightCm / 100) ** 2);
  const femaleFactor = isLowerBody(exercise)
    ? FEMALE_STRENGTH.lowerBody
    : FEMALE_STRENGTH.upperBody;
  const oneRepMaxKg =
    exercise.strengthRatio * strengthWeightKg * (sex === 'female' ? femaleFactor : 1);
  return oneRepMaxKg * getRepFraction(reps);
}

export function estimateStartingLoadKg(exercise, reps, profile) {
  return (
    estimateTypicalLoadKg(exercise, reps, profile) *
    LEVEL_STRENGTH[profile.liftLevel] *
    STARTING_LOAD_FRACTION
  );
}

/** Weekly progression stops here. Only the athlete's own logs take a load higher. */
export function estimateCeilingLoadKg(exercise, reps, profile) {
  return estimateTypicalLoadKg(exercise, reps, profile) * CEILING_STRENGTH;
}

/** Returns the load at which `target` is as hard as `source`. Each has `exercise` and `reps`. */
export function convertLoadKg(loadKg, source, target) {
  const getScale = ({ exercise, reps }) => exercise.strengthRatio * getRepFraction(reps);
  return (loadKg * getScale(target)) / getScale(source);
}
