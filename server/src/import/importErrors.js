import { AppError, formatNumber } from '@kilomile/domain';

const MAX_QUOTED_LENGTH = 40;
const MAX_EVENT_COUNT = 20_000;

/** Refuses the whole file. */
export function createFileError(message) {
  return new AppError('unreadable_file', message);
}

export function createForeignFileError() {
  return createFileError(
    'This isn’t a file that Kilomile can read. Choose a CSV export from Strong, Hevy or Strava with its column names unchanged, or a GPX, TCX or FIT file.',
  );
}

export function createDamagedFileError() {
  return createFileError('This file is cut off or damaged. Export it again.');
}

export function requireCountWithin(count, maxCount, pluralNoun) {
  if (count > maxCount)
    throw new AppError(
      'too_large',
      `A file can have up to ${formatNumber(maxCount)} ${pluralNoun}.`,
    );
}

export function requireEventCount(eventCount) {
  requireCountWithin(eventCount, MAX_EVENT_COUNT, 'workouts or activities');
}

/** Skips one row. It has the code of a failed `validateInput`. */
export function createRowError(message) {
  return new AppError('invalid_input', message);
}

export function quoteCell(text) {
  return `“${text.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}”`;
}

/** Like `rows.map(convertRow)`, but a row that throws a row error is appended to `skippedRows`. */
export function convertRows(rows, convertRow, skippedRows) {
  return rows.flatMap((row) => {
    try {
      return [convertRow(row)];
    } catch (error) {
      if (error.code !== 'invalid_input') throw error;
      skippedRows.push({ rowNumber: row.rowNumber ?? null, reason: error.message });
      return [];
    }
  });
}
