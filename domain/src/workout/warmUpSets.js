import { getBarWeightKg, roundLoadKg } from '../lifting/loads.js';
import { isLoadedExercise } from '../sessions/exercises.js';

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

/** Returns whether a warm-up is suggested without being asked for. */
export function needsWarmUp(slot, exercise) {
  const startsMainLift = slot.role === 'main' && !slot.earlierSetCount;
  return startsMainLift && exercise.isCompound && isLoadedExercise(exercise);
}

/** Returns the `{ loadKg, reps }` that lead up to the working set's `loadKg`, all lighter than it. */
export function listWarmUpSets(
  { loadKg: workingLoadKg, reps: workingReps },
  { exercise, profile },
) {
  if (!isLoadedExercise(exercise)) {
    const assistanceKg = workingLoadKg < 0 ? workingLoadKg : null;
    return [{ loadKg: assistanceKg, reps: Math.ceil(workingReps / 2) }];
  }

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
