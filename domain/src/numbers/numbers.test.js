import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clampNumber, roundToDecimals, roundToStep } from './numbers.js';

for (const [value, expected] of [
  [5, 15],
  [90, 90],
  [900, 600],
]) {
  test(`clamps ${value} to ${expected} in the range 15–600`, () => {
    assert.equal(clampNumber(value, 15, 600), expected);
  });
}

test('rounds to a number of decimals', () => {
  assert.equal(roundToDecimals(84.8218, 2), 84.82);
});

test('rounds to the nearest step', () => {
  assert.equal(roundToStep(61.5, 2.5), 62.5);
});

test('leaves no floating-point error after rounding to a step', () => {
  assert.equal(roundToStep(0.31, 0.1), 0.3);
});
