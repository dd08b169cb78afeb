import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseListItem } from './replyLines.js';

for (const [line, expectedFraction] of [
  ['• 3 of 6 sessions', 0.5],
  ['• 5.25 km of 21 km', 0.25],
  ['• 1,500 of 2,000 kcal', 0.75],
  ['• 0 of 0 sets', null],
  ['• 120 kcal over', null],
]) {
  test(`reads the fraction ${expectedFraction} from "${line}"`, () => {
    assert.equal(parseListItem(line).fraction, expectedFraction);
  });
}
