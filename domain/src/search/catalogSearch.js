import Fuse from 'fuse.js';
import { sortBy } from '../collections/collections.js';
import { isOneEditApart } from './spelling.js';

const FUSE_OPTIONS = { keys: ['name', 'aliases'], threshold: 0.35, ignoreDiacritics: true };
// Allows one wrong letter in four, at the start of a word and not in its middle.
const WORD_FUSE_OPTIONS = { threshold: 0.3, distance: 10 };
// Fuse finds an unrelated entry for most shorter queries, such as "doughnut" for "udon".
const MIN_FUSE_QUERY_LENGTH = 5;
// Shorter words of a name are mostly fillers, such as "and", "raw" and "dry".
const MIN_VOCABULARY_WORD_LENGTH = 4;
// Fuse's time grows with the length of the query, and no name is this long.
const MAX_QUERY_LENGTH = 64;
const COMBINING_MARK_OR_APOSTROPHE = /[\u0300-\u036f'’]/g;
const WORD_SEPARATOR = /[\s,.;:!?()/&%"-]+/;
const INFLECTED_WORD = /^(.{2,}?)(?:ies|es|s|y|e)$/;

const RANKS = {
  name: 0,
  alias: 1,
  baseName: 2,
  nameWords: 3,
  nameStart: 4,
  namePrefixes: 5,
  other: 6,
};

/** Returns the lower-case words of `text`, without accents or apostrophes. */
export function splitWords(text) {
  const plainText = text.toLowerCase().normalize('NFD').replace(COMBINING_MARK_OR_APOSTROPHE, '');
  return plainText.split(WORD_SEPARATOR).filter(Boolean);
}

/** Returns `word` without a plural ending, so that "berry" and "berries" are equal. */
export function getWordStem(word) {
  return word.replace(INFLECTED_WORD, '$1');
}

/** A space precedes each word, and surrounds each stem, so that `includes` respects word limits. */
function parsePhrase(text) {
  const words = splitWords(text);
  const prefixes = words.map((word) => ` ${word}`);
  const stems = words.map((word) => ` ${getWordStem(word)} `);
  return { words, prefixes, stems, prefixText: prefixes.join(''), stemText: stems.join('') };
}

function indexEntry(entry) {
  const aliases = entry.aliases ?? [];
  return {
    entry,
    name: parsePhrase(entry.name),
    baseName: parsePhrase(entry.name.split(',')[0]),
    aliases: aliases.map(parsePhrase),
    allWords: parsePhrase([entry.name, ...aliases].join(' ')),
  };
}

function containsEveryWord(phrase, query) {
  return query.prefixes.every(
    (prefix, index) =>
      phrase.prefixText.includes(prefix) || phrase.stemText.includes(query.stems[index]),
  );
}

function rankMatch({ name, baseName, aliases }, query) {
  if (name.stemText === query.stemText) return RANKS.name;
  if (aliases.some((alias) => alias.stemText === query.stemText)) return RANKS.alias;
  if (baseName.stemText === query.stemText) return RANKS.baseName;
  if (query.stems.every((stem) => name.stemText.includes(stem))) return RANKS.nameWords;
  if (name.prefixText.startsWith(query.prefixText)) return RANKS.nameStart;
  return containsEveryWord(name, query) ? RANKS.namePrefixes : RANKS.other;
}

/** Matches "feta cheese" to the entry named "Feta" whose `genericName` is "cheese". */
function isNameWithGenericName({ entry, baseName }, query) {
  if (!entry.genericName || !query.stemText.startsWith(baseName.stemText)) return false;
  return query.stemText === baseName.stemText + parsePhrase(entry.genericName).stemText;
}

/** Returns the entries that have every word of `query`, best match first. */
function searchWords(indexedEntries, query) {
  const matches = indexedEntries.filter(
    (candidate) =>
      containsEveryWord(candidate.allWords, query) || isNameWithGenericName(candidate, query),
  );
  return sortBy(matches, (match) => rankMatch(match, query)).map((match) => match.entry);
}

/** Returns what a misspelled query can be corrected to: a name, an alias or one word of a name. */
function createVocabulary(indexedEntries) {
  const terms = indexedEntries.flatMap(({ name, baseName, aliases }) => [
    ...[name, baseName, ...aliases].map(({ words }) => words.join(' ')),
    ...baseName.words.filter((word) => word.length >= MIN_VOCABULARY_WORD_LENGTH),
  ]);
  return [...new Set(terms)];
}

/** Fuse alone would match "pesto sauce" to "tomato sauce", and "latte" to "chocolate". */
function resemblesEveryWord(phrase, query) {
  const wordFuse = new Fuse(phrase.words, WORD_FUSE_OPTIONS);
  const unspacedText = phrase.words.join('');
  return (
    unspacedText.includes(query.words.join('')) ||
    query.words.every(
      (word, index) =>
        phrase.stemText.includes(query.stems[index]) || wordFuse.search(word).length > 0,
    )
  );
}

/**
 * Returns `searchCatalog(query)` over the `name` and `aliases` of `entries`, best match first.
 * Equal matches keep the order of `entries`. It tries the query's words, then its corrections by
 * one edit, then Fuse, and stops at the first that finds an entry.
 */
export function createCatalogSearch(entries) {
  let indexedEntries;
  let vocabulary;
  let fuse;

  return function searchCatalog(queryText) {
    const query = parsePhrase(queryText.slice(0, MAX_QUERY_LENGTH));
    if (query.words.length === 0) return [];

    indexedEntries ??= entries.map(indexEntry);
    const matches = searchWords(indexedEntries, query);
    if (matches.length > 0) return matches;

    vocabulary ??= createVocabulary(indexedEntries);
    const plainText = query.words.join(' ');
    const correctedMatches = vocabulary
      .filter((term) => isOneEditApart(term, plainText))
      .flatMap((term) => searchWords(indexedEntries, parsePhrase(term)));
    if (correctedMatches.length > 0) return [...new Set(correctedMatches)];
    if (plainText.length < MIN_FUSE_QUERY_LENGTH) return [];

    fuse ??= new Fuse(entries, FUSE_OPTIONS);
    return fuse
      .search(plainText)
      .filter(({ refIndex }) => resemblesEveryWord(indexedEntries[refIndex].allWords, query))
      .map((result) => result.item);
  };
}
