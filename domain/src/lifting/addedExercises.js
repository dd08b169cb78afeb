import { EXERCISES, searchExercises } from '../catalog/exercises/index.js';
import { groupBy, sortBy } from '../collections/collections.js';
import { isExerciseAllowed } from './exerciseSelection.js';
import { PATTERNS_BY_MUSCLE_GROUP, isLowerBody } from './movementPatterns.js';
import { prescribeSlot } from './prescribeLifts.js';

export const ADDED_SLOT = { role: 'accessory', origin: 'added', sets: 3, restSec: 90 };

function matchesFocus(exercise, focus) {
  return focus === 'full' || isLowerBody(exercise) === (focus === 'lower');
}

/** Puts each pattern's best-known exercise before any variant, and those of `focus` first. */
function sortSuggestions(exercises, focus) {
  const exercisesByPattern = groupBy(exercises, (exercise) => exercise.pattern);
  const getRank = (exercise) => exercisesByPattern.get(exercise.pattern).indexOf(exercise);
  const compoundsFirst = sortBy(exercises, (exercise) => (exercise.isCompound ? 0 : 1));
  const variantsLast = sortBy(compoundsFirst, getRank);
  return sortBy(variantsLast, (exercise) => (matchesFocus(exercise, focus) ? 0 : 1));
}

function listSuggestions({ focus, muscleGroup, limits }) {
  const exercises = EXERCISES.filter((exercise) => isExerciseAllowed(exercise, limits));
  const suggestions = sortSuggestions(exercises, focus);
  if (!muscleGroup) return suggestions;
  return suggestions.filter(({ pattern }) =>
    PATTERNS_BY_MUSCLE_GROUP[muscleGroup].includes(pattern),
  );
}

/**
 * Returns the matches for `query` that `session` lacks. Without a query, returns those within
 * `limits` and the optional `muscleGroup`.
 */
export function listAddableExercises({ session, query, muscleGroup, limits }) {
  const usedIds = session.exerciseSlots.map((slot) => slot.exerciseId);
  const exercises = query.trim()
    ? searchExercises(query)
    : listSuggestions({ focus: session.focus, muscleGroup, limits });
  return exercises.filter((exercise) => !usedIds.includes(exercise.id));
}

export function createAddedSlot({ id, exercise, liftingContext }) {
  return prescribeSlot({ ...ADDED_SLOT, id, exerciseId: exercise.id }, liftingContext);
}
