import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { createTargetsRecord } from '../nutrition/targets.js';
import { createTargetsOffer } from './targetsOffer.js';

function calculateOfferedChangeKcal(weightKg) {
  const weightGoal = { weightKg: 70, startWeightKg: weightKg, weeklyChangeKg: 0.322 };
  const profile = buildProfile({ goal: 'lose', weightKg, weightGoal });
  const targets = createTargetsRecord(profile, TODAY);
  return createTargetsOffer({ profile, targets, estimatedKcal: 4000, today: TODAY }).changeKcal;
}

test('rounds no offer to more than 150 kcal beside a goal weight’s deficit', () => {
  const weightsKg = Array.from({ length: 50 }, (_, index) => 80 + index / 10);

  assert.equal(Math.max(...weightsKg.map(calculateOfferedChangeKcal)), 150);
});
