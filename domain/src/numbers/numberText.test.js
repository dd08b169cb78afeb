import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatCount,
  formatNumber,
  formatPercentChange,
  formatSignedNumber,
  parseDecimal,
} from './numberText.js';

for (const [text, expected] of [
  ['72,5', 72.5],
  ['72.5', 72.5],
  [' 72 ', 72],
  ['72,', 72],
  [',5', 0.5],
  ['0,125', 0.125],
]) {
  test(`parses "${text}" as ${expected}`, () => {
    assert.equal(parseDecimal(text), expected);
  });
}

for (const text of ['', '-5', '1e9', '7a', '.', '1.2.3', 'Infinity', '1,200']) {
  test(`rejects "${text}" as a decimal`, () => {
    assert.equal(parseDecimal(text), null);
  });
}

test('groups thousands', () => {
  assert.equal(formatNumber(1234567.4), '1,234,567');
});

test('omits a fraction that rounds to zero', () => {
  assert.equal(formatNumber(79.96, 1), '80');
});

for (const [value, expected] of [
  [979, '+979'],
  [-1414, '−1,414'],
  [-0.2, '0'],
]) {
  test(`formats ${value} with its sign as ${expected}`, () => {
    assert.equal(formatSignedNumber(value), expected);
  });
}

test('formats a fraction as a percent change', () => {
  assert.equal(formatPercentChange(0.025), '+2.5 %');
});

for (const [count, expected] of [
  [0, '0 sets'],
  [1, '1 set'],
  [2, '2 sets'],
]) {
  test(`formats a count as "${expected}"`, () => {
    assert.equal(formatCount(count, 'set'), expected);
  });
}
