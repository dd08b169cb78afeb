import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCustomFood, buildCustomRecipe } from '@kilomile/test/factories/meals.js';
import { resolveDescribedFoods } from './mealDescription.js';
import { parseDescribedFoods } from './mealDescriptionPrompt.js';

const OWN_FOODS = { customFoods: [buildCustomFood()], customRecipes: [buildCustomRecipe()] };

function resolveFood(food, amount) {
  return resolveDescribedFoods([{ food, amount }], OWN_FOODS);
}

const AMOUNT_CASES = [
  ['eggs', 'two', 'Egg', 100],
  ['egg', '', 'Egg', 50],
  ['eggs', 'half a dozen', 'Egg', 300],
  ['rice', '200g', 'White rice, cooked', 200],
  ['rice', '0,25 kg', 'White rice, cooked', 250],
  ['rice', '4 ounces', 'White rice, cooked', 113.4],
  ['rice', '1 1/2 cups', 'White rice, cooked', 237],
  ['rice', 'half a cup', 'White rice, cooked', 79],
  ['rice', 'a cup and a half', 'White rice, cooked', 237],
  ['rice', '2 x 100 g', 'White rice, cooked', 200],
  ['rice', '2 bowls (300 g)', 'White rice, cooked', 300],
  ['grilled chicken breast', '150 g', 'Chicken breast, cooked', 150],
  ['chicken nuggets', '6', 'Chicken nuggets', 96],
  ['stroopwafels', '3', 'Stroopwafel', 90],
];

for (const [food, amount, expectedName, expectedGrams] of AMOUNT_CASES) {
  test(`resolves "${amount}" of ${food} to ${expectedGrams} g`, () => {
    const [item] = resolveFood(food, amount).items;

    assert.deepEqual([item.food, item.grams], [expectedName, expectedGrams]);
  });
}

test('resolves a custom recipe by the serving', () => {
  assert.equal(resolveFood('my pilaf', '2 servings').items[0].kcal, 850);
});

for (const [food, amount] of [
  ['xyzzy', '1'],
  ['banana with mustard', '1'],
  ['rice', '7500 g'],
  ['rice', '1,200 g'],
  ['rice', '0 g'],
  ['rice', '1/0 cup'],
  ['strawberries', '3'],
]) {
  test(`leaves "${amount}" of ${food} unresolved`, () => {
    assert.deepEqual(resolveFood(food, amount), { items: [], unresolvedNames: [food] });
  });
}

test('rejects a description result that is off-schema', () => {
  assert.equal(parseDescribedFoods({ foods: [{ food: 'rice', amount: 2 }] }), null);
});
