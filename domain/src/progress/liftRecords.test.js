import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findExercise } from '../catalog/exercises/index.js';
import { listLiftRecords, listRecordSessionIds } from './liftRecords.js';

const PROFILE = { weightKg: 80 };

/** Each of `values` is `[loadKg, reps]`, on consecutive days. */
function buildSets(exerciseId, values) {
  return values.map(([loadKg, reps], index) => {
    const date = `2027-01-0${index + 1}`;
    return { exerciseId, sessionId: date, date, loadKg, reps };
  });
}

for (const [title, exerciseId, values, expected] of [
  [
    'a heavy single beside a stronger set',
    'back-squat',
    [
      [80, 8],
      [90, 1],
    ],
    ['90 × 1', '80 × 8'],
  ],
  [
    'only the heaviest set of a rep count',
    'back-squat',
    [
      [80, 5],
      [85, 5],
      [82.5, 5],
    ],
    ['85 × 5'],
  ],
  [
    'no set that a longer one matches in load',
    'back-squat',
    [
      [80, 3],
      [80, 5],
    ],
    ['80 × 5'],
  ],
  [
    'added load, none and assistance',
    'pull-up',
    [
      [-20, 12],
      [0, 8],
      [20, 5],
    ],
    ['20 × 5', '0 × 8', '-20 × 12'],
  ],
]) {
  test(`lists as rep records ${title}`, () => {
    const [{ repRecords }] = listLiftRecords(buildSets(exerciseId, values), { profile: PROFILE });

    assert.deepEqual(
      repRecords.map(({ loadKg, reps }) => `${loadKg} × ${reps}`),
      expected,
    );
  });
}

test('dates a record by the day it was first set', () => {
  const sets = buildSets('back-squat', [
    [80, 5],
    [80, 5],
  ]);

  const [{ record, repRecords }] = listLiftRecords(sets, { profile: PROFILE });

  assert.deepEqual([record.date, repRecords[0].date], ['2027-01-01', '2027-01-01']);
});

test('marks each workout that beat all earlier ones, but not the first', () => {
  const sets = buildSets('back-squat', [
    [80, 5],
    [90, 5],
    [70, 5],
    [85, 5],
    [90, 6],
  ]);

  const sessionIds = listRecordSessionIds(sets, {
    exercise: findExercise('back-squat'),
    profile: PROFILE,
  });

  assert.deepEqual(sessionIds, ['2027-01-02', '2027-01-05']);
});
