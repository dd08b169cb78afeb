import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { areTargetsEqual, calculateTargets, createTargetsRecord } from './targets.js';

const SMALL_WOMAN = {
  sex: 'female',
  birthYear: 1967,
  heightCm: 155,
  weightKg: 55,
  activity: 'sedentary',
};

function calculateProfileTargets(overrides) {
  return calculateTargets(buildProfile(overrides), TODAY);
}

test('gives a moderately active man of 80 kg 2,759 kcal and his macros', () => {
  const { derivation, ...targets } = calculateProfileTargets();

  assert.deepEqual(targets, { kcal: 2759, proteinG: 144, carbsG: 402, fatG: 64 });
});

const KCAL_CASES = [
  ['takes 15% off to lose', { goal: 'lose' }, 2345, null],
  ['adds 10% to gain', { goal: 'gain' }, 3035, null],
  ['uses the offset for women', { sex: 'female' }, 2502, null],
  ['stops a deficit at 1,200 kcal', { ...SMALL_WOMAN, goal: 'lose' }, 1200, 'minimumKcal'],
  [
    'keeps a maintenance that is below 1,200 kcal',
    { ...SMALL_WOMAN, weightKg: 46, goal: 'lose' },
    1161,
    'minimumKcal',
  ],
  ['applies no deficit under age 18', { birthYear: 2010, goal: 'lose' }, 2860, 'age'],
  ['applies no deficit under BMI 18.5', { weightKg: 58, goal: 'lose' }, 2418, 'bodyMassIndex'],
  [
    'applies no deficit in race week',
    { goal: 'lose', raceGoal: { distance: 'tenK', date: '2027-01-10' } },
    2759,
    'race',
  ],
];

for (const [title, overrides, expectedKcal, expectedLimit] of KCAL_CASES) {
  test(title, () => {
    const { kcal, derivation } = calculateProfileTargets(overrides);

    assert.deepEqual([kcal, derivation.limit], [expectedKcal, expectedLimit]);
  });
}

test('lowers fat to keep 2 g of carbs per kg', () => {
  const { carbsG, fatG } = calculateProfileTargets({
    weightKg: 90,
    goal: 'lose',
    activity: 'sedentary',
  });

  assert.deepEqual([carbsG, fatG], [180, 61]);
});

test('computes macros on a lower weight when the floors do not fit', () => {
  assert.equal(
    calculateProfileTargets({ weightKg: 150, goal: 'lose', activity: 'sedentary' }).proteinG,
    221,
  );
});

test('counts a switch to level days as new targets', () => {
  const shifting = createTargetsRecord(buildProfile(), TODAY);
  const level = createTargetsRecord(buildProfile({ hasLevelDays: true }), TODAY);

  assert.equal(areTargetsEqual(shifting, level), false);
});
