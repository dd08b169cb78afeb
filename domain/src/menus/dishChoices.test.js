import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { buildTargets } from '@kilomile/test/factories/meals.js';
import {
  buildMenuInputs,
  listPlannedMeals,
  mergeMeals,
  planWeekMeals,
} from '@kilomile/test/factories/menus.js';
import { isDayOnTarget, listBatchWeekProblems } from '@kilomile/test/simulation/menuChecks.js';
import { MEAL_SLOTS } from '../nutrition/meals.js';
import { DIET_PRESETS } from '../profile/profileOptions.js';
import { listDishChoices, replaceDayMenu, replaceMenuDish } from './dishChoices.js';

const WEEK_MEALS = planWeekMeals();

function replaceDish({ meals = WEEK_MEALS, ...request }) {
  return mergeMeals(meals, replaceMenuDish(buildMenuInputs({ meals, date: TODAY, ...request })));
}

function listChoices(profile, slot = 'dinner') {
  const inputs = buildMenuInputs({ meals: planWeekMeals({ profile }), profile });
  return listDishChoices({ ...inputs, date: TODAY, slot, targets: buildTargets() });
}

function listChangedMealIds(meals) {
  return meals
    .filter((meal, index) => meal.recipeId !== WEEK_MEALS[index].recipeId)
    .map(({ id }) => id);
}

/** Returns the recipe of each of `requestCount` successive requests for another snack. */
function requestSnacks({ targets, requestCount }) {
  let meals = planWeekMeals({ targets });
  return Array.from({ length: requestCount }, () => {
    meals = replaceDish({ meals, targets, slot: 'snack' });
    return meals[2].recipeId;
  });
}

test('keeps the day on target with another dish', () => {
  assert.ok(isDayOnTarget(replaceDish({ slot: 'lunch' }).slice(0, 4)));
});

test('offers six different snacks in a row from the groceries of a 1,300 kcal week', () => {
  const targets = buildTargets({ kcal: 1300, proteinG: 108, carbsG: 120, fatG: 43 });

  assert.equal(new Set(requestSnacks({ targets, requestCount: 6 })).size, 6);
});

for (const slot of MEAL_SLOTS) {
  test(`keeps a batch week within 25 groceries with another ${slot}`, () => {
    assert.deepEqual(listBatchWeekProblems(replaceDish({ slot })), []);
  });

  test(`offers a ${slot} within the week’s 25 groceries first`, () => {
    const [{ recipe }] = listChoices({}, slot);

    assert.deepEqual(listBatchWeekProblems(replaceDish({ slot, recipeId: recipe.id })), []);
  });
}

test('serves the dish that the athlete chose', () => {
  assert.equal(replaceDish({ slot: 'dinner', recipeId: 'fish-tacos' })[3].recipeId, 'fish-tacos');
});

test('portions the other meals again when the chosen dish alone would miss the day', () => {
  assert.ok(
    isDayOnTarget(
      replaceDish({ slot: 'lunch', recipeId: 'black-pepper-seitan-noodles' }).slice(0, 4),
    ),
  );
});

const UNAVAILABLE_CASES = [
  ['an unknown dish', { recipeId: 'unicorn-steak' }],
  ['a breakfast for dinner', { recipeId: 'berry-oats' }],
  ['an excluded dish', { recipeId: 'fish-tacos', profile: { dietExclusions: ['fish'] } }],
  ['a batch of a dish that does not keep', { recipeId: 'fish-tacos', isBatch: true }],
];

for (const [description, request] of UNAVAILABLE_CASES) {
  test(`refuses ${description}`, () => {
    assert.throws(() => replaceDish({ slot: 'dinner', ...request }), { code: 'dish_unavailable' });
  });
}

test('keeps a breakfast that was chosen in place of the pinned one', () => {
  const profile = { pinnedBreakfastId: 'berry-oats' };
  const meals = replaceDish({ meals: planWeekMeals({ profile }), profile, slot: 'breakfast' });

  assert.deepEqual(listPlannedMeals({ meals, profile }), []);
});

test('changes no other dish with the cooking meal of a batch', () => {
  assert.deepEqual(listChangedMealIds(replaceDish({ slot: 'dinner' })), ['2027-01-04/dinner']);
});

test('moves the cooking to the next portion when the cooking meal gets another dish', () => {
  const meals = replaceDish({ slot: 'dinner' });

  assert.deepEqual(meals.find(({ id }) => id === '2027-01-06/dinner').batch, {
    id: '2027-01-05/lunch',
  });
});

test('gives every portion of a batch the chosen dish', () => {
  const meals = replaceDish({ slot: 'dinner', recipeId: 'chili-sin-carne', isBatch: true });

  assert.deepEqual(
    meals.filter(({ recipeId }) => recipeId === 'chili-sin-carne').map(({ id }) => id),
    ['2027-01-04/dinner', '2027-01-05/lunch', '2027-01-06/dinner'],
  );
});

test('keeps a batch week within its limits after a new menu for one day', () => {
  const changedMeals = replaceDayMenu(buildMenuInputs({ meals: WEEK_MEALS, date: '2027-01-05' }));

  assert.deepEqual(listBatchWeekProblems(mergeMeals(WEEK_MEALS, changedMeals)), []);
});

test('gives a new menu none of the dishes of that day or its neighbours', () => {
  const nearbyRecipeIds = WEEK_MEALS.slice(0, 12).map((meal) => meal.recipeId);

  const changedMeals = replaceDayMenu(buildMenuInputs({ meals: WEEK_MEALS, date: '2027-01-05' }));

  const newMeals = mergeMeals(WEEK_MEALS, changedMeals).slice(4, 8);
  assert.deepEqual(
    newMeals.filter(({ recipeId }) => nearbyRecipeIds.includes(recipeId)),
    [],
  );
});

test('offers a vegan only vegan dishes', () => {
  const tags = listChoices({ dietExclusions: DIET_PRESETS.vegan })
    .flatMap(({ recipe }) => recipe.ingredients)
    .flatMap(({ food }) => food.tags);

  assert.deepEqual(
    tags.filter((tag) => DIET_PRESETS.vegan.includes(tag)),
    [],
  );
});

test('offers dishes of up to 15 minutes first for a quick menu', () => {
  const suggestions = listChoices({ menuStyle: 'quick' }).slice(0, 20);

  assert.equal(Math.max(...suggestions.map(({ recipe }) => recipe.minutes)), 15);
});
