import assert from 'node:assert/strict';

export function assertBetween(actual, min, max) {
  assert.ok(actual >= min && actual <= max, `expected ${min} to ${max}, received ${actual}`);
}
