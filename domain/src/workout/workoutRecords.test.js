import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSetLog } from '@kilomile/test/factories/workouts.js';
import { listWorkoutRecords } from './workoutRecords.js';

const EARLIER_SETS = [
  { exerciseId: 'bench-press', loadKg: 70, reps: 3 },
  { exerciseId: 'bench-press', loadKg: 60, reps: 8 },
  { exerciseId: 'pull-up', loadKg: null, reps: 8 },
  { exerciseId: 'plank', loadKg: null, reps: 45 },
];

for (const [description, set, expectedCount] of [
  ['a heavier load', { loadKg: 72.5, reps: 1 }, 1],
  ['more reps at the top load', { loadKg: 70, reps: 4 }, 1],
  ['a higher estimated maximum at a lighter load', { loadKg: 65, reps: 8 }, 1],
  ['an equal set', { loadKg: 70, reps: 3 }, 0],
  ['a weaker set', { loadKg: 50, reps: 12 }, 0],
  ['more bodyweight reps', { exerciseId: 'pull-up', loadKg: null, reps: 9 }, 1],
  ['equal bodyweight reps', { exerciseId: 'pull-up', loadKg: null, reps: 8 }, 0],
  ['a longer hold', { exerciseId: 'plank', loadKg: null, reps: 50 }, 1],
  ['a first attempt', { exerciseId: 'deadlift', loadKg: 200, reps: 5 }, 0],
]) {
  test(`finds ${expectedCount} records for ${description}`, () => {
    assert.equal(listWorkoutRecords([buildSetLog(set)], EARLIER_SETS).length, expectedCount);
  });
}

test('lists only the top set of an exercise', () => {
  const setLogs = [buildSetLog({ loadKg: 72.5 }), buildSetLog({ setIndex: 1, loadKg: 75 })];

  const records = listWorkoutRecords(setLogs, EARLIER_SETS);

  assert.deepEqual(
    records.map(({ set }) => set.loadKg),
    [75],
  );
});
