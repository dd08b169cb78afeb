import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { buildSetLog, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { findExercise } from '../catalog/exercises/index.js';
import { createWorkoutAchievement, listWorkoutStats, summarizeSlotLogs } from './workoutSummary.js';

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

test('ends the time at the last set when Finish is tapped an hour later', () => {
  assert.equal(
    listStatTexts({ changes: { finishedAt: '2027-01-04T10:40:00.000Z' } })[0],
    '40 minutes',
  );
});

test('leaves out the night between two sets', () => {
  const finishedAt = '2027-01-05T07:05:00.000Z';
  const setLogs = [...SET_LOGS, buildSetLog({ loggedAt: '2027-01-05T07:00:00.000Z' })];

  assert.equal(listStatTexts({ changes: { finishedAt }, setLogs })[0], '45 minutes');
});

test('does not lengthen the time for a set added after the finish', () => {
  const lateLog = buildSetLog({ setIndex: 2, loggedAt: '2027-01-04T10:00:00.000Z' });

  assert.equal(listStatTexts({ setLogs: [...SET_LOGS, lateLog] })[0], '45 minutes');
});

test('counts no volume for a loaded hold', () => {
  const setLogs = [buildSetLog({ exerciseId: 'plank', loadKg: 10, reps: 60 })];

  assert.deepEqual(listStatTexts({ setLogs }), ['45 minutes', '1 set']);
});

test('shows no time for an untimed workout whose sets were all removed', () => {
  assert.equal(listStatTexts({ changes: { startedAt: null }, setLogs: [] })[0], '0 exercises');
});

test('shows no time for a workout that a check-in marked done', () => {
  assert.equal(listStatTexts({ changes: { finishedAt: null } })[0], '1 exercise');
});

test('shows no time for a workout that was added after the fact', () => {
  assert.equal(listStatTexts({ changes: { finishedAt: NOW } })[0], '1 exercise');
});

test('shows no time for a workout whose sets were all logged in a minute', () => {
  const setLogs = [0, 1, 2].map((setIndex) => buildSetLog({ setIndex }));
  const changes = { finishedAt: '2027-01-04T09:01:00.000Z' };

  assert.equal(listStatTexts({ changes, setLogs })[0], '1 exercise');
});

test('shows only the effort of a workout without exercises', () => {
  const changes = { exerciseSlots: [], effort: 7 };

  assert.deepEqual(listStatTexts({ changes, setLogs: [] }), ['7 / 10 effort']);
});

for (const [description, fields, expectedText] of [
  ['both dumbbells', { exerciseId: 'dumbbell-bench-press' }, '1,200 kg lifted'],
  ['both sides of a one-sided lift', { exerciseId: 'one-arm-dumbbell-row' }, '1,200 kg lifted'],
  ['one dumbbell held in both hands', { exerciseId: 'goblet-squat' }, '600 kg lifted'],
]) {
  test(`counts ${description} in the volume of 3 × 10 at 20 kg`, () => {
    const setLogs = [0, 1, 2].map((setIndex) =>
      buildSetLog({ setIndex, loadKg: 20, reps: 10, ...fields }),
    );

    assert.equal(listStatTexts({ setLogs })[2], expectedText);
  });
}

test('subtracts no assistance from the volume', () => {
  const setLogs = [...SET_LOGS, buildSetLog({ exerciseId: 'pull-up', loadKg: -20 })];

  assert.equal(listStatTexts({ setLogs })[2], '1,080 kg lifted');
});

const ROW_LOG = buildSetLog({ slotId: 'row', exerciseId: 'barbell-row', loadKg: 50 });

function buildAchievement({ setLogs, records = [] }) {
  const profile = { weightKg: 80, weightUnit: 'kg' };
  return createWorkoutAchievement({ session: SESSION, setLogs, records, profile });
}

test('leads the top sets with a record', () => {
  const records = [{ exercise: findExercise('barbell-row'), set: ROW_LOG }];

  const { topSets } = buildAchievement({ setLogs: [...SET_LOGS, ROW_LOG], records });

  assert.deepEqual(topSets, [
    { exerciseId: 'barbell-row', name: 'Barbell row', text: '50 kg × 8', isRecord: true },
    { exerciseId: 'bench-press', name: 'Bench press', text: '60 kg × 10', isRecord: false },
  ]);
});

test('names only the muscles of exercises that were done', () => {
  assert.deepEqual(buildAchievement({ setLogs: SET_LOGS }).muscles.primaryMuscles, ['chest']);
});

for (const [set, expectedLabel] of [
  [{ loadKg: 72.5, reps: 8 }, 'Record'],
  [{ loadKg: 62.5, reps: 8 }, 'Up 2.5 kg'],
  [{ loadKg: 60, reps: 8 }, 'As last time'],
  [{ loadKg: 60, reps: 7 }, 'Down 1 rep'],
  [{ loadKg: 80, reps: 8, isAssumed: true }, 'As planned'],
]) {
  test(`labels ${set.loadKg} × ${set.reps} "${expectedLabel}" after 60 × 8 and a best of 70 × 8`, () => {
    const { label } = summarizeSlotLogs([buildSetLog(set)], {
      earlierSets: [{ loadKg: 70, reps: 8 }],
      previousSets: [{ loadKg: 60, reps: 8 }],
      exercise: findExercise('bench-press'),
      profile: { weightKg: 80, weightUnit: 'kg' },
    });

    assert.equal(label, expectedLabel);
  });
}
