import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatItemCount, formatPortionCount } from './portionText.js';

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
