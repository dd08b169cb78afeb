// By path, because the package's index would add 0.2 MB to the app.
import { sortBy as sortByCriteria } from 'es-toolkit/array/sortBy';
import { xor } from 'es-toolkit/array/xor';

export { maxBy as findMaxBy } from 'es-toolkit/array/maxBy';
export { minBy as findMinBy } from 'es-toolkit/array/minBy';
export { sumBy } from 'es-toolkit/math/sumBy';

/**
 * Returns a Map from each key to its items. Neither Node 20 nor Hermes has Map.groupBy, and
 * es-toolkit's returns an object, which reorders numeric keys and mishandles `__proto__`.
 */
export function groupBy(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, []);
    itemsByKey.get(key).push(item);
  }
  return itemsByKey;
}

/** Returns a copy in ascending order of `getValue`, a number or a string. Ties keep their order. */
export function sortBy(items, getValue) {
  return sortByCriteria(items, [getValue]);
}

export function toggleItem(items, item) {
  return xor(items, [item]);
}
