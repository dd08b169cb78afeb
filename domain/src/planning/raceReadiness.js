import { formatCount } from '../numbers/numberText.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { createUpsert, mergeChanges } from '../records/records.js';
import { RACE_DEMANDS } from '../running/raceDemands.js';
import { MAX_LONG_RUN_MIN } from '../running/runVolume.js';
import { getTypicalPace } from '../running/zones.js';
import { addEntryMinutes } from '../scheduling/weekTemplate.js';
import { isTrainingRun } from '../sessions/sessionTypes.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { formatDistance } from '../units/units.js';
import { projectPlan } from './projection.js';

const MIN_WEEKLY_RUN_COUNT = { fiveK: 1, tenK: 2, halfMarathon: 2, marathon: 3 };
// A long run that is rounded or a few minutes short still prepares for the race.
const READY_FRACTION = 0.95;

function findLongestRunKm(plans) {
  const runs = plans.flatMap(({ sessions }) => sessions).filter(isTrainingRun);
  const earlierRuns = plans[0].week.trainingState.longestRuns;
  return Math.max(
    0,
    ...runs.map(({ runTarget }) => runTarget.distanceKm),
    ...earlierRuns.map((run) => run.distanceKm),
  );
}

/** Returns `{ kind, title, message }` for each reason why good weeks from `today` on do not prepare the athlete for `raceGoal`. */
export function listReadinessProblems(records, { raceGoal, today }) {
  const profile = { ...records.profile[PROFILE_ID], raceGoal };
  const plans = projectPlan(mergeChanges(records, [createUpsert('profile', profile)]), {
    today,
    lastDate: raceGoal.date,
  });
  const { planInputs, trainingState, template } = plans.at(-1).week;
  const { distanceUnit } = planInputs;
  const runs = addEntryMinutes(template, planInputs).filter(isTrainingRun);
  const problems = [];

  const minRunCount = MIN_WEEKLY_RUN_COUNT[raceGoal.distance];
  if (runs.length < minRunCount) {
    const message = `This race needs at least ${formatCount(minRunCount, 'run')} a week, and you have ${runs.length}. Add a day, or make running your priority.`;
    problems.push({ kind: 'runCount', title: 'Too few runs', message });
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
    const message = `A long run of ${readyDistance} takes you about ${readyMinutes} minutes, and your longest day has ${availableMinutes}.`;
    problems.push({ kind: 'minutes', title: 'Not enough time for the long run', message });
  }
  if (longestKm >= maxKm * READY_FRACTION) return problems;
  const message = `Building safely, your long run reaches ${formatDistance(longestKm, distanceUnit)} by then, and this race needs ${readyDistance}. Choose a later date or a shorter race.`;
  return [...problems, { kind: 'date', title: 'That date is too soon', message }];
}
