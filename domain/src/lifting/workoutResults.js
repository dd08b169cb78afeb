import { findMinBy, groupBy, sortBy } from '../collections/collections.js';
import { getExercise, isLoadedExercise } from '../sessions/exercises.js';
import { isWorkingSet } from '../sessions/logs.js';
import {
  STANDARD_RESERVE,
  calculateSetMaxKg,
  createEstimate,
  getEstimate,
  getEstimateMaxKg,
} from './strength.js';

const MAX_RISE_PER_WORKOUT = 1.35;
const OUTLIER_RATIO = 1.15;
const IMPLAUSIBLE_RATIOS = { guessed: 2, known: 1.6 };
const MIN_IMPLAUSIBLE_JUMP_KG = 20;
// A single or a double is usually a test of strength, with nothing left in reserve.
const MIN_REPS_WITH_RESERVE = 3;
const MIN_CONFIRMING_SET_COUNT = 2;
// Covers the round trip between units.
const TARGET_TOLERANCE = 0.998;

/** Returns whether `set` is so far above the maximum `maxKg` that it is probably mistyped. */
export function isSetImplausible(set, { maxKg, isGuess, ...context }) {
  const maxRatio = IMPLAUSIBLE_RATIOS[isGuess ? 'guessed' : 'known'];
  const setMaxKg = calculateSetMaxKg(set, 0, context);
  return setMaxKg > maxKg * maxRatio && setMaxKg > maxKg + MIN_IMPLAUSIBLE_JUMP_KG;
}

/** Logged reps in reserve count relative to the target's, so that on target means as prescribed. */
function getLoggedReserve({ repsInReserve, setType, target }) {
  if (setType === 'failed') return 0;
  if (repsInReserve === null) return null;
  return repsInReserve + STANDARD_RESERVE - (target?.repsInReserve ?? STANDARD_RESERVE);
}

function sortDescending(values) {
  return [...values].sort((first, second) => second - first);
}

function getCommonTarget(sets) {
  const targets = sets.map((set) => set.target).filter(Boolean);
  return findMinBy(targets, (target) => target.sets);
}

/**
 * Classifies the best `target.sets` of `sets`: 'complete', 'partial' (too few sets), 'lighter' (all reps
 * at a lower load), 'lowReserve' (all reps, but harder than prescribed) or 'missedReps'.
 */
function getOutcome(sets, target, context) {
  if (!target) return 'partial';
  const getValue = (set) => calculateSetMaxKg(set, STANDARD_RESERVE, context);
  const bestSets = sortBy(sets, (set) => -getValue(set)).slice(0, target.sets);
  const weakSets = bestSets.filter((set) => getValue(set) < getValue(target) * TARGET_TOLERANCE);

  if (weakSets.some((set) => set.reps < target.reps)) return 'missedReps';
  if (weakSets.length > 0) return 'lighter';
  if (bestSets.some((set) => (getLoggedReserve(set) ?? STANDARD_RESERVE) < STANDARD_RESERVE))
    return 'lowReserve';
  return bestSets.length < target.sets ? 'partial' : 'complete';
}

/** Returns the maximum that `sets` prove. A best set far above all the others is left out. */
function calculateLowerBoundKg(sets, { outcome, ...context }) {
  const isReserveLikely = (set) =>
    outcome === 'complete' &&
    sets.length >= MIN_CONFIRMING_SET_COUNT &&
    set.reps >= Math.max(MIN_REPS_WITH_RESERVE, set.target?.reps ?? Infinity);
  const getReserve = (set) =>
    getLoggedReserve(set) ?? (isReserveLikely(set) ? STANDARD_RESERVE : 0);
  const [best = 0, secondBest = best] = sortDescending(
    sets
      .filter((set) => set.reps > 0)
      .map((set) => calculateSetMaxKg(set, getReserve(set), context)),
  );
  return best > secondBest * OUTLIER_RATIO ? secondBest : best;
}

/** Returns the share of `target` that the second-best of `sets` allows, given one more rep. */
function calculateAchievedFraction(sets, target, context) {
  const getReserve = (set) =>
    getLoggedReserve(set) ?? (set.reps >= target.reps ? STANDARD_RESERVE - 1 : 0);
  const [best, secondBest = best] = sortDescending(
    sets.map((set) => calculateSetMaxKg(set, getReserve(set) + 1, context)),
  );
  return Math.min(1, secondBest / calculateSetMaxKg(target, STANDARD_RESERVE, context));
}

