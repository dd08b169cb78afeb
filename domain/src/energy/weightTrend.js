import { clampNumber } from '../numbers/numbers.js';
import { calculateMedian } from '../numbers/statistics.js';

/** With fewer weigh-ins, an outlier cannot be told from a trend. */
export const MIN_WEIGH_IN_COUNT = 5;

const MS_PER_DAY = 24 * 3_600_000;
const NEIGHBOUR_COUNT = 13;
const MAX_RESIDUAL_FRACTION = 0.018;

function convertToPoint({ date, weightKg }) {
  return { dayNumber: Date.parse(date) / MS_PER_DAY, weightKg };
}

/** The Theil–Sen estimator: the median slope of all pairs, which one outlier cannot move far. */
function calculateSlope(points) {
  const slopes = points.flatMap((first, index) =>
    points
      .slice(index + 1)
      .map((second) => (second.weightKg - first.weightKg) / (second.dayNumber - first.dayNumber)),
  );
  return calculateMedian(slopes);
}

/** Returns the trend of at least two `weighIns` in kg a day. */
export function calculateDailyChangeKg(weighIns) {
  return calculateSlope(weighIns.map(convertToPoint));
}

function isOutlier({ dayNumber, weightKg }, neighbours) {
  const slope = calculateSlope(neighbours);
  const expectedKg = calculateMedian(
    neighbours.map((point) => point.weightKg + slope * (dayNumber - point.dayNumber)),
  );
  return Math.abs(weightKg - expectedKg) > expectedKg * MAX_RESIDUAL_FRACTION;
}

/** Returns the `weighIns` (oldest first) that lie near the line through those around them. */
export function removeOutliers(weighIns) {
  if (weighIns.length < MIN_WEIGH_IN_COUNT) return weighIns;
  const points = weighIns.map(convertToPoint);
  const lastStartIndex = Math.max(0, points.length - NEIGHBOUR_COUNT);
  return weighIns.filter((_, index) => {
    const startIndex = clampNumber(index - Math.floor(NEIGHBOUR_COUNT / 2), 0, lastStartIndex);
    return !isOutlier(points[index], points.slice(startIndex, startIndex + NEIGHBOUR_COUNT));
  });
}
