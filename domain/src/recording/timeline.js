import { getStepDistanceKm } from '../running/stepText.js';
import { convertToActiveMs, convertToTimestampMs } from './openRun.js';

// These functions take a `run` of `{ openRun, points }`, where `points` are those of its track.

/** Returns the `resultName` field where the ascending `keyName` field of `points` equals `key`. */
export function interpolatePoints(points, { keyName, key, resultName }) {
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (points[middleIndex][keyName] < key) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }

  const [from, to] = [points[lowIndex - 1], points[lowIndex]];
  if (!from || key >= to[keyName]) return to[resultName];
  const share = (key - from[keyName]) / (to[keyName] - from[keyName]);
  return from[resultName] + (to[resultName] - from[resultName]) * share;
}

export function getTotalKm({ points }) {
  return points.at(-1)?.distanceKm ?? 0;
}

export function getKmAtTime({ openRun, points }, activeMs) {
  if (points.length === 0) return 0;
  const key = convertToTimestampMs(openRun, activeMs);
  return interpolatePoints(points, { keyName: 'timestampMs', key, resultName: 'distanceKm' });
}

/** Returns Infinity until the run has reached `distanceKm`. */
function getActiveMsAtKm(run, distanceKm) {
  if (distanceKm === 0) return 0;
  if (distanceKm > getTotalKm(run)) return Infinity;
  const lookup = { keyName: 'distanceKm', key: distanceKm, resultName: 'timestampMs' };
  return convertToActiveMs(run.openRun, interpolatePoints(run.points, lookup));
}

/** Returns the active time of split `splitIndex`, which must be complete. */
export function getSplitSec(run, { splitIndex, splitKm }) {
  const startMs = getActiveMsAtKm(run, splitIndex * splitKm);
  const endKm = Math.min((splitIndex + 1) * splitKm, getTotalKm(run));
  // Rounding both ends makes the splits add up to the total.
  return Math.round(getActiveMsAtKm(run, endKm) / 1000) - Math.round(startMs / 1000);
}

/**
 * Returns `{ step, startMs, endMs, targetKm }` for each planned step, in active time. A step with a
 * `targetKm` ends at that distance, so its `endMs` is Infinity until then.
 */
export function listStepSpans(run) {
  const { session, usesLocation, stepEndsMs } = run.openRun;
  const spans = [];
  for (const [stepIndex, step] of (session?.runTarget.steps ?? []).entries()) {
    const startMs = spans.at(-1)?.endMs ?? 0;
    const targetKm = usesLocation ? getStepDistanceKm(step, session) : null;
    const plannedEndMs = targetKm
      ? getActiveMsAtKm(run, getKmAtTime(run, startMs) + targetKm)
      : startMs + step.durationSec * 1000;
    spans.push({ step, startMs, endMs: stepEndsMs[stepIndex] ?? plannedEndMs, targetKm });
  }
  return spans;
}
