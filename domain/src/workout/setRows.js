import { ValidationError } from 'yup';
import { roundLoadKg } from '../lifting/loads.js';
import { isLoadedExercise } from '../sessions/exercises.js';
import { isWorkingSet } from '../sessions/logs.js';
import { loadKgSchema, setLogSchema } from '../sessions/sessionSchemas.js';
import { MAX_SET_COUNT } from '../sessions/sessions.js';
import { sortSets } from './loggedSlots.js';
import { getSetTrend } from './setTrends.js';

// A draft is what the athlete has entered for a set and not yet saved: any of `setType`, `loadKg`,
// `reps` and `isAssisted`. A slot's drafts are kept by set index.

const DROP_LOAD_FRACTION = 0.75;
const KIND_NAMES = { working: 'Set', warmUp: 'Warm-up', drop: 'Drop set' };

const unloadedSetSchema = setLogSchema.pick(['exerciseId', 'loadKg', 'reps']);
const loadedSetSchema = unloadedSetSchema.shape({
  loadKg: loadKgSchema.required('Enter the load as a number.'),
});

function findSetError({ loadKg, reps }, { exercise, profile }) {
  const schema = isLoadedExercise(exercise) ? loadedSetSchema : unloadedSetSchema;
  const options = { strict: true, context: { weightUnit: profile.weightUnit } };
  try {
    schema.validateSync({ exerciseId: exercise.id, loadKg, reps }, options);
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { field: error.path, message: error.message };
  }
}

function getSetKind(set) {
  return isWorkingSet(set) ? 'working' : set.setType;
}

/** Returns the set indices, lowest first, that none of `sets` has. */
export function listUnusedSetIndices(sets) {
  const usedIndices = new Set(sets.map((set) => set.setIndex));
  return [...Array(MAX_SET_COUNT).keys()].filter((setIndex) => !usedIndices.has(setIndex));
}

/** Returns the logged sets, the drafted extras, and as many working sets as `slot` still lacks. */
function listEntries({ slot, slotLogs, drafts }) {
  const loggedEntries = slotLogs.map((setLog) => {
    const { setIndex, setType } = setLog;
    return { setIndex, setType, setLog };
  });
  const unloggedEntries = listUnusedSetIndices(slotLogs).map((setIndex) => ({
    setIndex,
    setType: drafts[setIndex]?.setType ?? 'working',
    setLog: null,
  }));
  const draftedEntries = unloggedEntries.filter(({ setIndex }) => drafts[setIndex]);
  const blankEntries = unloggedEntries.filter(({ setIndex }) => !drafts[setIndex]);
  const missingCount = Math.max(0, slot.sets - slotLogs.filter(isWorkingSet).length);

  return sortSets([
    ...loggedEntries,
    ...draftedEntries.filter((entry) => !isWorkingSet(entry)),
    ...[...draftedEntries.filter(isWorkingSet), ...blankEntries].slice(0, missingCount),
  ]);
}

function getDropLoadKg(previousLoadKg, { exercise, profile }) {
  if (!isLoadedExercise(exercise)) return previousLoadKg;
  return roundLoadKg(previousLoadKg * DROP_LOAD_FRACTION, { loadType: exercise.loadType, profile });
}

/** A heavy single or double is followed by lighter sets, so they do not inherit its load. */
function isTopSet(setLog, slot) {
  return setLog !== null && setLog.loadKg > slot.loadKg && setLog.reps <= slot.reps / 2;
}

/**
 * Returns one `{ setIndex, setType, number, name, loadKg, reps, isAssisted, error, setLog,
 * previousSet, trend }` for each set of `slot`. A set that is neither logged nor drafted has the
 * prescribed reps, and the load of the working set before it, or else `raisedLoadKg`.
 */
export function listSetRows({ previousSets = [], raisedLoadKg = null, ...inputs }) {
  const { slot, slotLogs, drafts } = inputs;
  const lastWorkingLog = slotLogs.findLast(isWorkingSet);
  const countsByKind = { working: 0, warmUp: 0, drop: 0 };
  let inherited = { loadKg: slot.loadKg, isAssisted: false };
  let previousLoadKg = slot.loadKg;

  return listEntries(inputs).map((entry) => {
    const { setIndex, setType, setLog } = entry;
    const defaults = {
      reps: slot.reps,
      loadKg: setType === 'drop' ? getDropLoadKg(previousLoadKg, inputs) : inherited.loadKg,
    };
    const values = { ...inherited, ...defaults, ...setLog, ...drafts[setIndex] };
    const { loadKg, reps } = values;
    const isAssisted = loadKg ? loadKg < 0 : values.isAssisted;
    const needsValidation = drafts[setIndex] || (!setLog && loadKg === null);
    const error = needsValidation ? findSetError(values, inputs) : null;

    const kind = getSetKind(entry);
    countsByKind[kind] += 1;
    const number = countsByKind[kind];
    const previousSet = previousSets.filter((set) => getSetKind(set) === kind)[number - 1] ?? null;
    const hasTrend = kind === 'working' && previousSet && !error;

    const isLoadValid = !error || !findSetError({ loadKg, reps: slot.reps }, inputs);
    const nextLoadKg = setLog === lastWorkingLog ? (raisedLoadKg ?? loadKg) : loadKg;
    if (kind !== 'warmUp' && isLoadValid) previousLoadKg = loadKg;
    if (kind === 'working' && isLoadValid && !isTopSet(setLog, slot))
      inherited = { loadKg: nextLoadKg, isAssisted };

    return {
      ...entry,
      number,
      name: `${KIND_NAMES[kind]} ${number}`,
      loadKg,
      reps,
      isAssisted,
      error,
      previousSet,
      trend: hasTrend ? getSetTrend(values, previousSet) : null,
    };
  });
}

/** Returns the row to do next. Warm-ups that were passed over are not waited for. */
export function findNextRow(rows) {
  const hasStarted = rows.some((row) => row.setLog && row.setType !== 'warmUp');
  return rows.find((row) => !row.setLog && !(hasStarted && row.setType === 'warmUp'));
}

/**
 * Returns the set count of `slot` once `row` has become a `setType` set. A drop set takes the place
 * of a working set, whereas a warm-up comes on top of them.
 */
export function getSetCountAfterRetyping(slot, row, setType) {
  if (isWorkingSet(row) && setType === 'drop') return Math.max(1, slot.sets - 1);
  if (row.setType === 'drop' && isWorkingSet({ setType }))
    return Math.min(MAX_SET_COUNT, slot.sets + 1);
  return slot.sets;
}
