import { formatDate, formatShortDate } from '../dates/dateFormats.js';
import { getWeekStart } from '../dates/dates.js';
import { formatCount, formatNumber } from '../numbers/numberText.js';

const ONE_REP_MAX_DECIMALS = { kg: 1, lb: 0 };

export const LIFT_MEASURE_LABELS = {
  oneRepMax: 'Estimated 1RM',
  reps: 'Best set',
  seconds: 'Longest hold',
  metres: 'Longest distance',
};

/** Adds the year to a `date` outside `today`'s year. */
export function formatHistoryDate(date, today) {
  return date.slice(0, 4) === today.slice(0, 4)
    ? formatShortDate(date)
    : formatDate(date, 'D MMM YYYY');
}

export function formatWeekSpan({ date, weekCount }, today) {
  if (date === getWeekStart(today)) return 'This week so far';
  const startDate = formatHistoryDate(date, today);
  return weekCount === 1 ? `Week of ${startDate}` : `${weekCount} weeks from ${startDate}`;
}

/** `value` is in the unit of `measure`; see `listLiftProgress`. */
export function formatLiftValue(value, measure, weightUnit) {
  if (measure === 'oneRepMax')
    return `${formatNumber(value, ONE_REP_MAX_DECIMALS[weightUnit])} ${weightUnit}`;
  if (measure === 'reps') return formatCount(value, 'rep');
  return `${formatNumber(value)} ${measure === 'seconds' ? 's' : 'm'}`;
}

export function formatPaceChange(changeSec) {
  if (changeSec === 0) return 'No change';
  return `${Math.abs(changeSec)} s ${changeSec < 0 ? 'faster' : 'slower'}`;
}
