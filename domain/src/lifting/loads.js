import { clampNumber, roundToDecimals, roundToStep } from '../numbers/numbers.js';
import { convertFromKg, convertToKg } from '../units/units.js';

const BAR_WEIGHTS = { kg: 20, lb: 45 };
// Below any real plate, and above the error of a round trip between units.
export const LOAD_TOLERANCE_KG = 0.05;
// In either unit, every load that equipment makes is a multiple of this.
const SMALLEST_STEP = 0.25;
const STEP_TOLERANCE = 0.0001;

// In the athlete's unit. Up to `fineLimit`, the equipment also comes in half steps. A barbell load
// below the athlete's bar is a fixed or lighter bar.
const AVAILABLE_LOADS = {
  barbell: { kg: { min: 5, max: 500, step: 2.5 }, lb: { min: 10, max: 1100, step: 5 } },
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
const ADDED_LOADS = {
  kg: { min: -100, max: 150, step: 2.5 },
  lb: { min: -220, max: 330, step: 5 },
};

export function getBarWeightKg({ barWeightKg, weightUnit = 'kg' }) {
  return barWeightKg ?? convertToKg(BAR_WEIGHTS[weightUnit], weightUnit);
}

function getAvailableLoads(loadKg, loadType, profile) {
  const { weightUnit = 'kg', maxDumbbellKg, plateWeightsKg } = profile;
  const loads = (AVAILABLE_LOADS[loadType] ?? ADDED_LOADS)[weightUnit];
  if (loadType === 'dumbbell' && maxDumbbellKg)
    return { ...loads, max: convertFromKg(maxDumbbellKg, weightUnit) };
  if (loadType !== 'barbell' || loadKg < getBarWeightKg(profile)) return loads;

  const step = plateWeightsKg
    ? 2 * convertFromKg(Math.min(...plateWeightsKg), weightUnit)
    : loads.step;
  return { ...loads, step, offset: convertFromKg(getBarWeightKg(profile), weightUnit) };
}

function selectLoadKg(loadKg, { loadType, profile, roundNumber }) {
  const {
    min,
    max,
    step,
    fineLimit = -Infinity,
    offset = 0,
  } = getAvailableLoads(loadKg, loadType, profile);
  const load = convertFromKg(loadKg, profile.weightUnit);
  const loadStep = load <= fineLimit ? step / 2 : step;
  const roundedLoad = offset + roundNumber((load - offset) / loadStep) * loadStep;
  return convertToKg(roundToDecimals(clampNumber(roundedLoad, min, max), 6), profile.weightUnit);
}

/** Returns the nearest load that the athlete's `loadType` equipment makes, in kilograms. */
export function roundLoadKg(loadKg, { loadType, profile }) {
  return selectLoadKg(loadKg, { loadType, profile, roundNumber: Math.round });
}

/** Like `roundLoadKg`, but never above `loadKg` unless the equipment has nothing lighter. */
export function roundLoadDownKg(loadKg, { loadType, profile }) {
  return selectLoadKg(loadKg + LOAD_TOLERANCE_KG, { loadType, profile, roundNumber: Math.floor });
}

/** Returns `loadKg`, or the nearest available load if it was chosen in the other unit. */
export function convertLoadKg(loadKg, { loadType, profile }) {
  const load = convertFromKg(loadKg, profile.weightUnit);
  const isInUnit = Math.abs(load - roundToStep(load, SMALLEST_STEP)) < STEP_TOLERANCE;
  return isInUnit ? loadKg : roundLoadKg(loadKg, { loadType, profile });
}
