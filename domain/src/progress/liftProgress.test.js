import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listLiftProgress } from './liftProgress.js';
import { describeLiftPoint, formatLiftValue } from './progressText.js';

const OPTIONS = { startDate: '2026-10-12', profile: { weightKg: 80, weightUnit: 'kg' } };

function buildSet(overrides) {
  return { exerciseId: 'back-squat', date: '2026-12-28', loadKg: 100, reps: 6, ...overrides };
}

function createSquatSeries(...overrides) {
  return listLiftProgress(overrides.map(buildSet), OPTIONS)[0].series;
}

test('plots the set with the highest estimate of each day', () => {
  const { points } = createSquatSeries({ loadKg: 110, reps: 1 }, { loadKg: 100, reps: 6 });

  assert.deepEqual(
    points.map((point) => point.value),
    [120],
  );
});

test('measures the change from the best that stood when the period began', () => {
  const { change } = createSquatSeries(
    { date: '2026-10-05', loadKg: 90 },
    { date: '2026-10-12', loadKg: 60 },
    { date: '2026-10-19', loadKg: 100 },
  );

  assert.equal(change, 12);
});

test('keeps the headline through a lighter week', () => {
  const { headlinePoint, change } = createSquatSeries({ date: '2026-12-21' }, { loadKg: 70 });

  assert.deepEqual([headlinePoint.value, headlinePoint.date, change], [120, '2026-12-21', 0]);
});

test('shows no decline for 90 kg × 1, six weeks after 80 kg × 8', () => {
  const { change } = createSquatSeries(
    { date: '2026-11-16', loadKg: 80, reps: 8 },
    { loadKg: 90, reps: 1 },
  );

  assert.equal(change, 0);
});

test('shows a decline after more than four weeks of lighter sets', () => {
  const { change } = createSquatSeries(
    { date: '2026-11-23', loadKg: 100 },
    { date: '2026-12-14', loadKg: 90 },
    { date: '2026-12-28', loadKg: 80 },
  );

  assert.equal(change, -12);
});

test('leaves out a lift without sets in the period', () => {
  assert.deepEqual(listLiftProgress([buildSet({ date: '2026-10-11' })], OPTIONS), []);
});

for (const [exerciseId, loadKg, reps, expected] of [
  ['push-up', null, 20, ['20 reps', 'Best set']],
  ['plank', null, 45, ['45 s', 'Longest hold']],
  ['rowing-machine', null, 500, ['500 m', 'Longest distance']],
  ['farmers-carry', 32, 40, ['32 kg', 'Load for 40 m · 32 kg × 40 m']],
  ['dumbbell-curl', 10, 20, ['16.7 kg', 'Estimated 1RM · 10 kg × 20']],
]) {
  test(`charts ${exerciseId} as "${expected[1]}"`, () => {
    const [lift] = listLiftProgress([buildSet({ exerciseId, loadKg, reps })], OPTIONS);

    const point = lift.series.headlinePoint;
    assert.deepEqual(
      [formatLiftValue(point.value, lift.measure, 'kg'), describeLiftPoint(point, lift, 'kg')],
      expected,
    );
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
