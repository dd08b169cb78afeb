import { DAYS_PER_WEEK, addDays } from '../dates/dates.js';
import { clampNumber } from '../numbers/numbers.js';

export const KCAL_PER_BODY_KG = 7700;

const GOAL_CHANGES = { lose: -0.15, maintain: 0, gain: 0.1 };
const MAX_GOAL_CHANGE = 0.25;
/** The paces on offer, as fractions of body weight a week. The last one is also the limit. */
const WEEKLY_FRACTIONS = { lose: [0.0025, 0.005, 0.0075], gain: [0.00125, 0.0025, 0.005] };
const MAX_FORECAST_DAY_COUNT = 3 * 365;

export function getGoalDirection({ weightKg, startWeightKg }) {
  return weightKg < startWeightKg ? 'lose' : 'gain';
}

/** Returns the profile's `weightGoal`, or null if there is none or `goal` no longer agrees with it. */
export function findWeightGoal({ goal, weightGoal }) {
  return weightGoal && getGoalDirection(weightGoal) === goal ? weightGoal : null;
}

/** Returns the kg a week that an athlete of `weightKg` can choose for `goal`, slowest first. */
export function listWeeklyChangesKg({ goal, weightKg }) {
  return WEEKLY_FRACTIONS[goal].map((fraction) => fraction * weightKg);
}

/** Returns the fraction of `expenditureKcal` that the goal adds, or takes off if it is negative. */
export function calculateGoalChange(profile, expenditureKcal) {
  const weightGoal = findWeightGoal(profile);
  if (!weightGoal) return GOAL_CHANGES[profile.goal];

  const weeklyChangeKg = Math.min(weightGoal.weeklyChangeKg, listWeeklyChangesKg(profile).at(-1));
  const fraction = (weeklyChangeKg * KCAL_PER_BODY_KG) / DAYS_PER_WEEK / expenditureKcal;
  return Math.sign(GOAL_CHANGES[profile.goal]) * Math.min(fraction, MAX_GOAL_CHANGE);
}

/** Returns the signed kg a week that eating `targets` should bring. */
export function calculatePlannedChangeKg({ derivation }) {
  return (derivation.goalKcal * DAYS_PER_WEEK) / KCAL_PER_BODY_KG;
}

/**
 * Returns `{ weightKg, progress, isReached, date }` for `weightGoal` at the weight `trendKg`. `date`
 * is when `targets` should reach it, or null if they would not within three years.
 */
export function forecastWeightGoal({ weightKg, startWeightKg }, { trendKg, targets, today }) {
  const progress = (trendKg - startWeightKg) / (weightKg - startWeightKg);
  const dayCount = Math.ceil(
    ((weightKg - trendKg) * KCAL_PER_BODY_KG) / targets.derivation.goalKcal,
  );
  const hasDate = progress < 1 && dayCount > 0 && dayCount <= MAX_FORECAST_DAY_COUNT;
  return {
    weightKg,
    progress: clampNumber(progress, 0, 1),
    isReached: progress >= 1,
    date: hasDate ? addDays(today, dayCount) : null,
  };
}
