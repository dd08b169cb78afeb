import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildGuidedSession,
  buildOpenRun,
  buildPacedFixes,
  buildTrackedRun,
} from '@kilomile/test/factories/recordedRuns.js';
import { endOpenRunStep, pauseOpenRun, resumeOpenRun } from './openRun.js';
import { getRunStatus } from './runStatus.js';
import { describeCurrentStep, describeLivePace } from './statusText.js';
import { listTreadmillSpeeds } from './treadmill.js';

const INTERVALS = buildOpenRun({ session: buildGuidedSession() });
const TIME_TRIAL = buildGuidedSession({
  workoutType: 'timeTrial',
  steps: [
    { kind: 'work', zone: 5, durationSec: 300, paceSecPerKm: 300 },
    { kind: 'coolDown', zone: 1, durationSec: 300 },
  ],
});

function getStatus(openRun, { atSec, legs = [] }) {
  const fixes = buildPacedFixes(legs);
  return getRunStatus(buildTrackedRun(openRun, [fixes]), {
    nowMs: atSec * 1000,
    latestFix: fixes.at(-1),
  });
}

function readStep(openRun, options) {
  return Object.values(describeCurrentStep(openRun, getStatus(openRun, options)));
}

test('finds the step and its time left from the clock alone', () => {
  assert.deepEqual(readStep(INTERVALS, { atSec: 378 }), [
    'Fast · 1 of 2',
    '1:42',
    'Then 2:00 easy jog',
  ]);
});

test('holds the step during a pause', () => {
  const openRun = resumeOpenRun(pauseOpenRun(INTERVALS, 100_000), { nowMs: 1_000_000 });

  assert.deepEqual(readStep(openRun, { atSec: 1020 }), ['Warm up', '3:00', 'Then 3:00 fast']);
});

test('gives the step after a skipped one its full time', () => {
  const openRun = endOpenRunStep(INTERVALS, { stepIndex: 0, nowMs: 100_000 });

  assert.deepEqual(readStep(openRun, { atSec: 100 }), [
    'Fast · 1 of 2',
    '3:00',
    'Then 2:00 easy jog',
  ]);
});

test('goes on after the last step', () => {
  assert.deepEqual(readStep(INTERVALS, { atSec: 1002, legs: [[1002, 400]] }), [
    'Workout complete',
    '2.50',
    'km',
  ]);
});

test('keeps a time trial going past its predicted time', () => {
  const openRun = buildOpenRun({ session: TIME_TRIAL });

  assert.deepEqual(readStep(openRun, { atSec: 360, legs: [[360, 400]] }), [
    'Time trial',
    '0.10',
    'km to go',
  ]);
});

test('ends a time trial at its distance', () => {
  const openRun = buildOpenRun({ session: TIME_TRIAL });

  assert.equal(getStatus(openRun, { atSec: 260, legs: [[260, 250]] }).stepIndex, 1);
});

test('ends a time trial by time on a treadmill', () => {
  const openRun = buildOpenRun({ session: TIME_TRIAL, usesLocation: false });

  assert.deepEqual(readStep(openRun, { atSec: 360 }), ['Cool down', '4:00', 'Last step']);
});

test('reads the pace of the current step alone', () => {
  const status = getStatus(INTERVALS, {
    atSec: 320,
    legs: [
      [300, 400],
      [20, 300],
    ],
  });

  assert.equal(describeLivePace(INTERVALS, status).comparison, 'onPace');
});

test('does not call a slow warm-up a miss', () => {
  const status = getStatus(INTERVALS, { atSec: 100, legs: [[100, 480]] });

  assert.equal(describeLivePace(INTERVALS, status).comparison, null);
});

test('shows the whole workout before the start', () => {
  assert.deepEqual(readStep({ ...INTERVALS, segments: [] }, { atSec: 0 }), [
    'Intervals',
    '15:00',
    '5 guided steps',
  ]);
});

test('shows no pace once the signal is lost', () => {
  const { signal, paceSecPerKm } = getStatus(INTERVALS, { atSec: 130, legs: [[100, 400]] });

  assert.deepEqual([signal, paceSecPerKm], ['lost', null]);
});

test('gives a treadmill’s speed in miles per hour', () => {
  const openRun = buildOpenRun({ session: TIME_TRIAL, distanceUnit: 'mi' });

  const [speed] = listTreadmillSpeeds(openRun, { stepIndex: 0 });

  assert.deepEqual(speed, { value: '7.5', label: 'mph now' });
});

test('gives no treadmill speed for a hill', () => {
  const steps = [{ kind: 'work', zone: 5, durationSec: 30 }];
  const openRun = buildOpenRun({ session: buildGuidedSession({ workoutType: 'hills', steps }) });

  assert.deepEqual(listTreadmillSpeeds(openRun, { stepIndex: 0 }), []);
});
