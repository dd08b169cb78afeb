import { roundToDecimals } from './numbers.js';

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
// "1,200" is 1200 in English and 1.2 in German.
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Parses a non-negative decimal with either separator. Returns null for any other `text`. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  if (!DECIMAL.test(trimmedText) || AMBIGUOUS_COMMA.test(trimmedText)) return null;
  return Number(trimmedText.replace(',', '.'));
}

export function formatNumber(value, maxDecimalCount = 0) {
  const [whole, fraction] = String(roundToDecimals(value, maxDecimalCount)).split('.');
  const groupedWhole = whole.replace(THOUSANDS_BOUNDARY, ',');
  return fraction ? `${groupedWhole}.${fraction}` : groupedWhole;
}

export function formatSignedNumber(value, maxDecimalCount = 0) {
  const magnitude = formatNumber(Math.abs(value), maxDecimalCount);
  if (magnitude === '0') return magnitude;
  return value > 0 ? `+${magnitude}` : `−${magnitude}`;
}

/** Formats the `fraction` −0.2 as "20 %", for a sentence that names the direction. */
export function formatPercentMagnitude(fraction) {
  return `${formatNumber(Math.abs(fraction) * 100, 1)} %`;
}

/** Formats the `fraction` 0.025 as "+2.5 %". */
export function formatPercentChange(fraction) {
  return `${formatSignedNumber(fraction * 100, 1)} %`;
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns `count` and its noun apart, as the `{ value, label }` of a figure. */
export function createCountStat(count, noun) {
  return { value: formatNumber(count), label: count === 1 ? noun : `${noun}s` };
}
