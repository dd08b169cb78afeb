import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listLiftProgress } from './liftProgress.js';

const OPTIONS = { today: '2027-01-04', profile: { weightKg: 80, weightUnit: 'kg' } };

function buildSet(overrides) {
  return { exerciseId: 'back-squat', date: '2026-12-28', loadKg: 100, reps: 6, ...overrides };
}

test('plots the set with the highest estimate of each day', () => {
  const [lift] = listLiftProgress([buildSet({ loadKg: 110, reps: 1 }), buildSet()], OPTIONS);

  assert.deepEqual(
    lift.seriesByPeriod.all.points.map((point) => point.value),
    [120],
  );
});

test('measures the change within each period', () => {
  const sets = [
    buildSet({ date: '2026-11-02', loadKg: 80 }),
    buildSet({ date: '2026-12-07', loadKg: 90 }),
    buildSet(),
  ];

  const [{ seriesByPeriod }] = listLiftProgress(sets, OPTIONS);

  assert.deepEqual([seriesByPeriod.month.change, seriesByPeriod.quarter.change], [12, 24]);
});

test('has no series for a period without sets', () => {
  const [lift] = listLiftProgress([buildSet({ date: '2026-12-06' })], OPTIONS);

  assert.equal(lift.seriesByPeriod.month, null);
});

test('dates a record by the day it was first set', () => {
  const [lift] = listLiftProgress([buildSet({ date: '2026-12-21' }), buildSet()], OPTIONS);

  assert.equal(lift.record.date, '2026-12-21');
});

for (const [exerciseId, expected] of [
  ['push-up', 'reps'],
  ['plank', 'seconds'],
  ['rowing-machine', 'metres'],
]) {
  test(`measures ${exerciseId} in ${expected}`, () => {
    const [lift] = listLiftProgress([buildSet({ exerciseId, loadKg: null })], OPTIONS);

    assert.equal(lift.measure, expected);
  });
}

test('lists barbell lifts first and isolation work last', () => {
  const sets = ['face-pull', 'push-up', 'front-squat'].map((exerciseId) =>
    buildSet({ exerciseId }),
  );

  const lifts = listLiftProgress(sets, OPTIONS);

  assert.deepEqual(
    lifts.map((lift) => lift.exercise.id),
    ['front-squat', 'push-up', 'face-pull'],
  );
});
