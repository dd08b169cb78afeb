import { sortBy, sumBy } from '../collections/collections.js';
import { getAvailableMinutes } from '../profile/profileOptions.js';
import { getWeekProfile } from '../training/plan/planInputs.js';
import {
  FIRST_WEEK_TIME_FRACTION,
  LIGHTER_WEEK_FRACTION,
  MAX_VOLUME_FACTOR,
} from '../training/volumeLimits.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { RACE_DEMANDS, createRaceTarget } from './raceDemands.js';
import { countWeeksToRace } from './racePhases.js';
import { MIN_QUALITY_RUN_MIN, MIN_RUN_MIN, createRunTarget, getStepPace } from './runSteps.js';

export const MAX_MINUTES_BY_FOCUS = { long: 180, tempo: 80, interval: 80, easy: 80 };

const WEIGHTS_BY_FOCUS = { long: 1.5, tempo: 1, interval: 1, easy: 1 };
const WEEKLY_KM_BY_LEVEL = { beginner: 8, intermediate: 18, advanced: 32 };
const MAX_LONG_RUN_KM_BY_LEVEL = { beginner: 10, intermediate: 18, advanced: 24 };
const REDUCTIONS = { earlyTaper: 0.57, taper: 0.52, race: 0.5, recovery: 0.4 };
const LONGEST_RUN_WEEKS_BEFORE_RACE = 3;
const CEILING_WEEKLY_GROWTH = 1.04;
const MAX_FRACTION_OF_LONG_RUN = 0.85;
const MIN_STARTING_RUN_MIN = 18;
const STARTING_RUN_WALK_MIN = 24;

function getRaceDemands(week) {
  return week.phase ? RACE_DEMANDS[week.planInputs.raceGoal.distance] : null;
}

export function getMaxRunVolumeFactor(week) {
  const raceFactor =
    week.phase && week.startingRunKm > 0 ? getRaceDemands(week).weeklyKm / week.startingRunKm : 0;
  return Math.max(MAX_VOLUME_FACTOR, raceFactor);
}

/** Returns the share of the usual distance that a taper, recovery or lighter week keeps. */
export function getRunReduction(week) {
  if (week.phase === 'taper')
    return countWeeksToRace(week.planInputs.raceGoal, week.startDate) > 1
      ? REDUCTIONS.earlyTaper
      : REDUCTIONS.taper;
  if (week.phase === 'race' || week.phase === 'recovery') return REDUCTIONS[week.phase];
  // The cut for pain takes the place of any other change to running.
  return week.isLighter && !week.hasPainCut ? LIGHTER_WEEK_FRACTION : 1;
}

// Uses the slowest pace of the week's runs, so that a distance always fits its minutes.
function convertMinutesToKm(week, minutes) {
  return (
    (minutes * SEC_PER_MIN) /
    getStepPace(week.thresholdPaceSecPerKm, week.runWalkStage === null ? 2 : null)
  );
}

function getWeight(week, focus) {
  if (week.runWalkStage !== null) return 1;
  return focus === 'long' && week.phase
    ? getRaceDemands(week).longRunWeight
    : WEIGHTS_BY_FOCUS[focus];
}

// A race raises the ceiling week by week, so that the longest runs come just before the taper.
function getLongRunCeilingKm(week) {
  const { runLevel, longestRunKm, raceGoal } = week.planInputs;
  const usualCeilingKm = Math.max(MAX_LONG_RUN_KM_BY_LEVEL[runLevel], longestRunKm ?? 0);
  if (!week.phase) return usualCeilingKm;

  const weekCount = Math.max(
    0,
    countWeeksToRace(raceGoal, week.startDate) - LONGEST_RUN_WEEKS_BEFORE_RACE,
  );
  return Math.max(
    usualCeilingKm,
    getRaceDemands(week).maxLongRunKm / CEILING_WEEKLY_GROWTH ** weekCount,
  );
}

/** Returns the training runs of `layout`, each with its `weight`, `maxMinutes` and `maxKm`. */
function listRuns(week, layout, timeFraction = 1) {
  const profile = getWeekProfile(week);
  const ceilingKm = getLongRunCeilingKm(week);
  const runs = layout
    .filter(({ focus }) => focus in WEIGHTS_BY_FOCUS)
    .map((entry) => {
      const maxMinutes = Math.min(
        Math.floor(getAvailableMinutes(profile, entry.day) * timeFraction),
        MAX_MINUTES_BY_FOCUS[entry.focus],
      );
      const maxKm = Math.min(convertMinutesToKm(week, maxMinutes), week.rampLimitKm, ceilingKm);
      return { entry, weight: getWeight(week, entry.focus), maxMinutes, maxKm };
    });

  const longRunKm = runs.find((run) => run.entry.focus === 'long')?.maxKm ?? Infinity;
  const otherRunKm = longRunKm * MAX_FRACTION_OF_LONG_RUN;
  return runs.map((run) =>
    run.entry.focus === 'long' ? run : { ...run, maxKm: Math.min(run.maxKm, otherRunKm) },
  );
}

