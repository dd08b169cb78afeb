import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  REST_TIMER,
  buildRunActivity,
  buildWorkoutActivity,
} from '@kilomile/test/factories/widgets.js';
import { buildOpenRun } from '@kilomile/test/factories/recordedRuns.js';
import { buildSetLog, buildSlot } from '@kilomile/test/factories/workouts.js';
import { finishOpenRun, pauseOpenRun, resumeOpenRun } from '../recording/openRun.js';
import { describeOngoingNotification } from './liveActivity.js';

const PRESS_LOGS = [0, 1, 2].map((setIndex) => buildSetLog({ setIndex }));

test('shows the next set with the load of the one before it', () => {
  const { title, detail } = buildWorkoutActivity({ setLogs: [buildSetLog({ loadKg: 62.5 })] });

  assert.deepEqual([title, detail], ['Bench press', 'Set 2 of 3 · 62.5 kg × 8']);
});

test('moves to the next exercise after the last set of one', () => {
  const { title, progressText } = buildWorkoutActivity({ setLogs: PRESS_LOGS });

  assert.deepEqual([title, progressText], ['Barbell row', '3 of 5 sets']);
});

test('says when every set is logged', () => {
  const session = { exerciseSlots: [buildSlot()] };

  assert.equal(buildWorkoutActivity({ session, setLogs: PRESS_LOGS }).title, 'All sets done');
});

test('does not call an empty workout done', () => {
  assert.equal(buildWorkoutActivity({ session: { exerciseSlots: [] } }).title, 'No exercises yet');
});

test('counts down to the end of a rest', () => {
  const { figure } = buildWorkoutActivity({ restTimer: REST_TIMER, elapsedSec: 89 });

  assert.equal(figure.endMs, Date.parse('2027-01-04T09:01:30Z'));
});

test('turns stale when the rest ends', () => {
  const { staleAtMs, staleFigure } = buildWorkoutActivity({ restTimer: REST_TIMER });

  assert.deepEqual([staleAtMs, staleFigure.value], [Date.parse('2027-01-04T09:01:30Z'), 'Go']);
});

test('shows the elapsed time once the rest is over', () => {
  const { figure } = buildWorkoutActivity({ restTimer: REST_TIMER, elapsedSec: 90 });

  assert.deepEqual(figure, { label: 'elapsed', startMs: Date.parse('2027-01-04T09:00:00Z') });
});

test('ends with the workout', () => {
  assert.equal(buildWorkoutActivity({ session: { state: 'done' } }), null);
});

test('ends when a workout has been open for four hours', () => {
  assert.equal(buildWorkoutActivity({ elapsedSec: 4 * 3600 }), null);
});

test('shows a run’s step, distance, pace and target', () => {
  const { title, body } = describeOngoingNotification(buildRunActivity({ elapsedSec: 362 }));

  assert.deepEqual([title, body], ['Fast · 1 of 2', '1.20 km · 5:00 /km · Target 4:49–5:12 /km']);
});

test('counts down to the end of a timed step', () => {
  const { figure } = buildRunActivity({ elapsedSec: 362 });

  assert.deepEqual(figure, { label: 'time left', startMs: 300_000, endMs: 480_000 });
});

test('leaves a pause out of a free run’s elapsed time', () => {
  const openRun = resumeOpenRun(pauseOpenRun(buildOpenRun(), 60_000), { nowMs: 100_000 });

  assert.deepEqual(buildRunActivity({ openRun }).figure, { label: 'elapsed', startMs: 40_000 });
});

test('stops the timer of a paused run', () => {
  const { figure } = buildRunActivity({ openRun: pauseOpenRun(buildOpenRun(), 75_000) });

  assert.deepEqual(figure, { label: 'elapsed', value: '1:15' });
});

test('shows a run as paused after the app was closed during it', () => {
  assert.equal(buildRunActivity({ isInterrupted: true }).title, 'Paused');
});

test('shows no distance or pace for a timed run', () => {
  const openRun = buildOpenRun({ usesLocation: false });

  assert.deepEqual(buildRunActivity({ openRun }).stats, []);
});

test('expires within five minutes while running', () => {
  assert.equal(buildRunActivity({ elapsedSec: 362 }).expiresAtMs, 660_000);
});

test('ends with the run', () => {
  assert.equal(buildRunActivity({ openRun: finishOpenRun(buildOpenRun(), 300_000) }), null);
});

test('ends when a run has been paused for four hours', () => {
  const openRun = pauseOpenRun(buildOpenRun(), 60_000);

  assert.equal(buildRunActivity({ openRun, elapsedSec: 60 + 4 * 3600 }), null);
});
