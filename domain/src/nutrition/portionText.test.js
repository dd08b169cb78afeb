import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findFood } from '../catalog/foods/index.js';
import {
  convertPortionsToMetric,
  decrementPortionCount,
  formatApproximateCount,
  formatHouseholdAmount,
  formatItemCount,
  formatKitchenMeasure,
  formatPortionCount,
  incrementPortionCount,
} from './portionText.js';

const COUNT_CASES = [
  ['egg', 100, '2 eggs'],
  ['peach', 225, '1½ peaches'],
  ['egg', 65, null],
  ['broccoli', 91, null],
];

for (const [foodId, grams, expected] of COUNT_CASES) {
  test(`counts ${grams} g of ${foodId} as ${expected}`, () => {
    assert.equal(formatItemCount({ foodId, grams }), expected);
  });
}

test('gives an abbreviated measure no plural', () => {
  assert.equal(formatPortionCount(2, { label: 'tbsp' }), '2 tbsp');
});

for (const [count, portion, expected] of [
  [1, { label: 'fl oz', unitCount: 16 }, '16 fl oz'],
  [0.5, { label: 'piece', unitCount: 8 }, '4 pieces'],
  [0.5, { label: 'slice', unitCount: 2 }, '1 slice'],
  [2, { label: 'patty' }, '2 patties'],
  [2, { label: 'glass' }, '2 glasses'],
]) {
  test(`formats a portion as ${expected}`, () => {
    assert.equal(formatPortionCount(count, portion), expected);
  });
}

for (const [foodId, grams, weightUnit, expected] of [
  ['egg', 100, 'lb', '2 eggs'],
  ['garlic', 6, 'kg', '2 cloves'],
  ['tomatoes-canned', 555, 'lb', '1½ cans'],
  ['olive-oil', 4, 'kg', '1 tsp'],
  ['olive-oil', 20, 'kg', '1½ tbsp'],
  ['chicken-breast-raw', 409, 'lb', '14½ oz'],
  ['chicken-breast-raw', 409, 'kg', null],
]) {
  test(`measures ${grams} g of ${foodId} as ${expected} beside ${weightUnit}`, () => {
    assert.equal(formatKitchenMeasure({ food: findFood(foodId), grams }, weightUnit), expected);
  });
}

test('converts a latte of 16 fl oz to 470 ml', () => {
  const latte = convertPortionsToMetric(findFood('usda-92101900'));

  assert.equal(formatHouseholdAmount({ grams: 480 }, latte), '470 ml');
});

for (const [count, expectedCounts] of [
  [0.5, [0.5, 1]],
  [1, [0.5, 2]],
  [2.4, [2, 3]],
  [(3 * 13.7) / 13.7, [2, 4]],
]) {
  test(`steps from ${count} portions to ${expectedCounts.join(' or ')}`, () => {
    assert.deepEqual([decrementPortionCount(count), incrementPortionCount(count)], expectedCounts);
  });
}

for (const [count, expected] of [
  [3, '3 slices'],
  [2.1, 'about 2 slices'],
  [0.2, 'under ½ slice'],
]) {
  test(`describes ${count} slices as "${expected}"`, () => {
    assert.equal(formatApproximateCount(count, { label: 'slice' }), expected);
  });
}

test('converts a pint of beer to an imperial pint', () => {
  assert.equal(
    formatHouseholdAmount({ grams: 570 }, convertPortionsToMetric(findFood('beer'))),
    '1 pint',
  );
});

test('describes part of a drink to the nearest millilitre', () => {
  assert.equal(formatApproximateCount(0.4, { label: 'ml', unitCount: 470 }), 'about 188 ml');
});
