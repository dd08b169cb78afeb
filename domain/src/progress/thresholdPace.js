import { roundToStep } from '../numbers/numbers.js';
import { convertThresholdToFiveKSec } from '../running/zones.js';
import { convertToKm } from '../units/units.js';
import { createSeries } from './series.js';

// A threshold is stored in whole seconds per km, so its 5 km time is no more precise than this.
const FIVE_K_STEP_SEC = 5;

// Zones stay in effect until they change, so the line covers the period even without a change in it.
function listEffectivePoints(history, startDate, today) {
  const carriedPoint = history.findLast((point) => point.date <= startDate);
  const points = history.filter((point) => point.date > startDate);
  if (carriedPoint) points.unshift({ ...carriedPoint, date: startDate });
  if (points.at(-1).date < today) points.push({ ...points.at(-1), date: today });
  return points;
}

/**
 * Returns a series of `paces` (`{ date, thresholdPaceSecPerKm, source }`, oldest first, at least
 * one) from `startDate` on. Values are whole seconds per `distanceUnit`.
 */
export function summarizeThresholdPace(paces, { startDate, today, distanceUnit }) {
  // A first race time replaces an estimate. It does not show that the athlete has become faster.
  const firstMeasuredIndex = paces.findIndex(({ source }) => source !== 'level');
  const shownPaces = paces.slice(Math.max(firstMeasuredIndex, 0));
  const history = shownPaces.map(({ date, thresholdPaceSecPerKm, source }) => ({
    date,
    isEstimated: source === 'level',
    value: Math.round(thresholdPaceSecPerKm * convertToKm(1, distanceUnit)),
    fiveKSec: roundToStep(convertThresholdToFiveKSec(thresholdPaceSecPerKm), FIVE_K_STEP_SEC),
  }));
  return createSeries(listEffectivePoints(history, startDate, today), startDate);
}
