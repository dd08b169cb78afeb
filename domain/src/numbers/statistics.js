import { sumBy } from '../collections/collections.js';

/** Returns null for no `items`. */
export function calculateMean(items, getValue) {
  return items.length === 0 ? null : sumBy(items, getValue) / items.length;
}

/** `values` must not be empty. */
export function calculateMedian(values) {
  const sortedValues = Float64Array.from(values).sort();
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}
