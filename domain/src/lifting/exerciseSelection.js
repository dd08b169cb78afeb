import { EXERCISES } from '../catalog/exercises/index.js';
import { groupBy } from '../collections/collections.js';
import { LEVELS } from '../profile/profileOptions.js';
import { getExercise, isLoadedExercise } from '../sessions/exercises.js';
import { getBarWeightKg } from './loads.js';
import { FALLBACK_PATTERNS, PATTERNS_BY_MUSCLE_GROUP, isLowerBody } from './movementPatterns.js';
import { calculateMaxRatio } from './oneRepMax.js';
import { estimateKnownLifts, getEstimate } from './strength.js';

const EXERCISES_BY_PATTERN = groupBy(EXERCISES, (exercise) => exercise.pattern);
const ROTATED_EXERCISE_COUNT = 3;
const MIN_POSSIBLE_REPS_WITH_BAR = 10;
// From this body mass index, exercises that lift the body start one level lower.
const MIN_HEAVY_BMI = 30;

/** Returns those of the injured or painful `areas` that `exercise` loads. */
export function listConflictingAreas(exercise, areas) {
  return exercise.loadedAreas.filter((area) => areas.includes(area));
}

export function isExerciseAllowed(exercise, { equipment, restrictedAreas }) {
  const hasEquipment = exercise.equipment.every((item) => equipment.includes(item));
  return hasEquipment && listConflictingAreas(exercise, restrictedAreas).length === 0;
}

function getMaxLevel({ loadType, isCompound }, profile) {
  const { liftLevel, trainingPriority, equipment, weightKg, heightCm } = profile;
  if (loadType === 'bodyweight' && isCompound && weightKg / (heightCm / 100) ** 2 >= MIN_HEAVY_BMI)
    return liftLevel === 'advanced' ? 'intermediate' : 'beginner';

  // A beginner learns the barbell lifts at once if strength comes first, or if there are no dumbbells.
  const needsBarbell = trainingPriority === 'strength' || !equipment.includes('dumbbells');
  return liftLevel === 'beginner' && loadType === 'barbell' && needsBarbell
    ? 'intermediate'
    : liftLevel;
}

/** Reads the profile and no logs, so that one logged set cannot change a plan's exercises. */
export function isExerciseSuitable(exercise, profile) {
  const { knownLifts = [] } = profile;
  if (!exercise.isPlannable) return false;
  if (knownLifts.some(({ exerciseId }) => exerciseId === exercise.id)) return true;
  if (LEVELS.indexOf(exercise.level) > LEVELS.indexOf(getMaxLevel(exercise, profile))) return false;
  if (exercise.loadType !== 'barbell') return true;

  const { maxKg } = getEstimate(exercise, {
    profile,
    strength: estimateKnownLifts(knownLifts, profile),
  });
  return maxKg >= getBarWeightKg(profile) * calculateMaxRatio(MIN_POSSIBLE_REPS_WITH_BAR);
}

/** Returns the exercises of `pattern` and then of its fallbacks, each pattern best first. */
export function listRelatedExercises(pattern) {
  return [pattern, ...FALLBACK_PATTERNS[pattern]].flatMap((name) => EXERCISES_BY_PATTERN.get(name));
}

// A session gains more from another movement than from a second version of one that it has.
function selectFallback(exercises, usedIds) {
  const usedPatterns = [...usedIds].map((exerciseId) => getExercise(exerciseId).pattern);
  return exercises.find(({ pattern }) => !usedPatterns.includes(pattern)) ?? exercises[0];
}

/**
 * Returns an exercise of `pattern` that is within `limits` and not in `usedIds`, or undefined.
 * `rank` counts through the best few that are of one kind, and then starts again.
 */
export function selectExercise({ pattern, rank = 0 }, { profile, limits, usedIds }) {
  const isSelectable = (exercise) =>
    !usedIds.has(exercise.id) &&
    isExerciseAllowed(exercise, limits) &&
    isExerciseSuitable(exercise, profile);
  const exercises = EXERCISES_BY_PATTERN.get(pattern).filter(isSelectable);
  if (exercises.length === 0)
    return selectFallback(listRelatedExercises(pattern).filter(isSelectable), usedIds);

  // A first drill without a load does little for the legs of someone who can load a related movement.
  const [best] = exercises;
  const isDrill = isLowerBody(best) && !isLoadedExercise(best) && best.level === 'beginner';
  const isLoadedLegExercise = (exercise) =>
    isLowerBody(exercise) && isLoadedExercise(exercise) && isSelectable(exercise);
  const loadedExercises = isDrill ? listRelatedExercises(pattern).filter(isLoadedLegExercise) : [];
  if (loadedExercises.length > 0) return selectFallback(loadedExercises, usedIds);
  const isEquivalent = (exercise) =>
    exercise.isCompound === best.isCompound &&
    (isLoadedExercise(best)
      ? isLoadedExercise(exercise)
      : exercise.level === best.level || isLoadedExercise(exercise));
  const equivalents = exercises.filter(isEquivalent).slice(0, ROTATED_EXERCISE_COUNT);
  return equivalents[rank % equivalents.length];
}

/** Returns `{ hasLower, hasUpper }`: whether `limits` leave two movements for that half of the body. */
export function findTrainableRegions(limits) {
  const isTrainable = (exercise) => exercise.isPlannable && isExerciseAllowed(exercise, limits);
  const exercises = [...EXERCISES_BY_PATTERN]
    .filter(([pattern]) => !PATTERNS_BY_MUSCLE_GROUP.core.includes(pattern))
    .flatMap(([, patternExercises]) => patternExercises.find(isTrainable) ?? []);
  const lowerCount = exercises.filter(isLowerBody).length;
  return { hasLower: lowerCount >= 2, hasUpper: exercises.length - lowerCount >= 2 };
}
