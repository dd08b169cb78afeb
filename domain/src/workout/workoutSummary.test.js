import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { buildSetLog, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { findExercise } from '../catalog/exercises/index.js';
import { createWorkoutAchievement, listWorkoutStats } from './workoutSummary.js';

const SESSION = buildWorkout({
  state: 'done',
  startedAt: NOW,
  finishedAt: '2027-01-04T09:45:00.000Z',
});
const SET_LOGS = [
  buildSetLog(),
  buildSetLog({ setIndex: 1, reps: 10, loggedAt: '2027-01-04T09:40:00.000Z' }),
];

function listStatTexts({ changes, setLogs = SET_LOGS, weightUnit = 'kg' }) {
  const stats = listWorkoutStats({ session: { ...SESSION, ...changes }, setLogs, weightUnit });
  return stats.map(({ value, label }) => `${value} ${label}`);
}

test('lists time, sets and volume', () => {
  assert.deepEqual(listStatTexts({}), ['45 minutes', '2 sets', '1,080 kg lifted']);
});

test('gives the volume in pounds', () => {
  assert.equal(listStatTexts({ weightUnit: 'lb' })[2], '2,381 lb lifted');
});

test('ends the time at the last set when Finish is tapped the next day', () => {
  assert.equal(
    listStatTexts({ changes: { finishedAt: '2027-01-05T07:00:00.000Z' } })[0],
    '40 minutes',
  );
});

test('does not lengthen the time for a set added after the finish', () => {
  const lateLog = buildSetLog({ setIndex: 2, loggedAt: '2027-01-04T10:00:00.000Z' });

  assert.equal(listStatTexts({ setLogs: [...SET_LOGS, lateLog] })[0], '45 minutes');
});

test('counts no volume for a loaded hold', () => {
  const setLogs = [buildSetLog({ exerciseId: 'plank', loadKg: 10, reps: 60 })];

  assert.deepEqual(listStatTexts({ setLogs }), ['45 minutes', '1 set']);
});

test('shows no time for a workout that a check-in marked done', () => {
  assert.equal(listStatTexts({ changes: { finishedAt: null } })[0], '1 exercise');
});

test('shows no time for a workout that was added after the fact', () => {
  assert.equal(listStatTexts({ changes: { finishedAt: NOW } })[0], '1 exercise');
});

test('shows no time for a workout whose sets were all ticked off in a minute', () => {
  const setLogs = [0, 1, 2].map((setIndex) => buildSetLog({ setIndex }));
  const changes = { finishedAt: '2027-01-04T09:01:00.000Z' };

  assert.equal(listStatTexts({ changes, setLogs })[0], '1 exercise');
});

test('shows only the effort of a workout without exercises', () => {
  const changes = { exerciseSlots: [], effort: 7 };

  assert.deepEqual(listStatTexts({ changes, setLogs: [] }), ['7 / 10 effort']);
});

test('makes each record a highlight of the achievement', () => {
  const records = [{ exercise: findExercise('bench-press'), set: SET_LOGS[1] }];

  const achievement = createWorkoutAchievement({
    session: SESSION,
    setLogs: SET_LOGS,
    records,
    weightUnit: 'kg',
  });

  assert.deepEqual(achievement.highlights, ['Bench press record: 60 kg × 10']);
});
