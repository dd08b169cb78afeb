import { ValidationError } from 'yup';
import { getExercise, isLoadedExercise } from '../sessions/exercises.js';
import { loadKgSchema, repsSchema } from '../sessions/sessionSchemas.js';
import { createObjectSchema } from '../validation/fieldSchemas.js';
import { getSetTrend } from './setTrends.js';
import { getSlotCompletion, listSlotLogs } from './workoutProgress.js';

const unloadedSetSchema = createObjectSchema({ loadKg: loadKgSchema, reps: repsSchema });
const loadedSetSchema = unloadedSetSchema.shape({
  loadKg: loadKgSchema.required('Enter the load as a number.'),
});

function findSetError(values, { exercise, weightUnit }) {
  const schema = isLoadedExercise(exercise) ? loadedSetSchema : unloadedSetSchema;
  try {
    schema.validateSync(values, { strict: true, context: { weightUnit } });
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { field: error.path, message: error.message };
  }
}

/**
 * Returns one `{ setIndex, loadKg, reps, error, setLog, previousSet, trend }` for each set of
 * `slot`. `edits` holds typed `loadKg` and `reps` by set index. A set that is neither logged nor
 * edited has the prescribed reps, and the load of the set before it.
 */
export function listSetRows({ slot, setLogs, previousSets, edits, weightUnit }) {
  const exercise = getExercise(slot.exerciseId);
  const slotLogs = listSlotLogs(slot, setLogs);
  const { setCount } = getSlotCompletion(slot, setLogs);
  const rows = [];
  let carriedLoadKg = slot.loadKg;

  for (let setIndex = 0; setIndex < setCount; setIndex += 1) {
    const setLog = slotLogs.find((entry) => entry.setIndex === setIndex) ?? null;
    const { loadKg, reps } = setLog ?? { loadKg: carriedLoadKg, reps: slot.reps };
    const values = { loadKg, reps, ...edits[setIndex] };
    const error = findSetError(values, { exercise, weightUnit });
    const previousSet = previousSets[setIndex] ?? null;
    const trend = previousSet && !error ? getSetTrend(values, previousSet) : null;
    rows.push({ setIndex, ...values, error, setLog, previousSet, trend });
    const isLoadValid = !error || !findSetError({ ...values, reps }, { exercise, weightUnit });
    if (isLoadValid) carriedLoadKg = values.loadKg;
  }
  return rows;
}
