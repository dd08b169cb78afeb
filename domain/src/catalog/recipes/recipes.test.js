import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RECIPES } from './index.js';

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

test('bounds a counted food by whole steps', () => {
  const hasPartialStep = ({ food, minG, maxG }) =>
    food.portionStep &&
    [minG, maxG].some((grams) => grams % (food.portions[0].grams * food.portionStep) !== 0);

  assert.deepEqual(listIngredientsWhere(hasPartialStep), []);
});

for (const course of ['breakfast', 'lunch', 'main', 'snack']) {
  test(`has at least four ${course} recipes that break no exclusion`, () => {
    const untaggedRecipes = RECIPES.filter(
      (recipe) =>
        recipe.course === course && recipe.ingredients.every(({ food }) => food.tags.length === 0),
    );

    assert.ok(untaggedRecipes.length >= 4);
  });
}
