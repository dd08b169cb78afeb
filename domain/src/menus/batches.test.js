import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TODAY } from '@kilomile/test/factories/athletes.js';
import { buildMeal, buildMealItems, buildTargets } from '@kilomile/test/factories/meals.js';
import { mergeMeals, planWeekMeals } from '@kilomile/test/factories/menus.js';
import {
  isDayOnTarget,
  listBatchProblems,
  listBatchWeekProblems,
} from '@kilomile/test/simulation/menuChecks.js';
import fc from 'fast-check';
import { findRecipe } from '../catalog/recipes/index.js';
import { addDays } from '../dates/dates.js';
import { DIET_PRESETS } from '../profile/profileOptions.js';
import { summarizeBatch } from './batches.js';

const TUESDAY = '2027-01-05';
const WEDNESDAY = '2027-01-06';
const COOKING_MEAL_ID = '2027-01-04/dinner';
const HIGHER_TARGETS = buildTargets({ kcal: 3159, carbsG: 502 });

function buildPortion(date, slot, gramsByFoodId) {
  return buildMeal({
    date,
    slot,
    items: buildMealItems(gramsByFoodId),
    batch: { id: COOKING_MEAL_ID },
  });
}

const PORTIONS = [
  buildPortion(TODAY, 'dinner', {
    'chicken-breast-cooked': 100,
    'white-rice-cooked': 200,
    apple: 180,
  }),
  buildPortion(TUESDAY, 'lunch', { 'chicken-breast-cooked': 100, 'white-rice-cooked': 200 }),
  buildPortion(WEDNESDAY, 'dinner', { 'chicken-breast-cooked': 200, 'white-rice-cooked': 400 }),
];

function listLeftoverGrams(meals) {
  return meals
    .filter(({ id, batch }) => batch?.id === COOKING_MEAL_ID && id !== COOKING_MEAL_ID)
    .map(({ recipeId, items }) =>
      items.slice(0, findRecipe(recipeId).ingredients.length).map(({ grams }) => grams),
    );
}

function summarizeLastBatch(meals) {
  return summarizeBatch({ meals, meal: meals.at(-1), today: TODAY });
}

function checkCookingMeal(meals) {
  return mergeMeals(meals, [{ ...meals[3], checked: true, checkedAt: NOW }]);
}

test('keeps any batch week within its limits', () => {
  const anyWeek = fc.record({
    today: fc.nat(700).map((dayCount) => addDays(TODAY, dayCount)),
    dietExclusions: fc.constantFrom(...Object.values(DIET_PRESETS), ['gluten', 'dairy']),
    carbsG: fc.integer({ min: 160, max: 800 }),
    raceDayCount: fc.nat(20),
  });

  fc.assert(
    fc.property(anyWeek, ({ today, dietExclusions, carbsG, raceDayCount }) => {
      const raceGoal = { distance: 'halfMarathon', date: addDays(today, raceDayCount) };
      const targets = buildTargets({ kcal: 1152 + carbsG * 4, carbsG });

      const meals = planWeekMeals({ today, targets, profile: { dietExclusions, raceGoal } });

      assert.deepEqual(listBatchWeekProblems(meals), []);
    }),
    { numRuns: 40, seed: 1 },
  );
});

test('serves leftovers at 7 of a whole week’s 14 mains', () => {
  const leftovers = planWeekMeals().filter(({ id, batch }) => batch && batch.id !== id);

  assert.equal(leftovers.length, 7);
});

test('finds the groceries for a favorite that does not keep', () => {
  const meals = planWeekMeals({ profile: { favoriteRecipeIds: ['beef-tacos'] } });

  assert.ok(meals.some(({ recipeId }) => recipeId === 'beef-tacos'));
});

test('turns a varied week into a batch week', () => {
  const meals = planWeekMeals({ meals: planWeekMeals({ profile: { menuStyle: 'varied' } }) });

  assert.deepEqual(listBatchWeekProblems(meals), []);
});

test('keeps one ratio when an uncooked batch is portioned again', () => {
  const meals = planWeekMeals({ meals: planWeekMeals(), targets: HIGHER_TARGETS });

  assert.deepEqual(listBatchProblems(meals), []);
});

const COOKED_BATCH_CASES = [
  [
    'is checked and the targets rise',
    { meals: checkCookingMeal(planWeekMeals()), targets: HIGHER_TARGETS },
  ],
  [
    'is past and the targets rise',
    { meals: planWeekMeals(), targets: HIGHER_TARGETS, today: TUESDAY },
  ],
  [
    'is past and the targets fall',
    { meals: planWeekMeals(), targets: buildTargets({ kcal: 2479, carbsG: 332 }), today: TUESDAY },
  ],
  [
    'is past and the style changes',
    { meals: planWeekMeals(), profile: { menuStyle: 'varied' }, today: TUESDAY },
  ],
];

for (const [situation, options] of COOKED_BATCH_CASES) {
  test(`keeps the leftovers’ amounts when their cooking meal ${situation}`, () => {
    assert.deepEqual(listLeftoverGrams(planWeekMeals(options)), listLeftoverGrams(options.meals));
  });

  test(`keeps a day of leftovers on target when their cooking meal ${situation}`, () => {
    assert.ok(isDayOnTarget(planWeekMeals(options).filter(({ date }) => date === WEDNESDAY)));
  });
}

test('replaces cooked leftovers that break a new exclusion', () => {
  const meals = planWeekMeals({
    meals: PORTIONS,
    profile: { dietExclusions: ['meat'] },
    today: TUESDAY,
  });

  const chickenMeals = meals.filter(({ recipeId }) => recipeId === 'chicken-rice-bowl');

  assert.deepEqual(
    chickenMeals.map(({ id }) => id),
    [COOKING_MEAL_ID],
  );
});

test('adds up what to cook, without the sides', () => {
  const { items } = summarizeLastBatch(PORTIONS);

  assert.deepEqual(
    items.map(({ foodId, grams }) => [foodId, grams]),
    [
      ['chicken-breast-cooked', 400],
      ['white-rice-cooked', 800],
    ],
  );
});

test('divides a batch by the weight of its portions', () => {
  const { portions } = summarizeLastBatch(PORTIONS);

  assert.deepEqual(
    portions.map(({ percent }) => percent),
    [25, 25, 50],
  );
});

test('freezes a portion with rice that waits more than a day', () => {
  const { portions } = summarizeLastBatch(PORTIONS);

  assert.deepEqual(
    portions.map(({ needsFreezing }) => needsFreezing),
    [false, false, true],
  );
});

const LOST_COOKING_MEAL_CASES = [
  ['skipped', { isSkipped: true }],
  ['given another dish', { recipeId: 'chicken-fajitas' }],
  ['left without its main ingredient', { items: buildMealItems({ 'firm-tofu': 200 }) }],
];

for (const [change, overrides] of LOST_COOKING_MEAL_CASES) {
  test(`cooks at the next portion when the first is ${change}`, () => {
    const meals = mergeMeals(PORTIONS, [{ ...PORTIONS[0], ...overrides }]);

    const { portions } = summarizeLastBatch(meals);

    assert.deepEqual(
      portions.map(({ meal }) => meal.id),
      ['2027-01-05/lunch', '2027-01-06/dinner'],
    );
  });
}

test('has no batch for a portion that no other meal shares', () => {
  assert.equal(summarizeLastBatch([PORTIONS[0]]), null);
});
