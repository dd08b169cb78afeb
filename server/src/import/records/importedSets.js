import { findExercise, formatNumber, setLogSchema, validateInput } from '@kilomile/domain';
import { createRowError } from '../importErrors.js';
import {
  createExerciseResolver,
  getAmountsByUnit,
  getCustomExerciseId,
} from './sourceExercises.js';

const MAX_RPE = 10;
const MAX_REP_COUNT = 1000;

const setAmountsSchema = setLogSchema.pick(['exerciseId', 'reps', 'loadKg']);

function getLoadKg({ weightKg }, { exerciseId, isAssisted }) {
  if (weightKg === 0) return null;
  if (!isAssisted) return weightKg;
  const canBeAssisted = Boolean(findExercise(exerciseId)?.bodyWeightFraction);
  return canBeAssisted ? -Math.abs(weightKg) : Math.abs(weightKg);
}

/** RPE 8.5 leaves one rep for certain. */
function getRepsInReserve({ rpe }) {
  return rpe > 0 && rpe <= MAX_RPE ? Math.floor(MAX_RPE - rpe) : null;
}

/**
 * Returns `convertSet(row)`, which adds the row's `sourceExercise` and the `logFields` of its set
 * log, or throws a row error. `matchOptions` is the argument of `createExerciseResolver`.
 */
export function createSetConverter({ displayUnits, ...matchOptions }) {
  const getSourceExercise = createExerciseResolver(matchOptions);
  // Validation costs more than parsing, and most sets repeat an earlier one.
  const validReps = new Set();
  const validLoadKeys = new Set();

  function requireValidAmounts(amounts) {
    const loadKey = `${amounts.exerciseId} ${amounts.loadKg}`;
    if (validReps.has(amounts.reps) && validLoadKeys.has(loadKey)) return;
    validateInput(setAmountsSchema, amounts, displayUnits);
    validReps.add(amounts.reps);
    validLoadKeys.add(loadKey);
  }

  return function convertSet(row) {
    const sourceExercise = getSourceExercise(row);
    const exerciseId = sourceExercise.exerciseId ?? getCustomExerciseId(sourceExercise);
    const reps = getAmountsByUnit(row)[sourceExercise.repUnit];
    const loadKg = getLoadKg(row, sourceExercise);
    if (reps === 0 && loadKg === null) throw createRowError('The set is empty.');
    if (row.reps > MAX_REP_COUNT)
      throw createRowError(`${formatNumber(row.reps)} reps is more than a set can have.`);
    requireValidAmounts({ exerciseId, reps, loadKg });

    const setType = reps === 0 ? 'failed' : row.setType;
    const logFields = { exerciseId, reps, loadKg, setType, repsInReserve: getRepsInReserve(row) };
    // V8 is several times slower at adding fields after a leading spread.
    return { sourceExercise, logFields, ...row };
  };
}
