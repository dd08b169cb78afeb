import { array, boolean, mixed } from 'yup';
import {
  MOVEMENT_PATTERN_LABELS,
  MUSCLE_LABELS,
  REP_UNIT_SUFFIXES,
} from '../catalog/exercises/exerciseLabels.js';
import { findExercise } from '../catalog/exercises/index.js';
import { SEC_PER_HOUR } from '../units/durations.js';
import { formatDistanceLimit, formatWeightLimit } from '../units/limitText.js';
import {
  createEnumListSchema,
  createEnumSchema,
  createIntegerSchema,
  createNumberSchema,
  createObjectSchema,
  createQuantitySchema,
  createTextSchema,
  dateSchema,
  idSchema,
  isAbsent,
  timestampSchema,
} from '../validation/fieldSchemas.js';
import { ACTIVITY_TYPE_LABELS } from './activities.js';
import { CUSTOM_EXERCISE_PREFIX, LOAD_TYPES } from './exercises.js';
import { LOG_SOURCES, SET_TYPES } from './logs.js';
import { restSecSchema } from './rest.js';
import { LIFT_FOCUSES, RUN_FOCUSES } from './sessionTypes.js';
import { MAX_SET_COUNT, MAX_SLOT_COUNT } from './sessions.js';
import { WORKOUT_TYPES } from './workoutTypes.js';

const MAX_RUN_STEP_COUNT = 120;
const MAX_RUN_SEC = 24 * SEC_PER_HOUR;
const MAX_LOAD_KG = 600;
const MAX_ASSISTANCE_KG = 200;

export const exerciseIdSchema = idSchema.test(
  'exercise',
  '${path} must be the id of a catalog or custom exercise',
  (exerciseId) =>
    isAbsent(exerciseId) ||
    exerciseId.startsWith(CUSTOM_EXERCISE_PREFIX) ||
    findExercise(exerciseId) !== undefined,
);

export const effortSchema = createIntegerSchema({
  min: 1,
  max: 10,
  message: 'Choose an effort from 1 to 10.',
});

export const noteSchema = createTextSchema({ label: 'A note', maxLength: 500 }).notRequired();

/** In the exercise's `repUnit`, which can be seconds or metres. */
export const repsSchema = createIntegerSchema({
  min: 1,
  max: 9999,
  message: 'Enter a whole number from 1 to 9,999.',
});

/** A failed set can have no rep. */
export const loggedRepsSchema = createIntegerSchema({
  min: 0,
  max: 9999,
  message: 'Enter a whole number from 0 to 9,999.',
});

const repsInReserveSchema = createIntegerSchema({ min: 0, max: 10 }).notRequired();

function createLoadSchema(min) {
  return createQuantitySchema({
    label: 'The load',
    min,
    max: MAX_LOAD_KG,
    formatQuantity: formatWeightLimit,
  }).nullable();
}

export const loadKgSchema = createLoadSchema(0);

/** On a bodyweight exercise, a negative load is assistance. */
const exerciseLoadKgSchema = loadKgSchema.when('exerciseId', ([exerciseId], schema) =>
  findExercise(exerciseId)?.bodyWeightFraction ? createLoadSchema(-MAX_ASSISTANCE_KG) : schema,
);

export const runResultSchema = createObjectSchema({
  actualKm: createQuantitySchema({
    label: 'Distance',
    min: 0.1,
    max: 250,
    formatQuantity: formatDistanceLimit,
  }),
  actualSec: createIntegerSchema({
    min: 60,
    max: MAX_RUN_SEC,
    message: 'Time can be 1 minute to 24 hours.',
  }),
  effort: effortSchema,
});

const setCountSchema = createIntegerSchema({ min: 1, max: MAX_SET_COUNT });

/**
 * `plannedSets` is the set count from before the athlete added sets. `earlierSetCount` is the number
 * of sets that were logged before this slot's exercise was swapped in.
 */
export const exerciseSlotSchema = createObjectSchema({
  id: idSchema.max(40),
  exerciseId: exerciseIdSchema,
  role: createEnumSchema(['main', 'secondary', 'accessory']),
  origin: createEnumSchema(['plan', 'routine', 'swap', 'added']),
  sets: setCountSchema,
  plannedSets: setCountSchema.notRequired(),
  earlierSetCount: setCountSchema.notRequired(),
  reps: repsSchema,
  repRange: array(repsSchema).length(2).notRequired(),
  repsInReserve: repsInReserveSchema,
  loadKg: exerciseLoadKgSchema,
  restSec: restSecSchema,
  supersetId: idSchema.max(40).notRequired(),
  note: noteSchema,
});

const zoneSchema = createIntegerSchema({ min: 1, max: 5 });

