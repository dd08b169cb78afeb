import { sortBy } from '../collections/collections.js';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns a number from 0 to 1 that looks random and depends only on `text` (32-bit FNV-1a). */
export function hashToFraction(text) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0) / 2 ** 32;
}

/** Returns `items` in an order that looks random and depends only on `seed` and their ids. */
export function shuffleBySeed(items, seed, getId = (item) => item.id) {
  return sortBy(items, (item) => hashToFraction(`${seed} ${getId(item)}`));
}
