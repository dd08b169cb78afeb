import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildRowSlot,
  buildSetLog,
  buildSlot,
  buildWorkout,
} from '@kilomile/test/factories/workouts.js';
import { listSlotLogs, restoreLoggedSlots } from './loggedSlots.js';
import { groupSlots, toggleSupersetLink } from './supersets.js';

test('restores a logged exercise that another phone removed', () => {
  const session = buildWorkout({ exerciseSlots: [buildRowSlot()] });

  const { exerciseSlots } = restoreLoggedSlots(session, [buildSetLog()]);

  assert.deepEqual(exerciseSlots[1], {
    id: 'log:bench-press',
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

test('keeps a back squat set under back squat after another phone swapped its slot', () => {
  const session = buildWorkout({ exerciseSlots: [buildSlot({ exerciseId: 'goblet-squat' })] });
  const setLogs = [buildSetLog({ exerciseId: 'back-squat' })];

  const { exerciseSlots } = restoreLoggedSlots(session, setLogs);

  assert.deepEqual(
    exerciseSlots.map((slot) => [slot.exerciseId, listSlotLogs(slot, setLogs).length]),
    [
      ['back-squat', 1],
      ['goblet-squat', 0],
    ],
  );
});

test('keeps a superset together after another phone swapped its second exercise', () => {
  const superset = [buildRowSlot(), buildSlot({ exerciseId: 'push-up' })];
  const session = buildWorkout({ exerciseSlots: toggleSupersetLink(superset, 0) });

  const { exerciseSlots } = restoreLoggedSlots(session, [buildSetLog()]);

  assert.equal(groupSlots(exerciseSlots).length, 1);
});
