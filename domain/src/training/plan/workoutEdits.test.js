import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { changeProfile, findSession, submitCheckIn } from '@kilomile/test/factories/planEvents.js';
import { applyOperation, buildPlanRecords } from '@kilomile/test/factories/plans.js';
import { EXERCISES, createAddedSlot, findExercise, overrideWeek } from '../../index.js';
import { applyWorkoutEdits } from './workoutEdits.js';

const DRAFT_ID = '2027-01-11';

const REPLANS_BY_CAUSE = {
  'a check-in': submitCheckIn,
  'a profile change': (records) => changeProfile(records, TODAY, { minutesPerDay: 60 }),
  'a different week': (records) =>
    overrideWeek(records, { weekId: DRAFT_ID, override: { minutesPerDay: 60 }, today: TODAY }),
};

function findWorkout(records) {
  return findSession(records, DRAFT_ID, 'lower');
}

function findSlot(records, slotId) {
  return findWorkout(records).exerciseSlots.find(({ id }) => id === slotId);
}

function saveSlot(records, slot) {
  return applyOperation(records, 'saveExerciseSlot', { sessionId: findWorkout(records).id, slot });
}

function editSquat(changes) {
  const records = buildPlanRecords();
  return saveSlot(records, { ...findSlot(records, 'squat'), ...changes });
}

function addExercise(exerciseId) {
  const exercise = findExercise(exerciseId);
  const slot = createAddedSlot({ id: 'added', exercise, profile: buildProfile() });
  return saveSlot(buildPlanRecords(), slot);
}

function removeSlot(slotId) {
  const records = buildPlanRecords();
  const payload = { sessionId: findWorkout(records).id, slotId, setLogIds: [] };
  return applyOperation(records, 'removeExerciseSlot', payload);
}

for (const [cause, replanRecords] of Object.entries(REPLANS_BY_CAUSE)) {
  test(`keeps an edited set count after ${cause}`, () => {
    assert.equal(findSlot(replanRecords(editSquat({ sets: 6 })), 'squat').sets, 6);
  });

  test(`keeps a removed exercise out after ${cause}`, () => {
    assert.equal(findSlot(replanRecords(removeSlot('hinge')), 'hinge'), undefined);
  });

  test(`keeps an added exercise after ${cause}`, () => {
    assert.equal(findSlot(replanRecords(addExercise('push-up')), 'added').exerciseId, 'push-up');
  });
}

test('keeps an edited set count through two replans', () => {
  const records = changeProfile(editSquat({ sets: 6 }), TODAY, { minutesPerDay: 30 });

  assert.equal(findSlot(submitCheckIn(records), 'squat').sets, 6);
});

test('replans the set count of an unedited exercise in an edited workout', () => {
  const records = changeProfile(editSquat({ sets: 6 }), TODAY, { minutesPerDay: 30 });

  assert.equal(findSlot(records, 'hinge').sets, 2);
});

test('keeps the edited set count of a swapped exercise', () => {
  const records = editSquat({ exerciseId: 'goblet-squat', loadKg: 24, origin: 'swap', sets: 6 });

  const { exerciseId, sets } = findSlot(submitCheckIn(records), 'squat');

  assert.deepEqual([exerciseId, sets], ['goblet-squat', 6]);
});

test('drops a swap whose equipment is gone', () => {
  const records = editSquat({ exerciseId: 'goblet-squat', loadKg: 24, origin: 'swap' });

  const nextRecords = changeProfile(records, TODAY, { equipment: ['barbell'] });

  assert.equal(findSlot(nextRecords, 'squat').exerciseId, 'back-squat');
});

test('drops an added exercise that loads a new injury', () => {
  const records = changeProfile(addExercise('push-up'), TODAY, { injuries: ['wrist'] });

  assert.equal(findSlot(records, 'added'), undefined);
});

test('lists an added exercise once when the new plan has it too', () => {
  const records = changeProfile(addExercise('goblet-squat'), TODAY, { equipment: ['dumbbells'] });

  const slots = findWorkout(records).exerciseSlots.filter(
    ({ exerciseId }) => exerciseId === 'goblet-squat',
  );

  assert.deepEqual(
    slots.map(({ origin }) => origin),
    ['added'],
  );
});

test('ignores removals that would leave a shorter workout empty', () => {
  const baseSlots = findWorkout(buildPlanRecords()).exerciseSlots;
  const [squat, ...currentSlots] = baseSlots;
  const limits = { equipment: [], restrictedAreas: [] };

  assert.deepEqual(applyWorkoutEdits([squat], { baseSlots, currentSlots, limits }), [squat]);
});

test('keeps a workout with added exercises within 20 slots', () => {
  const plannedSlots = findWorkout(buildPlanRecords()).exerciseSlots;
  const currentSlots = EXERCISES.filter(({ equipment }) => equipment.length === 0)
    .slice(0, 20)
    .map((exercise) => createAddedSlot({ id: exercise.id, exercise, profile: buildProfile() }));
  const limits = { equipment: [], restrictedAreas: [] };

  assert.equal(applyWorkoutEdits(plannedSlots, { baseSlots: [], currentSlots, limits }).length, 20);
});
