import { EXERCISES, searchExercises } from '../catalog/exercises/index.js';
import { sortBy } from '../collections/collections.js';
import { getExercise } from '../sessions/exercises.js';

function listWords(text) {
  return text
    .toLowerCase()
    .split(/[^a-z]+/)
    .filter(Boolean);
}

/**
 * Returns the exercises that the athlete may choose for `match`: those that count the same unit.
 * Without a `query`, the current choice comes first, then names by their share of common words.
 */
export function listMatchCandidates(match, { query, customExercises }) {
  const ownExercises = Object.keys(customExercises).map((id) => getExercise(id, customExercises));
  const hasSameUnit = ({ repUnit }) => repUnit === match.repUnit;
  const searchText = query.trim().toLowerCase();
  if (searchText) {
    const ownMatches = ownExercises.filter(({ name }) => name.toLowerCase().includes(searchText));
    return [...ownMatches, ...searchExercises(query)].filter(hasSameUnit);
  }

  const sourceWords = listWords(match.sourceName);
  function getRank({ id, name }) {
    if (id === match.exerciseId) return -Infinity;
    const words = listWords(name);
    const sharedCount = words.filter((word) => sourceWords.includes(word)).length;
    return -sharedCount / (words.length + sourceWords.length);
  }
  return sortBy([...ownExercises, ...EXERCISES].filter(hasSameUnit), getRank);
}
