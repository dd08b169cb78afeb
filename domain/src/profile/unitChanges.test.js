import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateUnitChanges } from './unitChanges.js';

const CASES = [
  [
    'reads 80 typed as pounds as 80 kg',
    { weightUnit: 'lb', weightKg: 36.2873896 },
    { weightUnit: 'kg', weightKg: 80 },
  ],
  ['leaves an empty weight empty', { weightUnit: 'lb', weightKg: null }, { weightUnit: 'kg' }],
  [
    'reads 10 typed as miles as 10 km',
    { distanceUnit: 'mi', weeklyRunKm: 16.09344, longestRunKm: null },
    { distanceUnit: 'km', weeklyRunKm: 10 },
  ],
  [
    'reads 180 typed as feet as 180 cm',
    { heightUnit: 'ft', heightCm: 5486.4 },
    { heightUnit: 'cm', heightCm: 180 },
  ],
  ['keeps a typed height that is valid', { heightUnit: 'cm', heightCm: 180 }, { heightUnit: 'ft' }],
];

for (const [title, answers, expectedChanges] of CASES) {
  test(title, () => {
    const [[unitField, unit]] = Object.entries(expectedChanges);

    const changes = calculateUnitChanges({ answers, savedAnswers: {}, unitField, unit });

    assert.deepEqual(changes, expectedChanges);
  });
}

test('keeps a saved weight', () => {
  const answers = { weightUnit: 'kg', weightKg: 80 };

  const changes = calculateUnitChanges({
    answers,
    savedAnswers: answers,
    unitField: 'weightUnit',
    unit: 'lb',
  });

  assert.deepEqual(changes, { weightUnit: 'lb' });
});
