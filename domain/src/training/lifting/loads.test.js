import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertToKg, formatWeight } from '../../units/units.js';
import { roundLoadKg } from './loads.js';

test('rounds a barbell load of 130.5 lb to the 130 lb that plates can make', () => {
  const loadKg = roundLoadKg(convertToKg(130.5, 'lb'), { loadType: 'barbell', weightUnit: 'lb' });

  assert.equal(formatWeight(loadKg, 'lb'), '130 lb');
});
