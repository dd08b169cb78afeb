import { createHash } from 'node:crypto';
import {
  AppError,
  CUSTOM_EXERCISE_PREFIX,
  IMPORTED_ID_PREFIX,
  findExercise,
} from '@kilomile/domain';
import { findExerciseByExportName } from '../findExerciseByExportName.js';
import { quoteCell, requireCountWithin } from '../importErrors.js';
import { memoize } from 'es-toolkit/function/memoize';

// A source exercise is a name in the file together with what its sets count, because no exercise
// can hold both reps and seconds: `{ key, sourceName, repUnit, exerciseId, isAssisted }`.

const KEY_LENGTH = 10;
const MAX_EXERCISE_COUNT = 1000;
const MAX_AMOUNT = 9999;
const NAMED_LOAD_TYPES = ['barbell', 'dumbbell', 'kettlebell', 'band'];

/** Returns what `row` counts in each rep unit, in order of preference. */
export function getAmountsByUnit({ reps, distanceKm, durationSec }) {
  return { rep: reps, metre: Math.round(distanceKm * 1000), second: durationSec };
}

function chooseRepUnit(row, catalogUnit = 'rep') {
  const amountsByUnit = getAmountsByUnit(row);
  const units = [catalogUnit, ...Object.keys(amountsByUnit)].filter((unit) => amountsByUnit[unit]);
  return units.find((unit) => amountsByUnit[unit] <= MAX_AMOUNT) ?? units[0] ?? catalogUnit;
}

function getIdentity(name, repUnit) {
  return `${repUnit} ${name.toLowerCase()}`;
}

function hashIdentity(identity) {
  return createHash('sha256').update(identity).digest('hex').slice(0, KEY_LENGTH);
}

/**
 * Returns `getSourceExercise(row)`. Its `exerciseId` comes from `chosenMatches`, `earlierMatches`,
 * the name table or a custom exercise of the same name, in that order, and is otherwise null.
 */
export function createExerciseResolver({ chosenMatches, earlierMatches, customExercises }) {
  const customExercisesById = new Map(customExercises.map((exercise) => [exercise.id, exercise]));
  const customIdsByIdentity = new Map(
    customExercises.map(({ id, name, repUnit }) => [getIdentity(name, repUnit), id]),
  );
  const findTableMatch = memoize(findExerciseByExportName);
  const sourceExercisesByIdentity = new Map();

  function findRepUnit(exerciseId) {
    return (findExercise(exerciseId) ?? customExercisesById.get(exerciseId))?.repUnit;
  }

  function chooseExerciseId({ key, sourceName, repUnit }) {
    const isUsable = (exerciseId) => exerciseId === null || findRepUnit(exerciseId) === repUnit;
    if (key in chosenMatches && !isUsable(chosenMatches[key]))
      throw new AppError('invalid_match', `Choose another match for ${quoteCell(sourceName)}.`);

    const tableId = findTableMatch(sourceName)?.exerciseId;
    const customId = customIdsByIdentity.get(getIdentity(sourceName, repUnit));
    return [chosenMatches[key], earlierMatches[key], tableId, customId, null].find(isUsable);
  }

  return function getSourceExercise(row) {
    const { sourceName } = row;
    const tableMatch = findTableMatch(sourceName);
    const repUnit = chooseRepUnit(row, findRepUnit(tableMatch?.exerciseId));
    const identity = getIdentity(sourceName, repUnit);
    if (!sourceExercisesByIdentity.has(identity)) {
      requireCountWithin(sourceExercisesByIdentity.size + 1, MAX_EXERCISE_COUNT, 'exercises');
      const fields = { key: hashIdentity(identity), sourceName, repUnit };
      const exerciseId = chooseExerciseId(fields);
      sourceExercisesByIdentity.set(identity, {
        ...fields,
        exerciseId: exerciseId === getCustomExerciseId(fields) ? null : exerciseId,
        isAssisted: tableMatch?.isAssisted ?? /assist/i.test(sourceName),
      });
    }
    return sourceExercisesByIdentity.get(identity);
  };
}

export function getCustomExerciseId({ key }) {
  return `${CUSTOM_EXERCISE_PREFIX}${IMPORTED_ID_PREFIX}${key}`;
}

/** A name does not tell the movement. A core pattern is the one that affects no recovery rule. */
export function createCustomExercise(sourceExercise, { hasLoad }) {
  const { sourceName, repUnit } = sourceExercise;
  const words = sourceName.toLowerCase().split(/\W+/);
  const namedLoadType = NAMED_LOAD_TYPES.find((loadType) => words.includes(loadType));
  return {
    id: getCustomExerciseId(sourceExercise),
    name: sourceName,
    pattern: 'coreFront',
    loadType: namedLoadType ?? (hasLoad ? 'stack' : 'bodyweight'),
    repUnit,
    isUnilateral: false,
    primaryMuscles: [],
  };
}
