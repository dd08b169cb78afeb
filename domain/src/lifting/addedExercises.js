import { EXERCISES, searchExercises } from '../catalog/exercises/index.js';
import { groupBy, sortBy } from '../collections/collections.js';
import { getWordStem, splitWords } from '../search/words.js';
import { getExercise } from '../sessions/exercises.js';
import { isExerciseAllowed } from './exerciseSelection.js';
import { PATTERNS_BY_MUSCLE_GROUP, isLowerBody } from './movementPatterns.js';
import { prescribeSlot } from './prescribeLifts.js';

export const ADDED_SLOT = { role: 'accessory', origin: 'added', sets: 3, restSec: 90 };

function matchesFocus(exercise, focus) {
  return focus === 'full' || isLowerBody(exercise) === (focus === 'lower');
}

/** Puts each pattern's best-known exercise before any variant. */
function sortSuggestions(exercises) {
  const exercisesByPattern = groupBy(exercises, (exercise) => exercise.pattern);
  const getRank = (exercise) => exercisesByPattern.get(exercise.pattern).indexOf(exercise);
  const compoundsFirst = sortBy(exercises, (exercise) => (exercise.isCompound ? 0 : 1));
  return sortBy(sortBy(compoundsFirst, getRank), (exercise) => (exercise.isPlannable ? 0 : 1));
}

/** Returns the athlete's own exercises by name, in the shape of catalog entries. */
export function listCustomExercises(customExercises = {}) {
  const exercises = Object.keys(customExercises).map((id) => getExercise(id, customExercises));
  return sortBy(exercises, (exercise) => exercise.name.toLowerCase());
}

/** Returns the matches for `query`, the athlete's own first unless the catalog has that very name. */
export function searchAllExercises(query, customExercises) {
  const queryWords = splitWords(query);
  const ownMatches = listCustomExercises(customExercises).filter(({ name }) => {
    const nameWords = splitWords(name);
    const hasWord = (word) => nameWords.some((nameWord) => nameWord.startsWith(getWordStem(word)));
    const hasText = name.toLowerCase().includes(query.trim().toLowerCase());
    return hasText || (queryWords.length > 0 && queryWords.every(hasWord));
  });
  return sortBy([...ownMatches, ...searchExercises(query)], ({ name }) =>
    name.toLowerCase() === query.trim().toLowerCase() ? 0 : 1,
  );
}

/**
 * Returns what to offer before a search: the exercises of `setLogs`, latest day first, the athlete's own,
 * and those within `limits`. Those of `focus` come first, and those of `slots` are left out.
 */
export function listSuggestedExercises({
  slots,
  focus,
  muscleGroup,
  limits,
  setLogs = [],
  customExercises,
}) {
  const usedIds = slots.map((slot) => slot.exerciseId);
  const allowedExercises = EXERCISES.filter((exercise) => isExerciseAllowed(exercise, limits));
  const otherExercises = [
    ...listCustomExercises(customExercises),
    ...sortSuggestions(allowedExercises),
  ];
  const logsByDate = groupBy(
    sortBy(setLogs, ({ date, loggedAt }) => `${date} ${loggedAt}`),
    ({ date }) => date,
  );
  const recentLogs = [...logsByDate.values()].reverse().flat();
  const ids = new Set([
    ...recentLogs.map(({ exerciseId }) => exerciseId),
    ...otherExercises.map(({ id }) => id),
  ]);
  const exercises = [...ids].map((id) => getExercise(id, customExercises));

  return sortBy(exercises, (exercise) => (matchesFocus(exercise, focus) ? 0 : 1))
    .filter(({ id }) => !usedIds.includes(id))
    .filter(
      ({ pattern }) => !muscleGroup || PATTERNS_BY_MUSCLE_GROUP[muscleGroup].includes(pattern),
    );
}

export function createAddedSlot({ id, exercise, liftingContext }) {
  return prescribeSlot({ ...ADDED_SLOT, id, exerciseId: exercise.id }, liftingContext);
}
