import { getWordStem, splitWords } from '../search/words.js';

export const MAX_CHOICE_COUNT = 3;

// Frying is not listed, because it adds fat that the catalog's plain food lacks.
const PREPARATION_WORD =
  /\b(?:cooked|grilled|steamed|boiled|baked|roasted|fresh|sliced|chopped)\b/gi;

function normalizeName(name) {
  return splitWords(name).map(getWordStem).sort().join(' ');
}

/** Case, accents, plurals, word order and a suffix such as ", cooked" do not count. */
export function isExactMatch(entry, name) {
  const entryNames = [entry.name, entry.name.split(',')[0], ...(entry.aliases ?? [])];
  return entryNames.map(normalizeName).includes(normalizeName(name));
}

/**
 * Returns the entries that `name` can mean, out of its search results `matches`: the best exact
 * match alone if there is one. More than one entry means that `name` is ambiguous.
 */
export function narrowMatches(matches, name) {
  const exactMatch = matches.find((entry) => isExactMatch(entry, name));
  return exactMatch ? [exactMatch] : matches;
}

export function removePreparationWords(foodName) {
  return foodName.replace(PREPARATION_WORD, '');
}
