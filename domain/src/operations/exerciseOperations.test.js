import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyToWorkouts,
  buildEasyRun,
  buildRowSlot,
  buildSetLog,
  buildSlot,
  buildWorkout,
} from '@kilomile/test/factories/workouts.js';

const CURL_SLOT = buildSlot({ id: 'curl', exerciseId: 'dumbbell-curl' });

function saveSlot({ session = buildWorkout(), ...payload }) {
  const records = applyToWorkouts({ sessions: [session] }, 'saveExerciseSlot', {
    sessionId: session.id,
    ...payload,
  });
  return records.session[session.id].exerciseSlots;
}

test('saveExerciseSlot replaces a slot at its own index', () => {
  const slot = buildSlot({ sets: 2 });

  assert.deepEqual(saveSlot({ slot, index: 1 }), [slot, buildRowSlot()]);
});

test('saveExerciseSlot appends a new slot', () => {
  assert.deepEqual(saveSlot({ slot: CURL_SLOT }), [buildSlot(), buildRowSlot(), CURL_SLOT]);
});

test('saveExerciseSlot inserts a new slot at index', () => {
  assert.deepEqual(saveSlot({ slot: CURL_SLOT, index: 1 }), [
    buildSlot(),
    CURL_SLOT,
    buildRowSlot(),
  ]);
});

test('saveExerciseSlot refuses a 41st exercise', () => {
  const exerciseSlots = Array.from({ length: 40 }, (_, index) => buildSlot({ id: `slot${index}` }));

  assert.throws(() => saveSlot({ session: buildWorkout({ exerciseSlots }), slot: CURL_SLOT }), {
    message: 'A workout can have up to 40 exercises.',
  });
});

test('saveExerciseSlot refuses a run', () => {
  assert.throws(() => saveSlot({ session: buildEasyRun(), slot: CURL_SLOT }), {
    code: 'invalid_input',
  });
});

test('saveExerciseSlot refuses an unknown session', () => {
  assert.throws(() => saveSlot({ sessionId: 'unknown', slot: CURL_SLOT }), {
    code: 'session_not_found',
  });
});

test('removeExerciseSlot removes a slot together with its logs', () => {
  const stored = {
    sessions: [buildWorkout()],
    setLogs: [buildSetLog(), buildSetLog({ slotId: 'row' })],
  };
  const payload = { sessionId: 'workout', slotId: 'press', setLogIds: ['workout:press:0'] };

  const records = applyToWorkouts(stored, 'removeExerciseSlot', payload);

  assert.deepEqual(records.session.workout.exerciseSlots, [buildRowSlot()]);
  assert.deepEqual(Object.keys(records.setLog), ['workout:row:0']);
});

test('updateExercisePreference creates a preference with every field', () => {
  const records = applyToWorkouts({}, 'updateExercisePreference', {
    exerciseId: 'plank',
    changes: { restSec: 120 },
  });

  assert.deepEqual(records.exercisePreference.plank, {
    id: 'plank',
    restSec: 120,
    replacementExerciseId: null,
    note: null,
  });
});

test('updateExercisePreference keeps the fields that it does not name', () => {
  const preferences = [{ id: 'plank', restSec: 120, replacementExerciseId: null, note: null }];

  const records = applyToWorkouts({ preferences }, 'updateExercisePreference', {
    exerciseId: 'plank',
    changes: { note: 'Use a mat' },
  });

  assert.equal(records.exercisePreference.plank.restSec, 120);
});

for (const restSec of [14, 601]) {
  test(`updateExercisePreference refuses restSec ${restSec}`, () => {
    const payload = { exerciseId: 'plank', changes: { restSec } };

    assert.throws(() => applyToWorkouts({}, 'updateExercisePreference', payload), {
      message: 'Rest can be 15 seconds to 10 minutes.',
    });
  });
}
