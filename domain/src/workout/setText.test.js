import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findExercise } from '../catalog/exercises/index.js';
import { formatSetList } from './setText.js';

const buildSets = (loadKg, repCounts) => repCounts.map((reps) => ({ loadKg, reps }));

for (const [exerciseId, sets, expectedText] of [
  ['bench-press', buildSets(61.25, [8, 8, 7]), '61.25 kg × 8, 8, 7'],
  ['bench-press', [...buildSets(60, [8, 8]), ...buildSets(55, [7])], '60 kg × 8, 8 · 55 kg × 7'],
  ['pull-up', buildSets(null, [8, 6]), '8, 6 reps'],
  ['pull-up', buildSets(null, [1]), '1 rep'],
  ['plank', buildSets(null, [30, 25]), '30, 25 s'],
  ['plank', buildSets(10, [30]), '+10 kg × 30 s'],
  ['pull-up', buildSets(-20, [8, 6]), '−20 kg × 8, 6'],
  ['rowing-machine', buildSets(null, [500]), '500 m'],
  ['sled-push', buildSets(100, [25, 20]), '100 kg × 25, 20 m'],
]) {
  test(`formats sets as "${expectedText}"`, () => {
    assert.equal(
      formatSetList(sets, { exercise: findExercise(exerciseId), weightUnit: 'kg' }),
      expectedText,
    );
  });
}
