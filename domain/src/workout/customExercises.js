import { EXERCISES } from '../catalog/exercises/index.js';
import { splitWords } from '../search/words.js';
import { CUSTOM_EXERCISE_PREFIX } from '../sessions/exercises.js';
import { customExerciseSchema } from '../sessions/sessionSchemas.js';

// The pattern decides where the planner schedules an exercise, and what can replace it.
const PATTERNS_BY_MUSCLE = {
  abs: 'coreFront',
  adductors: 'hipAdduction',
  biceps: 'biceps',
  calves: 'calf',
  chest: 'horizontalPush',
  deltoids: 'verticalPush',
  forearm: 'forearm',
  gluteal: 'hipExtension',
  hamstring: 'kneeFlexion',
  'lower-back': 'hinge',
  obliques: 'coreSide',
  quadriceps: 'squat',
  trapezius: 'shrug',
  triceps: 'triceps',
  'upper-back': 'horizontalPull',
};

const LOAD_TYPES_BY_WORD = new Map(
  Object.entries({
    band: 'band',
    barbell: 'barbell',
    bb: 'barbell',
    bodyweight: 'bodyweight',
    db: 'dumbbell',
    dumbbell: 'dumbbell',
    kb: 'kettlebell',
    kettlebell: 'kettlebell',
  }),
);

function normalizeName(name) {
  const trimmedName = name.trim().replace(/\s+/g, ' ');
  return trimmedName.charAt(0).toUpperCase() + trimmedName.slice(1);
}

/** Returns the form values of a new exercise named after the search `query`. */
export function createCustomExerciseDraft({ id, query }) {
  const loadType = splitWords(query)
    .map((word) => LOAD_TYPES_BY_WORD.get(word))
    .find(Boolean);
  return {
    id: `${CUSTOM_EXERCISE_PREFIX}${id}`,
    name: normalizeName(query),
    loadType: loadType ?? 'stack',
    repUnit: 'rep',
    isUnilateral: false,
    primaryMuscles: [],
  };
}

function isNameUnique(name, { parent, options }) {
  const { customExercises } = options.context;
  const hasName = (exercise) => exercise.name.toLowerCase() === normalizeName(name).toLowerCase();
  const storedExercise = customExercises[parent.id];
  if (storedExercise && hasName(storedExercise)) return true;
  return ![...EXERCISES, ...Object.values(customExercises)].some(hasName);
}

/** Its validation context is `{ customExercises }`. */
export const customExerciseFormSchema = customExerciseSchema.omit(['pattern']).shape({
  name: customExerciseSchema.fields.name
    .trim()
    .test('unique', 'There’s already an exercise with this name.', isNameUnique),
  primaryMuscles: customExerciseSchema.fields.primaryMuscles.min(1, 'Choose at least one muscle.'),
});

/** Returns the `customExercise` record of form `values`. The first muscle chosen is the main one. */
export function createCustomExercise(values) {
  const pattern = PATTERNS_BY_MUSCLE[values.primaryMuscles[0]];
  return { ...values, name: normalizeName(values.name), pattern };
}
