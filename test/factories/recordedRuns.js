import {
  WORKOUT_TYPES,
  createOpenRun,
  createRecordSet,
  createRecordedRunOperation,
  createSession,
  createTracker,
  finishOpenRun,
  getRecordedRunDefaults,
  listTrackPoints,
  measureRun,
  resumeOpenRun,
  trackFixes,
} from '@kilomile/domain';
import { NOW, TODAY } from './athletes.js';
import { buildFixes } from './tracks.js';

// At the threshold pace of 5:18, Zone 2 is 6:01–6:48 and Zone 5 is 4:49–5:12.
export const RUN_SETTINGS = { thresholdPaceSecPerKm: 318, distanceUnit: 'km' };

const INTERVAL_STEPS = [
  { kind: 'warmUp', zone: 2, durationSec: 300 },
  { kind: 'work', zone: 5, durationSec: 180 },
  { kind: 'jog', zone: 1, durationSec: 120 },
  { kind: 'work', zone: 5, durationSec: 180 },
  { kind: 'coolDown', zone: 1, durationSec: 120 },
];

/** By default, two 3-minute repeats that start 300 s and 600 s into a 15-minute run. */
export function buildGuidedSession({ steps = INTERVAL_STEPS, workoutType = 'longRepeats' } = {}) {
  return createSession({
    id: 'guided-run',
    date: TODAY,
    focus: WORKOUT_TYPES[workoutType].focus,
    workoutType,
    runTarget: { zone: 5, distanceKm: 2.5, durationMin: 15, steps },
  });
}

/** A run that started at timestamp 0. */
export function buildOpenRun({ session = null, ...fields } = {}) {
  const openRun = { ...createOpenRun({ id: 'recorded-run', session, ...RUN_SETTINGS }), ...fields };
  return resumeOpenRun(openRun, { nowMs: 0, today: TODAY });
}

/** Each of `legs` is `[durationSec, paceSecPerKm]`. */
export function buildPacedFixes(legs) {
  let [startSec, startM] = [0, 0];
  return legs.flatMap(([durationSec, paceSecPerKm]) => {
    const speedMPerSec = 1000 / paceSecPerKm;
    const fixes = buildFixes({ startSec, endSec: startSec + durationSec, startM, speedMPerSec });
    startSec += durationSec;
    startM += durationSec * speedMPerSec;
    return fixes;
  });
}

/** Returns the `{ openRun, points }` of a run that received each of `batches` of fixes in turn. */
export function buildTrackedRun(openRun, batches) {
  const tracker = createTracker();
  for (const fixes of batches) trackFixes(tracker, openRun, fixes);
  return { openRun, points: listTrackPoints(tracker.track) };
}

/** The payload of a `saveRunLog`, by default for a recorded 2.7 km due north from 45° N, 30° W. */
export function buildRecordedRunPayload({ fixes = buildFixes({ endSec: 900 }), ...fields } = {}) {
  const openRun = finishOpenRun(buildOpenRun(fields), fixes.at(-1).timestampMs);
  const measurements = measureRun(buildTrackedRun(openRun, [fixes]));
  const values = getRecordedRunDefaults(openRun, measurements);
  const { payload } = createRecordedRunOperation(values, {
    openRun,
    measurements,
    loggedAt: NOW,
    records: createRecordSet([]),
  });
  return JSON.parse(JSON.stringify({ ...payload, startedAt: NOW }));
}
