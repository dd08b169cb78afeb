import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatScreenName } from './support.js';

test('formats a route name as words', () => {
  assert.equal(formatScreenName('EditRaceGoal'), 'Edit race goal');
});