function listUsualRuns(week, timeFraction) {
  return listRuns({ ...week, override: null }, week.template, timeFraction);
}

function sumWeights(runs) {
  return sumBy(runs, (run) => run.weight);
}

/** Shares `totalKm` by weight. What a run has no room for goes to the others. */
function distributeDistance(runs, totalKm) {
  let remainingKm = totalKm;
  let remainingWeight = sumWeights(runs);
  return sortBy(runs, (run) => run.maxKm / run.weight).map((run) => {
    const distanceKm = Math.min(run.maxKm, (remainingKm * run.weight) / remainingWeight);
    remainingKm -= distanceKm;
    remainingWeight -= run.weight;
    return { ...run, distanceKm };
  });
}

/** Returns the most that the usual week's runs can hold within their minutes and the ramp limit. */
export function calculateRunCapacityKm(week) {
  return sumBy(listUsualRuns(week), (run) => run.maxKm);
}

function calculateMinStartingKm(week, runs) {
  return runs.length * convertMinutesToKm(week, MIN_STARTING_RUN_MIN);
}

export function calculateStartingRunKm(week) {
  const { weeklyRunKm, runLevel } = week.planInputs;
  const runs = listUsualRuns(week, FIRST_WEEK_TIME_FRACTION);
  const capacityKm = sumBy(runs, (run) => run.maxKm);
  if (week.runWalkStage !== null)
    return Math.min(runs.length * convertMinutesToKm(week, STARTING_RUN_WALK_MIN), capacityKm);

  const minKm = calculateMinStartingKm(week, runs);
  return Math.min(Math.max(weeklyRunKm ?? WEEKLY_KM_BY_LEVEL[runLevel], minKm), capacityKm);
}

function prescribeTrainingRun(week, { entry, maxMinutes, distanceKm: usualKm }) {
  const { thresholdPaceSecPerKm, runWalkStage } = week;
  const distanceKm = Math.max(
    usualKm * getRunReduction(week),
    convertMinutesToKm(week, MIN_RUN_MIN),
  );
  const isTooShortForQuality =
    entry.focus !== 'long' && distanceKm < convertMinutesToKm(week, MIN_QUALITY_RUN_MIN);
  const focus = isTooShortForQuality ? 'easy' : entry.focus;
  const runTarget = createRunTarget({
    focus,
    distanceKm,
    maxMinutes,
    thresholdPaceSecPerKm,
    runWalkStage,
  });
  return { ...entry, focus, exerciseSlots: [], runTarget };
}

// A week with fewer runs than usual loses their distance. Extra runs share the usual distance, which
// grows only as far as each needs to be worth running.
function scaleStartingKm(week, runs) {
  const usualRuns = listUsualRuns(week);
  if (runs.length > usualRuns.length)
    return Math.max(week.startingRunKm, calculateMinStartingKm(week, runs));
  return week.startingRunKm * Math.min(1, sumWeights(runs) / sumWeights(usualRuns));
}

// The week keeps the proportions that its runs have at the starting volume.
function sizeTrainingRuns(week, layout) {
  const runs = listRuns(week, layout);
  const startingKm = scaleStartingKm(week, runs);
  const startingRuns = distributeDistance(
    listRuns(week, layout, FIRST_WEEK_TIME_FRACTION),
    startingKm,
  );
  const weightedRuns = runs.map((run) => ({
    ...run,
    weight: startingRuns.find(({ entry }) => entry === run.entry).distanceKm || 1,
  }));
  return distributeDistance(weightedRuns, startingKm * week.runVolumeFactor);
}

/** Returns the run entries of `layout`, each with its `runTarget`. */
export function prescribeRuns(week, layout) {
  const races = layout
    .filter(({ focus }) => focus === 'race')
    .map((entry) => ({
      ...entry,
      exerciseSlots: [],
      runTarget: createRaceTarget(week.planInputs.raceGoal.distance, week.thresholdPaceSecPerKm),
    }));
  return [
    ...races,
    ...sizeTrainingRuns(week, layout).map((run) => prescribeTrainingRun(week, run)),
  ];
}
