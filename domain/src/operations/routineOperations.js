import { routineSchema } from '../lifting/routines.js';
import { createKey, createUpsert } from '../records/records.js';
import { customExerciseSchema } from '../sessions/sessionSchemas.js';
import { createObjectSchema, idSchema } from '../validation/fieldSchemas.js';
import { createDeleteOperation, createSaveOperation } from './wholeRecordOperations.js';

export const saveRoutine = createSaveOperation('routine', routineSchema);
export const deleteRoutine = createDeleteOperation('routine');

/** Leaves the routine's name and exercises alone, which another phone may have edited. */
export const updateRoutine = {
  affectsPlan: true,
  payloadSchema: createObjectSchema({
    routineId: idSchema,
    changes: createObjectSchema({
      position: routineSchema.fields.position.optional(),
      isInPlan: routineSchema.fields.isInPlan.optional(),
    }),
  }),
  listRecordKeys: ({ routineId }) => [createKey('routine', routineId)],
  calculateChanges({ routineId, changes }, records) {
    const routine = records.routine[routineId];
    return routine ? [createUpsert('routine', { ...routine, ...changes })] : [];
  },
};

/** A custom exercise is never deleted, because logs refer to it. */
export const saveCustomExercise = createSaveOperation('customExercise', customExerciseSchema);
