import { sortBy, sumBy } from '../collections/collections.js';
import { roundToDecimals } from '../numbers/numbers.js';
import { convertToKm } from '../units/units.js';
import { createTimedRunTarget } from './runSteps.js';
import { RUN_WALK_STAGES } from './runWalk.js';
import { RUN_WORKOUTS } from './runWorkouts.js';

// A run is `{ focus, minutes, workoutType }`. Limits are `{ runner, maxRunKm }`.

export const MAX_LONG_RUN_MIN = 180;

const MAX_OTHER_RUN_MIN = 80;
const MAX_WALK_MIN = 45;
const MAX_FRACTION_OF_LONG_RUN = 0.9;
const RECOVERY_RUN_WEIGHT = 0.75;
// The long run's share of the distance, by the number of runs from one to six.
const LONG_RUN_SHARES = {
  usual: [1, 0.58, 0.43, 0.35, 0.3, 0.27],
  longRace: [1, 0.63, 0.5, 0.42, 0.37, 0.34],
  max: [1, 0.7, 0.55, 0.45, 0.4, 0.4],
};
const ROUNDING_STEPS = [0.5, 0.1];
const MAX_ROUNDING_ERROR = 0.01;
const KM_TOLERANCE = 1e-9;

export function getMaxRunMinutes({ focus, minutes, workoutType }, { runWalkStage }) {
  if (workoutType === 'walk') return Math.min(minutes, MAX_WALK_MIN);
  if (workoutType === 'runWalk') return Math.min(minutes, RUN_WALK_STAGES[runWalkStage].totalMin);
  return Math.min(minutes, focus === 'long' ? MAX_LONG_RUN_MIN : MAX_OTHER_RUN_MIN);
}

// A workout with faster steps is measured as an easy run, so that it fits whatever its level.
function convertMinutesToKm({ workoutType }, durationMin, runner) {
  const steadyType = workoutType in RUN_WORKOUTS ? 'easy' : workoutType;
  return createTimedRunTarget(steadyType, { durationMin, runner }).distanceKm;
}

function getLongRunShare(name, runs) {
  return LONG_RUN_SHARES[name][runs.length - 1];
}

/** Returns `runs` with the `maxKm` that their minutes, `maxRunKm` and each other allow. */
function limitRuns(runs, { runner, maxRunKm }) {
  const limitedRuns = runs.map((run) => ({
    ...run,
    maxKm: Math.min(convertMinutesToKm(run, getMaxRunMinutes(run, runner), runner), maxRunKm),
  }));
  const longRun = limitedRuns.find(({ focus }) => focus === 'long');
  if (!longRun || runs.length === 1) return limitedRuns;

  const otherRuns = limitedRuns.filter((run) => run !== longRun);
  for (const run of otherRuns)
    run.maxKm = Math.min(run.maxKm, longRun.maxKm * MAX_FRACTION_OF_LONG_RUN);
  const maxShare = getLongRunShare('max', runs);
  longRun.maxKm = Math.min(
    longRun.maxKm,
    (sumBy(otherRuns, (run) => run.maxKm) * maxShare) / (1 - maxShare),
  );
  return limitedRuns;
}

/** Returns the most that `runs` can hold. */
export function calculateRunCapacityKm(runs, limits) {
  return sumBy(limitRuns(runs, limits), (run) => run.maxKm);
}

function getOtherRunWeight({ workoutType }) {
  return workoutType === 'recovery' ? RECOVERY_RUN_WEIGHT : 1;
}

function getRunWeight(run, runs, { race }) {
  if (run.focus !== 'long' || runs.length === 1) return getOtherRunWeight(run);
  const share = getLongRunShare(race?.isLong ? 'longRace' : 'usual', runs);
  const otherWeight = sumBy(
    runs.filter((other) => other !== run),
    getOtherRunWeight,
  );
  return (otherWeight * share) / (1 - share);
}

/** Returns `runs` with a `distanceKm` each. What one has no room for goes to the others. */
export function distributeDistance(runs, totalKm, limits) {
  const sizedRuns = limitRuns(runs, limits).map((run, _, limitedRuns) => ({
    ...run,
    weight: getRunWeight(run, limitedRuns, limits.runner),
  }));
  let remainingKm = totalKm;
  let remainingWeight = sumBy(sizedRuns, (run) => run.weight);

  for (const run of sortBy(sizedRuns, ({ maxKm, weight }) => maxKm / weight)) {
    run.distanceKm = Math.min(run.maxKm, (remainingKm * run.weight) / remainingWeight);
    remainingKm -= run.distanceKm;
    remainingWeight -= run.weight;
  }
  return sizedRuns;
}

/** Rounds every run down to `stepKm`, then those nearest to the next step up, to keep the total. */
function roundToSteps(runs, { stepKm, maxTotalKm }) {
  const totalKm = sumBy(runs, (run) => run.distanceKm);
  const maxLongRunKm = Math.floor(totalKm / stepKm) * stepKm * getLongRunShare('max', runs);
  const roundedRuns = runs.map((run) => {
    const stepCount = Math.floor(run.distanceKm / stepKm + KM_TOLERANCE);
    return { run, stepCount, remainder: run.distanceKm / stepKm - stepCount };
  });
  const totalStepCount = Math.min(
    Math.round(totalKm / stepKm),
    Math.floor(maxTotalKm / stepKm + KM_TOLERANCE),
  );
  let spareStepCount = totalStepCount - sumBy(roundedRuns, (entry) => entry.stepCount);

  for (const entry of sortBy(roundedRuns, ({ remainder }) => -remainder)) {
    const isShareLimited = entry.run.focus === 'long' && runs.length > 1;
    const maxKm = Math.min(entry.run.maxKm, isShareLimited ? maxLongRunKm : Infinity);
    if (spareStepCount <= 0 || (entry.stepCount + 1) * stepKm > maxKm) continue;
    entry.stepCount += 1;
    spareStepCount -= 1;
  }
  return roundedRuns.map(({ run, stepCount }) => ({
    ...run,
    distanceKm: roundToDecimals(stepCount * stepKm, 9),
  }));
}

/** Makes the distances of `runs` as round in `distanceUnit` as keeps their total within 1 %. */
export function roundDistances(runs, { distanceUnit, maxTotalKm }) {
  const sumKm = (sizedRuns) => sumBy(sizedRuns, (run) => run.distanceKm);
  const isAcceptable = (roundedRuns) =>
    Math.abs(sumKm(roundedRuns) / sumKm(runs) - 1) <= MAX_ROUNDING_ERROR &&
    roundedRuns.every(
      ({ focus, distanceKm }) =>
        focus !== 'long' || distanceKm <= sumKm(roundedRuns) * getLongRunShare('max', runs),
    );
  const candidates = ROUNDING_STEPS.map((step) =>
    roundToSteps(runs, { stepKm: convertToKm(step, distanceUnit), maxTotalKm }),
  );
  return candidates.find(isAcceptable) ?? runs;
}
