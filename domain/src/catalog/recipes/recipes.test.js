import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RECIPES, findRecipe, matchesRecipeQuery } from './index.js';

function listIngredientsWhere(isMatch) {
  return RECIPES.flatMap(({ id, ingredients }) =>
    ingredients.filter(isMatch).map(({ foodId }) => `${id} ${foodId}`),
  );
}

test('has at least 90 recipes', () => {
  assert.ok(RECIPES.length >= 90);
});

test('gives each recipe its own id', () => {
  assert.equal(new Set(RECIPES.map(({ id }) => id)).size, RECIPES.length);
});

test('uses only catalog foods', () => {
  assert.deepEqual(
    listIngredientsWhere(({ food }) => !food),
    [],
  );
});

test('keeps every gram range between 1 g and 500 g', () => {
  assert.deepEqual(
    listIngredientsWhere(({ minG, maxG }) => minG < 1 || minG > maxG || maxG > 500),
    [],
  );
});

test('serves at most 350 g of rice, pasta or another grain', () => {
  assert.deepEqual(
    listIngredientsWhere(({ food, maxG }) => food.group === 'grain' && maxG > 350),
    [],
  );
});

test('bounds a counted food by whole steps', () => {
  const hasPartialStep = ({ food, minG, maxG }) =>
    food.portionStep &&
    [minG, maxG].some((grams) => grams % (food.portions[0].grams * food.portionStep) !== 0);

  assert.deepEqual(listIngredientsWhere(hasPartialStep), []);
});

test('starts from no dry beans or chickpeas', () => {
  const isDryBean = ({ food }) => /(beans|chickpeas)-dry/.test(food.purchaseFoodId ?? food.id);

  assert.deepEqual(listIngredientsWhere(isDryBean), []);
});

test('has no counted food in a dish that is divided by weight', () => {
  const hasCountedFood = ({ ingredients }) => ingredients.some(({ food }) => food.portionStep);

  assert.deepEqual(
    RECIPES.filter((recipe) => recipe.isBatchable && hasCountedFood(recipe)),
    [],
  );
});

const DONENESS_CASES = [
  ['poultry, mince and pork', /^(chicken|turkey|pork|.*ground).*-cooked$/, /cooked through/],
  ['fish', /^(salmon|cod|trout|tuna-steak)-cooked$/, /flakes/],
  ['shrimp', /^shrimp-cooked$/, /opaque/],
  ['eggs', /^(egg|egg-whites|boiled-egg)$/, /until set/],
  ['dry lentils and peas', /(lentils|peas)-dry$/, /[Bb]oil.* 10 minutes.* soft/],
  ['canned pulses', /(beans|chickpeas|lentils)-canned$/, /canned/],
];

for (const [foodName, foodIdPattern, stepPattern] of DONENESS_CASES) {
  test(`says how to make ${foodName} safe to eat`, () => {
    const unsafeRecipes = RECIPES.filter(
      ({ ingredients, steps }) =>
        ingredients.some(({ foodId }) => foodIdPattern.test(foodId)) &&
        !stepPattern.test(steps.join(' ')),
    );

    assert.deepEqual(
      unsafeRecipes.map(({ id }) => id),
      [],
    );
  });
}

for (const course of ['breakfast', 'lunch', 'main', 'snack']) {
  test(`has at least four ${course} recipes that break no exclusion`, () => {
    const untaggedRecipes = RECIPES.filter(
      (recipe) =>
        recipe.course === course && recipe.ingredients.every(({ food }) => food.tags.length === 0),
    );

    assert.ok(untaggedRecipes.length >= 4);
  });
}

for (const [query, expected] of [
  ['', true],
  ['Chick bowls', true],
  ['broccoli', true],
  ['chicken pasta', false],
]) {
  test(`${expected ? 'matches' : 'does not match'} a chicken rice bowl to "${query}"`, () => {
    assert.equal(matchesRecipeQuery(findRecipe('chicken-rice-bowl'), query), expected);
  });
}
