import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertToKg, formatWeight } from '../units/units.js';
import { roundLoadDownKg, roundLoadKg } from './loads.js';

test('rounds a barbell load of 130.5 lb to the 130 lb that plates can make', () => {
  const loadKg = roundLoadKg(convertToKg(130.5, 'lb'), {
    loadType: 'barbell',
    profile: { weightUnit: 'lb' },
  });

  assert.equal(formatWeight(loadKg, 'lb'), '130 lb');
});

for (const [title, loadKg, loadType, profile, expectedKg] of [
  ['the heaviest dumbbell', 26, 'dumbbell', { maxDumbbellKg: 20 }, 20],
  ['the athlete’s bar and plates', 44, 'barbell', { barWeightKg: 15, plateWeightsKg: [5, 10] }, 35],
  ['a bar lighter than the standard one', 16, 'barbell', {}, 15],
  ['more assistance', -11, 'bodyweight', {}, -12.5],
]) {
  test(`rounds ${loadKg} kg down to ${title}`, () => {
    assert.equal(roundLoadDownKg(loadKg, { loadType, profile }), expectedKg);
  });
}
