import { getStepPaceRange } from '../running/stepText.js';
import { convertToKm } from '../units/units.js';
import { convertToActiveMs, getRunPhase } from './openRun.js';
import { getKmAtTime, getSplitSec, getTotalKm, listStepSpans } from './timeline.js';
import { MAX_ACCURACY_M } from './track.js';

const MAX_GOOD_ACCURACY_M = 20;
const SIGNAL_TIMEOUT_MS = 15_000;
const PACE_WINDOW_MS = 25_000;
// Points are at least 15 m apart, so this many cover the window at any running speed.
const PACE_WINDOW_POINT_COUNT = 24;
const MIN_PACE_WINDOW_MS = 8000;
// Anything slower is standing, or the first metres after it.
const MAX_PACE_SEC_PER_KM = 1200;
const MIN_AVERAGED_KM = 0.05;
// GPS cannot measure the pace of a shorter repeat, such as a stride.
const MIN_REPORTED_REPEAT_MS = 45_000;

/** Returns 'searching', 'good', 'weak' or 'lost'. */
function getSignal(latestFix, nowMs) {
  if (!latestFix) return 'searching';
  const isUsable =
    nowMs - latestFix.timestampMs <= SIGNAL_TIMEOUT_MS && latestFix.accuracyM <= MAX_ACCURACY_M;
  if (!isUsable) return 'lost';
  return latestFix.accuracyM <= MAX_GOOD_ACCURACY_M ? 'good' : 'weak';
}

// The window never reaches into the previous step, whose pace would read as a miss of this one.
function getCurrentPace(run, { activeMs, trackedMs, stepStartMs }) {
  const windowMs = Math.min(PACE_WINDOW_MS, trackedMs - stepStartMs);
  if (windowMs < MIN_PACE_WINDOW_MS || activeMs - trackedMs > PACE_WINDOW_MS) return null;
  const recentRun = { ...run, points: run.points.slice(-PACE_WINDOW_POINT_COUNT) };
  const pace = windowMs / 1000 / (getTotalKm(run) - getKmAtTime(recentRun, trackedMs - windowMs));
  return pace <= MAX_PACE_SEC_PER_KM ? pace : null;
}

function getStepStatus(run, { step, startMs, targetKm }, activeMs) {
  const { session, thresholdPaceSecPerKm } = run.openRun;
  const elapsedSec = Math.floor((activeMs - startMs) / 1000);
  const coveredKm = targetKm && getTotalKm(run) - getKmAtTime(run, startMs);
  return {
    elapsedSec,
    remainingSec: targetKm ? null : step.durationSec - elapsedSec,
    remainingKm: targetKm ? targetKm - coveredKm : null,
    progress: targetKm ? coveredKm / targetKm : elapsedSec / step.durationSec,
    paceRange: getStepPaceRange(step, { workoutType: session.workoutType, thresholdPaceSecPerKm }),
  };
}

function getRepeatPace(run, span, trackedMs) {
  if (span?.step.kind !== 'work' || span.endMs - trackedMs > SIGNAL_TIMEOUT_MS) return null;
  const endMs = Math.min(span.endMs, trackedMs);
  const durationMs = endMs - span.startMs;
  const pace = durationMs / 1000 / (getKmAtTime(run, endMs) - getKmAtTime(run, span.startMs));
  return durationMs >= MIN_REPORTED_REPEAT_MS && pace <= MAX_PACE_SEC_PER_KM ? pace : null;
}

function getLastSplit(run, knownSplit) {
  const splitKm = convertToKm(1, run.openRun.distanceUnit);
  const number = Math.floor(getTotalKm(run) / splitKm);
  if (number === 0) return null;
  if (number === knownSplit?.number) return knownSplit;
  return { number, durationSec: getSplitSec(run, { splitIndex: number - 1, splitKm }) };
}

/**
 * Returns the state of `run` at `nowMs`. After the last step, and in a free run, `step` is null and
 * `stepIndex` is the number of steps. A pace is null while it is unknown, and `repeatPaceSecPerKm`
 * is that of a work step just before this one. With the optional `previousStatus`, each split is
 * calculated only once.
 */
export function getRunStatus(run, { nowMs, latestFix, previousStatus }) {
  const { openRun, points } = run;
  const activeMs = convertToActiveMs(openRun, nowMs);
  const trackedMs = convertToActiveMs(openRun, points.at(-1)?.timestampMs ?? 0);
  const distanceKm = getTotalKm(run);
  const spans = listStepSpans(run);
  const span = spans.find(({ endMs }) => endMs > activeMs);
  const stepIndex = span ? spans.indexOf(span) : spans.length;

  return {
    phase: getRunPhase(openRun),
    signal: openRun.usesLocation ? getSignal(latestFix, nowMs) : null,
    activeSec: Math.floor(activeMs / 1000),
    distanceKm,
    paceSecPerKm: getCurrentPace(run, { activeMs, trackedMs, stepStartMs: span?.startMs ?? 0 }),
    averagePaceSecPerKm: distanceKm >= MIN_AVERAGED_KM ? trackedMs / 1000 / distanceKm : null,
    repeatPaceSecPerKm: span ? getRepeatPace(run, spans[stepIndex - 1], trackedMs) : null,
    stepIndex,
    step: span ? getStepStatus(run, span, activeMs) : null,
    lastSplit: getLastSplit(run, previousStatus?.lastSplit),
  };
}

/** Returns 'fast', 'onPace' or 'slow', by the whole seconds that the athlete sees. */
export function comparePace(paceSecPerKm, { minSec, maxSec }, distanceUnit) {
  const roundPace = (pace) => Math.round(pace * convertToKm(1, distanceUnit));
  if (roundPace(paceSecPerKm) < roundPace(minSec)) return 'fast';
  return roundPace(paceSecPerKm) > roundPace(maxSec) ? 'slow' : 'onPace';
}
