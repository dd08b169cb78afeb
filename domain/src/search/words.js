const COMBINING_MARK_OR_APOSTROPHE = /[\u0300-\u036f'’]/g;
const WORD_SEPARATOR = /[\s,.;:!?()/&%"+|-]+/;
const INFLECTED_WORD = /^(.{2,}?)(?:ies|ie|es|s|y|e)$/;
// Each is [the ending of a word, the ending of its singular or plural].
const INFLECTIONS = [
  [/([^s])$/, '$1s'],
  [/(ch|sh|[iosx])$/, '$1es'],
  [/y$/, 'ies'],
  [/(.[^s])s$/, '$1'],
  [/(..(?:ch|sh|[iosx]))es$/, '$1'],
  [/(..)ies$/, '$1y'],
];

/** Returns `text` in lower case, without accents or apostrophes. */
export function normalizeText(text) {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARK_OR_APOSTROPHE, '');
}

export function splitWords(text) {
  return normalizeText(text).split(WORD_SEPARATOR).filter(Boolean);
}

/** Returns `word` without a plural ending, so that "berry" and "berries" are equal. */
export function getWordStem(word) {
  return word.replace(INFLECTED_WORD, '$1');
}

/** Returns `word` with its possible singulars and plurals, some of which are not English. */
export function listWordForms(word) {
  return [...new Set([word, ...INFLECTIONS.map(([ending, other]) => word.replace(ending, other))])];
}
