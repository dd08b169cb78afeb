import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMuscleSets } from './muscleSets.js';

const findMuscle = (muscleSets, muscle) => muscleSets.find((entry) => entry.muscle === muscle);

for (const [muscle, setCount, levelIndex] of [
  ['chest', 10, 2],
  ['triceps', 5, 1],
  ['calves', 0, -1],
]) {
  test(`counts 20 bench press sets in two weeks as ${setCount} a week for the ${muscle}`, () => {
    const muscleSets = listMuscleSets([{ exerciseId: 'bench-press', setCount: 20 }], {
      weekCount: 2,
    });

    assert.deepEqual(findMuscle(muscleSets, muscle), { muscle, setCount, levelIndex });
  });
}

test('counts a custom exercise for the muscles that the athlete chose', () => {
  const exercise = {
    id: 'custom-1',
    loadType: 'stack',
    repUnit: 'rep',
    primaryMuscles: ['calves'],
  };

  const [first] = listMuscleSets([{ exerciseId: 'custom-1', setCount: 3 }], {
    weekCount: 1,
    customExercises: { 'custom-1': exercise },
  });

  assert.deepEqual(first, { muscle: 'calves', setCount: 3, levelIndex: 0 });
});
