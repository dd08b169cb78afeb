import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSlot, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { listAddableExercises } from './addedExercises.js';

const GYM_LIMITS = { equipment: ['barbell', 'bench', 'dumbbells'], restrictedAreas: [] };

function listExercises({ focus = 'full', exerciseSlots = [], ...options }) {
  const session = buildWorkout({ focus, exerciseSlots });
  return listAddableExercises({ session, query: '', limits: GYM_LIMITS, ...options });
}

test('offers no exercise that the workout already has', () => {
  const exerciseSlots = [buildSlot({ exerciseId: 'bench-press' })];

  const exercises = listExercises({ exerciseSlots, query: 'bench press' });

  assert.equal(
    exercises.some(({ id }) => id === 'bench-press'),
    false,
  );
});

test('finds an exercise by name even without its equipment', () => {
  const limits = { equipment: [], restrictedAreas: [] };

  assert.equal(listExercises({ query: 'deadlift', limits })[0].id, 'deadlift');
});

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
