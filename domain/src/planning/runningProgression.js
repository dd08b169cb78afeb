import { getWeekEnd } from '../dates/dates.js';
import { calibrateThresholdPace } from '../running/paceCalibration.js';
import { RACE_DEMANDS } from '../running/raceDemands.js';
import { calculateRampLimitKm, listLongestRuns } from '../running/rampLimit.js';
import { createTimedRunTarget } from '../running/runSteps.js';
import { RUN_WALK_STAGES } from '../running/runWalk.js';
import { RUN_WORKOUTS } from '../running/runWorkouts.js';
import { calculateProfileThresholdPace } from '../running/zones.js';
import { getSessionCounts } from '../scheduling/sessionCounts.js';
import { isRace, isTrainingRun } from '../sessions/sessionTypes.js';
import {
  MAX_VOLUME_FACTOR,
  MIN_PAIN_VOLUME_FACTOR,
  MIN_VOLUME_FACTOR,
  applyVolumeLimits,
} from '../sessions/volumeLimits.js';
import { isRunning } from '../sessions/workoutTypes.js';
import {
  findUpcomingRace,
  getAerobicType,
  getLongRunCeilingKm,
  measureRunCapacityKm,
} from './weekContexts.js';

const MIN_CONTINUOUS_RUN_KM = 2;
const WEEKLY_KM_BY_LEVEL = { beginner: 8, intermediate: 18, advanced: 32 };
const MIN_STARTING_RUN_KM = 4;
// A beginner's start is so low that 1.5 times it would end their progress within weeks.
const MIN_BEGINNER_CEILING_KM = 20;
// Stands in for the longest run when the intake gives only a weekly distance.
const LONG_RUN_SHARE = 0.4;
// Each week, the athlete stays used to this share of a distance that their days no longer hold.
const WEEKLY_RETENTION = 0.95;

export function needsRunWalk({ runLevel, longestRunKm, weeklyRunKm, statedZones }) {
  if (longestRunKm !== null) return longestRunKm < MIN_CONTINUOUS_RUN_KM;
  const hasFiveKTime =
    statedZones !== null &&
    statedZones.thresholdPaceSecPerKm !== calculateProfileThresholdPace({ runLevel });
  return runLevel === 'beginner' && !weeklyRunKm && !hasFiveKTime;
}

function measureStageKm(runWalkStage, thresholdPaceSecPerKm) {
  const durationMin = RUN_WALK_STAGES[runWalkStage].totalMin;
  return createTimedRunTarget('runWalk', {
    durationMin,
    runner: { runWalkStage, thresholdPaceSecPerKm },
  }).distanceKm;
}

/** Returns the running fields of a TrainingState from the answers in `planInputs`, as given on `date`. */
export function startRunning(planInputs, { date, thresholdPaceSecPerKm }) {
  const { weeklyRunKm, longestRunKm, runLevel } = planInputs;
  const runWalkStage = needsRunWalk(planInputs) ? 0 : null;
  const runKm =
    runWalkStage === null
      ? Math.max(weeklyRunKm ?? WEEKLY_KM_BY_LEVEL[runLevel], MIN_STARTING_RUN_KM)
      : Math.max(1, getSessionCounts(planInputs, 0).runCount) *
        measureStageKm(0, thresholdPaceSecPerKm);
  const longestRuns = [{ date, distanceKm: longestRunKm ?? weeklyRunKm * LONG_RUN_SHARE }];
  const rampLimitKm = calculateRampLimitKm(longestRuns, runLevel);
  return {
    runKm,
    startingRunKm: runKm,
    peakRunKm: 0,
    retainedRunKm: 0,
    runWalkStage,
    longestRuns,
    rampLimitKm,
  };
}

function advanceRunWalkStage({ runWalkStage }, { week, score }) {
  // With one run a week, each stage is practised twice.
  const isPractised = week.template.filter(isTrainingRun).length > 1 || week.index % 2 === 0;
  if (getAerobicType(week) !== 'runWalk' || score.run.doneCount === 0 || !isPractised)
    return runWalkStage;
  return runWalkStage === RUN_WALK_STAGES.length - 1 ? null : runWalkStage + 1;
}

function advanceWorkoutLevels({ workoutLevels }, runs) {
  const workoutTypes = runs
    .map(({ runLog }) => runLog.workoutType)
    .filter((type) => type in RUN_WORKOUTS);
  return {
    ...workoutLevels,
    ...Object.fromEntries(workoutTypes.map((type) => [type, (workoutLevels[type] ?? 0) + 1])),
  };
}

