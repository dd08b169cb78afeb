import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLift, buildRun } from '@kilomile/test/factories/reviewRecords.js';
import { METRIC_UNITS } from '../units/units.js';
import { summarizeSession } from './sessionText.js';

test('gives a finished workout no estimated minutes', () => {
  assert.equal(summarizeSession(buildLift({ state: 'done' }), METRIC_UNITS), '1 exercise');
});

test('gives a time trial by its distance', () => {
  const steps = [{ kind: 'work', zone: 5, durationSec: 858, paceSecPerKm: 286 }];
  const session = { ...buildRun(), workoutType: 'timeTrial', runTarget: { zone: 5, steps } };

  assert.equal(summarizeSession(session, METRIC_UNITS), '3K · Zone 5');
});
