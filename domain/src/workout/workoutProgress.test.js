import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSetLog, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { findCurrentSlot, getWorkoutCompletion } from './workoutProgress.js';

const PRESS_LOGS = [0, 1, 2].map((setIndex) => buildSetLog({ setIndex }));
const ROW_LOGS = [0, 1].map((setIndex) => buildSetLog({ slotId: 'row', setIndex }));

test('counts logged sets over all exercises', () => {
  const completion = getWorkoutCompletion(buildWorkout(), ROW_LOGS);

  assert.deepEqual(completion, { loggedCount: 2, setCount: 5, remainingCount: 3, fraction: 0.4 });
});

test('gives an empty workout a fraction of 0', () => {
  assert.equal(getWorkoutCompletion(buildWorkout({ exerciseSlots: [] }), []).fraction, 0);
});

for (const [title, setLogs, expectedSlotId] of [
  ['starts at the first exercise', [], 'press'],
  ['moves on when an exercise is complete', PRESS_LOGS, 'row'],
  ['stays on an exercise started out of order', [ROW_LOGS[0]], 'row'],
  ['returns to an exercise that was passed over', ROW_LOGS, 'press'],
  ['has no current exercise once every set is logged', [...PRESS_LOGS, ...ROW_LOGS], undefined],
]) {
  test(title, () => {
    assert.equal(findCurrentSlot(buildWorkout(), setLogs)?.id, expectedSlotId);
  });
}
