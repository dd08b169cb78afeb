import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildSlot, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { findExercise } from '../catalog/exercises/index.js';
import {
  listReplacementUpdates,
  rankAlternatives,
  splitSwappedSlot,
  swapSlotExercise,
} from './exerciseSwaps.js';

const profile = buildProfile();
const slot = buildSlot();
const session = buildWorkout();
const swappedSlot = buildSlot({ exerciseId: 'dumbbell-bench-press' });

function listAlternatives(overrides) {
  return rankAlternatives({ slot, session, profile, restrictedAreas: [], ...overrides });
}

function listReplacementPairs(fromExerciseId, toExerciseId, preferences) {
  return listReplacementUpdates({ fromExerciseId, toExerciseId, preferences }).map(
    ({ exerciseId, changes }) => [exerciseId, changes.replacementExerciseId],
  );
}

test('ranks the dumbbell bench press first for the bench press', () => {
  assert.equal(listAlternatives()[0].id, 'dumbbell-bench-press');
});

test('offers no alternative that needs missing equipment', () => {
  assert.deepEqual(
    listAlternatives({ equipment: [] }).flatMap((exercise) => exercise.equipment),
    [],
  );
});

test('offers no alternative that loads a restricted area', () => {
  const loadedAreas = listAlternatives({ restrictedAreas: ['wrist'] }).flatMap(
    (exercise) => exercise.loadedAreas,
  );

  assert.equal(loadedAreas.includes('wrist'), false);
});

function swapToFrontSquat(strength) {
  const liftingContext = { lifter: { profile, strength } };
  return swapSlotExercise({ slot, exercise: findExercise('front-squat'), liftingContext });
}

test('starts a swap cautiously from a related lift', () => {
  // 200 kg × 0.8 (strength ratios) × 0.92 ÷ (1 + 7 / 30) for 5 reps and 2 in reserve = 119.4 kg.
  assert.equal(swapToFrontSquat({ 'back-squat': { maxKg: 200 } }).loadKg, 117.5);
});

test('gives a swap its own estimate where it has one', () => {
  const strength = { 'back-squat': { maxKg: 200 }, 'front-squat': { maxKg: 100 } };

  assert.equal(swapToFrontSquat(strength).loadKg, 80);
});

test('swaps a slot in place when no set is logged', () => {
  assert.deepEqual(splitSwappedSlot({ slot, swappedSlot, loggedSetCount: 0, newSlotId: 'new' }), [
    swappedSlot,
  ]);
});

test('leaves logged sets with the old exercise', () => {
  assert.deepEqual(splitSwappedSlot({ slot, swappedSlot, loggedSetCount: 1, newSlotId: 'new' }), [
    { ...slot, sets: 1 },
    { ...swappedSlot, id: 'new', sets: 2, earlierSetCount: 1 },
  ]);
});

test('stores a first replacement on the planned exercise', () => {
  assert.deepEqual(listReplacementPairs('bench-press', 'push-up', []), [
    ['bench-press', 'push-up'],
  ]);
});

test('redirects the planned exercise when its replacement is replaced', () => {
  const preferences = [{ id: 'bench-press', replacementExerciseId: 'push-up' }];

  assert.deepEqual(listReplacementPairs('push-up', 'dip', preferences), [
    ['bench-press', 'dip'],
    ['push-up', 'dip'],
  ]);
});

test('clears the replacement on a swap back', () => {
  const preferences = [{ id: 'bench-press', replacementExerciseId: 'push-up' }];

  assert.deepEqual(listReplacementPairs('push-up', 'bench-press', preferences), [
    ['bench-press', null],
  ]);
});

function swapRoutineSlot(exerciseIds) {
  const liftingContext = { lifter: { profile, strength: { 'bench-press': { maxKg: 105 } } } };
  let routineSlot = buildSlot({ origin: 'routine', reps: 3, repRange: [3, 3] });
  for (const exercise of exerciseIds.map(findExercise))
    routineSlot = swapSlotExercise({ slot: routineSlot, exercise, liftingContext });
  return routineSlot;
}

test('returns to a routine’s own reps and load after a swap away and back', () => {
  const { reps, loadKg } = swapRoutineSlot(['dumbbell-bench-press', 'bench-press']);

  // 105 kg ÷ (1 + 5 / 30) for 3 reps and 2 in reserve.
  assert.deepEqual([reps, loadKg], [3, 90]);
});

test('does not turn a routine’s reps into the seconds of a hold', () => {
  assert.ok(swapRoutineSlot(['plank']).reps >= 20);
});

test('ranks a machine press above a wall push-up in place of the bench press', () => {
  const ids = rankAlternatives({
    slot: buildSlot(),
    session: buildWorkout(),
    profile: buildProfile({ equipment: ['machine'] }),
    restrictedAreas: [],
  }).map(({ id }) => id);

  assert.deepEqual(ids.slice(0, 2), ['machine-chest-press', 'machine-incline-press']);
});
