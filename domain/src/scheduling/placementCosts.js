import { DAYS_PER_WEEK } from '../dates/dates.js';
import {
  isDemanding,
  isHeavyLower,
  isLift,
  isLiftFocus,
  isQualityRun,
} from '../sessions/sessionTypes.js';

// Among valid placements, the lowest total cost wins.
const COSTS = {
  sameMusclesOnConsecutiveDays: 1000,
  longRunSharesDay: 500,
  sharesDayWithActivity: 400,
  demandingSharesDayWithActivity: 900,
  longRunOffLongestDay: 100,
  longRunMinuteLost: 30,
  twoSessionsOnOneDay: 120,
  qualityRunSharesDay: 20,
  demandingRunsOnConsecutiveDays: 60,
  legsAfterLongRun: 45,
  liftsOnConsecutiveDays: 8,
  runsOnConsecutiveDays: 5,
  longRunDayBeforeSunday: 4,
  liftMinuteLost: 0.5,
};
const FULL_LIFT_MIN = 60;

export function trainsSameMuscles(first, second) {
  if (!isLift(first) || !isLift(second)) return false;
  return first.focus === second.focus || first.focus === 'full' || second.focus === 'full';
}

function getSameDayCost(first, second) {
  const focuses = [first.focus, second.focus];
  if (focuses.includes('hardActivity'))
    return isDemanding(first) && isDemanding(second)
      ? COSTS.demandingSharesDayWithActivity
      : COSTS.sharesDayWithActivity;
  if (focuses.includes('long')) return COSTS.longRunSharesDay;
  const hasQualityRun = isQualityRun(first) || isQualityRun(second);
  return COSTS.twoSessionsOnOneDay + (hasQualityRun ? COSTS.qualityRunSharesDay : 0);
}

function getNextDayCost(earlier, later) {
  if (trainsSameMuscles(earlier, later)) return COSTS.sameMusclesOnConsecutiveDays;
  if (isLift(earlier) && isLift(later)) return COSTS.liftsOnConsecutiveDays;
  if (earlier.focus === 'long' && isHeavyLower(later)) return COSTS.legsAfterLongRun;
  if (isLift(earlier) || isLift(later)) return 0;
  return isDemanding(earlier) && isDemanding(later)
    ? COSTS.demandingRunsOnConsecutiveDays
    : COSTS.runsOnConsecutiveDays;
}

/** Returns what `entry` costs beside `otherEntry`. */
export function getPairCost(entry, otherEntry) {
  const gapDays = entry.day - otherEntry.day;
  if (gapDays === 0) return getSameDayCost(entry, otherEntry);
  if (gapDays === 1) return getNextDayCost(otherEntry, entry);
  return gapDays === -1 ? getNextDayCost(entry, otherEntry) : 0;
}

/** Returns what a session of `focus` costs on the day `{ day, minutes }`, whatever the others do. */
export function getDayCost({ focus }, { day, minutes }, longestMinutes) {
  if (isLiftFocus(focus))
    return Math.max(0, Math.min(FULL_LIFT_MIN, longestMinutes) - minutes) * COSTS.liftMinuteLost;
  if (focus !== 'long') return 0;

  const lostMinutes = longestMinutes - minutes;
  const timeCost =
    lostMinutes > 0 ? COSTS.longRunOffLongestDay + lostMinutes * COSTS.longRunMinuteLost : 0;
  return timeCost + (DAYS_PER_WEEK - 1 - day) * COSTS.longRunDayBeforeSunday;
}

/** Returns the least that `count` more sessions on already used days can cost. */
export function getMinSharingCost(count) {
  return Math.max(0, count) * COSTS.twoSessionsOnOneDay;
}
