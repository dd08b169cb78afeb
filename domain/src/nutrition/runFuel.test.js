import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateRunFuel } from './runFuel.js';

test('needs no fuel for a run of 75 minutes', () => {
  assert.equal(calculateRunFuel({ durationMin: 75 }), null);
});

const FUEL_CASES = [
  [90, { carbsG: 50, gelCount: 2, intervalMin: 30, waterMl: 750 }],
  [180, { carbsG: 175, gelCount: 7, intervalMin: 25, waterMl: 1500 }],
];

for (const [durationMin, expectedFuel] of FUEL_CASES) {
  test(`takes ${expectedFuel.gelCount} gels on a run of ${durationMin} minutes`, () => {
    const { text, ...fuel } = calculateRunFuel({ durationMin });

    assert.deepEqual(fuel, expectedFuel);
  });
}

test('gives the water in milliliters and fluid ounces', () => {
  assert.match(calculateRunFuel({ durationMin: 90 }).text, /750 ml \(25 fl oz\) of water/);
});
