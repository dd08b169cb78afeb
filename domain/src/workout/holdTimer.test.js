import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getHoldPhase } from './holdTimer.js';

for (const [isUnilateral, elapsedSec, expectedPhase] of [
  [false, 0, { label: 'Get ready', remainingSec: 5, remainingFraction: 1, heldSec: 0 }],
  [false, 20, { label: 'Hold', remainingSec: 15, remainingFraction: 0.5, heldSec: 15 }],
  [false, 35, null],
  [true, 35, { label: 'Switch sides', remainingSec: 5, remainingFraction: 1, heldSec: 30 }],
  [true, 55, { label: 'Second side', remainingSec: 15, remainingFraction: 0.5, heldSec: 15 }],
  [true, 70, null],
]) {
  test(`finds the phase after ${elapsedSec} s of a 30 s hold with isUnilateral ${isUnilateral}`, () => {
    assert.deepEqual(getHoldPhase({ holdSec: 30, isUnilateral, elapsedSec }), expectedPhase);
  });
}
