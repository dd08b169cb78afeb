import { sortBy } from '../collections/collections.js';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. */
function hashText(text) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/** Returns `items` in an order that looks random and depends only on `seed` and their ids. */
export function shuffleBySeed(items, seed, getId = (item) => item.id) {
  return sortBy(items, (item) => hashText(`${seed} ${getId(item)}`));
}
