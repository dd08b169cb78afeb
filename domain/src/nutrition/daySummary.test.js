import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { buildMeal, buildTargets } from '@kilomile/test/factories/meals.js';
import { listLoggedDays, summarizeNutritionDay, summarizeNutritionWeek } from './daySummary.js';
import { MEAL_SLOTS } from './meals.js';

const YESTERDAY = '2027-01-03';

function buildUpcomingDay(kcal) {
  return {
    date: '2027-01-11',
    meals: [{ slot: 'lunch', checked: false, items: kcal > 0 ? [{ kcal }] : [] }],
    targets: { kcal: 2500, carbShiftG: 0 },
    planned: { kcal, proteinG: 0 },
    eaten: { kcal: 0, proteinG: 0 },
  };
}

function summarizeToday(meals) {
  return summarizeNutritionDay({
    date: TODAY,
    today: TODAY,
    targetsList: [buildTargets()],
    sessions: [],
    meals,
  });
}

function buildDay(date, checkedBySlot) {
  const meals = Object.entries(checkedBySlot).map(([slot, checked]) =>
    buildMeal({ date, slot, checked }),
  );
  return { date, meals };
}

test('averages planned kcal over the days that have food', () => {
  const days = [2400, 2600, 0].map(buildUpcomingDay);

  assert.equal(summarizeNutritionWeek(days, TODAY).plannedKcal, 2500);
});

test('compares a part week with the targets of its own days', () => {
  const longRunDay = { ...buildUpcomingDay(2900), targets: { kcal: 2900, carbShiftG: 100 } };
  const days = [...[0, 0, 0, 0, 0, 2500].map(buildUpcomingDay), longRunDay];

  assert.equal(summarizeNutritionWeek(days, TODAY).targetKcal, 2700);
});

test('counts extras as eaten while no meal is checked', () => {
  const meals = [buildMeal(), buildMeal({ slot: 'extras', checked: true })];

  assert.equal(summarizeToday(meals).eaten.kcal, 824);
});

test('names no miss of the menu once extras take the day over its target', () => {
  const { kcal, proteinG, carbsG, fatG } = buildTargets();
  const dayTargets = { kcal, proteinG, carbsG, fatG };
  const menu = MEAL_SLOTS.map((slot) => buildMeal({ slot, dayTargets }));
  const meals = [...menu, buildMeal({ slot: 'extras', checked: true, isEdited: true })];

  assert.deepEqual(summarizeToday(meals).misses, []);
});

test('has no average of eaten kcal before a day is logged', () => {
  assert.equal(summarizeNutritionWeek([buildUpcomingDay(2400)], TODAY).eatenKcal, null);
});

const THREE_OF_FOUR_CHECKED = { breakfast: true, lunch: true, snack: true, dinner: false };
const LOGGED_DAY_CASES = [
  ['leaves out a past day with only breakfast', YESTERDAY, { breakfast: true }, 0],
  [
    'leaves out a past day with two of three meals checked',
    YESTERDAY,
    { breakfast: true, lunch: false, dinner: true },
    0,
  ],
  ['counts a past day with three of four meals checked', YESTERDAY, THREE_OF_FOUR_CHECKED, 1],
  ['counts a complete past day of two meals', YESTERDAY, { lunch: true, dinner: true }, 1],
  ['leaves out today with three of four meals checked', TODAY, THREE_OF_FOUR_CHECKED, 0],
  ['counts today once it is complete', TODAY, { lunch: true, dinner: true }, 1],
];

for (const [title, date, checkedBySlot, expectedCount] of LOGGED_DAY_CASES) {
  test(title, () => {
    assert.equal(listLoggedDays([buildDay(date, checkedBySlot)], TODAY).length, expectedCount);
  });
}
