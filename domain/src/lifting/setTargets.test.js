import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildCustomExercise } from '@kilomile/test/factories/ownTraining.js';
import { getExercise } from '../sessions/exercises.js';
import { prescribeExercise } from './setTargets.js';

function prescribeTwelveReps(exerciseId, estimate) {
  const exercise = getExercise(exerciseId, { 'custom-press': buildCustomExercise() });
  const lifter = { profile: buildProfile(), strength: { [exerciseId]: estimate } };
  const { loadKg, reps } = prescribeExercise(exercise, { lifter, repRange: [12, 15] });
  return { loadKg, reps };
}

test('prescribes fewer reps, and no negative load, for an exercise without assistance', () => {
  // 70 kg is 1.4 times the nominal 50 kg, which allows 12 reps, and 2 stay in reserve.
  assert.deepEqual(prescribeTwelveReps('bodyweight-squat', { maxKg: 70, reps: null }), {
    loadKg: null,
    reps: 10,
  });
});

test('prescribes assistance for a pull-up that is too hard', () => {
  assert.ok(prescribeTwelveReps('pull-up', { maxKg: 80, reps: null }).loadKg < 0);
});

test('prescribes a first load for a custom exercise that was changed from bodyweight to a machine', () => {
  // 80 kg × 0.3 × 0.845 = 20.3 kg, ÷ (1 + 14 / 30) = 13.8 kg.
  assert.equal(prescribeTwelveReps('custom-press', { maxKg: null, reps: 15 }).loadKg, 12.5);
});

test('adds no reps for the lighter dumbbell of a lighter week', () => {
  // 17.6 kg allows 12 reps with 12 kg. A tenth less would allow 15 with the next dumbbell, 10 kg.
  const strength = { 'goblet-squat': { maxKg: 17.6, reps: null } };

  const { loadKg, reps } = prescribeExercise(getExercise('goblet-squat'), {
    lifter: { profile: buildProfile(), strength },
    repRange: [12, 14],
    loadFactor: 0.9,
  });

  assert.deepEqual({ loadKg, reps }, { loadKg: 10, reps: 12 });
});
