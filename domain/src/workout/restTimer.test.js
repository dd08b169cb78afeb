import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { calculateRemainingRestSec, createRestTimer } from './restTimer.js';

const TIMER = createRestTimer({
  sessionId: 'workout',
  exerciseId: 'bench-press',
  startedAt: NOW,
  restSec: 90,
});

test('ends restSec after its start', () => {
  assert.equal(TIMER.endsAt, '2027-01-04T09:01:30.000Z');
});

test('keeps its start when it is lengthened', () => {
  assert.equal(createRestTimer({ ...TIMER, restSec: 120 }).endsAt, '2027-01-04T09:02:00.000Z');
});

for (const [time, expectedSec] of [
  ['08:00:00', 90],
  ['09:00:00.999', 90],
  ['09:01:00', 30],
  ['09:01:30', 0],
  ['12:00:00', 0],
]) {
  test(`has ${expectedSec} s left at ${time} of a 90 s rest from 09:00`, () => {
    assert.equal(calculateRemainingRestSec(TIMER, new Date(`2027-01-04T${time}Z`)), expectedSec);
  });
}
