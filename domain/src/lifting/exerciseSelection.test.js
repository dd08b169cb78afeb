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

for (const [weightKg, expectedId] of [
  [80, 'pull-up'],
  [110, 'lat-pulldown'],
]) {
  test(`starts an intermediate lifter of ${weightKg} kg on the ${expectedId}`, () => {
    const equipment = ['pullUpBar', 'cable'];

    const exercise = selectExercise(
      { pattern: 'verticalPull' },
      {
        profile: { ...PROFILE, liftLevel: 'intermediate', weightKg, equipment },
        limits: { equipment, restrictedAreas: [] },
        usedIds: new Set(),
      },
    );

    assert.equal(exercise.id, expectedId);
  });
}
