import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAthlete } from '@kilomile/test/simulation/createAthlete.js';

const GOBLET_SWAP = { exerciseId: 'goblet-squat', loadKg: 24, origin: 'swap' };

const REPLANS_BY_CAUSE = {
  'a check-in': (athlete) => athlete.submitCheckIn(1),
  'a profile change': (athlete) => athlete.updateProfile({ minutesPerDay: 60 }),
  'a different week': (athlete) => athlete.overrideWeek(2, { minutesPerDay: 60 }),
};

const getWorkout = (athlete) => athlete.findSession(2, 'lower');
const listExerciseIds = (athlete) =>
  getWorkout(athlete).exerciseSlots.map((slot) => slot.exerciseId);

/** Saves the first slot of the draft's leg day with `changes`. A new `id` adds a slot. */
function createAthleteWithEdit(changes) {
  const athlete = createAthlete();
  const { id: sessionId, exerciseSlots } = getWorkout(athlete);
  athlete.sendOperation('saveExerciseSlot', {
    sessionId,
    slot: { ...exerciseSlots[0], ...changes },
  });
  return athlete;
}

const createAthleteWithAddition = (exerciseId) =>
  createAthleteWithEdit({ id: 'added', origin: 'added', exerciseId, loadKg: null });

for (const [cause, replanWeek] of Object.entries(REPLANS_BY_CAUSE)) {
  test(`keeps a swap and its set count after ${cause}`, () => {
    const athlete = createAthleteWithEdit({ ...GOBLET_SWAP, sets: 6 });

    replanWeek(athlete);

    const [{ exerciseId, sets }] = getWorkout(athlete).exerciseSlots;
    assert.deepEqual([exerciseId, sets], ['goblet-squat', 6]);
  });

  test(`keeps a removed exercise out after ${cause}`, () => {
    const athlete = createAthlete();
    const {
      id: sessionId,
      exerciseSlots: [slot],
    } = getWorkout(athlete);
    athlete.sendOperation('removeExerciseSlot', { sessionId, slotId: slot.id, setLogIds: [] });

    replanWeek(athlete);

    assert.equal(listExerciseIds(athlete).includes(slot.exerciseId), false);
  });

  test(`keeps an added exercise after ${cause}`, () => {
    const athlete = createAthleteWithAddition('push-up');

    replanWeek(athlete);

    assert.equal(listExerciseIds(athlete).at(-1), 'push-up');
  });

  test(`keeps a changed order after ${cause}`, () => {
    const athlete = createAthlete();
    const {
      id: sessionId,
      exerciseSlots: [first, second, ...otherSlots],
    } = getWorkout(athlete);
    athlete.sendOperation('reorderExerciseSlots', {
      sessionId,
      slotIds: [second, first, ...otherSlots].map(({ id }) => id),
    });

    replanWeek(athlete);

    assert.deepEqual(listExerciseIds(athlete).slice(0, 2), [second.exerciseId, first.exerciseId]);
  });
}

test('drops a swap whose equipment is gone', () => {
  const athlete = createAthleteWithEdit(GOBLET_SWAP);

  athlete.updateProfile({ equipment: ['barbell'] });

  assert.equal(listExerciseIds(athlete)[0], 'back-squat');
});

test('drops an added exercise that loads a new injury', () => {
  const athlete = createAthleteWithAddition('push-up');

  athlete.updateProfile({ injuries: ['wrist'] });

  assert.equal(listExerciseIds(athlete).includes('push-up'), false);
});

test('lists an added exercise once when the new plan has it too', () => {
  const athlete = createAthleteWithAddition('goblet-squat');

  athlete.updateProfile({ equipment: ['dumbbells'] });

  assert.equal(listExerciseIds(athlete).filter((id) => id === 'goblet-squat').length, 1);
});

test('uses a standing replacement in the next week', () => {
  const athlete = createAthlete();

  athlete.sendOperation('updateExercisePreference', {
    exerciseId: 'back-squat',
    changes: { replacementExerciseId: 'goblet-squat' },
  });

  assert.equal(listExerciseIds(athlete)[0], 'goblet-squat');
});
