import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMeal, buildMealItems } from '@kilomile/test/factories/meals.js';
import { sortBySharedGroceries } from './sharedGroceries.js';

const RECIPES = [
  { id: 'salad', ingredients: [{ foodId: 'tomato' }, { foodId: 'olive-oil' }] },
  { id: 'bowl', ingredients: [{ foodId: 'tempeh' }, { foodId: 'broccoli' }] },
];

function sortRecipeIds(weekMeals) {
  return sortBySharedGroceries(RECIPES, weekMeals).map(({ id }) => id);
}

test('keeps the order of the recipes in a week without meals', () => {
  assert.deepEqual(sortRecipeIds([]), ['salad', 'bowl']);
});

test('prefers a recipe that shares a grocery to one that shares a staple', () => {
  const meal = buildMeal({ items: buildMealItems({ broccoli: 100, 'olive-oil': 10 }) });

  assert.deepEqual(sortRecipeIds([meal]), ['bowl', 'salad']);
});

test('puts a recipe last once the week serves it twice', () => {
  const meal = buildMeal({ recipeId: 'bowl', items: buildMealItems({ broccoli: 100 }) });

  assert.deepEqual(sortRecipeIds([meal, meal]), ['salad', 'bowl']);
});
