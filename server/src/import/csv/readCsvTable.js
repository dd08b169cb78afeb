import { CsvError, parse } from 'csv-parse/sync';
import {
  convertRows,
  createDamagedFileError,
  createForeignFileError,
  createRowError,
  requireCountWithin,
} from '../importErrors.js';

const DELIMITERS = [',', ';', '\t'];
// A spreadsheet may have put a few lines above the header.
const MAX_HEADER_LINE_COUNT = 10;
const MAX_HEADER_END_OFFSET = 20_000;
const MAX_ROW_COUNT = 400_000;
const MAX_LINE_LENGTH = 100_000;
// csv-parse is very slow on a row with another column count than the header.
const MAX_MALFORMED_ROW_COUNT = 1000;
const LINE = /[^\r\n]*(\r\n|\n|\r|$)/g;

function parseRecords(text, delimiter, options) {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    ...options,
  });
}

function findHeader(text, findFormat) {
  const lines = [...text.slice(0, MAX_HEADER_END_OFFSET).matchAll(LINE)];
  for (const [lineIndex, line] of lines.slice(0, MAX_HEADER_LINE_COUNT).entries()) {
    for (const delimiter of DELIMITERS) {
      const [names = []] = parseRecords(line[0], delimiter, { skip_records_with_error: true });
      const format = findFormat(names);
      if (format) return { format, delimiter, offset: line.index, rowNumber: lineIndex + 1 };
    }
  }
  throw createForeignFileError();
}

/** Takes a small fraction of the time that parsing an oversized table would. */
function requireTableSize(text) {
  const lines = text.split(/\r\n|\n|\r/, MAX_ROW_COUNT + 1);
  requireCountWithin(lines.length, MAX_ROW_COUNT, 'rows');
  for (const line of lines) requireCountWithin(line.length, MAX_LINE_LENGTH, 'characters in a row');
}

/** Returns `{ cells, rowNumber }` for the header and each row below it. */
function parseTable(text, header) {
  function numberRecord(cells, context) {
    if (context.invalid_field_length > MAX_MALFORMED_ROW_COUNT) throw createDamagedFileError();
    return { cells, rowNumber: header.rowNumber + context.records + context.empty_lines - 1 };
  }

  requireTableSize(text);
  try {
    const options = { skip_empty_lines: true, on_record: numberRecord };
    return parseRecords(text.slice(header.offset), header.delimiter, options);
  } catch (error) {
    throw error instanceof CsvError ? createDamagedFileError() : error;
  }
}

/**
 * `findFormat(columnNames)` returns undefined, or a format whose `columnIndexes` maps field names
 * to columns. Returns `{ format, rows }`; a row has `rowNumber` and the trimmed text of each field.
 */
export function readCsvTable(text, findFormat, skippedRows) {
  const { format, ...header } = findHeader(text, findFormat);
  const records = parseTable(text, header);
  const columnCount = records[0].cells.length;
  const endsWithinRow = !'\r\n'.includes(text.at(-1)) && records.at(-1).cells.length < columnCount;
  if (endsWithinRow) throw createDamagedFileError();

  const columns = Object.entries(format.columnIndexes);
  function readFields({ cells, rowNumber }) {
    if (cells.length !== columnCount)
      throw createRowError(`The row doesn’t have the file’s ${columnCount} columns.`);
    const row = { rowNumber };
    for (const [field, index] of columns) row[field] = cells[index]?.trim() ?? '';
    return row;
  }

  const filledRecords = records.filter(
    ({ cells }, index) => index > 0 && cells.some((cell) => cell.trim() !== ''),
  );
  return { format, rows: convertRows(filledRecords, readFields, skippedRows) };
}
