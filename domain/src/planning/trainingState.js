import isDeepEqual from 'fast-deep-equal';
import { progressStrength } from '../lifting/liftProgression.js';
import { measureMaxVolumeFactor } from '../lifting/prescribeLifts.js';
import { estimateKnownLifts } from '../lifting/strength.js';
import { getRacePhase } from '../running/racePhases.js';
import { addEntryMinutes } from '../scheduling/weekTemplate.js';
import {
  MAX_VOLUME_FACTOR,
  MIN_VOLUME_FACTOR,
  applyVolumeLimits,
} from '../sessions/volumeLimits.js';
import { advanceBlock } from './blockProgression.js';
import { PAIN_RUN_CHANGE, advancePain } from './pain.js';
import { SCHEDULE_FIELDS, haveInputsChanged } from './planInputs.js';
import { listWeekLifts } from './prescribeSessions.js';
import { advanceRestart } from './restart.js';
import { advanceRunning, startRunning } from './runningProgression.js';
import { getLiftingContext } from './weekContexts.js';
import { calculateEarnedChange } from './weekScore.js';

// A TrainingState holds the baselines with which a week opens:
//   runKm, startingRunKm        the usual weekly distance, now and at the start
//   peakRunKm                   the highest earlier distance, which keeps its number of runs
//   retainedRunKm               an earlier distance that returns when the schedule has room again
//   longestRuns, rampLimitKm    the recent longest runs, and the longest run allowed
//   runWalkStage, workoutLevels the stage index (or null), and each running workout's level
//   thresholdPaceSecPerKm
//   liftVolumeFactor            the usual set count, relative to the sessions' starting sets
//   strength                    each exercise's estimate
//   blockIndex, blockWeekIndex, buildWeekCount, isLighter
//   painAreas, painCut, isRunningPaused
//   lastRace, isReturning, isRestarting

export function createTrainingState({ planInputs, firstDate }) {
  const { thresholdPaceSecPerKm } = planInputs.statedZones;
  return {
    ...startRunning(planInputs, { date: firstDate, thresholdPaceSecPerKm }),
    workoutLevels: {},
    thresholdPaceSecPerKm,
    liftVolumeFactor: 1,
    strength: estimateKnownLifts(planInputs.knownLifts, planInputs),
    blockIndex: 0,
    blockWeekIndex: 0,
    buildWeekCount: 0,
    isLighter: false,
    painAreas: [],
    painCut: null,
    isRunningPaused: false,
    lastRace: null,
    isReturning: false,
    isRestarting: false,
  };
}

/** Returns `state` with the baselines that the athlete has stated anew since `previousInputs`. */
export function applyChangedAnswers(state, { previousInputs, planInputs, date }) {
  const hasChanged = (...fields) => haveInputsChanged(previousInputs, planInputs, fields);
  const { statedZones, knownLifts, weeklyRunKm, longestRunKm } = planInputs;

  const { thresholdPaceSecPerKm } = hasChanged('statedZones') ? statedZones : state;
  const newLifts = knownLifts.filter(
    (lift) => !previousInputs.knownLifts.some((other) => isDeepEqual(lift, other)),
  );
  // The running level stands in for the history only where the athlete gave no distance.
  const hasNewRunning =
    hasChanged('weeklyRunKm', 'longestRunKm') ||
    ((weeklyRunKm ?? longestRunKm) === null && hasChanged('runLevel'));
  const startsRoutines = previousInputs.routines.length === 0 && planInputs.routines.length > 0;
  return {
    ...state,
    thresholdPaceSecPerKm,
    strength: { ...state.strength, ...estimateKnownLifts(newLifts, planInputs) },
    liftVolumeFactor: startsRoutines ? 1 : state.liftVolumeFactor,
    runKm: hasChanged(...SCHEDULE_FIELDS, 'runsPerWeek', 'trainingPriority')
      ? Math.max(state.runKm, state.retainedRunKm)
      : state.runKm,
    ...(hasNewRunning && startRunning(planInputs, { date, thresholdPaceSecPerKm })),
  };
}

function advanceLifting(state, { week, setLogs, customExercises }, earned) {
  const usualWeek = { ...week, override: null, reductions: [] };
  const context = getLiftingContext(usualWeek, { customExercises });
  const lifts = listWeekLifts(week, addEntryMinutes(week.template, week.planInputs));
  const hasRoutines = week.planInputs.routines.length > 0;
  const maxFactor =
    earned.change === 0 || hasRoutines
      ? Infinity
      : Math.max(1, measureMaxVolumeFactor(lifts, context));
  const baseFactor = Math.min(state.liftVolumeFactor, maxFactor);
  const { value, limit } = applyVolumeLimits(baseFactor * (1 + earned.change), {
    floor: Math.min(MIN_VOLUME_FACTOR, baseFactor),
    ceiling: MAX_VOLUME_FACTOR,
    minutes: maxFactor,
    routine: hasRoutines ? 1 : Infinity,
  });

  const { strength, reasons } = progressStrength(context.lifter, {
    setLogs,
    isEarned: earned.change > 0,
  });
  return { fields: { liftVolumeFactor: value, strength }, limit, reasons };
}

function calculateRunChange(state, results, { painCut }) {
  if (painCut) return { change: PAIN_RUN_CHANGE, reason: 'pain', area: painCut.area };
  return state.isRunningPaused
    ? { change: 0, reason: 'paused' }
    : calculateEarnedChange(results, 'run');
}

/**
 * Returns the `trainingState` that follows `state` after `weekResults` (see `collectWeekResults`),
 * and the `progression` that explains it: `{ change, reason, limit }` for `lift` and `run`, and
 * `exerciseReasons` by exercise id.
 */
export function advanceTrainingState(state, weekResults) {
  const pain = advancePain(state, weekResults);
  const liftChange = calculateEarnedChange(weekResults, 'lift');
  const runChange = calculateRunChange(state, weekResults, pain);
  const lifting = advanceLifting(state, weekResults, liftChange);
  const running = advanceRunning(state, weekResults, runChange);
  const lastRace = weekResults.race ?? state.lastRace;

  return {
    trainingState: {
      ...state,
      ...pain,
      ...lifting.fields,
      ...running.fields,
      ...advanceBlock(state, weekResults),
      ...advanceRestart(weekResults),
      lastRace: getRacePhase(lastRace, weekResults.nextWeek.startDate) ? lastRace : null,
    },
    progression: {
      lift: { ...liftChange, limit: lifting.limit },
      run: { ...runChange, limit: running.limit },
      exerciseReasons: lifting.reasons,
    },
  };
}
