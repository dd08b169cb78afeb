import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyHealthChanges, buildHealthWorkout } from '@kilomile/test/factories/healthRecords.js';
import { buildRunChanges, buildWorkoutChanges } from '@kilomile/test/factories/progressHistory.js';
import { createRecordSet } from '../records/records.js';
import { buildTrainingLog } from './trainingLog.js';

const date = '2027-01-04';

function listRows(changes, units) {
  return buildTrainingLog(createRecordSet(changes), units).rows;
}

test('gives a load in the athlete’s unit', () => {
  const changes = buildWorkoutChanges({ date, sets: [{ reps: 5, loadKg: 61.23496995 }] });

  assert.equal(listRows(changes, { weightUnit: 'lb' })[0].load, 135);
});

test('gives a distance in the athlete’s unit', () => {
  const changes = buildRunChanges({ date, distanceKm: 8.04672, durationSec: 3000 });

  assert.equal(listRows(changes, { distanceUnit: 'mi' })[0].distance, 5);
});

test('gives a timed hold a duration in place of reps', () => {
  const changes = buildWorkoutChanges({
    date,
    exerciseId: 'wall-sit',
    sets: [{ reps: 45, loadKg: null }],
  });

  const [{ reps, durationSec }] = listRows(changes);

  assert.deepEqual({ reps, durationSec }, { reps: undefined, durationSec: 45 });
});

test('gives a carry a distance in place of reps', () => {
  const changes = buildWorkoutChanges({
    date,
    exerciseId: 'farmers-carry',
    sets: [{ reps: 25, loadKg: 24 }],
  });

  const [{ reps, distance }] = listRows(changes);

  assert.deepEqual({ reps, distance }, { reps: undefined, distance: 0.025 });
});

test('lists a workout that was marked done without sets', () => {
  assert.equal(listRows(buildWorkoutChanges({ date })).length, 1);
});

test('leaves out a planned session', () => {
  assert.deepEqual(listRows(buildWorkoutChanges({ date, state: 'planned' })), []);
});

test('keeps a set whose session no longer exists', () => {
  const changes = buildWorkoutChanges({ date, sets: [{ reps: 5, loadKg: 80 }] });

  const rows = listRows(changes.filter((change) => change.type === 'setLog'));

  assert.equal(rows[0].exercise, 'Back squat');
});

test('names a warm-up in place of its set number', () => {
  const sets = [
    { reps: 5, loadKg: 80 },
    { reps: 8, loadKg: 40, setType: 'warmUp' },
  ];

  assert.deepEqual(
    listRows(buildWorkoutChanges({ date, sets })).map((row) => row.setNumber),
    [1, 'Warm-up'],
  );
});

for (const [sport, expectedTitle] of [
  ['lift', 'Strength workout'],
  ['run', 'Run'],
  ['swim', 'Swim'],
  ['other', 'Activity'],
]) {
  test(`titles a watch’s "${sport}" without a distance "${expectedTitle}"`, () => {
    const workouts = [buildHealthWorkout({ sport, distanceKm: undefined })];
    const records = applyHealthChanges(createRecordSet(), { workouts });

    assert.equal(buildTrainingLog(records).rows[0].session, expectedTitle);
  });
}
