import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyDietChanges } from './dietPresets.js';

const OMNIVORE = { dietPreset: 'omnivore', ownExclusions: [], dietExclusions: [] };
const VEGETARIAN_LIST = ['meat', 'pork', 'fish', 'shellfish'];

function applyInOrder(...changesList) {
  return changesList.reduce(applyDietChanges, OMNIVORE);
}

test('keeps an own exclusion through a preset that implies it', () => {
  const diet = applyInOrder(
    { ownExclusions: ['shellfish'] },
    { dietPreset: 'vegetarian' },
    { dietPreset: 'pescatarian' },
  );

  assert.deepEqual(diet.dietExclusions, ['meat', 'pork', 'shellfish']);
});

test('drops the exclusions that only the previous preset implied', () => {
  const diet = applyInOrder({ dietPreset: 'vegan' }, { dietPreset: 'pescatarian' });

  assert.deepEqual(diet.dietExclusions, ['meat', 'pork']);
});

test('keeps an implied exclusion in the full list when it stops being an own one', () => {
  const diet = applyInOrder(
    { dietPreset: 'vegetarian', ownExclusions: ['shellfish'] },
    { ownExclusions: [] },
  );

  assert.deepEqual(diet.dietExclusions, VEGETARIAN_LIST);
});

test('splits a full list into the strictest preset, its allergens and the remainder', () => {
  const dietExclusions = ['honey', ...VEGETARIAN_LIST];

  assert.deepEqual(applyInOrder({ dietExclusions }), {
    dietPreset: 'vegetarian',
    ownExclusions: ['honey', 'fish', 'shellfish'],
    dietExclusions,
  });
});

test('keeps the origin of each earlier exclusion when the full list grows', () => {
  const diet = applyInOrder(
    { dietPreset: 'vegetarian', ownExclusions: ['pork'] },
    { dietExclusions: [...VEGETARIAN_LIST, 'soy'] },
  );

  assert.deepEqual(diet.ownExclusions, ['pork', 'soy']);
});

test('changes nothing when given its own result', () => {
  const diet = applyInOrder({ ownExclusions: ['pork', 'meat'] });

  assert.deepEqual(applyDietChanges(diet, diet), {
    dietPreset: 'omnivore',
    ownExclusions: ['pork', 'meat'],
    dietExclusions: ['pork', 'meat'],
  });
});

test('takes a changed full list exactly, beside an unchanged preset and own list', () => {
  const diet = applyInOrder({ dietPreset: 'vegan', ownExclusions: ['peanut'] });

  assert.deepEqual(applyDietChanges(diet, { ...diet, dietExclusions: ['soy'] }), {
    dietPreset: 'omnivore',
    ownExclusions: ['soy'],
    dietExclusions: ['soy'],
  });
});

test('ignores an unchanged full list beside a changed preset', () => {
  const diet = applyInOrder({ dietPreset: 'vegan' });

  assert.deepEqual(applyDietChanges(diet, { ...diet, dietPreset: 'omnivore' }), OMNIVORE);
});

test('keeps an exclusion added to the full list beside a changed preset', () => {
  assert.deepEqual(applyInOrder({ dietPreset: 'pescatarian', dietExclusions: ['peanut'] }), {
    dietPreset: 'pescatarian',
    ownExclusions: ['peanut'],
    dietExclusions: ['meat', 'pork', 'peanut'],
  });
});
