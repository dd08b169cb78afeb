import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDietPreset, listDietExclusions, updateExtraExclusions } from './dietPresets.js';

test('finds the strictest preset that the exclusions satisfy', () => {
  assert.equal(findDietPreset(['meat', 'pork', 'fish', 'shellfish', 'dairy']), 'vegetarian');
});

test('adds the extra exclusions to those of the preset', () => {
  assert.deepEqual(listDietExclusions('pescatarian', ['pork', 'peanut']), [
    'meat',
    'pork',
    'peanut',
  ]);
});

test('keeps an extra exclusion that the preset now implies', () => {
  const extras = updateExtraExclusions(['pork'], ['meat', 'pork', 'peanut']);

  assert.deepEqual(extras, ['pork', 'peanut']);
});

test('drops an extra exclusion that was unchecked', () => {
  assert.deepEqual(updateExtraExclusions(['peanut'], ['meat', 'pork']), []);
});
