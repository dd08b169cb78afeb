import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSetLog, buildSlot } from '@kilomile/test/factories/workouts.js';
import { findExercise } from '../catalog/exercises/index.js';
import { findNextRow, getSetCountAfterRetyping, listSetRows } from './setRows.js';

function buildRows({ slot = buildSlot(), ...overrides } = {}) {
  return listSetRows({
    slot,
    exercise: findExercise(slot.exerciseId),
    profile: { weightUnit: 'kg' },
    slotLogs: [],
    drafts: {},
    ...overrides,
  });
}

const listNames = (rows) => rows.map((row) => row.name);
const listLoads = (rows) => rows.map((row) => row.loadKg);

test('fills every row with the prescription', () => {
  const rows = buildRows();

  assert.deepEqual(
    rows.map(({ loadKg, reps }) => `${loadKg} × ${reps}`),
    ['60 × 8', '60 × 8', '60 × 8'],
  );
});

test('carries a typed load to the later sets only', () => {
  assert.deepEqual(listLoads(buildRows({ drafts: { 1: { loadKg: 65 } } })), [60, 65, 65]);
});

test('carries a logged load to the remaining sets', () => {
  assert.deepEqual(listLoads(buildRows({ slotLogs: [buildSetLog({ loadKg: 55 })] })), [55, 55, 55]);
});

test('returns to the prescribed load after a heavy single', () => {
  const slotLogs = [buildSetLog({ loadKg: 80, reps: 1 })];

  assert.deepEqual(listLoads(buildRows({ slotLogs })), [80, 60, 60]);
});

test('leaves a logged set alone when an earlier load changes', () => {
  const rows = buildRows({
    slotLogs: [buildSetLog({ setIndex: 1 })],
    drafts: { 0: { loadKg: 40 } },
  });

  assert.deepEqual(listLoads(rows), [40, 60, 60]);
});

test('does not carry an invalid load', () => {
  assert.deepEqual(listLoads(buildRows({ drafts: { 0: { loadKg: 900 } } })), [900, 60, 60]);
});

test('does not carry missed reps', () => {
  const rows = buildRows({ slotLogs: [buildSetLog({ reps: 6 })] });

  assert.deepEqual(
    rows.map((row) => row.reps),
    [6, 8, 8],
  );
});

test('shows a logged set beyond the set count of its slot', () => {
  const slotLogs = [0, 1, 2, 3].map((setIndex) => buildSetLog({ setIndex }));

  assert.equal(buildRows({ slotLogs }).length, 4);
});

for (const [description, edit, field, message] of [
  ['an empty load', { loadKg: null }, 'loadKg', 'Enter the load as a number.'],
  ['a load that is not a number', { loadKg: NaN }, 'loadKg', 'Enter the load as a number.'],
  ['a load above the range', { loadKg: 601 }, 'loadKg', 'The load can be 0 kg to 600 kg.'],
  ['empty reps', { reps: null }, 'reps', 'Enter a whole number from 0 to 9,999.'],
  ['fractional reps', { reps: 7.5 }, 'reps', 'Enter a whole number from 0 to 9,999.'],
]) {
  test(`rejects ${description}`, () => {
    assert.deepEqual(buildRows({ drafts: { 0: edit } })[0].error, { field, message });
  });
}

test('states the load range in pounds for an athlete who chose them', () => {
  const [row] = buildRows({ drafts: { 0: { loadKg: 601 } }, profile: { weightUnit: 'lb' } });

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

test('accepts a set of 0 reps', () => {
  assert.equal(buildRows({ drafts: { 0: { reps: 0 } } })[0].error, null);
});

test('carries assistance to the later sets of a pull-up', () => {
  const slot = buildSlot({ exerciseId: 'pull-up', loadKg: null });

  const { loadKg, isAssisted } = buildRows({ slot, drafts: { 0: { loadKg: -20 } } })[2];

  assert.deepEqual([loadKg, isAssisted], [-20, true]);
});

test('shows a warm-up first, on top of the three working sets', () => {
  const rows = buildRows({ drafts: { 3: { setType: 'warmUp', loadKg: 20 } } });

  assert.deepEqual(listNames(rows), ['Warm-up 1', 'Set 1', 'Set 2', 'Set 3']);
});

test('does not carry the load of a warm-up', () => {
  const slotLogs = [buildSetLog({ setType: 'warmUp', loadKg: 20 })];

  assert.deepEqual(listLoads(buildRows({ slotLogs })), [20, 60, 60, 60]);
});

test('starts each drop set a quarter lighter than the set before it', () => {
  const rows = buildRows({
    drafts: { 0: { loadKg: 80 }, 3: { setType: 'drop' }, 4: { setType: 'drop' } },
  });

  assert.deepEqual(listLoads(rows), [80, 80, 80, 60, 45]);
});

test('compares the first working set with last time’s, and not with its warm-up', () => {
  const previousSets = [
    buildSetLog({ setType: 'warmUp', loadKg: 20 }),
    buildSetLog({ loadKg: 57.5 }),
  ];

  assert.equal(buildRows({ previousSets })[0].previousSet.loadKg, 57.5);
});

test('passes over an unchecked warm-up once a working set is logged', () => {
  const rows = buildRows({ slotLogs: [buildSetLog()], drafts: { 3: { setType: 'warmUp' } } });

  assert.equal(findNextRow(rows).name, 'Set 2');
});

for (const [fromType, toType, expectedCount] of [
  ['working', 'warmUp', 3],
  ['working', 'failed', 3],
  ['working', 'drop', 2],
  ['drop', 'working', 4],
]) {
  test(`has ${expectedCount} working sets after a ${fromType} set of three becomes ${toType}`, () => {
    assert.equal(
      getSetCountAfterRetyping(buildSlot(), { setType: fromType }, toType),
      expectedCount,
    );
  });
}
