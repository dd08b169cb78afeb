import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { buildCustomFood, buildCustomRecipe, buildMeal } from '@kilomile/test/factories/meals.js';
import { replayOperations } from '../operations/batches.js';
import { createRecordSet, createUpserts } from '../records/records.js';
import { createMealItem, resizeMealItem } from './mealItems.js';
import {
  convertCustomFood,
  createRecipeItem,
  listCustomFoodOperations,
  listCustomRecipeOperations,
  listItemIngredients,
} from './ownFoods.js';

const SAUCE = buildCustomFood({ kcal: 30 });
const SAUCE_ITEM = { ...createMealItem(convertCustomFood(SAUCE), 200, 'manual'), id: 'sauce' };
const PILAF_ITEM = { ...createRecipeItem(buildCustomRecipe(), 1), id: 'pilaf' };

function saveRecord(listOperations, value, valuesByType) {
  const records = createRecordSet(createUpserts(valuesByType));
  return replayOperations(listOperations(value, { records, today: TODAY }), records);
}

test('gives exact figures when a custom food goes from 5 g to 200 g', () => {
  const item = createMealItem(convertCustomFood(SAUCE), 5, 'manual');

  assert.equal(resizeMealItem(item, 200).kcal, 60);
});

for (const [title, date, expectedKcal] of [
  ['corrects a custom food in a meal of two weeks ago', '2026-12-21', 90],
  ['leaves a custom food in an older meal as it was logged', '2026-12-20', 60],
]) {
  test(title, () => {
    const meal = buildMeal({ date, items: [SAUCE_ITEM], checked: true });

    const records = saveRecord(listCustomFoodOperations, { ...SAUCE, kcal: 45 }, { meal: [meal] });

    assert.equal(records.meal[meal.id].items[0].kcal, expectedKcal);
  });
}

test('corrects a custom food in a recipe', () => {
  const recipe = buildCustomRecipe({ ingredients: [SAUCE_ITEM] });

  const records = saveRecord(
    listCustomFoodOperations,
    { ...SAUCE, kcal: 45 },
    { customRecipe: [recipe] },
  );

  assert.equal(records.customRecipe[recipe.id].ingredients[0].kcal, 90);
});

for (const [title, date, expectedKcal] of [
  ['corrects today’s serving of a changed recipe', TODAY, 850],
  ['leaves yesterday’s serving of a changed recipe as it was logged', '2027-01-03', 425],
]) {
  test(title, () => {
    const meal = buildMeal({ date, items: [PILAF_ITEM], checked: true });
    const recipe = buildCustomRecipe({ servingCount: 2 });

    const records = saveRecord(listCustomRecipeOperations, recipe, { meal: [meal] });

    assert.equal(records.meal[meal.id].items[0].kcal, expectedKcal);
  });
}

function listServingIngredients(recipe) {
  const recipesById = { 'recipe-1': buildCustomRecipe(), [recipe.id]: recipe };
  return listItemIngredients([createRecipeItem(recipe, 1)], recipesById).map(
    ({ foodId, grams }) => [foodId, grams],
  );
}

test('lists the ingredients of a recipe within a recipe', () => {
  const recipe = buildCustomRecipe({ id: 'lunchbox', servingCount: 2, ingredients: [PILAF_ITEM] });

  assert.deepEqual(listServingIngredients(recipe), [
    ['chicken-breast-cooked', 50],
    ['white-rice-cooked', 100],
  ]);
});

test('expands a recipe that contains itself only once', () => {
  const recipe = buildCustomRecipe({ ingredients: [PILAF_ITEM] });

  assert.deepEqual(listServingIngredients(recipe), [['recipe-1', 0]]);
});
