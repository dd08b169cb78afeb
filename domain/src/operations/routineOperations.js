import { routineSchema } from '../lifting/routines.js';
import { customExerciseSchema } from '../sessions/sessionSchemas.js';
import { createDeleteOperation, createSaveOperation } from './wholeRecordOperations.js';

export const saveRoutine = createSaveOperation('routine', routineSchema);
export const deleteRoutine = createDeleteOperation('routine');

/** A custom exercise is never deleted, because logs refer to it. */
export const saveCustomExercise = createSaveOperation('customExercise', customExerciseSchema);
