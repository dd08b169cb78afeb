import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOVEMENT_PATTERN_LABELS } from '../catalog/exercises/exerciseLabels.js';
import { selectExercise } from './exerciseSelection.js';

const PROFILE = {
  sex: 'male',
  weightKg: 80,
  heightCm: 180,
  liftLevel: 'advanced',
  equipment: ['barbell', 'machine'],
};

for (const pattern of Object.keys(MOVEMENT_PATTERN_LABELS)) {
  test(`selects a plannable exercise for the ${pattern} pattern`, () => {
    const exercise = selectExercise(
      { pattern, rank: 1 },
      {
        profile: PROFILE,
        limits: { equipment: PROFILE.equipment, restrictedAreas: [] },
        usedIds: new Set(),
      },
    );

    assert.equal(exercise.isPlannable, true);
  });
}
