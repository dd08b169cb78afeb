import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMeal } from '@kilomile/test/factories/meals.js';
import { findFood } from '../catalog/foods/index.js';
import { createQuickItem } from './mealItems.js';
import {
  createShoppingList,
  formatPurchaseAmount,
  isShoppingEntryChecked,
} from './shoppingList.js';

test('adds up raw and dry weights by food group', () => {
  const sections = createShoppingList([buildMeal(), buildMeal()]);

  assert.deepEqual(
    sections.map(({ label, entries: [{ food, grams }] }) => [label, food.name, grams]),
    [
      ['Vegetables', 'Broccoli', 300],
      ['Meat', 'Chicken breast, raw', 276],
      ['Grains and pasta', 'White rice, dry', 302],
      ['Oils and spreads', 'Olive oil', 20],
    ],
  );
});

test('leaves out quick entries', () => {
  assert.deepEqual(
    createShoppingList([buildMeal({ items: [createQuickItem({ kcal: 300 })] })]),
    [],
  );
});

const AMOUNT_CASES = [
  ['egg', 260, 'kg', '× 6'],
  ['milk', 1204, 'kg', '1,210 ml'],
  ['milk', 1204, 'lb', '41 fl oz'],
  ['broccoli', 301, 'kg', '310 g'],
  ['potato-raw', 1210, 'kg', '1.3 kg'],
  ['broccoli', 301, 'lb', '11 oz'],
  ['potato-raw', 1210, 'lb', '2.7 lb'],
];

for (const [foodId, grams, weightUnit, expected] of AMOUNT_CASES) {
  test(`buys ${grams} g of ${foodId} as ${expected}`, () => {
    assert.equal(formatPurchaseAmount({ food: findFood(foodId), grams }, weightUnit), expected);
  });
}

const CHECK_CASES = [
  ['keeps a check when the amount grows a little', 320, true],
  ['drops a check when the amount grows by over 10%', 340, false],
];

for (const [title, grams, expected] of CHECK_CASES) {
  test(title, () => {
    const entry = { food: findFood('kale'), grams };
    const checksById = { '2027-01-04/kale': { grams: 300 } };

    assert.equal(isShoppingEntryChecked(entry, '2027-01-04', checksById), expected);
  });
}
