import { normalizeText } from './words.js';

// An entry's text is its name and its aliases, with a space on both sides of every word:
// "| white rice , cooked | rice | basmati |". Matching is then `includes`, which is native code.

const PUNCTUATION = /[.;:!?()/&%"+-]/g;
// PostgreSQL text cannot hold this character, so no custom name does.
const ENTRY_SEPARATOR = '\0';

/** Normalizes all entries as one string, which without a JIT is far faster than one at a time. */
export function createCatalogIndex(entries) {
  const fullText = normalizeText(
    entries
      .map(({ name, aliases = [] }) => `| ${[name].concat(aliases).join(' | ')} |`)
      .join(ENTRY_SEPARATOR),
  )
    .replace(PUNCTUATION, ' ')
    .replaceAll(',', ' , ')
    .replace(/ {2,}/g, ' ');
  return { entries, fullText, entryTexts: fullText.split(ENTRY_SEPARATOR) };
}

/** Returns the index of each entry whose text includes `part`, without reading the others. */
export function listEntryIndexes({ fullText, entryTexts }, part) {
  const indexes = [];
  let index = -1;
  let nextEntryOffset = 0;
  let matchOffset = fullText.indexOf(part);
  while (matchOffset !== -1) {
    while (nextEntryOffset <= matchOffset) {
      index += 1;
      nextEntryOffset += entryTexts[index].length + ENTRY_SEPARATOR.length;
    }
    indexes.push(index);
    matchOffset = fullText.indexOf(part, nextEntryOffset);
  }
  return indexes;
}

/** Returns the name and then the aliases in `entryText`, each with a space at both ends. */
export function splitPhrases(entryText) {
  return entryText.slice(1, -1).split('|');
}
