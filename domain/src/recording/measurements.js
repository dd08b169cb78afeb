import { sumBy } from '../collections/collections.js';
import { roundToDecimals } from '../numbers/numbers.js';
import { isPossibleResult } from '../running/runLog.js';
import { getStepPaceRange } from '../running/stepText.js';
import { DISTANCE_UNITS, convertToKm } from '../units/units.js';
import { BEST_EFFORT_DISTANCES } from './bestEfforts.js';
import { convertToActiveMs } from './openRun.js';
import { createRoute } from './route.js';
import {
  getKmAtTime,
  getSplitSec,
  getTotalKm,
  interpolatePoints,
  listStepSpans,
} from './timeline.js';
import { MAX_ACCURACY_M } from './track.js';

// The range of a run log's distance. Outside it, the athlete is asked for the distance.
const MIN_MEASURED_KM = 0.1;
const MAX_MEASURED_KM = 250;
const MIN_MEASURED_STEP_MS = 10_000;

// Only the part of a step between the first and the last point has a distance to go with its time.
function measureSteps(run, spans) {
  const { openRun, points } = run;
  const firstMs = convertToActiveMs(openRun, points[0].timestampMs);
  const lastMs = convertToActiveMs(openRun, points.at(-1).timestampMs);
  const paceSettings = {
    workoutType: openRun.session?.workoutType,
    thresholdPaceSecPerKm: openRun.thresholdPaceSecPerKm,
  };

  return spans.flatMap(({ step, ...span }) => {
    const startMs = Math.max(span.startMs, firstMs);
    const endMs = Math.min(span.endMs, lastMs);
    if (endMs - startMs < MIN_MEASURED_STEP_MS) return [];
    return {
      kind: step.kind,
      distanceKm: roundToDecimals(getKmAtTime(run, endMs) - getKmAtTime(run, startMs), 4),
      durationSec: roundToDecimals((endMs - startMs) / 1000, 1),
      paceRange: getStepPaceRange(step, paceSettings),
    };
  });
}

function listSplitsSec(run, distanceUnit) {
  const splitKm = convertToKm(1, distanceUnit);
  const length = Math.floor(getTotalKm(run) / splitKm);
  return Array.from({ length }, (_, splitIndex) => getSplitSec(run, { splitIndex, splitKm }));
}

// Pauses count here, or repeats with paused rests would add up to a record.
function findFastestSec(points, distanceKm) {
  let fastestMs = Infinity;
  for (const point of points.filter((entry) => entry.distanceKm >= distanceKm)) {
    const key = point.distanceKm - distanceKm;
    const startMs = interpolatePoints(points, {
      keyName: 'distanceKm',
      key,
      resultName: 'timestampMs',
    });
    fastestMs = Math.min(fastestMs, point.timestampMs - startMs);
  }
  return Math.round(fastestMs / 1000);
}

export function measureBestEfforts(points) {
  return Object.entries(BEST_EFFORT_DISTANCES).flatMap(([distance, { distanceKm }]) => {
    const durationSec = findFastestSec(points, distanceKm);
    return isPossibleResult({ distanceKm, durationSec }) ? { distance, durationSec } : [];
  });
}

/** Returns `{ durationSec, recording, route }` of a finished `run`. Without GPS, the last two are null. */
export function measureRun(run) {
  const { openRun, points } = run;
  const durationSec = Math.floor(convertToActiveMs(openRun, Infinity) / 1000);
  const measuredKm = roundToDecimals(getTotalKm(run), 3);
  if (measuredKm < MIN_MEASURED_KM || measuredKm > MAX_MEASURED_KM)
    return { durationSec, recording: null, route: null };

  const spans = listStepSpans(run);
  const workSpans = spans.filter(({ step }) => step.kind === 'work');
  function isWorkAt(timestampMs) {
    const activeMs = convertToActiveMs(openRun, timestampMs);
    return workSpans.some(({ startMs, endMs }) => activeMs >= startMs && activeMs < endMs);
  }

  const recording = {
    measuredKm,
    measuredSec: durationSec,
    steps: measureSteps(run, spans),
    splitsSec: Object.fromEntries(DISTANCE_UNITS.map((unit) => [unit, listSplitsSec(run, unit)])),
    bestEfforts: measureBestEfforts(points),
    routeId: openRun.id,
  };
  return { durationSec, recording, route: createRoute(points, isWorkAt) };
}

/**
 * Returns the time of a finished `openRun` whose distance is unknown: before the first usable one of
 * `fixes` in each segment, and after the last. A gap between two fixes is bridged.
 */
export function measureUntrackedSec(openRun, fixes) {
  const usableTimesMs = fixes
    .filter(({ accuracyM }) => accuracyM <= MAX_ACCURACY_M)
    .map(({ timestampMs }) => timestampMs)
    .sort((first, second) => first - second);

  const untrackedMs = sumBy(openRun.segments, ({ startMs, endMs }) => {
    const timesMs = usableTimesMs.filter((timeMs) => timeMs >= startMs && timeMs <= endMs);
    const trackedMs = timesMs.length > 0 ? timesMs.at(-1) - timesMs[0] : 0;
    return endMs - startMs - trackedMs;
  });
  return Math.round(untrackedMs / 1000);
}
