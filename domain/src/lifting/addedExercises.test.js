import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCustomExercise } from '@kilomile/test/factories/ownTraining.js';
import { buildSlot } from '@kilomile/test/factories/workouts.js';
import { buildSetLog } from '../../../test/factories/workouts.js';
import { listSuggestedExercises, searchAllExercises } from './addedExercises.js';

const GYM_LIMITS = { equipment: ['barbell', 'bench', 'dumbbells'], restrictedAreas: [] };
const CUSTOM_EXERCISES = { 'custom-press': buildCustomExercise({ name: 'Viking bench press' }) };

function listExercises(options) {
  return listSuggestedExercises({ slots: [], focus: 'full', limits: GYM_LIMITS, ...options });
}

test('suggests no exercise that the workout already has', () => {
  const exerciseIds = listExercises({ slots: [buildSlot()] }).map((exercise) => exercise.id);

  assert.equal(exerciseIds.includes('bench-press'), false);
});

for (const [query, expectedId] of [
  ['presses vik', 'custom-press'],
  ['bench press', 'bench-press'],
  ['deadlift', 'deadlift'],
]) {
  test(`finds ${expectedId} first for "${query}"`, () => {
    assert.equal(searchAllExercises(query, CUSTOM_EXERCISES)[0].id, expectedId);
  });
}

test('suggests one exercise of each pattern before any variant', () => {
  const patterns = listExercises({}).map((exercise) => exercise.pattern);

  assert.deepEqual(patterns.slice(0, 3), ['squat', 'hinge', 'lunge']);
});

test('suggests upper-body exercises first for an upper-body workout', () => {
  assert.equal(listExercises({ focus: 'upper' })[0].id, 'bench-press');
});

test('suggests only exercises of the chosen muscle group', () => {
  const patterns = listExercises({ muscleGroup: 'arms' }).map((exercise) => exercise.pattern);

  assert.deepEqual([...new Set(patterns)].sort(), ['biceps', 'forearm', 'triceps']);
});

test('suggests a logged exercise first, also one that the profile has no equipment for', () => {
  const setLogs = [buildSetLog({ exerciseId: 'pec-deck' })];

  assert.equal(listExercises({ setLogs })[0].id, 'pec-deck');
});
