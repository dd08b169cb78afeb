import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildTraining } from '@kilomile/test/factories/energy.js';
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
  const { source, derivation, ...targets } = calculateProfileTargets();

  assert.deepEqual(targets, { kcal: 2759, proteinG: 144, carbsG: 402, fatG: 64 });
});

function buildLossGoal(weeklyChangeKg) {
  return { goal: 'lose', weightGoal: { weightKg: 70, startWeightKg: 80, weeklyChangeKg } };
}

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
  [
    'gives no target below 1,000 kcal',
    { ...SMALL_WOMAN, birthYear: 1940, heightCm: 140, weightKg: 38 },
    1000,
    'lowestTarget',
  ],
  ['takes 550 kcal off to lose 0.5 kg a week', buildLossGoal(0.5), 2209, null],
  ['limits a loss to 0.75% of body weight a week', buildLossGoal(2), 2099, null],
  ['limits a deficit to 25%', { ...buildLossGoal(2), activity: 'light' }, 1836, null],
  [
    'ignores a goal weight after a switch to Maintain',
    { ...buildLossGoal(0.5), goal: 'maintain' },
    2759,
    null,
  ],
  ['uses the athlete’s own calories', { customTargets: { kcal: 2500 } }, 2500, null],
  [
    'raises own calories to resting energy',
    { customTargets: { kcal: 1300 } },
    1780,
    'restingEnergy',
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

const MEASURED = { measuredExpenditure: { kcal: 3000, date: TODAY, trainingKcalPerKg: 5 } };

// At 80 kg, 7 km a week is 80 kcal a day.
const TRAINING_CASES = [
  ['keeps the formula for the training of the intake', {}, 21, [2759, 'formula']],
  ['adds the energy of 42 km more a week', {}, 63, [3239, 'training']],
  ['takes off the energy of 7 km less a week', {}, 14, [2679, 'training']],
  ['adds all training for a sedentary athlete', { activity: 'sedentary' }, 21, [2376, 'training']],
  [
    'stops a deficit at resting energy plus training',
    { activity: 'sedentary', goal: 'lose' },
    63,
    [2500, 'training'],
  ],
  ['adds no training that a measurement includes', MEASURED, 35, [3000, 'measured']],
  ['adds the training since a measurement', MEASURED, 42, [3080, 'measured']],
  ['adds no training to own calories', { customTargets: { kcal: 2600 } }, 42, [2600, 'custom']],
];

for (const [title, overrides, runKm, expected] of TRAINING_CASES) {
  test(title, () => {
    const { kcal, source } = calculateTargets(buildProfile(overrides), TODAY, buildTraining(runKm));

    assert.deepEqual([kcal, source], expected);
  });
}

const CUSTOM_MACRO_CASES = [
  ['fills own calories with carbs', { proteinG: 180, fatG: 80 }, [180, 240, 80]],
  ['raises own macros to their floors', { proteinG: 10, fatG: 10 }, [96, 396, 48]],
  ['lowers own macros to keep the carb floor', { proteinG: 400, fatG: 200 }, [332, 160, 48]],
];

for (const [title, macros, expectedGrams] of CUSTOM_MACRO_CASES) {
  test(title, () => {
    const targets = calculateProfileTargets({ customTargets: { kcal: 2400, ...macros } });

    assert.deepEqual([targets.proteinG, targets.carbsG, targets.fatG], expectedGrams);
  });
}
