import { findMaxBy } from '../collections/collections.js';

/** No chart draws more points or bars than this, however long the history is. */
export const MAX_POINT_COUNT = 53;

const MS_PER_DAY = 24 * 3_600_000;

// Not `countDaysBetween`, because moment is too slow on Hermes to call for every point.
export function countElapsedDays(earlierPoint, point) {
  return (Date.parse(point.date) - Date.parse(earlierPoint.date)) / MS_PER_DAY;
}

/** Keeps the first, the last and the highest point. */
function samplePoints(points) {
  if (points.length <= MAX_POINT_COUNT) return points;
  const length = MAX_POINT_COUNT - 1;
  const stride = (points.length - 1) / (length - 1);
  const samples = new Set(Array.from({ length }, (_, index) => points[Math.round(index * stride)]));
  samples.add(findMaxBy(points, (point) => point.value));
  return points.filter((point) => samples.has(point));
}

/**
 * Returns `{ points, change }` for the `history` (`{ date, value }`, oldest first) from `startDate`
 * on, or null if there is none. A point's `position` is its time, from 0 (first) to 1 (last).
 */
export function createSeries(history, startDate) {
  const points = samplePoints(history.filter((point) => point.date >= startDate));
  if (points.length === 0) return null;
  if (points.length === 1) return { points: [{ ...points[0], position: 0.5 }], change: null };

  const firstTime = Date.parse(points[0].date);
  const durationMs = Date.parse(points.at(-1).date) - firstTime;
  return {
    points: points.map((point) => ({
      ...point,
      position: (Date.parse(point.date) - firstTime) / durationMs,
    })),
    change: points.at(-1).value - points[0].value,
  };
}
