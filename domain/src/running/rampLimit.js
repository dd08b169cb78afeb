import { sortBy } from '../collections/collections.js';
import { addDays } from '../dates/dates.js';

const MAX_RAMP_FACTOR = 1.1;
const MIN_RAMP_LIMIT_KM = { beginner: 3.5, intermediate: 8, advanced: 12 };
const RAMP_WINDOW_DAYS = 30;

/**
 * Returns the `{ date, distanceKm }` of those `runs` that can still be the longest of the 30 days
 * up to `endDate` or a later day, oldest first.
 */
export function listLongestRuns(runs, endDate) {
  const firstDate = addDays(endDate, -RAMP_WINDOW_DAYS);
  const recentRuns = sortBy(
    sortBy(
      runs.filter(({ date }) => date >= firstDate),
      (run) => run.distanceKm,
    ),
    (run) => run.date,
  );
  return recentRuns
    .filter((run, index) =>
      recentRuns.slice(index + 1).every((later) => later.distanceKm < run.distanceKm),
    )
    .map(({ date, distanceKm }) => ({ date, distanceKm }));
}

/** Returns the longest training run allowed after `longestRuns`. */
export function calculateRampLimitKm(longestRuns, runLevel) {
  return Math.max(
    MIN_RAMP_LIMIT_KM[runLevel],
    ...longestRuns.map((run) => run.distanceKm * MAX_RAMP_FACTOR),
  );
}
