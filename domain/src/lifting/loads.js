import { clampNumber, roundToDecimals } from '../numbers/numbers.js';
import { convertFromKg, convertToKg } from '../units/units.js';

const BAR_WEIGHTS = { kg: 20, lb: 45 };
const COMMON_PLATES = { kg: [20, 10, 5, 2.5, 1.25], lb: [45, 25, 10, 5, 2.5] };
// Below any real plate, and above the error of a round trip between units.
export const LOAD_TOLERANCE_KG = 0.05;
// A weight has at most two decimals in the unit in which it was chosen, and more in the other.
const CHOSEN_DECIMAL_COUNT = 2;
const ROUND_TRIP_TOLERANCE = 1e-6;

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

function isChosenInUnit(weightKg, weightUnit) {
  const weight = convertFromKg(weightKg, weightUnit);
  return Math.abs(weight - roundToDecimals(weight, CHOSEN_DECIMAL_COUNT)) < ROUND_TRIP_TOLERANCE;
}

/** The athlete's own bar counts only in the unit in which they entered it. */
export function getBarWeightKg({ barWeightKg, weightUnit = 'kg' }) {
  const hasOwnBar = barWeightKg && isChosenInUnit(barWeightKg, weightUnit);
  return hasOwnBar ? barWeightKg : convertToKg(BAR_WEIGHTS[weightUnit], weightUnit);
}

/** Returns the athlete's plate sizes of their unit, or else the common ones, heaviest first. */
export function listPlateWeightsKg({ plateWeightsKg, weightUnit = 'kg' }) {
  const ownWeightsKg = (plateWeightsKg ?? []).filter((kg) => isChosenInUnit(kg, weightUnit));
  if (ownWeightsKg.length > 0) return ownWeightsKg.sort((first, second) => second - first);
  return COMMON_PLATES[weightUnit].map((weight) => convertToKg(weight, weightUnit));
}

/** A heaviest dumbbell of the other unit rounds down to a size of the athlete's unit. */
function getMaxDumbbellLoad({ maxDumbbellKg, weightUnit }, { min, step }) {
  const maxLoad = convertFromKg(maxDumbbellKg, weightUnit);
  if (isChosenInUnit(maxDumbbellKg, weightUnit)) return maxLoad;
  return Math.max(min, Math.floor(maxLoad / step) * step);
}

function getAvailableLoads(loadKg, loadType, profile) {
  const { weightUnit = 'kg' } = profile;
  const loads = (AVAILABLE_LOADS[loadType] ?? ADDED_LOADS)[weightUnit];
  if (loadType === 'dumbbell' && profile.maxDumbbellKg)
    return { ...loads, max: getMaxDumbbellLoad(profile, loads) };
  if (loadType !== 'barbell' || loadKg < getBarWeightKg(profile)) return loads;

  const step = profile.plateWeightsKg
    ? 2 * convertFromKg(listPlateWeightsKg(profile).at(-1), weightUnit)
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
  if (isChosenInUnit(loadKg, profile.weightUnit)) return loadKg;
  return roundLoadKg(loadKg, { loadType, profile });
}
