import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildRowSlot,
  buildSetLog,
  buildSlot,
  buildWorkout,
} from '@kilomile/test/factories/workouts.js';
import { splitSwappedSlot } from '../lifting/exerciseSwaps.js';
import { restoreLoggedSlots } from './loggedSlots.js';
import { describeSuperset } from './slotText.js';
import { findCurrentSlot, findRestSlot, getWorkoutCompletion } from './workoutProgress.js';

const PRESS_LOGS = [0, 1, 2].map((setIndex) => buildSetLog({ setIndex }));
const ROW_LOGS = [0, 1].map((setIndex) =>
  buildSetLog({ slotId: 'row', exerciseId: 'barbell-row', setIndex }),
);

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

test('counts neither a warm-up nor a drop set', () => {
  const setLogs = [
    buildSetLog({ setType: 'warmUp' }),
    buildSetLog({ setIndex: 1, setType: 'drop' }),
  ];

  assert.equal(getWorkoutCompletion(buildWorkout(), setLogs).remainingCount, 5);
});

test('asks for no set of an exercise that was swapped after its warm-up', () => {
  const setLogs = [buildSetLog({ exerciseId: 'push-up', setType: 'warmUp' })];

  const session = restoreLoggedSlots(buildWorkout(), setLogs);

  assert.equal(getWorkoutCompletion(session, setLogs).remainingCount, 5);
});

const SUPERSET = buildWorkout({
  exerciseSlots: [buildSlot({ supersetId: 'press' }), buildRowSlot({ supersetId: 'press' })],
});
const [PRESS_SLOT, ROW_SLOT] = SUPERSET.exerciseSlots;

for (const [description, slot, setLogs, expectedNextId, expectedRestId] of [
  ['its first exercise', PRESS_SLOT, [PRESS_LOGS[0]], 'row', undefined],
  ['a round', ROW_SLOT, [PRESS_LOGS[0], ROW_LOGS[0]], 'press', 'row'],
  ['its second exercise done first', ROW_SLOT, [ROW_LOGS[0]], 'press', undefined],
  [
    'the last set of its shorter exercise',
    ROW_SLOT,
    [...PRESS_LOGS.slice(0, 2), ...ROW_LOGS],
    'press',
    'row',
  ],
  ['the last set of the workout', PRESS_SLOT, [...ROW_LOGS, ...PRESS_LOGS], undefined, undefined],
]) {
  test(`finds the next exercise and the rest of a superset after ${description}`, () => {
    assert.deepEqual(
      [findCurrentSlot(SUPERSET, setLogs)?.id, findRestSlot(SUPERSET, slot, setLogs)?.id],
      [expectedNextId, expectedRestId],
    );
  });
}

function swapPressAfterRound() {
  const swappedSlot = { ...PRESS_SLOT, exerciseId: 'push-up' };
  const slots = splitSwappedSlot({
    slot: PRESS_SLOT,
    swappedSlot,
    loggedSetCount: 1,
    newSlotId: 'new',
  });
  const pushUpLog = buildSetLog({ slotId: 'new', exerciseId: 'push-up' });
  return {
    session: buildWorkout({ exerciseSlots: [...slots, ROW_SLOT] }),
    setLogs: [PRESS_LOGS[0], ROW_LOGS[0], pushUpLog],
  };
}

test('alternates with an exercise that was swapped into a superset after one round', () => {
  const { session, setLogs } = swapPressAfterRound();

  assert.equal(findCurrentSlot(session, setLogs).id, 'row');
});

test('takes no rest after the first set of an exercise swapped into the start of a superset', () => {
  const { session, setLogs } = swapPressAfterRound();

  assert.equal(findRestSlot(session, session.exerciseSlots[1], setLogs), null);
});

test('still calls a pair a superset after one of its exercises was swapped', () => {
  const { session } = swapPressAfterRound();

  assert.equal(describeSuperset(session.exerciseSlots, 60), 'Superset · rest 1:00 after both');
});
