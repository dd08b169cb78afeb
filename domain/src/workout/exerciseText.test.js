import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findExercise } from '../catalog/exercises/index.js';
import {
  describeExerciseEquipment,
  describeInjuryConflict,
  listCountingHints,
} from './exerciseText.js';

for (const [exerciseId, expectedHints] of [
  ['bench-press', []],
  ['kettlebell-goblet-squat', []],
  ['one-arm-dumbbell-row', ['Log the weight of one dumbbell.', 'Reps are per side.']],
  ['side-plank', ['Time is per side.']],
  ['cable-fly', ['Log the weight in one hand.']],
  ['suitcase-carry', ['Log the weight of one dumbbell.', 'Distance is per side.']],
]) {
  test(`lists the counting hints of ${exerciseId}`, () => {
    assert.deepEqual(listCountingHints(findExercise(exerciseId)), expectedHints);
  });
}

for (const [exerciseId, expectedText] of [
  ['dumbbell-bench-press', 'Dumbbells, bench'],
  ['push-up', 'Bodyweight'],
  ['sled-push', 'Sled'],
]) {
  test(`describes the equipment of ${exerciseId}`, () => {
    assert.equal(describeExerciseEquipment(findExercise(exerciseId)), expectedText);
  });
}

test('names the restricted areas that an exercise loads', () => {
  const conflict = describeInjuryConflict(findExercise('back-squat'), [
    'wrist',
    'knee',
    'lowerBack',
  ]);

  assert.equal(conflict, 'Loads your knee and lower back');
});

test('finds no conflict with an area that an exercise does not load', () => {
  assert.equal(describeInjuryConflict(findExercise('bench-press'), ['knee']), null);
});
