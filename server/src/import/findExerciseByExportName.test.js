import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findExercise } from '@kilomile/domain';
import {
  ASSISTED_EXPORT_NAMES_BY_EXERCISE_ID,
  EXPORT_NAMES_BY_EXERCISE_ID,
} from './exerciseExportNames.js';
import { findExerciseByExportName } from './findExerciseByExportName.js';

for (const [sourceName, exerciseId] of [
  ['Deadlift (Barbell)', 'deadlift'],
  ['Deadlift (Dumbbell)', 'dumbbell-deadlift'],
  ['Hip Adduction (Machine)', 'machine-hip-adduction'],
  ['Hip Abductor (Machine)', 'machine-hip-abduction'],
  ['Pull Up', 'pull-up'],
  ['Pull Up (Weighted)', 'pull-up'],
  [' bench  press (BARBELL) ', 'bench-press'],
  ['Knee Raise (Captain’s Chair)', 'captains-chair-knee-raise'],
]) {
  test(`matches "${sourceName}" to ${exerciseId}`, () => {
    assert.deepEqual(findExerciseByExportName(sourceName), { exerciseId, isAssisted: false });
  });
}

test('matches an assisted name to the plain exercise and marks it', () => {
  assert.deepEqual(findExerciseByExportName('Pull Up (Assisted)'), {
    exerciseId: 'pull-up',
    isAssisted: true,
  });
});

for (const [description, sourceName] of [
  ['other equipment', 'Hack Squat (Barbell)'],
  ['an ambiguous name', 'Cable Kickback'],
  ['a misspelling', 'Bench Pres (Barbell)'],
  ['an empty name', ''],
]) {
  test(`finds no match for ${description}`, () => {
    assert.equal(findExerciseByExportName(sourceName), undefined);
  });
}

test('lists each name under one existing exercise', () => {
  const entries = [EXPORT_NAMES_BY_EXERCISE_ID, ASSISTED_EXPORT_NAMES_BY_EXERCISE_ID].flatMap(
    Object.entries,
  );

  const mismatchedNames = entries.flatMap(([exerciseId, names]) =>
    names.filter((name) => findExerciseByExportName(name)?.exerciseId !== exerciseId),
  );

  assert.deepEqual(mismatchedNames, []);
});

test('lists assisted names only for exercises that lift body weight', () => {
  const invalidIds = Object.keys(ASSISTED_EXPORT_NAMES_BY_EXERCISE_ID).filter(
    (exerciseId) => findExercise(exerciseId).bodyWeightFraction === null,
  );

  assert.deepEqual(invalidIds, []);
});
