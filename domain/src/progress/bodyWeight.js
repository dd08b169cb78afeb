import { convertFromKg } from '../units/units.js';
import { countElapsedDays, createSeries } from './series.js';

const TREND_TIME_CONSTANT_DAYS = 7;

// An exponential moving average weighted by elapsed time, so irregular weigh-ins do not distort it.
function calculateTrend(previousPoint, { date, value }) {
  if (!previousPoint) return value;
  const dayCount = countElapsedDays(previousPoint, { date });
  const smoothingFactor = 1 - Math.exp(-dayCount / TREND_TIME_CONSTANT_DAYS);
  return previousPoint.trend + smoothingFactor * (value - previousPoint.trend);
}

/** Returns a series of `weighIns` (oldest first) from `startDate` on. `value` and `trend` are in `weightUnit`. */
export function summarizeBodyWeight(weighIns, { startDate, weightUnit }) {
  const history = [];
  for (const { date, weightKg } of weighIns) {
    const point = { date, value: convertFromKg(weightKg, weightUnit) };
    history.push({ ...point, trend: calculateTrend(history.at(-1), point) });
  }
  return createSeries(history, startDate);
}
