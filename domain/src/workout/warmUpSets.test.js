import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSlot } from '@kilomile/test/factories/workouts.js';
import { findExercise } from '../catalog/exercises/index.js';
import { convertToKg } from '../units/units.js';
import { formatShortSet } from './setText.js';
import { listWarmUpSets, needsWarmUp } from './warmUpSets.js';

function listWarmUpTexts({ slot = buildSlot(), load, weightUnit = 'kg' }) {
  const exercise = findExercise(slot.exerciseId);
  const workingSet = { loadKg: convertToKg(load, weightUnit), reps: slot.reps };
  const sets = listWarmUpSets(workingSet, { exercise, profile: { weightUnit } });
  return sets.map((set) => formatShortSet(set, { exercise, weightUnit }));
}

test('ramps a barbell lift up from the empty bar', () => {
  assert.deepEqual(listWarmUpTexts({ load: 100 }), ['20 × 10', '55 × 5', '80 × 3']);
});

test('uses loads that pound plates can make', () => {
  assert.deepEqual(listWarmUpTexts({ load: 145, weightUnit: 'lb' }), [
    '45 × 10',
    '80 × 5',
    '115 × 3',
  ]);
});

test('lists the empty bar once for a light lift', () => {
  assert.deepEqual(listWarmUpTexts({ load: 25 }), ['20 × 10']);
});

test('suggests nothing when the working load is the empty bar', () => {
  assert.deepEqual(listWarmUpTexts({ load: 20 }), []);
});

test('ramps a dumbbell lift in two sets', () => {
  const slot = buildSlot({ exerciseId: 'dumbbell-bench-press' });

  assert.deepEqual(listWarmUpTexts({ slot, load: 24 }), ['12 × 8', '18 × 4']);
});

test('suggests nothing heavier than a working load below the bar', () => {
  assert.deepEqual(listWarmUpTexts({ load: 15 }), []);
});

test('warms up for a weighted pull-up with half the reps and no load', () => {
  assert.deepEqual(listWarmUpTexts({ slot: buildSlot({ exerciseId: 'pull-up' }), load: 10 }), [
    '4 reps',
  ]);
});

for (const [role, exerciseId, expected] of [
  ['main', 'bench-press', true],
  ['accessory', 'bench-press', false],
  ['main', 'pull-up', false],
  ['main', 'cable-crunch', false],
]) {
  test(`needsWarmUp is ${expected} for ${exerciseId} in the ${role} role`, () => {
    assert.equal(needsWarmUp({ role }, findExercise(exerciseId)), expected);
  });
}
