import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertToKg } from '../units/units.js';
import { describePlates, omitStandardEquipment } from './plates.js';

for (const [load, weightUnit, expectedText] of [
  [62.5, 'kg', 'Each side: 20 + 1.25 kg'],
  [150, 'kg', 'Each side: 3 × 20 + 5 kg'],
  [61, 'kg', 'Each side: 20 kg, which makes 60 kg'],
  [20, 'kg', 'Just the bar'],
  [15, 'kg', 'Lighter than your 20 kg bar'],
  [47.5, 'lb', 'No plate that small. The bar is 45 lb'],
  [45, 'lb', 'Just the bar'],
  [130, 'lb', 'Each side: 25 + 10 + 5 + 2.5 lb'],
  [135, 'lb', 'Each side: 45 lb'],
  [280, 'lb', 'Each side: 2 × 45 + 25 + 2.5 lb'],
]) {
  test(`describes the plates for ${load} ${weightUnit}`, () => {
    assert.equal(describePlates(convertToKg(load, weightUnit), { weightUnit }), expectedText);
  });
}

test('uses the athlete’s own bar and plates', () => {
  const profile = { weightUnit: 'kg', barWeightKg: 15, plateWeightsKg: [0.5, 25] };

  assert.equal(describePlates(66, profile), 'Each side: 25 + 0.5 kg');
});

test('leaves out a heavy plate when lighter ones make the load exactly', () => {
  const profile = { weightUnit: 'kg', plateWeightsKg: [20, 15] };

  assert.equal(describePlates(80, profile), 'Each side: 2 × 15 kg');
});

test('stores a standard bar as null beside plates of the athlete’s own', () => {
  const changes = omitStandardEquipment({ barWeightKg: 20, plateWeightsKg: [25] }, 'kg');

  assert.deepEqual(changes, { barWeightKg: null, plateWeightsKg: [25] });
});
