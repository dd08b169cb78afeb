import { createExercise } from '../catalog/exercises/createExercise.js';
import { findExercise } from '../catalog/exercises/index.js';

// A `customExercise` record has `id`, `name`, `pattern`, `loadType`, `repUnit`, `isUnilateral` and
// `primaryMuscles`.

export const CUSTOM_EXERCISE_PREFIX = 'custom-';

const LOADED_TYPES = ['barbell', 'dumbbell', 'kettlebell', 'stack'];

export const LOAD_TYPE_LABELS = {
  stack: 'Machine or cable',
  barbell: 'Barbell',
  dumbbell: 'Dumbbells',
  kettlebell: 'Kettlebell',
  band: 'Band',
  bodyweight: 'Bodyweight',
};

export const LOAD_TYPES = Object.keys(LOAD_TYPE_LABELS);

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

const CUSTOM_REP_RANGES = { rep: [5, 30], second: [20, 90], metre: [20, 60] };

function expandCustomExercise(customExercise) {
  const { loadType, repUnit, isUnilateral } = customExercise;
  const isHandHeld = loadType === 'dumbbell' || loadType === 'kettlebell';
  return {
    equipmentLabel: LOAD_TYPE_LABELS[loadType],
    implementCount: loadType === 'dumbbell' && !isUnilateral ? 2 : 1,
    strengthRatio: GENERIC_EXERCISE.strengthRatio / (isHandHeld ? 2 : 1),
    repRange: CUSTOM_REP_RANGES[repUnit],
    ...customExercise,
  };
}

/**
 * Returns the catalog entry of `exerciseId`, or the custom exercise in the same shape. An unknown
 * id, such as one of a later release, gets a generic entry.
 */
export function getExercise(exerciseId, customExercisesById = {}) {
  const customExercise = customExercisesById[exerciseId];
  if (customExercise) return createExercise(GENERIC_EXERCISE, expandCustomExercise(customExercise));
  return findExercise(exerciseId) ?? createExercise(GENERIC_EXERCISE, { id: exerciseId });
}

export function isLoadedExercise(exercise) {
  return LOADED_TYPES.includes(exercise.loadType);
}
