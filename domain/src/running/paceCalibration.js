import { sumBy } from '../collections/collections.js';
import { clampNumber } from '../numbers/numbers.js';
import { hasValidMeasurements } from '../recording/bestEfforts.js';
import { findNearestRaceDistance, planRace } from './raceDemands.js';
import { predictRaceSec } from './raceResult.js';
import { calculateRunPace } from './runLog.js';
import { calculatePlannedPace } from './runStats.js';
import { sumStepsKm, sumStepsSec } from './runSteps.js';
import { listZones } from './zones.js';

const MAX_WEEKLY_PACE_CHANGE = 0.03;
const MAX_RACE_PACE_CHANGE = 0.15;
// A planned run lasts whole minutes, so its average pace is only this exact.
export const PLANNED_PACE_TOLERANCE = 0.02;
const PLANNED_DISTANCE_TOLERANCE = 0.2;
// Work that was cut shorter than this can be run faster than the threshold allows.
const MIN_RECORDED_WORK_SHARE = 0.75;
const TIME_TRIAL_DISTANCE_TOLERANCE = 0.05;
// The threshold paces of the 5 km times that the calculator accepts: 12 and 75 minutes.
const MIN_THRESHOLD_SEC_PER_KM = 153;
const MAX_THRESHOLD_SEC_PER_KM = 954;
const MAX_EASY_EFFORT = 4;
const MIN_LABOURED_EFFORT = 6;

// A pace ratio is the threshold pace that a run implies, divided by the current one. Null means that
// the run implies nothing. A run is `{ runLog, runTarget }`, without a target if it was unplanned.

function isWithin(value, expectedValue, tolerance) {
  return Math.abs(value / expectedValue - 1) <= tolerance;
}

function sumWorkSteps(steps, getDistanceKm) {
  const workSteps = steps.filter(({ kind }) => kind === 'work');
  return { durationSec: sumStepsSec(workSteps), distanceKm: getDistanceKm(workSteps) };
}

/** Compares the work steps of a recorded run, and otherwise the whole run with its planned average. */
function getWorkoutPaceRatio({ runLog, runTarget }, thresholdPaceSecPerKm) {
  if (!runTarget) return null;
  const plannedWork = sumWorkSteps(runTarget.steps, (steps) =>
    sumStepsKm(steps, thresholdPaceSecPerKm),
  );
  const recordedSteps = (hasValidMeasurements(runLog) && runLog.recording.steps) || [];
  const recordedWork = sumWorkSteps(recordedSteps, (steps) =>
    sumBy(steps, (step) => step.distanceKm),
  );
  if (recordedSteps.length > 0) {
    const isWorkDone = recordedWork.distanceKm > MIN_RECORDED_WORK_SHARE * plannedWork.distanceKm;
    return isWorkDone ? calculateRunPace(recordedWork) / calculateRunPace(plannedWork) : null;
  }

  const isTrialAlone =
    runLog.workoutType === 'timeTrial' &&
    isWithin(runLog.distanceKm, plannedWork.distanceKm, TIME_TRIAL_DISTANCE_TOLERANCE);
  if (isTrialAlone) return calculateRunPace(runLog) / calculateRunPace(plannedWork);
  // A much shorter or longer run had another share of warm-up, so its average does not compare.
  if (!isWithin(runLog.distanceKm, runTarget.distanceKm, PLANNED_DISTANCE_TOLERANCE)) return null;
  return calculateRunPace(runLog) / calculatePlannedPace(runTarget);
}

// An easy run says nothing about the threshold unless its pace and its effort disagree.
function getEasyPaceRatio({ runLog }, thresholdPaceSecPerKm) {
  const { minSec, maxSec } = listZones(thresholdPaceSecPerKm)[1];
  const pace = calculateRunPace(runLog);
  if (runLog.effort === null) return null;
  if (pace < minSec && runLog.effort <= MAX_EASY_EFFORT) return pace / minSec;
  return pace > maxSec && runLog.effort >= MIN_LABOURED_EFFORT ? pace / maxSec : null;
}

function getRacePaceRatio({ runLog }, thresholdPaceSecPerKm) {
  const race = planRace(
    { distance: findNearestRaceDistance(runLog.distanceKm) },
    thresholdPaceSecPerKm,
  );
  return predictRaceSec(runLog, race.distanceKm) / race.predictedSec;
}

function getPaceRatio(run, thresholdPaceSecPerKm) {
  const { focus, workoutType } = run.runLog;
  if (workoutType === 'easy' || workoutType === 'long')
    return getEasyPaceRatio(run, thresholdPaceSecPerKm);
  if (focus !== 'race' && focus !== 'tempo' && workoutType !== 'timeTrial') return null;

  const ratio =
    focus === 'race'
      ? getRacePaceRatio(run, thresholdPaceSecPerKm)
      : getWorkoutPaceRatio(run, thresholdPaceSecPerKm);
  return isWithin(ratio, 1, PLANNED_PACE_TOLERANCE) ? 1 : ratio;
}

function isBestEffort({ runLog }) {
  return runLog.focus === 'race' || runLog.workoutType === 'timeTrial';
}

/** Moves the threshold pace toward what `runs` imply. A race or time trial outweighs the others. */
export function calibrateThresholdPace(thresholdPaceSecPerKm, runs) {
  const ratedRuns = runs
    .filter(({ runLog }) => !runLog.isAssumed)
    .map((run) => ({ ...run, ratio: getPaceRatio(run, thresholdPaceSecPerKm) }))
    .filter(({ ratio }) => ratio);
  const bestEfforts = ratedRuns.filter(isBestEffort);
  const countedRuns = bestEfforts.length > 0 ? bestEfforts : ratedRuns;
  if (countedRuns.length === 0) return thresholdPaceSecPerKm;

  const maxChange = bestEfforts.length > 0 ? MAX_RACE_PACE_CHANGE : MAX_WEEKLY_PACE_CHANGE;
  const meanChange = sumBy(countedRuns, ({ ratio }) => ratio - 1) / countedRuns.length;
  const change = clampNumber(meanChange, -maxChange, maxChange);
  return clampNumber(
    thresholdPaceSecPerKm + Math.trunc(thresholdPaceSecPerKm * change),
    MIN_THRESHOLD_SEC_PER_KM,
    MAX_THRESHOLD_SEC_PER_KM,
  );
}
