import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DIET_PRESETS, listDayMeals, listItemExclusions, sumMealNutrients } from '@kilomile/domain';
import { NOW, TODAY } from '@kilomile/test/factories/athletes.js';
import { buildCustomFood, buildMeal } from '@kilomile/test/factories/meals.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const LUNCH = { date: TODAY, slot: 'lunch' };
const LUNCH_ID = '2027-01-04/lunch';

async function createAthlete(options) {
  return (await createTestApi()).createAthlete(options);
}

function updateProfile(athlete, changes) {
  return athlete.applyOperation('updateProfile', { date: TODAY, changes });
}

async function requestErrorCode(athlete, url, body) {
  return (await athlete.sendRequest('POST', url, body)).json().error.code;
}

test('plans four meals a day for this week and the next', async () => {
  const athlete = await createAthlete({ hasPlan: true });

  assert.equal(Object.keys(athlete.records.meal).length, 56);
});

test('rewrites no meal when a refresh changes nothing', async () => {
  const athlete = await createAthlete({ hasPlan: true });
  const lunch = athlete.records.meal[LUNCH_ID];

  await updateProfile(athlete, { displayName: 'Sam' });

  assert.equal(athlete.records.meal[LUNCH_ID], lunch);
});

test('removes newly excluded foods from every open meal', async () => {
  const athlete = await createAthlete({ hasPlan: true });

  await updateProfile(athlete, { dietExclusions: DIET_PRESETS.vegan });

  const items = Object.values(athlete.records.meal).flatMap((meal) => meal.items);
  assert.deepEqual(
    items.flatMap((item) => listItemExclusions(item, DIET_PRESETS.vegan)),
    [],
  );
});

test('portions every day alike after a switch to level days', async () => {
  const athlete = await createAthlete({ hasPlan: true });

  await updateProfile(athlete, { hasLevelDays: true });

  const dayKcals = Object.values(athlete.records.meal).map((meal) => meal.dayTargets.kcal);
  assert.deepEqual(new Set(dayKcals), new Set([2759]));
});

test('moves the long run’s fuel with the run', async () => {
  const athlete = await createAthlete({ hasPlan: true });
  const longRun = Object.values(athlete.records.session).find(
    ({ weekId, focus }) => weekId === TODAY && focus === 'long',
  );

  await athlete.applyOperation('moveSessions', {
    moves: [{ sessionId: longRun.id, date: '2027-01-10' }],
  });

  assert.ok(sumMealNutrients(listDayMeals(athlete.records.meal, '2027-01-10')).kcal > 2850);
});

test('moves the menu with a long run that is done early', async () => {
  const athlete = await createAthlete({ hasPlan: true });
  const session = Object.values(athlete.records.session).find(
    ({ weekId, focus }) => weekId === TODAY && focus === 'long',
  );
  const getMenuKcal = (date) => sumMealNutrients(listDayMeals(athlete.records.meal, date)).kcal;

  await athlete.applyOperation('logRun', {
    session,
    date: TODAY,
    actualKm: 12,
    actualSec: 4500,
    effort: 5,
    finishedAt: NOW,
  });

  assert.ok(getMenuKcal(TODAY) - getMenuKcal(session.date) > 300);
});

test('stores the chosen dish in every portion of a batch', async () => {
  const athlete = await createAthlete({ hasPlan: true });

  await athlete.callRoute('/menu/dish', {
    date: TODAY,
    slot: 'dinner',
    recipeId: 'saag-tofu',
    isBatch: true,
  });

  const { recipeId, batch } = athlete.records.meal['2027-01-06/dinner'];
  assert.deepEqual([recipeId, batch], ['saag-tofu', { id: '2027-01-04/dinner' }]);
});

test('restores a meal that was checked offline before a replan', async () => {
  const athlete = await createAthlete({ hasPlan: true });
  const shownMeal = athlete.records.meal[LUNCH_ID];
  await athlete.callRoute('/menu/dish', LUNCH);

  await athlete.applyOperation('checkMeal', { meal: shownMeal, checkedAt: NOW });

  assert.deepEqual(athlete.records.meal[LUNCH_ID], { ...shownMeal, checked: true, checkedAt: NOW });
});

const REPLACEMENT_CASES = [
  ['/menu/dish', LUNCH, ['lunch']],
  ['/menu/day', { date: TODAY }, ['lunch', 'snack', 'dinner']],
];

for (const [url, body, expectedSlots] of REPLACEMENT_CASES) {
  test(`${url} replaces ${expectedSlots.join(', ')} after breakfast is checked`, async () => {
    const athlete = await createAthlete({ hasPlan: true });
    const meals = listDayMeals(athlete.records.meal, TODAY);
    await athlete.applyOperation('checkMeal', { meal: meals[0], checkedAt: NOW });

    await athlete.callRoute(url, body);

    const replacedMeals = meals.filter(
      (meal) => athlete.records.meal[meal.id].recipeId !== meal.recipeId,
    );
    assert.deepEqual(
      replacedMeals.map((meal) => meal.slot),
      expectedSlots,
    );
  });

  test(`${url} needs premium`, async () => {
    assert.equal(await requestErrorCode(await createAthlete(), url, body), 'premium_required');
  });
}

for (const date of ['2027-01-03', '2027-01-25']) {
  test(`refuses a menu for ${date}`, async () => {
    const athlete = await createAthlete({ isPremium: true });

    assert.equal(await requestErrorCode(athlete, '/menu/day', { date }), 'menu_date_out_of_range');
  });
}

test('refuses another dish for a checked meal', async () => {
  const athlete = await createAthlete({ isPremium: true });
  await athlete.applyOperation('checkMeal', { meal: buildMeal(), checkedAt: NOW });

  assert.equal(await requestErrorCode(athlete, '/menu/dish', LUNCH), 'meal_checked');
});

test('stores a free athlete’s custom food', async () => {
  const athlete = await createAthlete();

  await athlete.applyOperation('saveCustomFood', buildCustomFood());

  assert.deepEqual(Object.values(athlete.records.customFood), [buildCustomFood()]);
});

test('deletes a custom food', async () => {
  const athlete = await createAthlete();
  await athlete.applyOperation('saveCustomFood', buildCustomFood());

  await athlete.applyOperation('deleteCustomFood', { id: 'custom-1' });

  assert.deepEqual(Object.values(athlete.records.customFood), []);
});

test('keeps only the shopping items that are still checked', async () => {
  const athlete = await createAthlete();
  const checkItem = (foodId, checked) =>
    athlete.applyOperation('checkShoppingItem', { startDate: TODAY, foodId, grams: 300, checked });

  await checkItem('egg', true);
  await checkItem('kale', true);
  await checkItem('egg', false);

  assert.deepEqual(Object.values(athlete.records.shoppingCheck), [
    { id: '2027-01-04/kale', startDate: TODAY, foodId: 'kale', grams: 300 },
  ]);
});
