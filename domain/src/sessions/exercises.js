import { createExercise } from '../catalog/exercises/createExercise.js';
import { findExercise } from '../catalog/exercises/index.js';

// A `customExercise` record has `id`, `name`, `pattern`, `loadType`, `repUnit`, `isUnilateral` and
// `primaryMuscles`.

export const CUSTOM_EXERCISE_PREFIX = 'custom-';

const LOADED_TYPES = ['barbell', 'dumbbell', 'kettlebell', 'stack'];

export const LOAD_TYPES = [...LOADED_TYPES, 'band', 'bodyweight'];

const GENERIC_EXERCISE = {
  name: 'Exercise',
  aliases: [],
  pattern: 'coreFront',
  isCompound: false,
  isPlannable: false,
  level: 'beginner',
  loadType: 'stack',
  strengthRatio: 0.3,
  repRange: [1, 30],
  equipment: [],
  loadedAreas: [],
  primaryMuscles: [],
  secondaryMuscles: [],
  steps: [],
  cues: [],
  mistakes: [],
};

/**
 * Returns the catalog entry of `exerciseId`, or the custom exercise in the same shape. An unknown
 * id, such as one of a later release, gets a generic entry.
 */
export function getExercise(exerciseId, customExercisesById = {}) {
  return (
    findExercise(exerciseId) ??
    createExercise(GENERIC_EXERCISE, { id: exerciseId, ...customExercisesById[exerciseId] })
  );
}

export function isLoadedExercise(exercise) {
  return LOADED_TYPES.includes(exercise.loadType);
}
