import { boolean } from 'yup';
import { getExercise } from '../sessions/exercises.js';
import { sessionNameSchema, sessionSchema } from '../sessions/sessionSchemas.js';
import { createNumberSchema, createObjectSchema, idSchema } from '../validation/fieldSchemas.js';
import { PATTERNS_BY_MUSCLE_GROUP, isLowerBody } from './movementPatterns.js';

// A `routine` is `{ id, name, position, isInPlan, exerciseSlots }`. The planner reads each slot's
// exercise, sets, rest, superset and reps, and works out its load.

export const routineSchema = createObjectSchema({
  id: idSchema.max(40),
  name: sessionNameSchema,
  position: createNumberSchema({ min: 0, max: 1_000_000 }),
  isInPlan: boolean().required(),
  exerciseSlots: sessionSchema.fields.exerciseSlots,
});

/** Returns the focus under which `exerciseSlots` are scheduled. Core work counts for neither half. */
export function getSlotsFocus(exerciseSlots, customExercises) {
  const exercises = exerciseSlots
    .map((slot) => getExercise(slot.exerciseId, customExercises))
    .filter(({ pattern }) => !PATTERNS_BY_MUSCLE_GROUP.core.includes(pattern));
  if (!exercises.some(isLowerBody)) return 'upper';
  return exercises.every(isLowerBody) ? 'lower' : 'full';
}

/** Returns the slots of `routine` for a workout, each with the rep range that its load follows. */
export function listRoutineSlots(routine) {
  return routine.exerciseSlots.map(
    ({ id, exerciseId, role, sets, reps, repRange, restSec, supersetId = null }) => ({
      id,
      exerciseId,
      role,
      origin: 'routine',
      sets,
      reps,
      repRange: repRange ?? [reps, reps],
      restSec,
      supersetId,
    }),
  );
}
