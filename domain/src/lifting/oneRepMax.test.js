import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateOneRepMaxKg } from './oneRepMax.js';

for (const [title, set, expected] of [
  ['estimates 120 kg from 6 reps at 100 kg', { loadKg: 100, reps: 6 }, 120],
  ['takes a single as the maximum itself', { loadKg: 100, reps: 1 }, 100],
  ['counts at most 12 reps', { loadKg: 50, reps: 30 }, 70],
  ['makes no estimate without a load', { loadKg: null, reps: 10 }, null],
]) {
  test(title, () => {
    assert.equal(estimateOneRepMaxKg(set), expected);
  });
}
