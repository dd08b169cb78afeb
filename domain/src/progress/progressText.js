import { getWeekStart } from '../dates/dates.js';
import { formatCount, formatNumber } from '../numbers/numberText.js';
import { isLoadedExercise } from '../sessions/exercises.js';
import { formatSetReps, formatSetWithUnit } from '../workout/setText.js';
import { formatHistoryDate } from './historyDates.js';

export const LOAD_DECIMAL_COUNTS = { kg: 1, lb: 0 };

const LABELS_BY_MEASURE = {
  reps: 'Best set',
  seconds: 'Longest hold',
  metres: 'Longest distance',
};

export function formatWeekSpan({ date, weekCount }, today) {
  if (date === getWeekStart(today)) return 'This week so far';
  const startDate = formatHistoryDate(date, today);
  return weekCount === 1 ? `Week of ${startDate}` : `${weekCount} weeks from ${startDate}`;
}

export function describeWeeklyAverage(weekSpan, today) {
  const text = formatWeekSpan(weekSpan, today);
  return weekSpan.weekCount === 1 ? text : `Average of ${text}`;
}

/** `value` is in the unit of `measure`; see `listLiftProgress`. */
export function formatLiftValue(value, measure, weightUnit) {
  if (measure === 'oneRepMax' || measure === 'load')
    return `${formatNumber(value, LOAD_DECIMAL_COUNTS[weightUnit])} ${weightUnit}`;
  if (measure === 'reps') return formatCount(value, 'rep');
  return `${formatNumber(value)} ${measure === 'seconds' ? 's' : 'm'}`;
}

function getLoadedSetLabel({ exercise, measure, bestSet }) {
  if (measure === 'load') return `Load for ${formatSetReps(bestSet.reps, exercise)}`;
  if (measure !== 'oneRepMax') return 'Estimated without load';
  return isLoadedExercise(exercise) ? 'Estimated 1RM' : '1RM with body weight';
}

/** Says what the value of `point` is, and which set it was estimated from. */
export function describeLiftPoint(point, lift, weightUnit) {
  const { exercise, measure } = lift;
  if (!point.loadKg && measure in LABELS_BY_MEASURE) return LABELS_BY_MEASURE[measure];
  return `${getLoadedSetLabel(lift)} · ${formatSetWithUnit(point, { exercise, weightUnit })}`;
}

export function formatPaceChange(changeSec) {
  if (changeSec === 0) return 'No change';
  return `${Math.abs(changeSec)} s ${changeSec < 0 ? 'faster' : 'slower'}`;
}
