import { formatDate, formatShortDate } from '../dates/dateFormats.js';
import { addMonths } from '../dates/dates.js';
import { formatNumber, formatSignedNumber } from '../numbers/numberText.js';
import { convertFromKg, formatWeight } from '../units/units.js';

const MIN_WEEKLY_CHANGE_KG = 0.05;
const MAX_EXACT_MONTH_COUNT = 9;
const NO_VALUE = '–';

function describeWeightChange(weeklyChangeKg, weightUnit) {
  if (weeklyChangeKg === null) return '';
  if (Math.abs(weeklyChangeKg) < MIN_WEEKLY_CHANGE_KG) return ' and your weight held';
  const verb = weeklyChangeKg < 0 ? 'lost' : 'gained';
  return ` and ${verb} ${formatWeight(Math.abs(weeklyChangeKg), weightUnit)} a week`;
}

/** Gives the reason for an offer. Takes a result of `summarizeEnergy` that has an `estimate`. */
export function describeEstimate({ estimate, weight, targets }, weightUnit) {
  const weightChange = describeWeightChange(weight.weeklyChangeKg, weightUnit);
  return [
    `Lately you ate ${formatNumber(estimate.intakeKcal)} kcal a day${weightChange}.`,
    `Your logs say you burn about ${formatNumber(estimate.kcal)},`,
    `and your target assumes ${formatNumber(targets.derivation.expenditureKcal)}.`,
  ].join(' ');
}

/** A distant `date` shows only its month and year. */
export function formatGoalDate(date, today) {
  if (date === null) return NO_VALUE;
  const isDistant = date > addMonths(today, MAX_EXACT_MONTH_COUNT);
  return isDistant ? formatDate(date, 'MMM ’YY') : formatShortDate(date);
}

/** Returns the `{ value, label }` figures of the `weight` and `goal` of `summarizeEnergy`. */
export function listWeightStats({ weight, goal }, { weightUnit, today }) {
  const { trendKg, weeklyChangeKg } = weight;
  const weeklyChange = formatSignedNumber(convertFromKg(weeklyChangeKg, weightUnit), 1);
  const stats = [
    { value: formatNumber(convertFromKg(trendKg, weightUnit), 1), label: `trend, ${weightUnit}` },
    { value: weeklyChangeKg === null ? NO_VALUE : weeklyChange, label: `${weightUnit} a week` },
  ];
  if (!goal) return stats;

  const goalWeight = formatWeight(goal.weightKg, weightUnit);
  if (goal.isReached) return [...stats, { value: 'Done', label: `goal ${goalWeight}` }];
  return [...stats, { value: formatGoalDate(goal.date, today), label: `reach ${goalWeight}` }];
}
