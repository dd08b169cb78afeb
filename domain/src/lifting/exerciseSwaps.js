import { sortBy } from '../collections/collections.js';
import { getExercise, isLoadedExercise } from '../sessions/exercises.js';
import { MAX_SET_COUNT } from '../sessions/sessions.js';
import { listCustomExercises } from './addedExercises.js';
import {
  isExerciseAllowed,
  isExerciseSuitable,
  listRelatedExercises,
} from './exerciseSelection.js';
import { prescribeSlot } from './prescribeLifts.js';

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
  customExercises,
}) {
  const replacedExercise = getExercise(slot.exerciseId, customExercises);
  const { pattern, isCompound } = replacedExercise;
  const usedIds = session.exerciseSlots.map((entry) => entry.exerciseId);
  const ownExercises = listCustomExercises(customExercises).filter(
    (exercise) => exercise.pattern === pattern,
  );
  const alternatives = [...ownExercises, ...listRelatedExercises(pattern)].filter(
    (exercise) =>
      !usedIds.includes(exercise.id) && isExerciseAllowed(exercise, { equipment, restrictedAreas }),
  );

  function getDistance(exercise) {
    if (ownExercises.includes(exercise)) return 0;
    if (!isExerciseSuitable(exercise, profile)) return exercise.pattern === pattern ? 2 : 4;
    if (exercise.pattern !== pattern) return 3;
    const losesLoad = isLoadedExercise(replacedExercise) && !isLoadedExercise(exercise);
    return exercise.isCompound === isCompound && !losesLoad ? 0 : 1;
  }
  return sortBy(alternatives, getDistance);
}

/**
 * Returns `slot` with `exercise` in place of its own, at that exercise's estimate. A routine's slot
 * keeps the athlete's rep range if a load can be chosen to suit it.
 */
export function swapSlotExercise({ slot, exercise, liftingContext }) {
  const { repUnit } = getExercise(slot.exerciseId, liftingContext.lifter.customExercises);
  const swappedSlot = { ...slot, exerciseId: exercise.id };
  if (slot.origin === 'routine' && isLoadedExercise(exercise) && exercise.repUnit === repUnit)
    return prescribeSlot(swappedSlot, liftingContext);

  const origin = slot.origin === 'added' ? 'added' : 'swap';
  return prescribeSlot({ ...swappedSlot, origin, repRange: null }, liftingContext);
}

/**
 * Returns the slots that take the place of `slot` when it becomes `swappedSlot`. The first
 * `loggedSetCount` sets stay with the old exercise, and the rest move to a slot with `newSlotId`.
 */
export function splitSwappedSlot({ slot, swappedSlot, loggedSetCount, newSlotId }) {
  if (loggedSetCount === 0) return [swappedSlot];

  const sets = Math.max(1, slot.sets - loggedSetCount);
  const earlierSetCount = Math.min(MAX_SET_COUNT, (slot.earlierSetCount ?? 0) + loggedSetCount);
  return [
    { ...slot, sets: loggedSetCount },
    { ...swappedSlot, id: newSlotId, sets, earlierSetCount },
  ];
}

/**
 * Returns the `updateExercisePreference` payloads that replace `fromExerciseId` from now on. The
 * planner follows one replacement, not a chain, so those that led to it are redirected too.
 */
export function listReplacementUpdates({ fromExerciseId, toExerciseId, preferences }) {
  const replacedIds = preferences
    .filter((preference) => preference.replacementExerciseId === fromExerciseId)
    .map((preference) => preference.id);
  const isSwapBack = replacedIds.includes(toExerciseId);
  return (isSwapBack ? replacedIds : [...replacedIds, fromExerciseId]).map((exerciseId) => ({
    exerciseId,
    changes: { replacementExerciseId: exerciseId === toExerciseId ? null : toExerciseId },
  }));
}
