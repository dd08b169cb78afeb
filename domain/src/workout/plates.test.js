import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertToKg } from '../units/units.js';
import { describePlates } from './plates.js';

for (const [load, weightUnit, expectedText] of [
  [62.5, 'kg', 'Each side: 20 + 1.25 kg'],
  [150, 'kg', 'Each side: 3 × 20 + 5 kg'],
  [61, 'kg', 'Each side: about 20 kg'],
  [20, 'kg', 'Just the bar'],
  [15, 'kg', null],
  [45, 'lb', 'Just the bar'],
  [130, 'lb', 'Each side: 25 + 10 + 5 + 2.5 lb'],
  [135, 'lb', 'Each side: 45 lb'],
  [280, 'lb', 'Each side: 2 × 45 + 25 + 2.5 lb'],
]) {
  test(`describes the plates for ${load} ${weightUnit}`, () => {
    assert.equal(describePlates(convertToKg(load, weightUnit), weightUnit), expectedText);
  });
}
