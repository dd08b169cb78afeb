import { array } from 'yup';
import { findExercise } from '../catalog/exercises/index.js';
import { SEC_PER_HOUR } from '../units/durations.js';
import { formatDistanceLimit, formatWeightLimit } from '../units/limitText.js';
import {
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
import { restSecSchema } from './rest.js';
import {
  LIFT_FOCUSES,
  MAX_SET_COUNT,
  MAX_SLOT_COUNT,
  RUN_FOCUSES,
  getFocusKind,
} from './sessions.js';

const MAX_RUN_STEP_COUNT = 120;
const MAX_RUN_SEC = 24 * SEC_PER_HOUR;

export const exerciseIdSchema = idSchema.test(
  'exercise',
  '${path} must be the id of a catalog exercise',
  (exerciseId) => isAbsent(exerciseId) || findExercise(exerciseId) !== undefined,
);

export const effortSchema = createIntegerSchema({
  min: 1,
  max: 10,
  message: 'Choose an effort from 1 to 10.',
});

export const noteSchema = createTextSchema({ label: 'A note', maxLength: 500 }).notRequired();

/** Counts seconds for an exercise whose `repUnit` is 'second'. */
export const repsSchema = createIntegerSchema({
  min: 1,
  max: 999,
  message: 'Enter a whole number from 1 to 999.',
});

export const loadKgSchema = createQuantitySchema({
  label: 'The load',
  min: 0,
  max: 600,
  formatQuantity: formatWeightLimit,
}).nullable();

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

export const exerciseSlotSchema = createObjectSchema({
  id: idSchema.max(40),
  exerciseId: exerciseIdSchema,
  role: createEnumSchema(['main', 'secondary', 'accessory']),
  origin: createEnumSchema(['plan', 'swap', 'added']),
  sets: createIntegerSchema({ min: 1, max: MAX_SET_COUNT }),
  reps: repsSchema,
  loadKg: loadKgSchema,
  restSec: restSecSchema,
});

const zoneSchema = createIntegerSchema({ min: 1, max: 5 });

const runStepSchema = createObjectSchema({
  kind: createEnumSchema(['warmUp', 'run', 'work', 'jog', 'walk', 'coolDown']),
  zone: zoneSchema.nullable(),
  durationSec: createIntegerSchema({ min: 1, max: MAX_RUN_SEC }),
});

const runTargetSchema = createObjectSchema({
  zone: zoneSchema,
  distanceKm: createNumberSchema({ min: 0, max: 500 }),
  durationMin: createIntegerSchema({ min: 1, max: 1440 }),
  steps: array(runStepSchema).min(1).max(MAX_RUN_STEP_COUNT).required(),
  actualKm: runResultSchema.fields.actualKm.nullable(),
  actualSec: runResultSchema.fields.actualSec.nullable(),
});

function isKindConsistent(session) {
  if (isAbsent(session)) return true;
  return (
    session.kind === getFocusKind(session.focus) &&
    (session.kind === 'lift') === isAbsent(session.runTarget)
  );
}

export const sessionSchema = createObjectSchema({
  id: idSchema.max(40),
  weekId: dateSchema.nullable(),
  date: dateSchema,
  plannedDate: dateSchema.nullable(),
  kind: createEnumSchema(['lift', 'run']),
  focus: createEnumSchema([...LIFT_FOCUSES, ...RUN_FOCUSES]),
  order: createIntegerSchema({ min: 0, max: 999 }),
  exerciseSlots: array(exerciseSlotSchema).max(MAX_SLOT_COUNT).required(),
  runTarget: runTargetSchema.nullable(),
  note: noteSchema.defined(),
  state: createEnumSchema(['planned', 'inProgress', 'done', 'skipped']),
  effort: effortSchema.nullable(),
  startedAt: timestampSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
}).test('kind', '${path} must have a focus and runTarget that match its kind', isKindConsistent);

export const setLogSchema = createObjectSchema({
  slotId: idSchema.max(40),
  setIndex: createIntegerSchema({ min: 0, max: MAX_SET_COUNT - 1 }),
  exerciseId: exerciseIdSchema,
  reps: repsSchema,
  loadKg: loadKgSchema,
  date: dateSchema,
  loggedAt: timestampSchema,
});
