import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSlot } from '@kilomile/test/factories/workouts.js';
import { findExercise } from '../catalog/exercises/index.js';
import { convertToKg } from '../units/units.js';
import { formatShortSet } from './setText.js';
import { listWarmUpSets } from './warmUpSets.js';

function listWarmUpTexts({ slot = buildSlot(), load, weightUnit = 'kg' }) {
  const sets = listWarmUpSets({
    slot,
    workingLoadKg: convertToKg(load, weightUnit),
    profile: { weightUnit },
  });
  return sets.map((set) =>
    formatShortSet(set, { exercise: findExercise(slot.exerciseId), weightUnit }),
  );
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

test('suggests nothing for an accessory', () => {
  assert.deepEqual(listWarmUpTexts({ slot: buildSlot({ role: 'accessory' }), load: 100 }), []);
});

test('suggests nothing for a bodyweight main lift', () => {
  assert.deepEqual(listWarmUpTexts({ slot: buildSlot({ exerciseId: 'pull-up' }), load: 10 }), []);
});

test('suggests nothing for an isolation exercise that replaces a main lift', () => {
  const slot = buildSlot({ exerciseId: 'cable-crunch' });

  assert.deepEqual(listWarmUpTexts({ slot, load: 30 }), []);
});
