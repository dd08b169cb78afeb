import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildWeighIns } from '@kilomile/test/factories/energy.js';
import { measureExpenditureErrors } from '@kilomile/test/simulation/energyBalance.js';
import { estimateExpenditure } from './expenditure.js';

/** Eating 2,500 kcal and losing 0.35 kg a week implies 2,500 + 385 = 2,885 kcal. */
function estimateKcal({ dayCount = 42, editDay = () => ({}) } = {}) {
  const days = buildWeighIns(dayCount, -0.35).map(({ date, weightKg }, index) => ({
    date,
    weightKg,
    intakeKcal: 2500,
    ...editDay(index, weightKg),
  }));
  return estimateExpenditure({ formulaKcal: 2500, days }).kcal;
}

function assertNear(actualKcal, expectedKcal, toleranceKcal) {
  assert.ok(
    Math.abs(actualKcal - expectedKcal) <= toleranceKcal,
    `expected ${expectedKcal} ± ${toleranceKcal} kcal, received ${actualKcal}`,
  );
}

const FORMULA_CASES = [
  ['no days', { dayCount: 0 }],
  ['no logged food', { editDay: () => ({ intakeKcal: null }) }],
  ['four weigh-ins', { editDay: (index) => index % 11 > 0 && { weightKg: null } }],
];

for (const [condition, options] of FORMULA_CASES) {
  test(`returns the formula with ${condition}`, () => {
    assert.equal(estimateKcal(options), 2500);
  });
}

test('stays near the formula after one week', () => {
  assertNear(estimateKcal({ dayCount: 7 }), 2500, 50);
});

test('reaches what intake and weight imply after six weeks', () => {
  assertNear(estimateKcal(), 2885, 40);
});

test('learns from weekly weigh-ins within twelve weeks', () => {
  const editDay = (index) => index % 7 > 0 && { weightKg: null };

  assertNear(estimateKcal({ dayCount: 85, editDay }), 2885, 40);
});

const IGNORED_CASES = [
  ['an odd first weigh-in', (index, weightKg) => index === 0 && { weightKg: weightKg - 2 }],
  ['an odd last weigh-in', (index, weightKg) => index === 41 && { weightKg: weightKg + 2 }],
  ['a weigh-in typed in pounds', (index) => index === 30 && { weightKg: 177 }],
  ['days with only breakfast', (index) => index % 4 === 1 && { intakeKcal: 600 }],
  ['a day with a mistyped amount', (index) => index === 20 && { intakeKcal: 25_000 }],
];

for (const [description, editDay] of IGNORED_CASES) {
  test(`is not moved by ${description}`, () => {
    assertNear(estimateKcal({ editDay }), estimateKcal(), 10);
  });
}

test('does not take the 2 kg of an unlogged holiday for a lower expenditure', () => {
  const editDay = (index, weightKg) =>
    index >= 42 && (index < 56 ? { intakeKcal: null, weightKg: null } : { weightKg: weightKg + 2 });

  assertNear(estimateKcal({ dayCount: 63, editDay }), 2885, 150);
});

test('leaves out earlier training that the formula no longer includes', () => {
  assertNear(estimateKcal({ editDay: () => ({ trainingChangeKcal: 385 }) }), 2500, 5);
});

test('has at most 0.4 times the formula’s median error after six simulated weeks', () => {
  const errors = measureExpenditureErrors({ seed: 7, athleteCount: 300 });

  assert.ok(errors.estimateErrorKcal <= 0.4 * errors.formulaErrorKcal, JSON.stringify(errors));
});
