import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLift, buildRun } from '@kilomile/test/factories/reviewRecords.js';
import { METRIC_UNITS } from '../units/units.js';
import { summarizeSession } from './sessionText.js';

test('gives a finished workout no estimated minutes', () => {
  assert.equal(summarizeSession(buildLift({ state: 'done' }), METRIC_UNITS), '1 exercise');
});

test('gives the whole distance of a time trial, then the timed part', () => {
  const steps = [{ kind: 'work', zone: 5, durationSec: 858, paceSecPerKm: 286 }];
  const runTarget = { distanceKm: 7, zone: 5, steps };
  const session = { ...buildRun(), workoutType: 'timeTrial', runTarget };

  assert.equal(summarizeSession(session, METRIC_UNITS), '7 km · 3K all out');
});

test('gives the whole distance of a tempo run, then its work', () => {
  const steps = [{ kind: 'work', zone: 4, durationSec: 900 }];
  const session = { ...buildRun(), focus: 'tempo', runTarget: { distanceKm: 10, zone: 4, steps } };

  assert.equal(summarizeSession(session, METRIC_UNITS), '10 km · 15 min in Z4');
});
