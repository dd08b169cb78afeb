import { findMinBy, sumBy } from '../collections/collections.js';
import { clampNumber } from '../numbers/numbers.js';
import { isQualityRun } from '../sessions/sessionTypes.js';
import { WORKOUT_TYPES, isRunning } from '../sessions/workoutTypes.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { createRunWalkSteps } from './runWalk.js';
import { RUN_WORKOUTS, createStep } from './runWorkouts.js';
import { getTypicalPace } from './zones.js';

// A runner is `{ thresholdPaceSecPerKm, runWalkStage, workoutLevels, race }`. Only the pace is required.

export const MIN_RUN_MIN = 10;
const BRISK_WALK_SEC_PER_KM = 630;
const WARM_UP_SHARE = 0.6;
const MAX_COOL_DOWN_MIN = 10;
const SHORT_COOL_DOWN_MIN = 3;
// The main steps keep this much time, however little hard running the week has room for.
const MIN_HARD_MIN = 8;

/** A null `zone` is walking. */
export function getStepPace(thresholdPaceSecPerKm, { zone, paceSecPerKm }) {
  if (zone !== null) return paceSecPerKm ?? getTypicalPace(thresholdPaceSecPerKm, zone);
  return Math.max(BRISK_WALK_SEC_PER_KM, getTypicalPace(thresholdPaceSecPerKm, 1));
}

export function sumStepsKm(steps, thresholdPaceSecPerKm) {
  return sumBy(steps, (step) => step.durationSec / getStepPace(thresholdPaceSecPerKm, step));
}

export function sumStepsSec(steps) {
  return sumBy(steps, (step) => step.durationSec);
}

function createMainSteps(workoutType, { maxMin, maxHardMin, runner }) {
  const level = runner.workoutLevels?.[workoutType] ?? 0;
  const steps = RUN_WORKOUTS[workoutType].createSteps({ ...runner, level, maxMin });
  const hardMin = sumStepsSec(steps.filter(({ kind }) => kind === 'work')) / SEC_PER_MIN;
  if (hardMin <= maxHardMin || maxMin <= MIN_HARD_MIN) return steps;
  return createMainSteps(workoutType, { maxMin: maxMin - 1, maxHardMin, runner });
}

// The easy running before and after shares the time that the main steps leave.
function createWorkoutSteps(workoutType, { durationMin, maxHardMin = Infinity, runner }) {
  const maxMin = Math.floor(durationMin * RUN_WORKOUTS[workoutType].share);
  const mainSteps = createMainSteps(workoutType, { maxMin, maxHardMin, runner });
  const easyMin = durationMin - Math.round(sumStepsSec(mainSteps) / SEC_PER_MIN);

  const isQuality = isQualityRun(WORKOUT_TYPES[workoutType]);
  const maxCoolDownMin = isQuality ? MAX_COOL_DOWN_MIN : SHORT_COOL_DOWN_MIN;
  const coolDownMin = clampNumber(Math.floor(easyMin * (1 - WARM_UP_SHARE)), 1, maxCoolDownMin);
  return [
    createStep(isQuality ? 'warmUp' : 'run', 2, easyMin - coolDownMin),
    ...mainSteps,
    createStep('coolDown', 1, coolDownMin),
  ];
}

function createSteps(workoutType, options) {
  const { durationMin, runner } = options;
  if (workoutType in RUN_WORKOUTS) return createWorkoutSteps(workoutType, options);
  if (workoutType === 'runWalk') return createRunWalkSteps(durationMin, runner.runWalkStage);
  if (!isRunning({ workoutType })) return [createStep('run', null, durationMin)];
  return [createStep('run', workoutType === 'recovery' ? 1 : 2, durationMin)];
}

function getMainZone(workoutType, steps) {
  if (!isQualityRun(WORKOUT_TYPES[workoutType]))
    return steps.find(({ kind }) => kind === 'run').zone ?? 1;
  return steps.findLast(({ kind }) => kind === 'work').zone;
}

/** `durationMin` is whole and at least MIN_RUN_MIN. `maxHardMin` limits the time of the work steps. */
export function createTimedRunTarget(workoutType, { durationMin, maxHardMin, runner }) {
  const steps = createSteps(workoutType, { durationMin, maxHardMin, runner });
  const distanceKm = workoutType === 'ride' ? 0 : sumStepsKm(steps, runner.thresholdPaceSecPerKm);
  return { zone: getMainZone(workoutType, steps), distanceKm, durationMin, steps };
}

/** Returns the run of at most `maxMinutes` whose steps come closest to `distanceKm`. */
export function createRunTarget(workoutType, { distanceKm, maxMinutes, ...options }) {
  const createTarget = (minutes) =>
    createTimedRunTarget(workoutType, {
      ...options,
      durationMin: clampNumber(minutes, MIN_RUN_MIN, maxMinutes),
    });
  const estimateMinutes = (target) =>
    Math.round((target.durationMin * distanceKm) / target.distanceKm);

  // The average pace varies a little with the duration, so the first estimate is refined.
  const minutes = estimateMinutes(createTarget(estimateMinutes(createTarget(maxMinutes))));
  const targets = [minutes - 1, minutes, minutes + 1].map(createTarget);
  return {
    ...findMinBy(targets, (target) => Math.abs(target.distanceKm - distanceKm)),
    distanceKm,
  };
}
