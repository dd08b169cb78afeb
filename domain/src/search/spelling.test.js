import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isOneEditApart } from './spelling.js';

for (const [description, text, expected] of [
  ['a missing letter', 'mik', true],
  ['a missing last letter', 'mil', true],
  ['an extra letter', 'millk', true],
  ['a wrong letter', 'nilk', true],
  ['two transposed letters', 'mlik', true],
  ['two wrong letters', 'malt', false],
  ['a missing and a wrong letter', 'mlc', false],
  ['no difference', 'milk', false],
]) {
  test(`${expected ? 'counts' : 'does not count'} ${description} as one edit`, () => {
    assert.equal(isOneEditApart(text, 'milk'), expected);
  });
}
