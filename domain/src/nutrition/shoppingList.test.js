import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMeal, buildMealItems } from '@kilomile/test/factories/meals.js';
import { createQuickItem } from './mealItems.js';
import { createShoppingList } from './shoppingList.js';

test('adds up raw and dry weights by food group', () => {
  const { sections } = createShoppingList([buildMeal(), buildMeal()]);

  assert.deepEqual(
    sections.map(({ label, entries: [{ food, grams }] }) => [label, food.name, grams]),
    [
      ['Vegetables', 'Broccoli', 300],
      ['Meat', 'Chicken breast, raw', 276],
      ['Grains and pasta', 'White rice, dry', 284],
    ],
  );
});

test('sets oils, seeds and condiments apart as staples', () => {
  const items = buildMealItems({
    'olive-oil': 10,
    'chia-seeds': 5,
    garlic: 3,
    mustard: 5,
    salsa: 80,
  });

  const { staples } = createShoppingList([buildMeal({ items })]);

  assert.deepEqual(
    staples.map(({ food }) => food.id),
    ['chia-seeds', 'garlic', 'mustard', 'olive-oil'],
  );
});

for (const foodId of ['kidney-beans-cooked', 'kidney-beans-dry']) {
  test(`buys canned beans for a stored meal with ${foodId}`, () => {
    const meal = buildMeal({ items: buildMealItems({ [foodId]: 200 }) });

    const { sections } = createShoppingList([meal]);

    assert.equal(sections[0].entries[0].food.name, 'Kidney beans, canned and drained');
  });
}

test('buys more raw potato than the boiled weight', () => {
  const meal = buildMeal({ items: buildMealItems({ 'potato-cooked': 1000 }) });

  assert.equal(createShoppingList([meal]).sections[0].entries[0].grams, 1112);
});

test('leaves out quick entries', () => {
  const meal = buildMeal({ items: [createQuickItem({ kcal: 300 })] });

  assert.deepEqual(createShoppingList([meal]), { sections: [], staples: [] });
});
