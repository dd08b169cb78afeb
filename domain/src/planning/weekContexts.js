import { RACE_DEMANDS, isLongRace, planRace } from '../running/raceDemands.js';
import { countWeeksToRace } from '../running/racePhases.js';
import { calculateRunCapacityKm } from '../running/runVolume.js';
import { addEntryMinutes } from '../scheduling/weekTemplate.js';
import { isTrainingRun } from '../sessions/sessionTypes.js';
import { getWeekProfile } from './overrides.js';
import { IMPACT_AREAS, getExerciseLimits } from './pain.js';
import { isEarlyRecovery, isRestartWeek, multiplyReductions } from './reductions.js';

// These functions pick from a week the values that `lifting/` and `running/` need.

const MAX_LONG_RUN_KM_BY_LEVEL = { beginner: 10, intermediate: 18, advanced: 24 };
const LONGEST_RUN_WEEKS_BEFORE_RACE = 3;
const CEILING_WEEKLY_GROWTH = 1.04;
const STATED_LONGEST_RUN_GROWTH = 1.1;
const MAX_HARD_RUN_COUNTS = { usual: 2, reduced: 1 };

export function getLiftingContext(
  week,
  { customExercises, strength = week.trainingState.strength },
) {
  const { blockIndex, blockWeekIndex } = week.trainingState;
  const profile = getWeekProfile(week);
  return {
    lifter: { profile, strength, customExercises },
    limits: getExerciseLimits(profile, week),
    blockIndex,
    blockWeekIndex,
    loadFactor: multiplyReductions(week.reductions, 'loadFactor'),
  };
}

/** Returns the goal of the race that is ahead in or after the week from `startDate`, or null. */
export function findUpcomingRace({ planInputs: { raceGoal }, startDate }) {
  return raceGoal && raceGoal.date >= startDate ? raceGoal : null;
}

/** Returns the `workoutType` of the week's aerobic sessions: 'walk', 'runWalk', or 'easy' for running. */
export function getAerobicType({ planInputs: { injuries }, trainingState: { runWalkStage } }) {
  const injuredAreas = IMPACT_AREAS.filter((area) => injuries.includes(area));
  if (runWalkStage !== null) return injuredAreas.length > 0 ? 'walk' : 'runWalk';
  return injuredAreas.length === IMPACT_AREAS.length ? 'walk' : 'easy';
}

// A race raises the ceiling week by week, so that the longest runs come just before the taper.
export function getLongRunCeilingKm(week) {
  const { runLevel, longestRunKm } = week.planInputs;
  const levelCeilingKm = Math.max(
    MAX_LONG_RUN_KM_BY_LEVEL[runLevel],
    longestRunKm * STATED_LONGEST_RUN_GROWTH,
  );
  const raceGoal = findUpcomingRace(week);
  if (!raceGoal) return levelCeilingKm;

  const weekCount = Math.max(
    0,
    countWeeksToRace(raceGoal, week.startDate) - LONGEST_RUN_WEEKS_BEFORE_RACE,
  );
  return Math.max(
    levelCeilingKm,
    RACE_DEMANDS[raceGoal.distance].maxLongRunKm / CEILING_WEEKLY_GROWTH ** weekCount,
  );
}

export function getRunLimits(week) {
  const { thresholdPaceSecPerKm, runWalkStage, workoutLevels, rampLimitKm } = week.trainingState;
  const raceGoal = findUpcomingRace(week);
  const race = raceGoal && planRace(raceGoal, thresholdPaceSecPerKm);
  return {
    runner: { thresholdPaceSecPerKm, runWalkStage, workoutLevels, race },
    maxRunKm: Math.min(rampLimitKm, getLongRunCeilingKm(week)),
  };
}

/** Returns the training runs among `entries`, each with the week's aerobic `workoutType`. */
export function listRunEntries(week, entries) {
  const workoutType = getAerobicType(week);
  return entries.filter(isTrainingRun).map((entry) => ({ ...entry, workoutType }));
}

/** Returns the most that the runs of `template` hold under the inputs and state of `week`. */
export function measureRunCapacityKm(week, { template, maxRunKm }) {
  const limits = getRunLimits(week);
  const runs = listRunEntries(week, addEntryMinutes(template, week.planInputs));
  return calculateRunCapacityKm(runs, { ...limits, maxRunKm: maxRunKm ?? limits.maxRunKm });
}

/** Returns the week's unrounded distance: its baseline, as far as a usual week holds it, reduced. */
export function calculateWeekRunKm(week) {
  const { runKm, painCut } = week.trainingState;
  const capacityKm = measureRunCapacityKm(week, week) || runKm;
  const reducedKm =
    Math.min(runKm, capacityKm) * multiplyReductions(week.reductions, 'runDistanceFactor');
  return Math.min(reducedKm, painCut?.maxRunKm ?? Infinity);
}

/** Returns what `selectWorkoutTypes` needs to know of `week`. */
export function getWorkoutOptions(week, previousTypes) {
  const { phase, trainingState, planInputs } = week;
  const { restrictedAreas } = getExerciseLimits(planInputs, week);
  const impactAreaCount = IMPACT_AREAS.filter((area) => restrictedAreas.includes(area)).length;
  const hasImpactPain = trainingState.painAreas.some(
    ({ area, clearCheckInCount }) => IMPACT_AREAS.includes(area) && clearCheckInCount === 0,
  );
  const allowsQuality = impactAreaCount <= 1 && !hasImpactPain && !isEarlyRecovery(week);
  const allowsIntervals = allowsQuality && impactAreaCount === 0 && !isRestartWeek(week);
  const isReduced = multiplyReductions(week.reductions, 'runDistanceFactor') < 1;
  // Beside a quality run and nothing else, a fast finish would leave no easy run.
  const hasEasyRun = week.layout.filter(isTrainingRun).length !== 2;
  const raceGoal = findUpcomingRace(week);
  return {
    phase,
    previousTypes,
    weekIndex: week.index,
    weeksToRace: raceGoal && countWeeksToRace(raceGoal, week.startDate),
    isLongRace: isLongRace(raceGoal?.distance),
    hasTimeTrial: trainingState.isLighter && trainingState.blockIndex % 2 === 0 && phase !== 'peak',
    maxHardCount: allowsQuality ? MAX_HARD_RUN_COUNTS[isReduced ? 'reduced' : 'usual'] : 0,
    allowsIntervals,
    allowsStrides: allowsIntervals,
    allowsFastFinish:
      allowsIntervals && planInputs.runLevel !== 'beginner' && !isReduced && hasEasyRun,
  };
}
