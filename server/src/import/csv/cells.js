import { joinDuration, parseDecimal } from '@kilomile/domain';
import { DateTime, Info } from 'luxon';
import { createRowError, quoteCell } from '../importErrors.js';
import { normalizeKeyword } from '../text.js';

// Bounds the backtracking of the patterns below.
const MAX_CELL_LENGTH = 60;

const EXPONENT_NUMBER = /^\d+(\.\d+)?e[+-]?\d{1,2}$/i;
// "1.500" is 1500 in German. No count of reps or seconds has three decimals.
const AMBIGUOUS_POINT = /^[1-9]\d{0,2}\.\d{3}$/;
const DURATION = /^(?:(\d+) ?(?:h|hr|std)\.?)? ?(?:(\d+) ?(?:m|min)\.?)? ?(?:(\d+) ?s)?$/i;

const TIME_OF_DAY = /(?<![\d:])(\d{1,2}):(\d\d)(?::(\d\d))?(?: ?([ap])\.? ?m\.?)?$/i;
// "01/02/2024" is absent: it can mean January or February.
const DAY_PATTERNS = [
  /^(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)(?!\d)/,
  /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})(?!\d)/,
  /^(?<day>\d\d?)\.?[ -](?:de )?(?<month>\p{L}+)\.?[ -](?:de )?(?<year>\d{4})(?!\d)/u,
  /^(?<month>\p{L}+)\.? (?<day>\d\d?),? (?<year>\d{4})(?!\d)/u,
];

const MONTH_LOCALES = ['en', 'en-GB', 'de', 'es', 'fr', 'it', 'nl', 'pt'];
const MONTHS_BY_NAME = new Map(
  MONTH_LOCALES.flatMap((locale) => [
    Info.months('short', { locale }),
    Info.months('long', { locale }),
  ]).flatMap((names) => names.map((name, index) => [normalizeKeyword(name), index + 1])),
);

function normalizeCell(text) {
  return text.slice(0, MAX_CELL_LENGTH).normalize('NFKC');
}

function createNumberError(text, label) {
  return createRowError(`${label} ${quoteCell(text)} isn’t a plain number, like 1500 or 82.5.`);
}

/** Returns 0 for an empty cell. `label` names the column in the row error. */
export function parseNumberCell(text, label) {
  if (text === '') return 0;
  const digits = normalizeCell(text).replace(/^-/, '');
  const magnitude = EXPONENT_NUMBER.test(digits) ? Number(digits) : parseDecimal(digits);
  if (magnitude === null) throw createNumberError(text, label);
  return text.startsWith('-') ? -magnitude : magnitude;
}

export function parseCountCell(text, label) {
  const count = parseNumberCell(text, label);
  if (count < 0 || AMBIGUOUS_POINT.test(text)) throw createNumberError(text, label);
  return Math.round(count);
}

/** Returns the seconds of "2h 18m", "38min", "45s" or "4848", or 0 for any other `text`. */
export function parseDurationCell(text) {
  const cell = normalizeCell(text);
  const match = cell.match(DURATION);
  if (!match) return parseDecimal(cell) ?? 0;
  const [hours, minutes, seconds] = match.slice(1).map((digits) => Number(digits ?? 0));
  return joinDuration({ hours, minutes, seconds });
}

/** Returns a luxon DateTime, which is invalid unless `text` has a day and a time of day. */
export function parseTimeCell(text, zone) {
  const cell = normalizeCell(text);
  const dayMatch = DAY_PATTERNS.map((pattern) => cell.match(pattern)).find(Boolean);
  const timeMatch = cell.match(TIME_OF_DAY);
  if (!dayMatch || !timeMatch) return DateTime.invalid('no pattern matches');

  const { year, month, day } = dayMatch.groups;
  const [, hour, minute, second = 0, meridiem] = timeMatch;
  const meridiemHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const fields = {
    year: Number(year),
    month: Number(month) || (MONTHS_BY_NAME.get(normalizeKeyword(month)) ?? 0),
    day: Number(day),
    hour: meridiem ? (Number(hour) % 12) + meridiemHours : Number(hour),
    minute: Number(minute),
    second: Number(second),
  };
  return DateTime.fromObject(fields, { zone });
}

export function parseStartCell(text, zone) {
  const start = parseTimeCell(text, zone);
  if (start.isValid) return start;
  throw createRowError(`The date ${quoteCell(text)} isn’t written like 2024-12-31 18:30.`);
}
