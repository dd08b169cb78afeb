import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLift } from '@kilomile/test/factories/reviewRecords.js';
import { METRIC_UNITS } from '../units/units.js';
import { summarizeSession } from './sessionText.js';

test('gives a finished workout no estimated minutes', () => {
  assert.equal(summarizeSession(buildLift({ state: 'done' }), METRIC_UNITS), '1 exercise');
});
