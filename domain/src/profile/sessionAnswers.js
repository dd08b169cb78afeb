import { formatCount } from '../numbers/numberText.js';
import { MAX_TRAINING_DAY_COUNT, getSessionCounts } from '../scheduling/sessionCounts.js';

/** Returns the profile's `raceGoal` until race day is over, and otherwise null. */
export function findRaceAhead({ raceGoal }, today) {
  return raceGoal?.date >= today ? raceGoal : null;
}

/** Returns the `{ liftCount, runCount }` of a standard week that is planned from `answers` on `today`. */
export function getPlannedCounts(answers, today) {
  return getSessionCounts({ ...answers, raceGoal: findRaceAhead(answers, today) });
}

function countDoubleDays({ availableDays, doubleSessionDays }) {
  return availableDays.filter((day) => doubleSessionDays.includes(day)).length;
}

function explainShortfall(answers, planned) {
  const { availableDays, liftsPerWeek, runsPerWeek } = answers;
  const dayCount = Math.min(availableDays.length, MAX_TRAINING_DAY_COUNT);
  const doubleCount = countDoubleDays(answers);
  const requestedCount = (liftsPerWeek ?? planned.liftCount) + (runsPerWeek ?? planned.runCount);
  const days = formatCount(dayCount, 'training day');

  if (requestedCount > dayCount + doubleCount) {
    const doubles =
      doubleCount === 0 ? 'one session each' : `only ${formatCount(doubleCount, 'double day')}`;
    const advice =
      Math.max(liftsPerWeek, runsPerWeek) > dayCount
        ? 'Add training days for more.'
        : 'Allow two sessions on more days to fit them all.';
    return `${requestedCount} sessions don’t fit in ${days} with ${doubles}. ${advice}`;
  }
  if (Math.max(liftsPerWeek, runsPerWeek) > dayCount)
    return `A day holds one lift and one run at most, and you have ${days}.`;
  return 'While lifting and running are both new to you, five sessions a week is the most.';
}

/** Returns why the plan won't have the lifts and runs that `answers` ask for, or null if it will. */
export function explainSessionLimit(answers, today) {
  const { liftsPerWeek, runsPerWeek } = answers;
  const planned = getPlannedCounts(answers, today);
  if (liftsPerWeek > planned.liftCount || runsPerWeek > planned.runCount)
    return explainShortfall(answers, planned);

  const isZeroIgnored =
    (liftsPerWeek === 0 && planned.liftCount > 0) || (runsPerWeek === 0 && planned.runCount > 0);
  return isZeroIgnored ? 'A week needs at least one session.' : null;
}

export function summarizeSessionAnswers(answers) {
  const { liftsPerWeek, runsPerWeek } = answers;
  const doubleCount = countDoubleDays(answers);
  const parts = [
    liftsPerWeek !== null && formatCount(liftsPerWeek, 'lift'),
    runsPerWeek !== null && formatCount(runsPerWeek, 'run'),
    doubleCount > 0 && formatCount(doubleCount, 'double day'),
  ];
  return parts.filter(Boolean).join(' · ') || 'As we suggest';
}
