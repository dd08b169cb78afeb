import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRowSlot, buildSetLog, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { restoreLoggedSlots } from './loggedSlots.js';

test('restores a logged exercise that another phone removed', () => {
  const session = buildWorkout({ exerciseSlots: [buildRowSlot()] });

  const { exerciseSlots } = restoreLoggedSlots(session, [buildSetLog()]);

  assert.deepEqual(exerciseSlots[1], {
    id: 'press',
    exerciseId: 'bench-press',
    role: 'accessory',
    origin: 'added',
    sets: 1,
    reps: 8,
    loadKg: 60,
    restSec: 90,
  });
});

test('returns the same session when every set has its slot', () => {
  const session = buildWorkout();

  assert.equal(restoreLoggedSlots(session, [buildSetLog()]), session);
});
