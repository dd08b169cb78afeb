import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { createTargetsRecord } from '../nutrition/targets.js';
import {
  createCustomTargetsFormSchema,
  createWeightGoalFormSchema,
  previewWeightGoal,
} from './energyForms.js';

function buildContext(overrides) {
  const profile = buildProfile({ weightUnit: 'kg', ...overrides });
  return { profile, targets: createTargetsRecord(profile, TODAY), today: TODAY, trendKg: 80 };
}

const CUSTOM_TARGETS_CASES = [
  ['calories below resting energy', { kcal: 1700 }, /from 1,780 to 6,000/],
  ['too little protein', { proteinG: 60 }, /Protein needs at least 96 g/],
  ['too little fat', { fatG: 30 }, /Fat needs at least 48 g/],
  ['macros that leave too few carbs', { proteinG: 200, fatG: 130 }, /You need 160 g/],
];

for (const [description, fields, expectedMessage] of CUSTOM_TARGETS_CASES) {
  test(`refuses own targets with ${description}`, () => {
    const values = { kcal: 2400, proteinG: null, fatG: null, ...fields };

    assert.throws(
      () => createCustomTargetsFormSchema(buildContext()).validateSync(values),
      expectedMessage,
    );
  });
}

const WEIGHT_GOAL_CASES = [
  ['the current weight', 80.2, {}, /what you weigh now/],
  ['a BMI under 18.5', 55, {}, /lowest healthy weight for your height is 60 kg/],
  ['a loss under age 18', 75, { birthYear: 2010 }, /under 18/],
];

for (const [description, weightKg, overrides, expectedMessage] of WEIGHT_GOAL_CASES) {
  test(`refuses a goal of ${description}`, () => {
    const schema = createWeightGoalFormSchema(buildContext(overrides));

    assert.throws(() => schema.validateSync({ weightKg, paceIndex: 1 }), expectedMessage);
  });
}

test('sets the goal to gain for a higher goal weight', () => {
  assert.equal(
    previewWeightGoal({ weightKg: 84, paceIndex: 1 }, buildContext()).changes.goal,
    'gain',
  );
});

test('keeps the starting weight when only the pace changes', () => {
  const weightGoal = { weightKg: 76, startWeightKg: 85, weeklyChangeKg: 0.4 };

  const { changes } = previewWeightGoal(
    { weightKg: 76, paceIndex: 0 },
    buildContext({ goal: 'lose', weightGoal }),
  );

  assert.deepEqual(changes.weightGoal, { weightKg: 76, startWeightKg: 85, weeklyChangeKg: 0.2 });
});
