import { MUSCLE_LABELS } from '../catalog/exercises/index.js';
import { sortBy } from '../collections/collections.js';
import { roundToStep } from '../numbers/numbers.js';
import { getExercise } from '../sessions/exercises.js';

const INDIRECT_SET_WEIGHT = 0.5;

/** The shades of the body map, by weekly sets. */
export const MUSCLE_SET_LEVELS = [
  { label: 'Under 5', minSetCount: INDIRECT_SET_WEIGHT },
  { label: '5 to 10', minSetCount: 5 },
  { label: '10 or more', minSetCount: 10 },
];

/**
 * Returns `{ muscle, setCount, levelIndex }` for every muscle, most weekly sets first. `levelIndex`
 * is −1 without sets. `exerciseCounts` are the `{ exerciseId, setCount }` of `weekCount` weeks.
 */
export function listMuscleSets(exerciseCounts, { weekCount, customExercises }) {
  const totalsByMuscle = Object.fromEntries(
    Object.keys(MUSCLE_LABELS).map((muscle) => [muscle, 0]),
  );
  for (const { exerciseId, setCount } of exerciseCounts) {
    const { primaryMuscles, secondaryMuscles } = getExercise(exerciseId, customExercises);
    for (const muscle of primaryMuscles) totalsByMuscle[muscle] += setCount;
    for (const muscle of secondaryMuscles) totalsByMuscle[muscle] += setCount * INDIRECT_SET_WEIGHT;
  }

  return sortBy(Object.entries(totalsByMuscle), ([, total]) => -total).map(([muscle, total]) => {
    const setCount = roundToStep(total / weekCount, INDIRECT_SET_WEIGHT);
    const levelIndex = MUSCLE_SET_LEVELS.findLastIndex((level) => setCount >= level.minSetCount);
    return { muscle, setCount, levelIndex };
  });
}
