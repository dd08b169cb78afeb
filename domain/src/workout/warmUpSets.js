import { getBarWeightKg, roundLoadKg } from '../lifting/loads.js';
import { getExercise, isLoadedExercise } from '../sessions/exercises.js';

// A `loadFraction` of 0 rounds up to the empty bar.
const BARBELL_STEPS = [
  { loadFraction: 0, reps: 10 },
  { loadFraction: 0.55, reps: 5 },
  { loadFraction: 0.8, reps: 3 },
];
const OTHER_STEPS = [
  { loadFraction: 0.5, reps: 8 },
  { loadFraction: 0.75, reps: 4 },
];

/** Returns the `{ loadKg, reps }` that lead up to `workingLoadKg`, for a compound main lift. */
export function listWarmUpSets({ slot, workingLoadKg, profile }) {
  const exercise = getExercise(slot.exerciseId);
  if (slot.role !== 'main' || !exercise.isCompound || !isLoadedExercise(exercise)) return [];

  const { loadType } = exercise;
  const steps = loadType === 'barbell' ? BARBELL_STEPS : OTHER_STEPS;
  const minLoadKg = loadType === 'barbell' ? getBarWeightKg(profile) : 0;
  const sets = steps.map(({ loadFraction, reps }) => ({
    loadKg: roundLoadKg(Math.max(workingLoadKg * loadFraction, minLoadKg), { loadType, profile }),
    reps,
  }));
  return sets.filter(
    ({ loadKg }, index) => loadKg < workingLoadKg && loadKg !== sets[index - 1]?.loadKg,
  );
}
