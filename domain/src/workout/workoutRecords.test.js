import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSetLog } from '@kilomile/test/factories/workouts.js';
import { findExercise } from '../catalog/exercises/index.js';
import { listLiftProgress } from '../progress/liftProgress.js';
import { listLiftRecords } from '../progress/liftRecords.js';
import { findRecordSet } from './workoutRecords.js';

const PROFILE = { weightKg: 80, weightUnit: 'kg' };

function buildSets(exerciseId, earlierValues, values) {
  return [
    buildSetLog({ exerciseId, date: '2026-12-28', ...earlierValues }),
    buildSetLog({ exerciseId, date: '2027-01-04', ...values }),
  ];
}

function isRecordInWorkout([earlierSet, set]) {
  const context = { exercise: findExercise(set.exerciseId), profile: PROFILE };
  return findRecordSet([set], [earlierSet], context) === set;
}

function isRecordInProgress(sets) {
  const [lift] = listLiftProgress(sets, { startDate: '2026-12-07', profile: PROFILE });
  const [{ record }] = listLiftRecords(sets, { profile: PROFILE });
  return record.date === '2027-01-04' && lift.series.change > 0;
}

const buildValues = (loadKg, reps, fields) => ({ loadKg, reps, ...fields });
const BENCH_SET = buildValues(60, 8);

for (const [description, exerciseId, earlierValues, values, expected] of [
  ['a heavier load for the same reps', 'bench-press', BENCH_SET, buildValues(62.5, 8), true],
  ['an equal set', 'bench-press', BENCH_SET, BENCH_SET, false],
  ['20 reps after 12', 'dumbbell-curl', buildValues(10, 12), buildValues(10, 20), true],
  ['90 kg × 1 after 80 kg × 8', 'back-squat', buildValues(80, 8), buildValues(90, 1), false],
  ['+20 kg × 5 after 8 plain reps', 'pull-up', buildValues(null, 8), buildValues(20, 5), true],
  [
    '+1.25 kg × 1 after 15 plain reps',
    'pull-up',
    buildValues(null, 15),
    buildValues(1.25, 1),
    false,
  ],
  ['less assistance', 'pull-up', buildValues(-30, 8), buildValues(-20, 8), true],
  [
    '9 assisted reps after 8 plain ones',
    'pull-up',
    buildValues(null, 8),
    buildValues(-20, 9),
    false,
  ],
  ['a longer hold', 'plank', buildValues(null, 45), buildValues(null, 46), true],
  ['the same hold with a load', 'plank', buildValues(null, 45), buildValues(10, 45), true],
  ['a heavier sled', 'sled-push', buildValues(100, 25), buildValues(120, 25), true],
  ['a warm-up set', 'bench-press', BENCH_SET, buildValues(70, 8, { setType: 'warmUp' }), false],
  ['a drop set', 'bench-press', BENCH_SET, buildValues(70, 8, { setType: 'drop' }), false],
  ['an assumed set', 'bench-press', BENCH_SET, buildValues(70, 8, { isAssumed: true }), false],
  ['a failed attempt', 'bench-press', BENCH_SET, buildValues(100, 0, { setType: 'failed' }), false],
]) {
  test(`the workout and Progress agree that ${description} is ${expected ? 'a' : 'no'} record`, () => {
    const sets = buildSets(exerciseId, earlierValues, values);

    assert.deepEqual([isRecordInWorkout(sets), isRecordInProgress(sets)], [expected, expected]);
  });
}

const BENCH_CONTEXT = { exercise: findExercise('bench-press'), profile: PROFILE };

test('finds no record in a first attempt', () => {
  assert.equal(findRecordSet([buildSetLog()], [], BENCH_CONTEXT), null);
});

test('names only the best set of a workout', () => {
  const sets = [buildSetLog({ loadKg: 72.5 }), buildSetLog({ setIndex: 1, loadKg: 75 })];

  assert.equal(findRecordSet(sets, [BENCH_SET], BENCH_CONTEXT).loadKg, 75);
});
