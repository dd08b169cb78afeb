import { EXERCISES } from '@kilomile/domain';
import {
  ASSISTED_EXPORT_NAMES_BY_EXERCISE_ID,
  EXPORT_NAMES_BY_EXERCISE_ID,
} from './exerciseExportNames.js';

function normalizeName(name) {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’.]/g, '')
    .replace(/[\s-]+/g, ' ')
    .trim();
}

function listNameEntries({ id: exerciseId, name: catalogName }) {
  const names = [catalogName, ...(EXPORT_NAMES_BY_EXERCISE_ID[exerciseId] ?? [])];
  const assistedNames = ASSISTED_EXPORT_NAMES_BY_EXERCISE_ID[exerciseId] ?? [];
  return [
    ...names.map((name) => [normalizeName(name), { exerciseId, isAssisted: false }]),
    ...assistedNames.map((name) => [normalizeName(name), { exerciseId, isAssisted: true }]),
  ];
}

const MATCHES_BY_NAME = new Map(EXERCISES.flatMap(listNameEntries));

/**
 * Returns `{ exerciseId, isAssisted }` for an exercise name in a Strong or Hevy export, or undefined.
 * Only case, spacing and punctuation in words may differ. If `isAssisted` is true, a set's `loadKg`
 * is the negative of its exported weight.
 */
export function findExerciseByExportName(sourceName) {
  return MATCHES_BY_NAME.get(normalizeName(sourceName));
}
