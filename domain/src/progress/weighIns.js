import { findMinBy, groupBy } from '../collections/collections.js';
import { countDaysBetween, getFirstOfMonth } from '../dates/dates.js';
import { formatSignedNumber } from '../numbers/numberText.js';
import { convertFromKg } from '../units/units.js';

// Water and food move a weight by 2 to 3 % within days, and a hard diet by about 1 % a week.
const BASE_LIMIT_FRACTION = 0.05;
const LIMIT_FRACTION_PER_DAY = 0.0015;
const MAX_LIMIT_FRACTION = 0.2;

/**
 * Returns the nearest of `weighIns` if `weightKg` on `date` is implausibly far from it, or else
 * null. A weigh-in that this one replaces may be the mistake, so it counts only if there is no
 * other, and then with the widest limit.
 */
export function findContradictingWeighIn({ date, weightKg, previousDate }, weighIns) {
  const countDaysTo = (weighIn) => Math.abs(countDaysBetween(weighIn.date, date));
  const otherWeighIns = weighIns.filter((weighIn) => ![date, previousDate].includes(weighIn.date));
  const isBeyondLimit = (weighIn, limitFraction) =>
    Math.abs(weightKg / weighIn.weightKg - 1) > Math.min(limitFraction, MAX_LIMIT_FRACTION);

  const nearest = findMinBy(otherWeighIns, countDaysTo);
  if (!nearest)
    return weighIns.find((weighIn) => isBeyondLimit(weighIn, MAX_LIMIT_FRACTION)) ?? null;

  const limitFraction = BASE_LIMIT_FRACTION + LIMIT_FRACTION_PER_DAY * countDaysTo(nearest);
  return isBeyondLimit(nearest, limitFraction) ? nearest : null;
}

/**
 * Groups `weighIns` (oldest first) by month, newest first. Each gets its `changeKg` from the one
 * before, which is null for the first.
 */
export function listWeighInMonths(weighIns) {
  const entries = weighIns.map((weighIn, index) => ({
    ...weighIn,
    changeKg: index === 0 ? null : weighIn.weightKg - weighIns[index - 1].weightKg,
  }));
  const entriesByMonth = groupBy(entries.reverse(), ({ date }) => getFirstOfMonth(date));
  return [...entriesByMonth].map(([startDate, monthEntries]) => ({
    startDate,
    weighIns: monthEntries,
  }));
}

export function formatWeightChange(changeKg, weightUnit) {
  return `${formatSignedNumber(convertFromKg(changeKg, weightUnit), 1)} ${weightUnit}`;
}
