import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { buildCustomExercise, buildRoutine } from '@kilomile/test/factories/ownTraining.js';
import {
  buildLifterRecords,
  buildSetLog,
  buildSlot,
  buildWorkout,
} from '@kilomile/test/factories/workouts.js';
import { findExercise } from '../catalog/exercises/index.js';
import { readLiftingContext } from '../planning/liftingContext.js';
import { summarizeSlot } from '../sessions/sessionText.js';
import { restoreLoggedSlots } from './loggedSlots.js';
import {
  convertWorkoutToRoutine,
  duplicateRoutine,
  findChangedRoutine,
  findRepRangeError,
  moveRoutine,
  prescribeRoutine,
  swapRoutineSlot,
} from './routineDrafts.js';
import { getWorkoutCompletion } from './workoutProgress.js';

const TARGET = { sets: 3, reps: 5, loadKg: 60, repsInReserve: 2 };
const HEAVY_LOGS = [0, 1, 2].map((setIndex) =>
  buildSetLog({ setIndex, loadKg: 92.5, reps: 5, target: TARGET }),
);
const DONE_WORKOUT = { session: buildWorkout({ state: 'done' }), setLogs: HEAVY_LOGS };

function startRoutine(routine, athlete) {
  return prescribeRoutine(routine, readLiftingContext(buildLifterRecords(athlete), TODAY));
}

test('saves a finished workout with the exercises, sets and reps that were done', () => {
  const { exerciseSlots } = convertWorkoutToRoutine(DONE_WORKOUT);

  assert.deepEqual(
    exerciseSlots.map(({ exerciseId, sets, repRange }) => [exerciseId, sets, repRange]),
    [['bench-press', 3, [5, 5]]],
  );
});

for (const [weightUnit, expectedText] of [
  ['kg', '3 × 5 · 92.5 kg'],
  ['lb', '3 × 5 · 200 lb'],
]) {
  test(`repeats 3 × 5 at 92.5 kg as "${expectedText}"`, () => {
    const athlete = { profile: { weightUnit }, setLogs: HEAVY_LOGS };

    const { exerciseSlots } = startRoutine(convertWorkoutToRoutine(DONE_WORKOUT), athlete);

    assert.equal(summarizeSlot(exerciseSlots[0], { weightUnit }), expectedText);
  });
}

test('keeps the seconds that the athlete chose for a hold', () => {
  const exerciseSlots = [buildSlot({ exerciseId: 'plank', reps: 75 })];

  assert.equal(startRoutine(buildRoutine({ exerciseSlots })).exerciseSlots[0].reps, 75);
});

test('counts a routine of one custom leg exercise as lower body', () => {
  const customExercises = [buildCustomExercise({ pattern: 'squat' })];
  const routine = buildRoutine({ exerciseSlots: [buildSlot({ exerciseId: 'custom-press' })] });

  assert.equal(startRoutine(routine, { customExercises }).focus, 'lower');
});

test('puts a duplicate last, and outside the plan', () => {
  const routines = [buildRoutine({ isInPlan: true }), buildRoutine({ id: 'other', position: 4 })];

  const { name, position, isInPlan } = duplicateRoutine(routines[0], { id: 'copy', routines });

  assert.deepEqual([name, position, isInPlan], ['Push and pull copy', 5, false]);
});

test('moves a routine past one that another phone gave the same position', () => {
  const routines = [buildRoutine({ id: 'a' }), buildRoutine({ id: 'b' })];

  assert.deepEqual(moveRoutine(routines, 1, -1), [{ id: 'a', position: 1 }]);
});

for (const [repRange, expectedMessage] of [
  [[8, null], null],
  [[null, 10], 'Enter a whole number from 1 to 9,999.'],
  [[8, NaN], 'Enter a whole number from 1 to 9,999.'],
  [[12, 10], 'The second number can’t be below the first.'],
]) {
  test(`validates the rep range ${repRange[0]} to ${repRange[1]}`, () => {
    assert.equal(findRepRangeError(repRange), expectedMessage);
  });
}

test('repeats a first 100 kg × 8, 7, 6 at 100 kg, although the guess was 50 kg', () => {
  const target = { ...TARGET, reps: 8, loadKg: 50 };
  const setLogs = [8, 7, 6].map((reps, setIndex) =>
    buildSetLog({ setIndex, loadKg: 100, reps, target }),
  );

  assert.equal(startRoutine(buildRoutine(), { setLogs }).exerciseSlots[0].loadKg, 100);
});

test('follows two of three sets at 100 kg, although the guess was 50 kg', () => {
  const target = { ...TARGET, reps: 8, loadKg: 50 };
  const setLogs = [0, 1].map((setIndex) => buildSetLog({ setIndex, loadKg: 100, target }));

  // 100 kg × 8 is a maximum of 126.7 kg, and 95 kg leaves 2 of 10 possible reps in reserve.
  assert.equal(startRoutine(buildRoutine(), { setLogs }).exerciseSlots[0].loadKg, 95);
});

test('leaves all sets to do when a workout with a restored slot is repeated', () => {
  const emptiedSession = buildWorkout({ state: 'done', exerciseSlots: [] });
  const session = restoreLoggedSlots(emptiedSession, HEAVY_LOGS);

  const workout = startRoutine(convertWorkoutToRoutine({ session, setLogs: HEAVY_LOGS }));

  assert.equal(getWorkoutCompletion(workout, []).remainingCount, 3);
});

for (const [exerciseId, expectedRange] of [
  ['push-up', [4, 6]],
  ['plank', [20, 60]],
]) {
  test(`swaps a bench press of 4 to 6 reps for ${exerciseId} at ${expectedRange.join(' to ')}`, () => {
    const slot = swapRoutineSlot(buildSlot({ repRange: [4, 6] }), {
      exercise: findExercise(exerciseId),
    });

    assert.deepEqual(slot.repRange, expectedRange);
  });
}

test('finds no changed routine for a workout that follows its routine', () => {
  assert.equal(findChangedRoutine(startRoutine(buildRoutine()), [buildRoutine()]), undefined);
});

test('finds the routine of a workout that left out one of its exercises', () => {
  const routine = buildRoutine();
  const workout = { name: routine.name, exerciseSlots: routine.exerciseSlots.slice(1) };

  assert.equal(findChangedRoutine(workout, [routine]), routine);
});
