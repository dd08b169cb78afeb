import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertToKg, formatWeight } from '../units/units.js';
import { convertLoadKg, roundLoadDownKg, roundLoadKg } from './loads.js';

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

for (const [description, loadType, equipment, expectedText] of [
  ['plates', 'barbell', { plateWeightsKg: [20, 0.5] }, '130 lb'],
  ['a bar', 'barbell', { barWeightKg: 15 }, '130 lb'],
  ['a heaviest dumbbell', 'dumbbell', { maxDumbbellKg: 24 }, '50 lb'],
]) {
  test(`makes whole pounds for an athlete who entered ${description} in kilograms`, () => {
    const loadKg = roundLoadKg(60, { loadType, profile: { ...equipment, weightUnit: 'lb' } });

    assert.equal(formatWeight(loadKg, 'lb'), expectedText);
  });
}

test('keeps a typed load that lies between two steps of the stack', () => {
  assert.equal(convertLoadKg(22.7, { loadType: 'stack', profile: { weightUnit: 'kg' } }), 22.7);
});
