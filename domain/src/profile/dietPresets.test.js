import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyDietPreset, findDietPreset } from './dietPresets.js';

test('finds the strictest preset that the exclusions satisfy', () => {
  assert.equal(findDietPreset(['meat', 'pork', 'fish', 'shellfish', 'dairy']), 'vegetarian');
});

test('replaces the exclusions of the previous preset', () => {
  assert.deepEqual(applyDietPreset(['meat', 'pork', 'fish', 'shellfish'], 'pescatarian'), [
    'meat',
    'pork',
  ]);
});

test('keeps an allergy when the preset changes', () => {
  assert.deepEqual(applyDietPreset(['meat', 'pork', 'peanut'], 'omnivore'), ['peanut']);
});
