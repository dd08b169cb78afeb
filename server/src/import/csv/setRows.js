import { AppError, convertToKg, convertToKm } from '@kilomile/domain';
import { convertRows, createRowError, quoteCell } from '../importErrors.js';
import { memoize } from 'es-toolkit/function/memoize';
import { cleanName, createKeywordLookup, normalizeKeyword } from '../text.js';
import { parseCountCell, parseNumberCell, parseStartCell } from './cells.js';

const UNIT_SUFFIX = /(kg|lbs?|km|mi|miles|m|meters)$/;

const findWeightUnit = createKeywordLookup({ kg: ['kg', 'kgs'], lb: ['lb', 'lbs'] });
const findDistanceUnit = createKeywordLookup({
  km: ['km'],
  mi: ['mi', 'miles'],
  m: ['m', 'meters'],
});

// Strong's rest timers and notes have rows of their own, which are not sets.
const findSetType = createKeywordLookup({
  working: ['normal', ''],
  warmUp: ['W', 'warmup'],
  drop: ['D', 'dropset'],
  failed: ['F', 'failure'],
  none: ['Rest Timer', 'Note'],
});

function parseSetType(text) {
  const setType = /^\d/.test(text) ? 'working' : findSetType(text);
  if (!setType) throw createRowError(`${quoteCell(text)} isn’t a kind of set.`);
  return setType;
}

function parseExerciseName(text) {
  const name = cleanName(text);
  if (!name) throw createRowError('The exercise has no name.');
  return name;
}

function getHeaderUnit({ columnNames, columnIndexes }, field) {
  return normalizeKeyword(columnNames[columnIndexes[field]] ?? '').match(UNIT_SUFFIX)?.[0];
}

function parseWeightKg({ weight: text, weightUnit, exerciseName }, defaultUnit) {
  const weight = parseNumberCell(text, 'The weight');
  if (weight === 0) return 0;

  const unitText = weightUnit || defaultUnit;
  if (!unitText)
    throw new AppError(
      'weight_unit_required',
      `This file has weights such as ${weight} for ${quoteCell(exerciseName)}, but doesn’t say whether they are kilograms or pounds.`,
    );
  const unit = findWeightUnit(unitText);
  if (!unit) throw createRowError(`${quoteCell(unitText)} isn’t a unit of weight.`);
  return convertToKg(weight, unit);
}

function parseDistanceKm({ distance: text, distanceUnit }, defaultUnit) {
  const distance = parseNumberCell(text, 'The distance');
  if (distance === 0) return 0;

  const unitText = distanceUnit || defaultUnit;
  const unit = findDistanceUnit(unitText);
  if (!unit) throw createRowError(`${quoteCell(unitText)} isn’t a unit of distance.`);
  return unit === 'm' ? distance / 1000 : convertToKm(distance, unit);
}

/**
 * Parses the `rows` of a Strong or Hevy export, whose times are local to the luxon `zone`. A unit
 * in a row wins over one in the header, which wins over `weightUnit` and `distanceUnit`.
 */
export function parseSetRows({ format, rows }, { zone, weightUnit, distanceUnit }, skippedRows) {
  const defaultWeightUnit = getHeaderUnit(format, 'weight') ?? weightUnit;
  const defaultDistanceUnit =
    getHeaderUnit(format, 'distance') ?? distanceUnit ?? (weightUnit === 'lb' ? 'mi' : 'km');
  // An export repeats each of these in many rows.
  const getStart = memoize((text) => parseStartCell(text, zone));
  const getSourceName = memoize(parseExerciseName);
  const getSetType = memoize(parseSetType);

  const parseRow = (cells) => ({
    cells,
    rowNumber: cells.rowNumber,
    start: getStart(cells.start),
    sourceName: getSourceName(cells.exerciseName),
    setType: getSetType(cells.setType),
    weightKg: parseWeightKg(cells, defaultWeightUnit),
    reps: parseCountCell(cells.reps, 'The rep count'),
    distanceKm: parseDistanceKm(cells, defaultDistanceUnit),
    durationSec: parseCountCell(cells.seconds, 'The time'),
    rpe: parseNumberCell(cells.rpe, 'The RPE'),
  });
  return convertRows(rows, parseRow, skippedRows);
}
