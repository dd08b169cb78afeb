import { removeOutliers } from '../energy/weightTrend.js';
import { convertFromKg } from '../units/units.js';
import { countElapsedDays, createSeries } from './series.js';

const TREND_TIME_CONSTANT_DAYS = 7;
// Testing years of weigh-ins would be slow, and older ones no longer move the current trend.
const OUTLIER_TEST_COUNT = 60;

function listOutliers(weighIns) {
  const testedWeighIns = weighIns.slice(-OUTLIER_TEST_COUNT);
  const inliers = removeOutliers(testedWeighIns);
  return testedWeighIns.filter((weighIn) => !inliers.includes(weighIn));
}

// An exponential moving average weighted by elapsed time, so irregular weigh-ins do not distort it.
function calculateTrend(previousPoint, { date, value }) {
  if (!previousPoint) return value;
  const dayCount = countElapsedDays(previousPoint, { date });
  const smoothingFactor = 1 - Math.exp(-dayCount / TREND_TIME_CONSTANT_DAYS);
  return previousPoint.trend + smoothingFactor * (value - previousPoint.trend);
}

/**
 * Returns a series of `weighIns` (oldest first) from `startDate` on. `value` and `trend` are in
 * `weightUnit`. An outlier has a point, but does not move the trend.
 */
export function summarizeBodyWeight(weighIns, { startDate, weightUnit }) {
  const history = [];
  const outliers = listOutliers(weighIns);
  let trendPoint;
  for (const weighIn of weighIns) {
    const point = { date: weighIn.date, value: convertFromKg(weighIn.weightKg, weightUnit) };
    if (!outliers.includes(weighIn))
      trendPoint = { ...point, trend: calculateTrend(trendPoint, point) };
    history.push({ ...point, trend: trendPoint?.trend ?? point.value });
  }
  return createSeries(history, startDate);
}
