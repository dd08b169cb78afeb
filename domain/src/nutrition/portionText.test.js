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
