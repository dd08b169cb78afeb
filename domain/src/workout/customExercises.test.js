import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCustomExercise } from '@kilomile/test/factories/ownTraining.js';
import {
  createCustomExercise,
  createCustomExerciseDraft,
  customExerciseFormSchema,
} from './customExercises.js';

const DRAFT = {
  ...createCustomExerciseDraft({ id: '1', query: ' db  jefferson curl ' }),
  primaryMuscles: ['hamstring'],
};
const OPTIONS = { context: { customExercises: { 'custom-press': buildCustomExercise() } } };

test('takes the name and equipment from the search, and the pattern from the main muscle', () => {
  assert.deepEqual(createCustomExercise(DRAFT), {
    id: 'custom-1',
    name: 'Db jefferson curl',
    pattern: 'kneeFlexion',
    loadType: 'dumbbell',
    repUnit: 'rep',
    isUnilateral: false,
    primaryMuscles: ['hamstring'],
  });
});

for (const [description, fields, message] of [
  ['a blank name', { name: '  ' }, 'The name can’t be empty.'],
  ['a catalog name', { name: 'bench  PRESS' }, 'There’s already an exercise with this name.'],
  [
    'the name of another custom exercise',
    { name: 'Viking press' },
    'There’s already an exercise with this name.',
  ],
  ['no muscle', { primaryMuscles: [] }, 'Choose at least one muscle.'],
]) {
  test(`rejects ${description}`, () => {
    assert.throws(() => customExerciseFormSchema.validateSync({ ...DRAFT, ...fields }, OPTIONS), {
      message,
    });
  });
}

test('lets an edited exercise keep its name', () => {
  assert.equal(customExerciseFormSchema.isValidSync(buildCustomExercise(), OPTIONS), true);
});