/** All the planned sets and reps at one load confirm it, however far above the estimate it is. */
function calculateConfirmedMaxKg(sets, target, context) {
  if (!target) return 0;
  const loadsKg = sortDescending(
    sets.filter((set) => set.reps >= target.reps).map((set) => set.loadKg ?? 0),
  );
  const loadKg = loadsKg[Math.max(target.sets, MIN_CONFIRMING_SET_COUNT) - 1];
  return loadKg === undefined
    ? 0
    : calculateSetMaxKg({ ...target, loadKg }, STANDARD_RESERVE, context);
}

/** A first guess gives way to a load that was lifted for two sets, even with fewer reps. */
function isGuessDisproved(sets, target, { isGuess }) {
  const loadsKg = sortDescending(sets.filter((set) => set.reps > 0).map((set) => set.loadKg ?? 0));
  const loadKg = loadsKg[MIN_CONFIRMING_SET_COUNT - 1];
  return isGuess && loadKg === loadsKg[0] && loadKg > target?.loadKg;
}

/**
 * Returns `{ maxKg, outcome }` after one workout's working `sets` of `exercise`. The estimate rises
 * to what the sets prove, and falls only by as much as they fell short of their own target.
 */
export function correctMaxKg(maxKg, sets, context) {
  const target = getCommonTarget(sets);
  const outcome = getOutcome(sets, target, context);
  if (sets.length === 1 && isSetImplausible(sets[0], { maxKg, ...context }))
    return { maxKg, outcome };

  const isShort = outcome !== 'complete' && outcome !== 'partial';
  const keptMaxKg = isShort ? maxKg * calculateAchievedFraction(sets, target, context) : maxKg;
  const realSets = sets.filter((set) => !set.isAssumed);
  const provenMaxKg =
    realSets.length > 0 ? calculateLowerBoundKg(sets, { ...context, outcome }) : 0;
  const limitKg = Math.max(
    isGuessDisproved(sets, target, context) ? Infinity : maxKg * MAX_RISE_PER_WORKOUT,
    calculateConfirmedMaxKg(sets, target, context),
  );
  return { maxKg: Math.max(keptMaxKg, Math.min(provenMaxKg, limitKg)), outcome };
}

// Until an exercise has its own estimate, only what the athlete was asked to do has been tested.
function getStartingMaxKg(sets, { exercise, lifter }) {
  const context = { exercise, profile: lifter.profile };
  const maxKg = getEstimateMaxKg(getEstimate(exercise, lifter), context);
  if (lifter.strength[exercise.id]) return maxKg;

  const target = getCommonTarget(sets);
  if (target) return Math.min(maxKg, calculateSetMaxKg(target, STANDARD_RESERVE, context) || maxKg);
  return sets.length < MIN_CONFIRMING_SET_COUNT
    ? maxKg
    : calculateLowerBoundKg(sets, context) || maxKg;
}

function listWorkouts(setLogs) {
  const sets = sortBy(
    setLogs.filter(isWorkingSet),
    ({ date, sessionId, id }) => `${date} ${sessionId} ${id}`,
  );
  return [...groupBy(sets, ({ sessionId, exerciseId }) => `${sessionId} ${exerciseId}`).values()];
}

/**
 * Applies `setLogs` to the estimates of `lifter`, workout by workout. Returns the new `strength`,
 * and one `{ exerciseId, outcome, previousMaxKg, sets }` in `results` for each exercise of a workout.
 */
export function applySetLogs(lifter, setLogs) {
  const { profile, customExercises } = lifter;
  const strength = { ...lifter.strength };
  const results = [];

  for (const sets of listWorkouts(setLogs)) {
    const exercise = getExercise(sets[0].exerciseId, customExercises);
    const usesLoad = isLoadedExercise(exercise) || sets.some((set) => set.loadKg);
    const context = { exercise, profile, usesLoad, isGuess: !strength[exercise.id] };
    const previousMaxKg = getStartingMaxKg(sets, { exercise, lifter: { profile, strength } });
    const { maxKg, outcome } = correctMaxKg(previousMaxKg, sets, context);

    strength[exercise.id] = { ...strength[exercise.id], ...createEstimate(maxKg, context) };
    results.push({ exerciseId: exercise.id, outcome, previousMaxKg, sets });
  }
  return { strength, results };
}
