import { clampNumber, roundToStep } from '../../numbers/numbers.js';
import { convertLoadKg, estimateStartingLoadKg, isLoadedExercise, roundLoadKg } from './loads.js';

// An exercise's progress is `{ reps, loadKg, isOutgrown }`, with the load unrounded.

const BARBELL_REPS = { beginner: 8, intermediate: 8, advanced: 5 };
const COMPOUND_REPS = 10;
const ISOLATION_REPS = 12;
// How far into its rep range an exercise without a load starts.
const RANGE_FRACTIONS = { beginner: 0, intermediate: 0.25, advanced: 0.5 };

export function getRepStep(exercise) {
  return exercise.repUnit === 'rep' ? 1 : 5;
}

function getStartingReps(exercise, { liftLevel }) {
  const [minReps, maxReps] = exercise.repRange;
  if (!isLoadedExercise(exercise)) {
    return (
      minReps + roundToStep((maxReps - minReps) * RANGE_FRACTIONS[liftLevel], getRepStep(exercise))
    );
  }
  if (!exercise.isCompound) return clampNumber(ISOLATION_REPS, minReps, maxReps);
  if (exercise.loadType !== 'barbell') return clampNumber(COMPOUND_REPS, minReps, maxReps);
  // A lift with a low rep range, such as the deadlift, stays at low reps at every level.
  const reps = maxReps < COMPOUND_REPS ? BARBELL_REPS.advanced : BARBELL_REPS[liftLevel];
  return clampNumber(reps, minReps, maxReps);
}

export function createStartingProgress(exercise, profile) {
  const reps = getStartingReps(exercise, profile);
  const loadKg = isLoadedExercise(exercise)
    ? estimateStartingLoadKg(exercise, reps, profile)
    : null;
  return { reps, loadKg, isOutgrown: false };
}

/** Starts `exercise` from `source` (`{ exercise, reps, loadKg }`) where their loads compare. */
export function convertProgress(source, exercise, profile) {
  const progress = createStartingProgress(exercise, profile);
  const isComparable =
    source.loadKg &&
    source.exercise.pattern === exercise.pattern &&
    [source.exercise, exercise].every(isLoadedExercise);
  if (!isComparable) return progress;
  return {
    ...progress,
    loadKg: convertLoadKg(source.loadKg, source, { exercise, reps: progress.reps }),
  };
}

/** Returns the `exerciseId`, `reps` and `loadKg` of a slot. */
export function prescribeExercise(exercise, { reps, loadKg }, { weightUnit }) {
  const roundedLoadKg =
    loadKg === null ? null : roundLoadKg(loadKg, { loadType: exercise.loadType, weightUnit });
  return { exerciseId: exercise.id, reps, loadKg: roundedLoadKg };
}
