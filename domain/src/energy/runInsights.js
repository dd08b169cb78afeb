import { sortBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, addDays, getWeekStart } from '../dates/dates.js';
import { formatNumber, formatSignedNumber } from '../numbers/numberText.js';
import { calculateMean } from '../numbers/statistics.js';
import { findTargets } from '../nutrition/targets.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { convertFromKm } from '../units/units.js';

const MIN_LONG_RUN_COUNT = 6;
const MIN_CARB_GAP_G_PER_KG = 1;
const MIN_EFFORT_GAP = 1;

/** Compares the half of the long runs that followed the fewest carbs with the other half. */
export function listLongRunInsights(records, days) {
  const carbsByDate = new Map(days.map(({ date, eaten }) => [date, eaten?.carbsG]));
  const longRuns = Object.values(records.runLog)
    .filter(({ focus, effort, isAssumed }) => focus === 'long' && effort && !isAssumed)
    .map(({ date, effort }) => ({ effort, carbsG: carbsByDate.get(addDays(date, -1)) }))
    .filter(({ carbsG }) => carbsG !== undefined);
  if (longRuns.length < MIN_LONG_RUN_COUNT) return [];

  const runsByCarbs = sortBy(longRuns, (run) => run.carbsG);
  const halfCount = Math.floor(longRuns.length / 2);
  const [low, high] = [runsByCarbs.slice(0, halfCount), runsByCarbs.slice(-halfCount)].map(
    (runs) => ({
      effort: calculateMean(runs, (run) => run.effort),
      carbsG: calculateMean(runs, (run) => run.carbsG),
    }),
  );
  const minCarbGapG = MIN_CARB_GAP_G_PER_KG * records.profile[PROFILE_ID].weightKg;
  if (high.carbsG - low.carbsG < minCarbGapG || low.effort - high.effort < MIN_EFFORT_GAP)
    return [];

  const formatHalf = ({ effort, carbsG }) =>
    `${formatNumber(effort, 1)} after ${formatNumber(carbsG)} g`;
  return [
    {
      kind: 'harderOnLowCarbs',
      title: 'Long runs felt harder after low-carb days',
      detail: `Effort ${formatHalf(low)} against ${formatHalf(high)}, over ${2 * halfCount} runs`,
    },
  ];
}

function describeCause(targets, nextTargets, distanceUnit) {
  const isRise = nextTargets.kcal > targets.kcal;
  const [isPaused, willPause] = [targets, nextTargets].map(
    ({ derivation }) => derivation.limit === 'race',
  );
  if (isPaused !== willPause) return willPause ? 'as your taper begins' : 'as your deficit returns';
  if (targets.derivation.trainingKcal === nextTargets.derivation.trainingKcal)
    return 'from this week';

  const changeKm = nextTargets.training.load.runKm - targets.training.load.runKm;
  const distance = Math.round(convertFromKm(isRise ? changeKm : -changeKm, distanceUnit));
  const direction = isRise ? 'more' : 'less';
  return distance > 0
    ? `with ${distance} ${distanceUnit} ${direction} running`
    : `for ${direction} training`;
}

export function listNextWeekInsights(records, today) {
  const targets = findTargets(records, today);
  const nextTargets = findTargets(records, addDays(getWeekStart(today), DAYS_PER_WEEK));
  if (!targets.training || !nextTargets.training) return [];

  const changeKcal = nextTargets.kcal - targets.kcal;
  const cause = describeCause(targets, nextTargets, records.profile[PROFILE_ID].distanceUnit);
  return [
    {
      kind: 'nextWeek',
      title: `Next week: ${formatNumber(nextTargets.kcal)} kcal a day`,
      detail:
        changeKcal === 0 ? 'The same as this week' : `${formatSignedNumber(changeKcal)} ${cause}`,
    },
  ];
}