export const runStepSchema = createObjectSchema({
  kind: createEnumSchema(['warmUp', 'run', 'work', 'jog', 'walk', 'coolDown']),
  zone: zoneSchema.nullable(),
  durationSec: createIntegerSchema({ min: 1, max: MAX_RUN_SEC }),
  paceSecPerKm: createNumberSchema({ min: 100, max: 2000 }).optional(),
});

const runTargetSchema = createObjectSchema({
  zone: zoneSchema,
  distanceKm: createNumberSchema({ min: 0, max: 500 }),
  durationMin: createIntegerSchema({ min: 1, max: 1440 }),
  steps: array(runStepSchema).min(1).max(MAX_RUN_STEP_COUNT).required(),
  // Accepted from queued operations of release 1.0.0, and not stored.
  actualKm: runResultSchema.fields.actualKm.notRequired(),
  actualSec: runResultSchema.fields.actualSec.notRequired(),
});

function isKindConsistent(session) {
  if (isAbsent(session)) return true;
  return (
    session.kind === (LIFT_FOCUSES.includes(session.focus) ? 'lift' : 'run') &&
    (session.kind === 'lift') === isAbsent(session.runTarget)
  );
}

export const sessionNameSchema = createTextSchema({ label: 'The name', maxLength: 80 });
export const workoutTypeSchema = createEnumSchema(Object.keys(WORKOUT_TYPES));

/** A session inside a payload. Its `edits` and `logState` are accepted and not stored. */
export const sessionSchema = createObjectSchema({
  id: idSchema.max(40),
  weekId: dateSchema.nullable(),
  date: dateSchema,
  plannedDate: dateSchema.nullable(),
  kind: createEnumSchema(['lift', 'run']),
  focus: createEnumSchema([...LIFT_FOCUSES, ...RUN_FOCUSES]),
  workoutType: workoutTypeSchema.notRequired(),
  name: sessionNameSchema.notRequired(),
  order: createIntegerSchema({ min: 0, max: 999 }),
  exerciseSlots: array(exerciseSlotSchema).max(MAX_SLOT_COUNT).required(),
  runTarget: runTargetSchema.nullable(),
  edits: mixed(),
  note: noteSchema.defined(),
  logState: createEnumSchema(['none', 'assumed', 'recorded']).optional(),
  state: createEnumSchema(['planned', 'inProgress', 'done', 'skipped']),
  effort: effortSchema.nullable(),
  startedAt: timestampSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
}).test('kind', '${path} must have a focus and runTarget that match its kind', isKindConsistent);

export const setLogSchema = createObjectSchema({
  slotId: idSchema.max(40),
  setIndex: createIntegerSchema({ min: 0, max: MAX_SET_COUNT - 1 }),
  exerciseId: exerciseIdSchema,
  setType: createEnumSchema(SET_TYPES).optional(),
  reps: loggedRepsSchema,
  repsInReserve: repsInReserveSchema,
  loadKg: exerciseLoadKgSchema,
  date: dateSchema,
  loggedAt: timestampSchema,
});

export const setLogIdsSchema = array(idSchema)
  .max(MAX_SLOT_COUNT * MAX_SET_COUNT)
  .required();

export const customExerciseSchema = createObjectSchema({
  id: idSchema
    .max(60)
    .matches(
      new RegExp(`^${CUSTOM_EXERCISE_PREFIX}`),
      `\${path} must start with ${CUSTOM_EXERCISE_PREFIX}`,
    ),
  name: sessionNameSchema,
  pattern: createEnumSchema(Object.keys(MOVEMENT_PATTERN_LABELS)),
  loadType: createEnumSchema(LOAD_TYPES),
  repUnit: createEnumSchema(Object.keys(REP_UNIT_SUFFIXES)),
  isUnilateral: boolean().required(),
  primaryMuscles: createEnumListSchema(Object.keys(MUSCLE_LABELS)),
});

/** The fields that run logs and activity logs share. `effort` is null until the athlete gives it. */
export const logSchema = createObjectSchema({
  id: idSchema.max(80),
  date: dateSchema,
  effort: effortSchema.nullable(),
  note: noteSchema,
  source: createEnumSchema(LOG_SOURCES).optional(),
  startedAt: timestampSchema.notRequired(),
  loggedAt: timestampSchema,
});

const activityFields = {
  type: createEnumSchema(Object.keys(ACTIVITY_TYPE_LABELS), 'Choose an activity.'),
  durationMin: createIntegerSchema({ min: 1, max: 1440, message: 'Enter 1 to 1,440 minutes.' }),
};

export const activityLogSchema = logSchema.shape({
  ...activityFields,
  activityPlanId: idSchema.notRequired(),
});

export const activityPlanSchema = createObjectSchema({
  id: idSchema.max(40),
  ...activityFields,
  effort: effortSchema,
  firstDate: dateSchema,
  lastDate: dateSchema.nullable(),
  skippedDates: array(dateSchema).max(500).required(),
});
