import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildGuidedSession,
  buildOpenRun,
  buildPacedFixes,
} from '@kilomile/test/factories/recordedRuns.js';
import { advanceCues, createCueState } from './cues.js';
import { getRunStatus } from './runStatus.js';
import { createTracker, trackFixes } from './tracker.js';

/** Returns `[activeSec, text]` for each cue of a run that receives `batches` of fixes. */
function listBatchCues(openRun, batches) {
  const tracker = createTracker();
  let cueState = createCueState({});
  return batches.flatMap((fixes) => {
    trackFixes(tracker, openRun, fixes);
    const status = getRunStatus(
      { openRun, points: tracker.track.points },
      { nowMs: fixes.at(-1).timestampMs },
    );
    const cues = advanceCues(cueState, { openRun, status });
    cueState = cues.cueState;
    return cues.texts.map((text) => [status.activeSec, text]);
  });
}

function listCues(fields, legs) {
  return listBatchCues(
    buildOpenRun(fields),
    buildPacedFixes(legs).map((fix) => [fix]),
  );
}

function listPaceCues(kind, legs) {
  const session = buildGuidedSession({ steps: [{ kind, zone: 2, durationSec: 3600 }] });
  return listCues({ session }, legs).filter(([, text]) => text.startsWith('You’re at'));
}

test('speaks each step, with its pace the first time', () => {
  const cues = listCues({ session: buildGuidedSession() }, [[900, Infinity]]);

  assert.deepEqual(cues, [
    [0, 'Warm up. 5 minutes. Aim for 6 oh 1 to 6 48 per kilometer.'],
    [290, 'Get ready.'],
    [300, 'Fast, 1 of 2. 3 minutes. Aim for 4 49 to 5 12 per kilometer.'],
    [480, 'Easy jog. 2 minutes. Aim for 6 48 to 7 34 per kilometer.'],
    [590, 'Get ready.'],
    [600, 'Fast, 2 of 2. 3 minutes.'],
    [780, 'Cool down. 2 minutes. Aim for 6 48 to 7 34 per kilometer.'],
    [900, 'That’s the workout. Well done. Finish when you’re ready.'],
  ]);
});

test('speaks the speed to set on a treadmill', () => {
  const steps = [{ kind: 'work', zone: 4, durationSec: 300, paceSecPerKm: 288 }];
  const fields = { session: buildGuidedSession({ steps }), usesLocation: false };

  assert.deepEqual(listCues(fields, [[1, Infinity]]), [[0, 'Race pace. 5 minutes. Speed 12.5.']]);
});

test('speaks the pace of a repeat when it ends', () => {
  const steps = [
    { kind: 'work', zone: 5, durationSec: 120 },
    { kind: 'walk', zone: null, durationSec: 60 },
  ];

  const cues = listCues({ session: buildGuidedSession({ steps }) }, [[120, 295]]);

  assert.deepEqual(cues.at(-1), [120, 'Walk. 1 minute. Your pace was 4 55.']);
});

test('speaks the middle of a long step once', () => {
  const steps = [{ kind: 'run', zone: 2, durationSec: 1200 }];

  const cues = listCues({ session: buildGuidedSession({ steps }) }, [[700, Infinity]]);

  assert.deepEqual(cues.slice(1), [[600, 'Halfway.']]);
});

for (const [workoutType, step, expectedText] of [
  ['hills', { kind: 'work', zone: 5, durationSec: 30 }, 'Uphill. 30 seconds.'],
  ['runWalk', { kind: 'walk', zone: null, durationSec: 90 }, 'Walk. 1 minute 30 seconds.'],
  ['runWalk', { kind: 'warmUp', zone: null, durationSec: 300 }, 'Warm-up walk. 5 minutes.'],
  ['ride', { kind: 'run', zone: null, durationSec: 4200 }, 'Easy ride. 1 hour 10 minutes.'],
  [
    'timeTrial',
    { kind: 'work', zone: 5, durationSec: 1475, paceSecPerKm: 295 },
    'Time trial. 5 kilometers to go. Aim for 4 51 to 4 59 per kilometer.',
  ],
]) {
  test(`speaks a ${step.kind} step of ${workoutType}`, () => {
    const session = buildGuidedSession({ workoutType, steps: [step] });

    assert.deepEqual(listCues({ session }, [[1, 400]]), [[0, expectedText]]);
  });
}

test('speaks each mile with its time', () => {
  const texts = listCues({ distanceUnit: 'mi' }, [[1000, 300]]).map(([, text]) => text);

  assert.deepEqual(texts.slice(1), [
    'Mile 1, in 8 minutes 3 seconds.',
    'Mile 2, in 8 minutes 3 seconds.',
  ]);
});

test('speaks only the current step and the latest split after a suspension', () => {
  const cues = listBatchCues(buildOpenRun({ session: buildGuidedSession() }), [
    buildPacedFixes([[720, 300]]),
  ]);

  assert.deepEqual(cues, [
    [720, 'Fast, 2 of 2. 1 minute left.'],
    [720, 'Kilometer 2, in 5 minutes.'],
  ]);
});

test('asks to ease off after a sustained fast pace', () => {
  const [[, text]] = listPaceCues('run', [[60, 330]]);

  assert.equal(text, 'You’re at 5 30. Ease off a little.');
});

test('says nothing about ten fast seconds', () => {
  assert.deepEqual(
    listPaceCues('run', [
      [100, 390],
      [10, 250],
      [100, 390],
    ]),
    [],
  );
});

test('waits twice as long before each further prompt', () => {
  const [first, second, third] = listPaceCues('run', [[600, 480]]).map(([activeSec]) => activeSec);

  assert.deepEqual([second - first, third - second], [120, 240]);
});

test('does not hurry a warm-up', () => {
  assert.deepEqual(listPaceCues('warmUp', [[600, 480]]), []);
});
