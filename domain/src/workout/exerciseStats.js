import { formatNumber, formatSignedNumber } from '../numbers/numberText.js';
import { listLiftProgress } from '../progress/liftProgress.js';
import { EARLIEST_DATE, PROGRESS_PERIODS, getPeriodStart } from '../progress/periods.js';
import { LOAD_DECIMAL_COUNTS } from '../progress/progressText.js';
import { isLoadedExercise } from '../sessions/exercises.js';
import { formatShortSet } from './setText.js';

/** Returns up to three `{ value, label }` for all `setLogs` (oldest first) of one exercise, as Progress measures them. */
export function listExerciseStats(setLogs, { today, ...athlete }) {
  const findLift = (startDate) => listLiftProgress(setLogs, { startDate, ...athlete })[0];
  const lift = findLift(EARLIEST_DATE);
  if (!lift) return [];

  const { exercise, measure, bestSet, series } = lift;
  const { weightUnit } = athlete.profile;
  const bestStat = { value: formatShortSet(bestSet, { exercise, weightUnit }), label: 'best set' };
  if (measure !== 'oneRepMax' || !isLoadedExercise(exercise)) return [bestStat];

  const decimalCount = LOAD_DECIMAL_COUNTS[weightUnit];
  const maximum = formatNumber(series.headlinePoint.value, decimalCount);
  const stats = [{ value: maximum, label: `est. max, ${weightUnit}` }, bestStat];
  const change = findLift(getPeriodStart('month', today))?.series.change ?? null;
  if (change === null) return stats;

  const label = `${weightUnit} in ${PROGRESS_PERIODS.month.label}`;
  return [...stats, { value: formatSignedNumber(change, decimalCount), label }];
}
