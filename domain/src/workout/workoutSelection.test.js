import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLifterRecords, buildSlot, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { summarizeSlot } from '../sessions/sessionText.js';
import { readWorkout } from './workoutSelection.js';

for (const [loadKg, weightUnit, expectedText] of [
  [92.5, 'lb', '3 × 8 · 205 lb'],
  [61.235, 'kg', '3 × 8 · 60 kg'],
  [61.25, 'kg', '3 × 8 · 61.25 kg'],
]) {
  test(`shows a stored ${loadKg} kg as "${expectedText}"`, () => {
    const records = buildLifterRecords({ profile: { weightUnit } });

    const { session } = readWorkout(
      records,
      buildWorkout({ exerciseSlots: [buildSlot({ loadKg })] }),
    );

    assert.equal(summarizeSlot(session.exerciseSlots[0], { weightUnit }), expectedText);
  });
}