// A result entered in the calculator already reflects the runs before it.
function advanceThresholdPace({ thresholdPaceSecPerKm }, { week, checkIn, runs }) {
  const statedDate = week.planInputs.statedZones?.effectiveDate ?? week.startDate;
  const countedRuns = runs.filter(
    ({ runLog }) => runLog.date >= statedDate && (checkIn || isRace(runLog)),
  );
  return calibrateThresholdPace(thresholdPaceSecPerKm, countedRuns);
}

// A higher limit moves distance to the long run, so it rises only with an earned week or before a race.
function advanceRampLimit(state, { week, nextWeek, runs }, earned) {
  const runLogs = runs
    .map(({ runLog }) => runLog)
    .filter((runLog) => isRunning(runLog) || getAerobicType(week) === 'walk');
  const longestRuns = listLongestRuns(
    [...state.longestRuns, ...runLogs],
    getWeekEnd(nextWeek.startDate),
  );
  const limitKm = calculateRampLimitKm(longestRuns, week.planInputs.runLevel);
  const canRise =
    earned.change > 0 || (earned.reason === 'hardEnough' && findUpcomingRace(week) !== null);
  return { longestRuns, rampLimitKm: canRise ? limitKm : Math.min(limitKm, state.rampLimitKm) };
}

function getRunCeilingKm(week) {
  const raceGoal = findUpcomingRace(week);
  return Math.max(
    week.trainingState.startingRunKm * MAX_VOLUME_FACTOR,
    raceGoal ? RACE_DEMANDS[raceGoal.distance].weeklyKm : 0,
    needsRunWalk(week.planInputs) || week.planInputs.runLevel === 'beginner'
      ? MIN_BEGINNER_CEILING_KM
      : 0,
  );
}

// A run/walk stage brings its own length, outside the earned percentage.
function getGrowthFactor(state, nextState, earned) {
  const isNewStage =
    nextState.runWalkStage !== null && nextState.runWalkStage !== state.runWalkStage;
  if (!isNewStage) return 1 + earned.change;
  const [km, nextKm] = [state, nextState].map((entry) =>
    measureStageKm(entry.runWalkStage, entry.thresholdPaceSecPerKm),
  );
  return Math.max(1 + earned.change, nextKm / km);
}

function advanceRunKm(state, { week, nextWeek, earned }) {
  const { template } = week;
  const capacityKm = measureRunCapacityKm(week, { template });
  const baseKm = Math.min(state.runKm, capacityKm);
  if (baseKm === 0) return { value: state.runKm, limit: null };

  const minFactor = earned.reason === 'pain' ? MIN_PAIN_VOLUME_FACTOR : MIN_VOLUME_FACTOR;
  return applyVolumeLimits(baseKm * getGrowthFactor(state, nextWeek.trainingState, earned), {
    floor: Math.min(Math.min(state.startingRunKm, capacityKm) * minFactor, baseKm),
    ceiling: getRunCeilingKm(nextWeek),
    minutes: measureRunCapacityKm(nextWeek, { template, maxRunKm: getLongRunCeilingKm(nextWeek) }),
    ramp: measureRunCapacityKm(nextWeek, { template }),
  });
}

/** Returns the running `fields` of the next TrainingState, and the `limit` on the `earned` change. */
export function advanceRunning(state, results, earned) {
  const { week, nextWeek, runs } = results;
  const isEarned = earned.change > 0;
  const fields = {
    ...advanceRampLimit(state, results, earned),
    thresholdPaceSecPerKm: advanceThresholdPace(state, results),
    runWalkStage: isEarned ? advanceRunWalkStage(state, results) : state.runWalkStage,
    workoutLevels: isEarned ? advanceWorkoutLevels(state, runs) : state.workoutLevels,
    peakRunKm: Math.max(state.peakRunKm, state.runKm),
    retainedRunKm:
      earned.change < 0 ? 0 : Math.max(state.runKm, state.retainedRunKm * WEEKLY_RETENTION),
  };
  const followingWeek = {
    ...week,
    startDate: nextWeek.startDate,
    trainingState: { ...state, ...fields },
  };
  const { value, limit } = advanceRunKm(state, { week, nextWeek: followingWeek, earned });
  return { fields: { ...fields, runKm: value }, limit };
}
