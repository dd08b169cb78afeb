import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeAdjustments } from './adjustmentText.js';

test('names only the usual volume after a week of illness', () => {
  const adjustment = { kind: 'liftVolume', reason: 'backToUsual', before: 0, after: 32 };

  const [{ lines }] = describeAdjustments([adjustment], { distanceUnit: 'km', weightUnit: 'kg' });

  assert.equal(lines[0].detail, '32 sets a week');
});
