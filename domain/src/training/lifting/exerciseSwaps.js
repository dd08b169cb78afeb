import { findExercise } from '../../catalog/exercises/index.js';
import { sortBy } from '../../collections/collections.js';
import {
  isExerciseAllowed,
  isExerciseSuitable,
  listRelatedExercises,
} from './exerciseSelection.js';
import { convertProgress, createStartingProgress, prescribeExercise } from './startingProgress.js';

const ADDED_SLOT = { role: 'accessory', origin: 'added', sets: 3, restSec: 90 };

/**
 * Returns the exercises that can replace `slot` in `session`, closest first. `restrictedAreas`
 * are the injured and painful areas; `equipment` defaults to the profile's.
 */
export function rankAlternatives({
  slot,
  session,
  profile,
  equipment = profile.equipment,
  restrictedAreas,
}) {
  const { pattern, isCompound } = findExercise(slot.exerciseId);
  const usedIds = session.exerciseSlots.map((entry) => entry.exerciseId);
  const alternatives = listRelatedExercises(pattern).filter(
    (exercise) =>
      !usedIds.includes(exercise.id) && isExerciseAllowed(exercise, { equipment, restrictedAreas }),
  );

  function getDistance(exercise) {
    if (!isExerciseSuitable(exercise, profile)) return exercise.pattern === pattern ? 2 : 4;
    if (exercise.pattern !== pattern) return 3;
    return exercise.isCompound === isCompound ? 0 : 1;
  }
  return sortBy(alternatives, getDistance);
}

/** Returns `slot` with `exercise` in place of its own, at a converted load. */
export function swapSlotExercise({ slot, exercise, profile }) {
  const progress = convertProgress(
    { ...slot, exercise: findExercise(slot.exerciseId) },
    exercise,
    profile,
  );
  return {
    ...slot,
    ...prescribeExercise(exercise, progress, profile),
    origin: slot.origin === 'added' ? 'added' : 'swap',
  };
}

export function createAddedSlot({ id, exercise, profile }) {
  return {
    id,
    ...ADDED_SLOT,
    ...prescribeExercise(exercise, createStartingProgress(exercise, profile), profile),
  };
}
