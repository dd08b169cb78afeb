import { formatNumber } from '../numbers/numberText.js';

/** How far a day's menu may be from each target, as a fraction of it. */
export const DAY_TOLERANCES = { kcal: 0.03, proteinG: 0.05, carbsG: 0.1, fatG: 0.05 };
export const MEAL_KCAL_TOLERANCE = 0.05;
export const NUTRIENTS = Object.keys(DAY_TOLERANCES);

const MACRO_NAMES = { proteinG: 'protein', carbsG: 'carbs', fatG: 'fat' };

export function isOnKcalTarget(dayKcal, targets) {
  return Math.abs(dayKcal - targets.kcal) <= targets.kcal * DAY_TOLERANCES.kcal;
}

/** Returns `{ nutrient, difference }` for each of `totals` that is outside its tolerance. */
export function listMenuMisses(totals, targets) {
  return NUTRIENTS.map((nutrient) => ({
    nutrient,
    difference: totals[nutrient] - targets[nutrient],
  })).filter(
    ({ nutrient, difference }) =>
      Math.abs(difference) > targets[nutrient] * DAY_TOLERANCES[nutrient],
  );
}

export function formatMenuMiss({ nutrient, difference }) {
  const amount = formatNumber(Math.abs(difference));
  const direction = difference < 0 ? 'short' : 'over';
  if (nutrient === 'kcal') return `${amount} kcal ${direction}`;
  return `${amount} g ${direction} on ${MACRO_NAMES[nutrient]}`;
}
