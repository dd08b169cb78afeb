import { groupBy } from '../collections/collections.js';
import { getExercise } from '../sessions/exercises.js';
import { LOAD_TOLERANCE_KG } from './loads.js';
import {
  STANDARD_RESERVE,
  calculateSetMaxKg,
  createEstimate,
  getEstimateMaxKg,
} from './strength.js';
import { applySetLogs } from './workoutResults.js';

// Between weeks, an estimate also counts the workouts in a row with missed reps (`missedCount`),
// and the increases in a row that rest on assumed logs alone (`assumedCount`).

export const LOAD_INCREASE = 0.025;
export const STALL_WORKOUT_COUNT = 3;
export const STALL_LOAD_CHANGE = -0.1;
const MAX_ASSUMED_INCREASE_COUNT = 2;
// Sets that are much easier than the estimate, such as with the heaviest dumbbell, do not test it.
const MIN_TESTED_FRACTION = 0.8;

function countTrailingMisses(results, earlierCount) {
  const lastOtherIndex = results.findLastIndex(({ outcome }) => outcome !== 'missedReps');
  return lastOtherIndex === -1
    ? earlierCount + results.length
    : results.length - 1 - lastOtherIndex;
}

/** Returns 'increase', or what withholds it. Null means that the sets neither earn nor forbid one. */
function evaluateIncrease(results, { maxKg, assumedCount, context }) {
  const outcomes = results.map((result) => result.outcome);
  const isTested = ({ outcome, sets }) =>
    outcome === 'complete' &&
    sets.some(
      (set) => calculateSetMaxKg(set, STANDARD_RESERVE, context) >= maxKg * MIN_TESTED_FRACTION,
    );

  if (outcomes.includes('missedReps')) return 'missedReps';
  if (outcomes.includes('lowReserve')) return 'lowReserve';
  if (!results.some(isTested)) return outcomes.includes('partial') ? 'missedReps' : null;
  return assumedCount >= MAX_ASSUMED_INCREASE_COUNT ? 'assumedLogs' : 'increase';
}

function progressExercise(estimate, results, { isEarned, ...context }) {
  const maxKg = getEstimateMaxKg(estimate, context);
  const openingMaxKg = results[0].previousMaxKg;
  const isAssumed = results.every(({ sets }) => sets.every((set) => set.isAssumed));
  const counts = {
    missedCount: countTrailingMisses(results, estimate.missedCount ?? 0),
    assumedCount: isAssumed ? (estimate.assumedCount ?? 0) : 0,
  };
  const createResult = (reason, nextMaxKg, changedCounts) => ({
    reason,
    estimate: { ...createEstimate(nextMaxKg, context), ...counts, ...changedCounts },
  });

  if (counts.missedCount >= STALL_WORKOUT_COUNT)
    return createResult('stalled', Math.min(maxKg, openingMaxKg * (1 + STALL_LOAD_CHANGE)), {
      missedCount: 0,
    });

  const earnedMaxKg = openingMaxKg * (1 + LOAD_INCREASE);
  const reason = isEarned ? evaluateIncrease(results, { maxKg, ...counts, context }) : null;
  if (reason === 'increase' && maxKg >= openingMaxKg - LOAD_TOLERANCE_KG && maxKg <= earnedMaxKg)
    return createResult(reason, earnedMaxKg, {
      assumedCount: counts.assumedCount + Number(isAssumed),
    });

  const isCorrected = Math.abs(maxKg / openingMaxKg - 1) > LOAD_INCREASE / 2;
  return createResult(isCorrected ? 'loggedSets' : reason, maxKg);
}

/**
 * Returns the `strength` that follows a week's `setLogs`, and `reasons` by exercise id: 'increase',
 * 'loggedSets', 'stalled', or what withheld the increase of an `isEarned` week.
 */
export function progressStrength(lifter, { setLogs, isEarned }) {
  const { profile, customExercises } = lifter;
  const { strength, results } = applySetLogs(lifter, setLogs);
  const reasons = {};

  for (const [exerciseId, exerciseResults] of groupBy(results, (result) => result.exerciseId)) {
    const { estimate, reason } = progressExercise(strength[exerciseId], exerciseResults, {
      isEarned,
      exercise: getExercise(exerciseId, customExercises),
      profile,
      usesLoad: strength[exerciseId].maxKg !== null,
    });
    strength[exerciseId] = estimate;
    reasons[exerciseId] = reason;
  }
  return { strength, reasons };
}
