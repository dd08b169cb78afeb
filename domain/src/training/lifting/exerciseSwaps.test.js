import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildSlot, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { findExercise } from '../../catalog/exercises/index.js';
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

test('converts the load of a swap by the strength ratio of the two lifts', () => {
  const squatSlot = buildSlot({ exerciseId: 'back-squat', reps: 5, loadKg: 100 });

  assert.equal(
    swapSlotExercise({ slot: squatSlot, exercise: findExercise('front-squat'), profile }).loadKg,
    80,
  );
});

test('swaps a slot in place when no set is logged', () => {
  assert.deepEqual(splitSwappedSlot({ slot, swappedSlot, loggedSetCount: 0, newSlotId: 'new' }), [
    swappedSlot,
  ]);
});

test('leaves logged sets with the old exercise', () => {
  assert.deepEqual(splitSwappedSlot({ slot, swappedSlot, loggedSetCount: 1, newSlotId: 'new' }), [
    { ...slot, sets: 1 },
    { ...swappedSlot, id: 'new', sets: 2 },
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
