import { findMinBy } from '../collections/collections.js';

const MAX_TICK_INTERVAL_COUNT = 3;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

/** Returns ascending, evenly spaced whole numbers that enclose `values`. */
export function listAxisTicks(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const minStep = Math.max(1, (max - min) / MAX_TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep);

  // A flat line gets a step of room on each side.
  const margin = min === max ? 1 : 0;
  const firstIndex = Math.floor(min / step) - margin;
  const lastIndex = Math.ceil(max / step) + margin;
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

export function findNearestPoint(points, position) {
  return findMinBy(points, (point) => Math.abs(point.position - position));
}
