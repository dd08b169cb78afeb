import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSetLog, buildSlot } from '@kilomile/test/factories/workouts.js';
import { findExercise } from '../catalog/exercises/index.js';
import { listSetRows } from './setRows.js';
import { describeSlotTrend } from './setTrends.js';

function buildRows(overrides) {
  return listSetRows({
    slot: buildSlot(),
    setLogs: [],
    previousSets: [],
    edits: {},
    weightUnit: 'kg',
    ...overrides,
  });
}

const listLoads = (rows) => rows.map((row) => row.loadKg);

test('fills every row with the prescription', () => {
  const rows = buildRows();

  assert.deepEqual(
    rows.map(({ loadKg, reps }) => `${loadKg} × ${reps}`),
    ['60 × 8', '60 × 8', '60 × 8'],
  );
});

test('carries a typed load to the later sets only', () => {
  assert.deepEqual(listLoads(buildRows({ edits: { 1: { loadKg: 65 } } })), [60, 65, 65]);
});

test('carries a logged load to the remaining sets', () => {
  assert.deepEqual(listLoads(buildRows({ setLogs: [buildSetLog({ loadKg: 55 })] })), [55, 55, 55]);
});

test('leaves a logged set alone when an earlier load changes', () => {
  const rows = buildRows({ setLogs: [buildSetLog({ setIndex: 1 })], edits: { 0: { loadKg: 40 } } });

  assert.deepEqual(listLoads(rows), [40, 60, 60]);
});

test('does not carry an invalid load', () => {
  assert.deepEqual(listLoads(buildRows({ edits: { 0: { loadKg: 900 } } })), [900, 60, 60]);
});

test('does not carry missed reps', () => {
  const rows = buildRows({ setLogs: [buildSetLog({ reps: 6 })] });

  assert.deepEqual(
    rows.map((row) => row.reps),
    [6, 8, 8],
  );
});

test('shows a logged set beyond the set count of its slot', () => {
  assert.equal(buildRows({ setLogs: [buildSetLog({ setIndex: 3 })] }).length, 4);
});

for (const [description, edit, field, message] of [
  ['an empty load', { loadKg: null }, 'loadKg', 'Enter the load as a number.'],
  ['a load that is not a number', { loadKg: NaN }, 'loadKg', 'Enter the load as a number.'],
  ['a load above the range', { loadKg: 601 }, 'loadKg', 'The load can be 0 kg to 600 kg.'],
  ['empty reps', { reps: null }, 'reps', 'Enter a whole number from 1 to 9,999.'],
  ['zero reps', { reps: 0 }, 'reps', 'Enter a whole number from 1 to 9,999.'],
  ['fractional reps', { reps: 7.5 }, 'reps', 'Enter a whole number from 1 to 9,999.'],
]) {
  test(`rejects ${description}`, () => {
    assert.deepEqual(buildRows({ edits: { 0: edit } })[0].error, { field, message });
  });
}

test('states the load range in pounds for an athlete who chose them', () => {
  const [row] = buildRows({ edits: { 0: { loadKg: 601 } }, weightUnit: 'lb' });

  assert.equal(row.error.message, 'The load can be 0 lb to 1,322 lb.');
});

test('accepts a bodyweight set without a load', () => {
  const [row] = buildRows({ slot: buildSlot({ exerciseId: 'pull-up', loadKg: null }) });

  assert.equal(row.error, null);
});

for (const [previousSet, expectedTrend] of [
  [{ loadKg: 57.5, reps: 10 }, 'up'],
  [{ loadKg: 60, reps: 7 }, 'up'],
  [{ loadKg: 60.001, reps: 8 }, 'same'],
  [{ loadKg: 60, reps: 9 }, 'down'],
  [{ loadKg: 62.5, reps: 5 }, 'down'],
]) {
  test(`marks 60 × 8 after ${previousSet.loadKg} × ${previousSet.reps} as ${expectedTrend}`, () => {
    assert.equal(buildRows({ previousSets: [previousSet] })[0].trend, expectedTrend);
  });
}

for (const [description, previousSets, expectedChange] of [
  ['a heavier load', [{ loadKg: 57.5, reps: 8 }], { trend: 'up', text: '2.5 kg' }],
  ['fewer reps', [{ loadKg: 60, reps: 10 }], { trend: 'down', text: '2 reps' }],
  [
    'an equal top set',
    [
      { loadKg: 50, reps: 12 },
      { loadKg: 60, reps: 8 },
    ],
    null,
  ],
  ['a first attempt', [], null],
]) {
  test(`describes the trend of a slot for ${description}`, () => {
    const exercise = findExercise('bench-press');

    const change = describeSlotTrend({
      rows: buildRows(),
      previousSets,
      exercise,
      weightUnit: 'kg',
    });

    assert.deepEqual(change, expectedChange);
  });
}
