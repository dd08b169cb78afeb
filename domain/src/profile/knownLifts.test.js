import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertToKg } from '../units/units.js';
import { listKnownLiftExercises, replaceKnownLift, typedLiftsSchema } from './knownLifts.js';

const SQUAT = { exerciseId: 'back-squat', loadKg: 100, reps: 5 };

function validateSquat(changes, weightUnit = 'lb') {
  const context = { weightKg: convertToKg(185, 'lb'), weightUnit };
  return typedLiftsSchema.validateSync([{ ...SQUAT, ...changes }], { context });
}

test('takes a weight without reps as a single', () => {
  assert.equal(validateSquat({ reps: null })[0].reps, 1);
});

const INVALID_CASES = [
  {
    title: 'an extra digit',
    changes: { loadKg: convertToKg(2750, 'lb') },
    message: /^2,750 lb is 14.9 times your body weight/,
  },
  {
    title: 'pounds typed as kilograms',
    changes: { loadKg: 405 },
    weightUnit: 'kg',
    message: /^405 kg is 4.8 times/,
  },
  { title: 'text for a weight', changes: { loadKg: NaN }, message: /plain number/ },
  { title: 'no weight', changes: { loadKg: null }, message: /^Enter the weight that you lifted/ },
  { title: '55 reps', changes: { reps: 55 }, message: /^Enter 1 to 30 reps/ },
];

for (const { title, changes, weightUnit, message } of INVALID_CASES) {
  test(`rejects a squat with ${title}`, () => {
    assert.throws(() => validateSquat(changes, weightUnit), { message });
  });
}

test('removes a lift whose fields are both cleared', () => {
  assert.deepEqual(replaceKnownLift([SQUAT], { ...SQUAT, loadKg: null, reps: null }), []);
});

test('asks about lifts that the equipment allows, and about any that is already known', () => {
  const exercises = listKnownLiftExercises({ equipment: ['pullUpBar'], knownLifts: [SQUAT] });

  assert.deepEqual(
    exercises.map(({ id }) => id),
    ['push-up', 'pull-up', 'back-squat'],
  );
});
