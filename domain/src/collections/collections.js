export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns a Map from each key to its items. Neither Node 20 nor Hermes has Map.groupBy. */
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
  const entries = items.map((item) => ({ item, value: getValue(item) }));
  entries.sort(
    (first, second) => Number(first.value > second.value) - Number(first.value < second.value),
  );
  return entries.map((entry) => entry.item);
}

/** Returns the first item with the lowest `getValue`, or undefined for no items. */
export function findMinBy(items, getValue) {
  return sortBy(items, getValue)[0];
}

/** Returns the first item with the highest numeric `getValue`, or undefined for no items. */
export function findMaxBy(items, getValue) {
  return findMinBy(items, (item) => -getValue(item));
}

export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((entry) => entry !== item) : [...items, item];
}
