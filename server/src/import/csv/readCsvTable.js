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

function parseTable(text, delimiter) {
  try {
    return parseRecords(text, delimiter, { to: MAX_ROW_COUNT + 1 });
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
  const records = parseTable(text.slice(header.offset), header.delimiter);
  requireCountWithin(records.length, MAX_ROW_COUNT, 'rows');

  const columnCount = records[0].length;
  const endsWithinRow = !'\r\n'.includes(text.at(-1)) && records.at(-1).length < columnCount;
  if (endsWithinRow) throw createDamagedFileError();

  const columns = Object.entries(format.columnIndexes);
  function readFields({ cells, rowNumber }) {
    if (cells.length !== columnCount)
      throw createRowError(`The row doesn’t have the file’s ${columnCount} columns.`);
    const row = { rowNumber };
    for (const [field, index] of columns) row[field] = cells[index]?.trim() ?? '';
    return row;
  }

  const filledRecords = records
    .map((cells, index) => ({ cells, rowNumber: header.rowNumber + index }))
    .filter(({ cells }, index) => index > 0 && cells.some((cell) => cell.trim() !== ''));
  return { format, rows: convertRows(filledRecords, readFields, skippedRows) };
}
