import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMeal, buildMealItems } from '@kilomile/test/factories/meals.js';
import { createQuickItem, sumNutrients } from './mealItems.js';
import { listDayMeals } from './meals.js';
import { fitRemainingMeals, suggestMealKcal } from './remainingMeals.js';

const TARGETS = { kcal: 2000, proteinG: 110, carbsG: 260, fatG: 55 };
const DINNER = buildMeal({ slot: 'dinner' });

function fitAfterEating(kcal, dinner = DINNER) {
  const items = [createQuickItem({ kcal, proteinG: 65, fatG: 40 })];
  const extras = buildMeal({ slot: 'extras', items, checked: true });
  return fitRemainingMeals({ meals: [dinner, extras], targets: TARGETS });
}

for (const [eatenKcal, expectedKcal] of [
  [1400, 600],
  [1105, 895],
]) {
  test(`resizes an 824 kcal dinner to the ${expectedKcal} kcal that are left`, () => {
    const [{ items }] = fitAfterEating(eatenKcal);

    assert.ok(Math.abs(sumNutrients(items).kcal - expectedKcal) <= 20);
  });
}

test('changes nothing on a day within 3% of its target', () => {
  assert.deepEqual(fitAfterEating(1220), []);
});

test('keeps every food of a meal when nothing is left', () => {
  const [{ items }] = fitAfterEating(3000);

  assert.deepEqual(
    items.map((item) => item.grams > 0),
    [true, true, true, true],
  );
});

test('keeps 60% of dinner’s 600 kcal share when nothing is left', () => {
  const [{ items }] = fitAfterEating(3000);

  assert.ok(Math.abs(sumNutrients(items).kcal - 360) <= 10);
});

test('does not shrink the smallest portions again', () => {
  const [{ items }] = fitAfterEating(3000);

  assert.deepEqual(fitAfterEating(3000, { ...DINNER, items }), []);
});

test('leaves a skipped meal as it is', () => {
  assert.deepEqual(fitAfterEating(1400, { ...DINNER, isSkipped: true }), []);
});

test('shrinks all the foods of a batch portion by the same factor', () => {
  const [{ items }] = fitAfterEating(1400, { ...DINNER, batch: {} });

  // 600 of its 824 kcal are left.
  assert.deepEqual(
    items.map(({ grams }, index) => Math.abs(grams / DINNER.items[index].grams - 0.73) < 0.05),
    [true, true, true, true],
  );
});

test('enlarges only the sides of a meal from a batch', () => {
  const plannedItems = buildMealItems({
    'chicken-breast-cooked': 100,
    'white-rice-cooked': 200,
    'whole-wheat-bread': 32,
  });

  const [{ items }] = fitAfterEating(1200, { ...DINNER, batch: {}, items: plannedItems });

  assert.deepEqual(items.slice(0, 2), plannedItems.slice(0, 2));
});

test('changes nothing when no food of the plan can be resized', () => {
  const items = [createQuickItem({ kcal: 900 })];

  assert.deepEqual(fitAfterEating(1400, { ...DINNER, items }), []);
});

// The snack and the dinner have shares of 300 and 600 kcal, and breakfast was never logged.
for (const [lunchKcal, slot, expectedKcal] of [
  [600, 'dinner', 600],
  [1280, 'snack', 240],
  [1500, 'dinner', 500],
  [2500, 'dinner', 360],
]) {
  test(`suggests ${expectedKcal} kcal for ${slot} after a lunch of ${lunchKcal}`, () => {
    const lunch = buildMeal({ items: [createQuickItem({ kcal: lunchKcal })], checked: true });
    const meals = listDayMeals({ [lunch.id]: lunch }, lunch.date);
    const day = { meals, targets: TARGETS, planned: { kcal: lunchKcal } };

    assert.equal(suggestMealKcal(day, slot), expectedKcal);
  });
}
