const READ_TRAPS = ['get', 'has', 'ownKeys', 'getOwnPropertyDescriptor'];

/** Returns an array that fills itself from `createItems()` when it is first read. */
export function createLazyArray(createItems) {
  const createTrap = (trapName) => (items, key) => {
    if (items.length === 0) items.push(...createItems());
    return Reflect[trapName](items, key);
  };
  return new Proxy([], Object.fromEntries(READ_TRAPS.map((name) => [name, createTrap(name)])));
}
