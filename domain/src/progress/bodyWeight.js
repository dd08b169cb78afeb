import { convertFromKg } from '../units/units.js';
import { mapPeriods } from './periods.js';
import { createSeries } from './series.js';

const TREND_TIME_CONSTANT_MS = 7 * 24 * 3_600_000;

// An exponential moving average weighted by elapsed time, so irregular weigh-ins do not distort it.
function calculateTrend(previousPoint, { date, value }) {
  if (!previousPoint) return value;
  const elapsedMs = Date.parse(date) - Date.parse(previousPoint.date);
  const smoothingFactor = 1 - Math.exp(-elapsedMs / TREND_TIME_CONSTANT_MS);
  return previousPoint.trend + smoothingFactor * (value - previousPoint.trend);
}

/** Returns a series of `weighIns` (oldest first) by period. `value` and `trend` are in `weightUnit`. */
export function summarizeBodyWeight(weighIns, { today, weightUnit }) {
  const history = [];
  for (const { date, weightKg } of weighIns) {
    const point = { date, value: convertFromKg(weightKg, weightUnit) };
    history.push({ ...point, trend: calculateTrend(history.at(-1), point) });
  }
  return mapPeriods(today, (startDate) => createSeries(history, startDate));
}
