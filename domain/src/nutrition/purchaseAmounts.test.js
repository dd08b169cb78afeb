import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findFood } from '../catalog/foods/index.js';
import { calculatePurchaseGrams, formatPurchaseAmount } from './purchaseAmounts.js';

const AMOUNT_CASES = [
  ['egg', 260, 'kg', '× 6'],
  ['avocado', 330, 'kg', '× 3'],
  ['tomato', 240, 'kg', '× 2'],
  ['tomatoes-canned', 510, 'kg', '2 cans'],
  ['milk', 140, 'kg', '250 ml'],
  ['milk', 1204, 'kg', '1.5 L'],
  ['milk', 310, 'lb', '16 fl oz'],
  ['milk', 1204, 'lb', '1.5 qt'],
  ['sports-drink', 1400, 'kg', '1.5 L'],
  ['feta', 20, 'kg', '100 g'],
  ['broccoli', 301, 'kg', '350 g'],
  ['broccoli', 301, 'lb', '12 oz'],
  ['potato-raw', 970, 'kg', '1 kg'],
  ['potato-raw', 1210, 'kg', '1.25 kg'],
  ['potato-raw', 1210, 'lb', '2.75 lb'],
  ['olive-oil', 14, 'kg', '20 g'],
];

for (const [foodId, grams, weightUnit, expected] of AMOUNT_CASES) {
  test(`lists ${grams} g of ${foodId} as ${expected}`, () => {
    const food = findFood(foodId);

    const purchaseGrams = calculatePurchaseGrams({ food, grams }, weightUnit);

    assert.equal(formatPurchaseAmount({ food, grams: purchaseGrams }, weightUnit), expected);
  });
}

test('counts the whole can as bought', () => {
  const entry = { food: findFood('tomatoes-canned'), grams: 150 };

  assert.equal(calculatePurchaseGrams(entry, 'kg'), 400);
});
