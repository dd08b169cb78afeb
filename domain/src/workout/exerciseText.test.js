import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findExercise } from '../catalog/exercises/index.js';
import { describeInjuryConflict, listCountingHints } from './exerciseText.js';

for (const [exerciseId, expectedHints] of [
  ['bench-press', []],
  ['kettlebell-goblet-squat', []],
  ['one-arm-dumbbell-row', ['Log the weight of one dumbbell.', 'Reps are per side.']],
  ['side-plank', ['Time is per side.']],
]) {
  test(`lists the counting hints of ${exerciseId}`, () => {
    assert.deepEqual(listCountingHints(findExercise(exerciseId)), expectedHints);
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
