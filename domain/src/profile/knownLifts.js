import { array, mixed } from 'yup';
import { calculateSetMaxKg } from '../lifting/strength.js';
import { formatNumber } from '../numbers/numberText.js';
import { getExercise, isLoadedExercise } from '../sessions/exercises.js';
import { convertFromKg, formatWeight } from '../units/units.js';
import { profileSchema } from './profileSchema.js';

const BARBELL_LIFT_IDS = ['back-squat', 'bench-press', 'deadlift', 'overhead-press'];
const DUMBBELL_LIFT_IDS = [
  'goblet-squat',
  'dumbbell-bench-press',
  'dumbbell-romanian-deadlift',
  'dumbbell-shoulder-press',
  'one-arm-dumbbell-row',
  'push-up',
];
// As a multiple of an exercise's `strengthRatio`. For the squat, this is four times body weight.
const MAX_RELATIVE_STRENGTH = 3.2;

const storedLiftSchema = profileSchema.fields.knownLifts.innerType;

/** Returns the exercises to ask about: the default ones for `equipment`, then any other known lift. */
export function listKnownLiftExercises({ equipment, knownLifts }) {
  const defaultIds = [
    ...(equipment.includes('barbell') ? BARBELL_LIFT_IDS : DUMBBELL_LIFT_IDS),
    'pull-up',
  ].filter((id) => getExercise(id).equipment.every((item) => equipment.includes(item)));
  const ids = new Set([...defaultIds, ...knownLifts.map((lift) => lift.exerciseId)]);
  return [...ids].map((id) => getExercise(id));
}

/** Returns `knownLifts` with `lift` in place of its exercise's entry, or without it if it is blank. */
export function replaceKnownLift(knownLifts, lift) {
  const isSameExercise = ({ exerciseId }) => exerciseId === lift.exerciseId;
  if (lift.loadKg === null && lift.reps === null)
    return knownLifts.filter((other) => !isSameExercise(other));
  if (!knownLifts.some(isSameExercise)) return [...knownLifts, lift];
  return knownLifts.map((other) => (isSameExercise(other) ? lift : other));
}

function getLoadErrorMessage({ exerciseId, loadKg }, { weightKg, weightUnit }) {
  const exercise = getExercise(exerciseId);
  if (!isLoadedExercise(exercise)) return null;
  if (Number.isNaN(loadKg)) return 'Enter the weight as a plain number, like 135 or 62.5.';
  if (!loadKg) return 'Enter the weight that you lifted.';

  const isPlausible =
    storedLiftSchema.isValidSync({ exerciseId, loadKg, reps: 1 }) &&
    loadKg <= exercise.strengthRatio * weightKg * MAX_RELATIVE_STRENGTH;
  if (isPlausible) return null;
  return `${formatWeight(loadKg, weightUnit)} is ${formatNumber(loadKg / weightKg, 1)} times your body weight. Check for an extra digit or the wrong unit.`;
}

const typedLiftSchema = storedLiftSchema.shape({
  loadKg: mixed()
    .nullable()
    .test('plausible', (_, { parent, options, createError }) => {
      const message = getLoadErrorMessage(parent, options.context);
      return message === null || createError({ message });
    }),
  reps: storedLiftSchema.fields.reps.transform((reps, typedReps) =>
    typedReps === null ? 1 : reps,
  ),
});

/** Known lifts as they are typed, where blank reps mean one. Its context is the other answers. */
export const typedLiftsSchema = array(typedLiftSchema);

/** Formats the maximum that the plan takes from a typed `lift`, or returns null if it shows none. */
export function describeLiftMax(lift, profile) {
  const exercise = getExercise(lift.exerciseId);
  if (!isLoadedExercise(exercise) || !typedLiftSchema.isValidSync(lift, { context: profile }))
    return null;

  const { loadKg, reps } = typedLiftSchema.cast(lift);
  if (reps === 1) return `Max ${formatWeight(loadKg, profile.weightUnit)}`;
  const maxKg = calculateSetMaxKg({ loadKg, reps }, 0, { exercise, profile });
  return `Max about ${formatNumber(convertFromKg(maxKg, profile.weightUnit))} ${profile.weightUnit}`;
}

export function summarizeKnownLifts({ knownLifts, weightUnit }) {
  if (knownLifts.length === 0) return 'Start from what you really lift';
  const [{ exerciseId, loadKg, reps }, ...otherLifts] = knownLifts;
  const load = loadKg ? ` ${formatWeight(loadKg, weightUnit)}` : '';
  const others = otherLifts.length > 0 ? `, and ${otherLifts.length} more` : '';
  return `${getExercise(exerciseId).name}${load} × ${reps}${others}`;
}
