import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TODAY } from '@kilomile/test/factories/athletes.js';
import { buildCustomRecipe, buildMealItems } from '@kilomile/test/factories/meals.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

async function createAthlete(options) {
  return (await createTestApi()).createAthlete(options);
}

test('stores the extras of two requests as one eaten record', async () => {
  const athlete = await createAthlete();
  const [apple, kiwi] = buildMealItems({ apple: 180, kiwi: 70 }, 'manual');
  const log = { date: TODAY, slot: 'extras', checkedAt: NOW };

  await athlete.applyOperation('logMealItems', { ...log, items: [apple] });
  await athlete.applyOperation('logMealItems', { ...log, items: [kiwi] });

  const { items, checked } = athlete.records.meal['2027-01-04/extras'];
  assert.deepEqual({ items, checked }, { items: [apple, kiwi], checked: true });
});

test('does not replan a skipped meal', async () => {
  const athlete = await createAthlete({ hasPlan: true });
  const meal = athlete.records.meal['2027-01-04/lunch'];
  await athlete.applyOperation('skipMeal', { meal, isSkipped: true });

  await athlete.applyOperation('updateProfile', { date: TODAY, changes: { goal: 'lose' } });

  assert.deepEqual(athlete.records.meal[meal.id], { ...meal, isSkipped: true });
});

test('stores a custom recipe', async () => {
  const athlete = await createAthlete();

  await athlete.applyOperation('saveCustomRecipe', buildCustomRecipe());

  assert.deepEqual(Object.values(athlete.records.customRecipe), [buildCustomRecipe()]);
});
