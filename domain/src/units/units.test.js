import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  convertToCm,
  convertToKg,
  formatDistance,
  formatHeight,
  formatWeight,
  getDefaultUnits,
} from './units.js';

test('shows 187 lb again after storing it in kilograms', () => {
  assert.equal(formatWeight(convertToKg(187, 'lb'), 'lb'), '187 lb');
});

test('formats 80 kg as 176.4 lb', () => {
  assert.equal(formatWeight(80, 'lb'), '176.4 lb');
});

test('formats a marathon as 26.2 mi', () => {
  assert.equal(formatDistance(42.195, 'mi'), '26.2 mi');
});

test('converts 5 ft 10 in to 177.8 cm', () => {
  assert.equal(convertToCm({ feet: 5, inches: 10 }), 177.8);
});

test('carries inches that round to 12 into the next foot', () => {
  assert.equal(formatHeight(182.5, 'ft'), '6 ft 0 in');
});

for (const [measurementSystem, expected] of [
  ['us', { weightUnit: 'lb', distanceUnit: 'mi', heightUnit: 'ft' }],
  ['uk', { weightUnit: 'kg', distanceUnit: 'mi', heightUnit: 'ft' }],
  ['metric', { weightUnit: 'kg', distanceUnit: 'km', heightUnit: 'cm' }],
  [null, { weightUnit: 'kg', distanceUnit: 'km', heightUnit: 'cm' }],
]) {
  test(`presets the units for the measurement system ${measurementSystem}`, () => {
    assert.deepEqual(getDefaultUnits(measurementSystem), expected);
  });
}
