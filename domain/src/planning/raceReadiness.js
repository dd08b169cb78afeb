import { formatCount } from '../numbers/numberText.js';
import { RACE_DEMANDS } from '../running/raceDemands.js';
import { MAX_LONG_RUN_MIN } from '../running/runVolume.js';
import { getTypicalPace } from '../running/zones.js';
import { addEntryMinutes } from '../scheduling/weekTemplate.js';
import { isTrainingRun } from '../sessions/sessionTypes.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { formatDistance } from '../units/units.js';
import { projectPlan, projectPlanInSteps } from './projection.js';
import { getAerobicType } from './weekContexts.js';

const MIN_WEEKLY_RUN_COUNT = { fiveK: 1, tenK: 2, halfMarathon: 2, marathon: 3 };
// A long run that is rounded or a few minutes short still prepares for the race.
const READY_FRACTION = 0.95;
const MINUTES_STEP = 5;

const INJURY_PROBLEM = {
  kind: 'injury',
  title: 'Walking for now',
  cause: 'Your plan has walks in place of runs while your leg injury is listed.',
  advice: 'Remove it in Profile once you can run without pain.',
};

function findLongestRunKm(plans) {
  const runs = plans.flatMap(({ sessions }) => sessions).filter(isTrainingRun);
  const earlierRuns = plans[0].week.trainingState.longestRuns;
  return Math.max(
    0,
    ...runs.map(({ runTarget }) => runTarget.distanceKm),
    ...earlierRuns.map((run) => run.distanceKm),
  );
}

/**
 * Returns `{ kind, title, cause, advice }` for each reason why the projected `plans` do not prepare the
 * athlete for `raceGoal`. The kind 'minutes' also has `neededMinutes`, and 'runCount' `minRunCount`.
 */
export function listPlanProblems(plans, raceGoal) {
  if (getAerobicType(plans.at(-1).week) === 'walk') return [INJURY_PROBLEM];

  const { planInputs, trainingState, template } = plans.at(-1).week;
  const { distanceUnit } = planInputs;
  const runs = addEntryMinutes(template, planInputs).filter(isTrainingRun);
  const problems = [];

  const minRunCount = MIN_WEEKLY_RUN_COUNT[raceGoal.distance];
  if (runs.length < minRunCount) {
    const cause = `This race needs at least ${formatCount(minRunCount, 'run')} a week, and you have ${runs.length}.`;
    const advice = 'Add a run or a day, or make running your priority.';
    problems.push({ kind: 'runCount', title: 'Too few runs', cause, advice, minRunCount });
  }
  if (runs.length === 0) return problems;

  const minutesPerKm = getTypicalPace(trainingState.thresholdPaceSecPerKm, 2) / SEC_PER_MIN;
  const readyKm = Math.min(
    RACE_DEMANDS[raceGoal.distance].readyLongRunKm,
    MAX_LONG_RUN_MIN / minutesPerKm,
  );
  const longestKm = findLongestRunKm(plans);
  if (longestKm >= readyKm * READY_FRACTION) return problems;

  const readyDistance = formatDistance(readyKm, distanceUnit);
  const readyMinutes = Math.round(readyKm * minutesPerKm);
  const availableMinutes = Math.max(...runs.map((run) => run.minutes));
  const maxKm = availableMinutes / minutesPerKm;
  if (maxKm < readyKm * READY_FRACTION) {
    const cause = `A long run of ${readyDistance} takes you about ${readyMinutes} minutes, and your longest day has ${availableMinutes}.`;
    const neededMinutes = Math.ceil(readyMinutes / MINUTES_STEP) * MINUTES_STEP;
    problems.push({
      kind: 'minutes',
      title: 'Not enough time for the long run',
      cause,
      advice: 'Add minutes to one day.',
      neededMinutes,
    });
  }
  if (longestKm >= maxKm * READY_FRACTION) return problems;
  const cause = `Building safely, your long run reaches ${formatDistance(longestKm, distanceUnit)} by race day, and this race needs ${readyDistance}.`;
  const advice = 'Choose a later date or a shorter race.';
  return [...problems, { kind: 'date', title: 'That date is too soon', cause, advice }];
}

function createRaceOptions({ raceGoal, profileChanges, ...options }) {
  return { ...options, lastDate: raceGoal.date, profileChanges: { ...profileChanges, raceGoal } };
}

/** Returns the problems of good weeks from `options.today` to `options.raceGoal`. */
export function listReadinessProblems(records, options) {
  return listPlanProblems(projectPlan(records, createRaceOptions(options)), options.raceGoal);
}

/** `listReadinessProblems` by `projectPlanInSteps`. */
export async function listReadinessProblemsInSteps(records, options) {
  const plans = await projectPlanInSteps(records, createRaceOptions(options));
  return listPlanProblems(plans, options.raceGoal);
}
