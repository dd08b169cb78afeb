import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '../../../test/factories/athletes.js';
import { summarizeNutritionWeek } from './daySummary.js';

function buildUpcomingDay(kcal) {
  return {
    date: '2027-01-11',
    meals: [{ slot: 'lunch', checked: false, items: kcal > 0 ? [{ kcal }] : [] }],
    targets: { kcal: 2500, carbShiftG: 0 },
    planned: { kcal, proteinG: 0 },
    eaten: { kcal: 0, proteinG: 0 },
  };
}

test('averages planned kcal over the days that have food', () => {
  const days = [2400, 2600, 0].map(buildUpcomingDay);

  assert.equal(summarizeNutritionWeek(days, TODAY).plannedKcal, 2500);
});

test('has no average of eaten kcal before a day is logged', () => {
  assert.equal(summarizeNutritionWeek([buildUpcomingDay(2400)], TODAY).eatenKcal, null);
});
