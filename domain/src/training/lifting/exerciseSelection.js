import { EXERCISES, findExercise } from '../../catalog/exercises/index.js';
import { groupBy } from '../../collections/collections.js';
import { LEVELS } from '../../profile/profileOptions.js';
import { BAR_WEIGHTS, isLoadedExercise } from './loads.js';
import { FALLBACK_PATTERNS } from './movementPatterns.js';
import { createStartingProgress } from './startingProgress.js';

const EXERCISES_BY_PATTERN = groupBy(EXERCISES, (exercise) => exercise.pattern);

/** Returns those of the injured or painful `areas` that `exercise` loads. */
export function listConflictingAreas(exercise, areas) {
  return exercise.loadedAreas.filter((area) => areas.includes(area));
}

export function isExerciseAllowed(exercise, { equipment, restrictedAreas }) {
  const hasEquipment = exercise.equipment.every((item) => equipment.includes(item));
  return hasEquipment && listConflictingAreas(exercise, restrictedAreas).length === 0;
}

export function isExerciseSuitable(exercise, profile) {
  if (!exercise.isPlannable) return false;
  if (LEVELS.indexOf(exercise.level) > LEVELS.indexOf(profile.liftLevel)) return false;
  return (
    exercise.loadType !== 'barbell' ||
    createStartingProgress(exercise, profile).loadKg >= BAR_WEIGHTS.kg
  );
}

/** Returns the exercises of `pattern` and then of its fallbacks, each pattern best first. */
export function listRelatedExercises(pattern) {
  return [pattern, ...FALLBACK_PATTERNS[pattern]].flatMap((name) => EXERCISES_BY_PATTERN.get(name));
}

// A session gains more from another movement than from a second version of one that it has.
function selectFallback(exercises, usedIds) {
  const usedPatterns = [...usedIds].map((exerciseId) => findExercise(exerciseId).pattern);
  return exercises.find(({ pattern }) => !usedPatterns.includes(pattern)) ?? exercises[0];
}

/** Returns the best exercise for a template slot that is not in `usedIds`, or undefined. */
export function selectExercise({ pattern, rank }, { profile, restrictedAreas, usedIds }) {
  const isSelectable = (exercise) =>
    !usedIds.has(exercise.id) &&
    isExerciseAllowed(exercise, { equipment: profile.equipment, restrictedAreas }) &&
    isExerciseSuitable(exercise, profile);
  const [best, secondBest] = EXERCISES_BY_PATTERN.get(pattern).filter(isSelectable);
  if (!best) return selectFallback(listRelatedExercises(pattern).filter(isSelectable), usedIds);

  const isEquivalent =
    secondBest?.isCompound === best.isCompound &&
    isLoadedExercise(secondBest) === isLoadedExercise(best);
  return rank === 1 && isEquivalent ? secondBest : best;
}

function findHarderVariant(exercise, isUsable) {
  const variant = findExercise(exercise.harderVariantId);
  return !variant || isUsable(variant) ? variant : findHarderVariant(variant, isUsable);
}

/** Follows `harderVariantId` past every variant that the athlete has outgrown or cannot use. */
export function findCurrentVariant(exercise, { exerciseProgress, isUsable }) {
  const variant =
    exerciseProgress[exercise.id]?.isOutgrown && findHarderVariant(exercise, isUsable);
  return variant ? findCurrentVariant(variant, { exerciseProgress, isUsable }) : exercise;
}
