import { sumBy } from '../collections/collections.js';
import { clampNumber } from '../numbers/numbers.js';

// An open run is one that is being recorded. It holds timestamps and no counters, so it is right at
// any moment, however long the app was suspended. Active time leaves out the pauses.

/** `session` is the planned run as it was on screen, or null for a free run. */
export function createOpenRun({ id, session, thresholdPaceSecPerKm, distanceUnit }) {
  return {
    id,
    session,
    thresholdPaceSecPerKm,
    distanceUnit,
    usesLocation: !isRide(session),
    date: null,
    /** Each is `{ startMs, endMs }`, with a null `endMs` while it lasts. */
    segments: [],
    /** The active time at which the athlete ended a step, by its index. */
    stepEndsMs: {},
    isFinished: false,
  };
}

/** A ride takes a run's place in the plan, and is logged as an activity, without a distance. */
export function isRide(session) {
  return session?.workoutType === 'ride';
}

/** Returns 'ready', 'running', 'paused' or 'finished'. */
export function getRunPhase({ segments, isFinished }) {
  if (isFinished) return 'finished';
  if (segments.length === 0) return 'ready';
  return segments.at(-1).endMs === null ? 'running' : 'paused';
}

/** Starts or resumes `openRun`. It keeps the day of its first start. */
export function resumeOpenRun(openRun, { nowMs, today }) {
  if (getRunPhase(openRun) === 'running') return openRun;
  const segments = [...openRun.segments, { startMs: nowMs, endMs: null }];
  return { ...openRun, date: openRun.date ?? today, segments, isFinished: false };
}

export function pauseOpenRun(openRun, nowMs) {
  const segments = openRun.segments.map(({ startMs, endMs }) => ({
    startMs,
    endMs: endMs ?? Math.max(nowMs, startMs),
  }));
  return { ...openRun, segments };
}

export function finishOpenRun(openRun, nowMs) {
  return { ...pauseOpenRun(openRun, nowMs), isFinished: true };
}

export function endOpenRunStep(openRun, { stepIndex, nowMs }) {
  const stepEndsMs = { ...openRun.stepEndsMs, [stepIndex]: convertToActiveMs(openRun, nowMs) };
  return { ...openRun, stepEndsMs };
}

function getSegmentMs({ startMs, endMs }) {
  return (endMs ?? Infinity) - startMs;
}

export function convertToActiveMs({ segments }, timestampMs) {
  return sumBy(segments, (segment) =>
    clampNumber(timestampMs - segment.startMs, 0, getSegmentMs(segment)),
  );
}

/** Returns Infinity for an `activeMs` beyond a run that is not running. */
export function convertToTimestampMs({ segments }, activeMs) {
  let remainingMs = activeMs;
  for (const segment of segments) {
    if (remainingMs <= getSegmentMs(segment)) return segment.startMs + remainingMs;
    remainingMs -= getSegmentMs(segment);
  }
  return Infinity;
}

/** Returns -1 for a time before the start or during a pause. */
export function findSegmentIndex({ segments }, timestampMs) {
  return segments.findLastIndex(
    ({ startMs, endMs }) => timestampMs >= startMs && timestampMs <= (endMs ?? Infinity),
  );
}
