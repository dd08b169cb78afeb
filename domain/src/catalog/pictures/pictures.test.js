import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMealItems } from '@kilomile/test/factories/meals.js';
import { getFoodPicture, getMealPicture, getRecipePicture } from './index.js';

for (const [description, foodId, name, expected] of [
  ['a food as itself', 'egg', undefined, 'egg'],
  ['a food without a picture as its group', 'cod-cooked', undefined, 'fish'],
  ['a custom food as the dish that it names', 'custom-1', 'Gran’s tacos', 'taco'],
  ['an unnamed quick entry as a plate', null, 'Quick entry', 'plate'],
]) {
  test(`pictures ${description}`, () => {
    assert.equal(getFoodPicture(foodId, name), expected);
  });
}

for (const [description, recipe, expected] of [
  ['its own picture', { name: 'Shrimp salad', picture: 'pan' }, 'pan'],
  ['the last dish word before its sides', { name: 'Noodle salad with bread' }, 'salad'],
  ['its main ingredient', { name: 'Gambas' }, 'shrimp'],
]) {
  test(`pictures a recipe by ${description}`, () => {
    assert.equal(
      getRecipePicture({ ...recipe, ingredients: [{ foodId: 'shrimp-cooked' }] }),
      expected,
    );
  });
}

test('shows no chicken for a meal whose chicken was swapped', () => {
  const items = buildMealItems({ 'firm-tofu': 100, 'white-rice-cooked': 200 });

  assert.equal(getMealPicture({ recipeId: 'chicken-teriyaki', items }), 'rice');
});

test('pictures an empty meal as a plate', () => {
  assert.equal(getMealPicture({ recipeId: null, items: [] }), 'plate');
});
