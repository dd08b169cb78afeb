import { sumBy } from '../collections/collections.js';
import { KCAL_PER_GRAM, calculateMinCarbsG } from './macros.js';
import { MIN_LOSS_KCAL } from './targets.js';

// A shift is the grams of carbs by which a day differs from the average day of its targets record.

const KCAL_FRACTION_PER_POINT = 0.05;
const MAX_KCAL_FRACTION = 0.15;
// Whole steps keep a slightly longer run from reportioning every other day of its week.
const REDUCTION_STEP_G = 5;

/** Returns how far a day can drop before it reaches the carb floor or the kcal floor. */
export function calculateFloorMarginKcal(targets) {
  const carbsMarginKcal = (targets.carbsG - calculateMinCarbsG(targets)) * KCAL_PER_GRAM.carbs;
  return Math.max(0, Math.min(carbsMarginKcal, targets.kcal - MIN_LOSS_KCAL));
}

function calculateMaxDropKcal(targets) {
  return Math.min(targets.kcal * MAX_KCAL_FRACTION, calculateFloorMarginKcal(targets));
}

/** Returns the lowest shift that covers resting energy and the training of `trainingDay`. */
export function calculateFloorShiftG({ kcal, derivation }, trainingDay) {
  if (!derivation) return -Infinity;
  const floorKcal = derivation.restingKcal + trainingDay.kcalPerKg * derivation.weightKg;
  return Math.ceil((floorKcal - kcal) / KCAL_PER_GRAM.carbs);
}

/** One scale serves the whole week, so that its shifts sum to zero under every limit. */
function listDemandShiftsG(targets, demands) {
  const meanPoints = sumBy(demands, (demand) => demand.points) / demands.length;
  const offsets = demands.map((demand) => demand.points - meanPoints);
  if (offsets.every((offset) => offset === 0)) return offsets;

  const kcalPerPoint = Math.min(
    targets.kcal * KCAL_FRACTION_PER_POINT,
    (targets.kcal * MAX_KCAL_FRACTION) / Math.max(...offsets),
    calculateMaxDropKcal(targets) / -Math.min(...offsets),
  );
  return offsets.map((offset) => Math.trunc((offset * kcalPerPoint) / KCAL_PER_GRAM.carbs));
}

/**
 * Returns the shift of each of a week's `days`, which are `{ demand, floorShiftG }`. What a floor
 * adds to one day comes off the others, as far as their own limits allow.
 */
export function listCarbShiftsG(targets, days) {
  const demandShiftsG = listDemandShiftsG(
    targets,
    days.map((day) => day.demand),
  );
  const shiftsG = days.map((day, index) => Math.max(demandShiftsG[index], day.floorShiftG));
  const addedG = sumBy(shiftsG, Number) - sumBy(demandShiftsG, Number);
  if (addedG === 0) return demandShiftsG;

  const minShiftG = -calculateMaxDropKcal(targets) / KCAL_PER_GRAM.carbs;
  const marginsG = days.map((day, index) => shiftsG[index] - Math.max(day.floorShiftG, minShiftG));
  const usedFraction = Math.min(1, addedG / sumBy(marginsG, Number));
  return shiftsG.map((shiftG, index) => {
    const stepCount = Math.floor((marginsG[index] * usedFraction) / REDUCTION_STEP_G);
    return shiftG - stepCount * REDUCTION_STEP_G;
  });
}
