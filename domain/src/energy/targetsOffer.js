import { countDaysBetween } from '../dates/dates.js';
import { clampNumber } from '../numbers/numbers.js';
import { calculateTargets } from '../nutrition/targets.js';

const MAX_CHANGE_KCAL = 150;
const MIN_CHANGE_KCAL = 40;
// A check-in that is sent again, or two in one week, must not take two steps.
const MIN_DAYS_BETWEEN_OFFERS = 4;

/**
 * Returns the `{ kcal, changeKcal, measuredExpenditure }` that move `targets` towards the
 * expenditure `estimatedKcal`, or null if they should stay. Saving `measuredExpenditure` in the
 * profile accepts the offer.
 */
export function createTargetsOffer({ profile, targets, estimatedKcal, today }) {
  const { training, derivation } = targets;
  const { measured, expenditureKcal, goalChange } = derivation;
  if (targets.source === 'custom') return null;
  if (measured && countDaysBetween(measured.date, today) < MIN_DAYS_BETWEEN_OFFERS) return null;

  // A surplus magnifies the step, and the rounding of a surplus or deficit can add 1 kcal.
  const roundingKcal = goalChange === 0 ? 0 : 1;
  const maxStepKcal = Math.floor((MAX_CHANGE_KCAL - roundingKcal) / (1 + Math.max(0, goalChange)));
  const measuredExpenditure = {
    kcal: expenditureKcal + clampNumber(estimatedKcal - expenditureKcal, -maxStepKcal, maxStepKcal),
    date: today,
    trainingKcalPerKg: training?.load.kcalPerKg ?? null,
  };
  const { kcal } = calculateTargets({ ...profile, measuredExpenditure }, today, training);
  const changeKcal = kcal - targets.kcal;
  return Math.abs(changeKcal) < MIN_CHANGE_KCAL ? null : { kcal, changeKcal, measuredExpenditure };
}
