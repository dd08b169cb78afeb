import { isUtf8 } from 'node:buffer';
import { gunzipSync } from 'node:zlib';
import {
  MAX_IMPORT_BYTES,
  createImportSizeError,
  findUtcOffsetMin,
  sortBy,
} from '@kilomile/domain';
import { findCsvFormat } from './csv/csvFormats.js';
import { readCsvTable } from './csv/readCsvTable.js';
import { parseSetRows } from './csv/setRows.js';
import { parseStravaRow } from './csv/stravaRows.js';
import {
  convertRows,
  createDamagedFileError,
  createFileError,
  requireEventCount,
} from './importErrors.js';
import { createRecordedEntry } from './records/activityEntries.js';
import { convertSetRows } from './records/convertSetRows.js';
import { readFitActivities } from './tracks/readFitActivities.js';
import { readXmlActivities } from './tracks/readXmlActivities.js';

const MAX_LISTED_ROW_COUNT = 100;

function hasSignature(bytes, signature, offset = 0) {
  return bytes.toString('latin1', offset, offset + signature.length) === signature;
}

function decompressFile(bytes) {
  if (hasSignature(bytes, 'PK\x03\x04'))
    throw createFileError(
      'This is a zip archive or a spreadsheet. Unzip it and choose a file inside, such as Strava’s activities.csv, or save it as CSV.',
    );
  if (!hasSignature(bytes, '\x1f\x8b')) return bytes;
  try {
    return gunzipSync(bytes, { maxOutputLength: MAX_IMPORT_BYTES });
  } catch (error) {
    throw error.code === 'ERR_BUFFER_TOO_LARGE'
      ? createImportSizeError()
      : createDamagedFileError();
  }
}

function convertActivities({ source, activities }, options, skippedRows) {
  requireEventCount(activities.length);
  const convertActivity = (activity) => createRecordedEntry(activity, options);
  const entries = convertRows(activities, convertActivity, skippedRows);
  return { source, entries, sourceExercises: [] };
}

function convertTable(table, options, skippedRows) {
  const { source } = table.format;
  if (source === 'strava') {
    const activities = convertRows(table.rows, parseStravaRow, skippedRows);
    return convertActivities({ source, activities }, options, skippedRows);
  }
  const rows = parseSetRows(table, options, skippedRows);
  return { source, ...convertSetRows(rows, options, skippedRows) };
}

/** The content decides the format: a file's name is often wrong after sharing. */
async function convertFile(bytes, options, skippedRows) {
  if (hasSignature(bytes, '.FIT', 8))
    return convertActivities(await readFitActivities(bytes), options, skippedRows);

  const text = new TextDecoder().decode(bytes);
  if (text.trim() === '') throw createFileError('This file is empty. Export it again.');
  if (text.trimStart().startsWith('<'))
    return convertActivities(readXmlActivities(text), options, skippedRows);
  if (!isUtf8(bytes))
    throw createFileError(
      'This isn’t a CSV, GPX, TCX or FIT file that Kilomile can read. From a spreadsheet, save it as CSV UTF-8.',
    );
  return convertTable(readCsvTable(text, findCsvFormat, skippedRows), options, skippedRows);
}

function createNoEntriesError([skippedRow]) {
  if (!skippedRow) return createFileError('This file has no workouts or activities in it.');
  const location = skippedRow.rowNumber ? `Row ${skippedRow.rowNumber}: ` : '';
  return createFileError(`Nothing in this file can be imported. ${location}${skippedRow.reason}`);
}

/**
 * Resolves to `{ source, entries, sourceExercises, skippedRows, skippedRowCount }` for the Buffer
 * `bytes`, or rejects with an AppError. `options` has `today`, `timeZone`, the `displayUnits` of row
 * errors, the file's optional `weightUnit` and `distanceUnit`, and the fields that
 * `createExerciseResolver` reads.
 */
export async function parseHistoryFile(bytes, options) {
  const zone = findUtcOffsetMin(options.timeZone) ?? options.timeZone;
  const unsortedRows = [];
  const history = await convertFile(decompressFile(bytes), { ...options, zone }, unsortedRows);

  const skippedRows = sortBy(unsortedRows, (row) => row.rowNumber);
  if (history.entries.length === 0) throw createNoEntriesError(skippedRows);
  return {
    ...history,
    skippedRows: skippedRows.slice(0, MAX_LISTED_ROW_COUNT),
    skippedRowCount: skippedRows.length,
  };
}
