import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLazyArray } from './lazyArray.js';

test('creates no item until it is read', (context) => {
  const createItems = context.mock.fn(() => [1, 2]);

  createLazyArray(createItems);

  assert.equal(createItems.mock.callCount(), 0);
});

test('reads as an array of its items', () => {
  assert.deepEqual(
    createLazyArray(() => [1, 2]).map((item) => item * 2),
    [2, 4],
  );
});
