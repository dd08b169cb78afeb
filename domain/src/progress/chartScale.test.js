import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findNearestPoint, listAxisTicks } from './chartScale.js';

for (const [values, expected] of [
  [
    [92, 117],
    [90, 100, 110, 120],
  ],
  [
    [79.4, 80.2],
    [79, 80, 81],
  ],
  [[80], [79, 80, 81]],
]) {
  test(`encloses ${values.join(' and ')} in round ticks`, () => {
    assert.deepEqual(listAxisTicks(values), expected);
  });
}

test('finds the point nearest to a position', () => {
  const points = [{ position: 0 }, { position: 0.2 }, { position: 1 }];

  assert.deepEqual(findNearestPoint(points, 0.55), { position: 0.2 });
});
