import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMeal, buildMealItems } from '@kilomile/test/factories/meals.js';
import { createQuickItem } from './mealItems.js';
import { getMealName } from './mealNames.js';

const [CHICKEN, RICE, BROCCOLI, OIL] = buildMeal().items;
const [TOFU, QUINOA] = buildMealItems({ 'firm-tofu': 200, 'quinoa-cooked': 300 }, 'assistant');

const NAME_CASES = [
  ['a swap of its main ingredient', [TOFU, RICE, BROCCOLI, OIL], 'Firm tofu rice bowl'],
  ['a swap of another food in its name', [CHICKEN, QUINOA, BROCCOLI, OIL], 'Chicken quinoa bowl'],
  ['the removal of a food not in its name', [CHICKEN, RICE, OIL], 'Chicken rice bowl'],
  ['the removal of a food in its name', [CHICKEN, BROCCOLI], 'Chicken breast and broccoli'],
  ['the removal of its main ingredient', [RICE, BROCCOLI, OIL], 'White rice, broccoli and more'],
];

for (const [change, items, expectedName] of NAME_CASES) {
  test(`names a chicken rice bowl "${expectedName}" after ${change}`, () => {
    assert.equal(getMealName(buildMeal({ items })), expectedName);
  });
}

test('keeps the whole name that the athlete typed', () => {
  const items = [createQuickItem({ name: 'Ham, egg and chips', kcal: 900 })];

  assert.equal(getMealName(buildMeal({ recipeId: null, items })), 'Ham, egg and chips');
});

test('keeps the recipe of a meal that was stored with cooked beans', () => {
  const items = buildMealItems({ 'kidney-beans-cooked': 200, 'white-rice-cooked': 200 });

  assert.equal(
    getMealName(buildMeal({ recipeId: 'red-beans-and-rice', items })),
    'Red beans and rice',
  );
});
