import { createCatalogIndex } from './catalogIndex.js';
import { STOP_WORDS, createTerm, hasTerm, hasWholeWord, listMatches } from './ranking.js';
import { findCorrection } from './spelling.js';
import { splitWords } from './words.js';

// No name is this long, and each word of a query costs time.
const MAX_QUERY_LENGTH = 64;

/** The last word stays, because "on" may be the start of "onion". */
function removeStopWords(words) {
  return words.filter((word, index) => index === words.length - 1 || !STOP_WORDS.includes(word));
}

/** Returns each way to put one space into `word`. */
function listSplits(word) {
  return [...word].map((_, index) => `${word.slice(0, index)} ${word.slice(index)}`).slice(1);
}

/**
 * Returns `searchCatalog(query)` over the `name` and `aliases` of `entries`, best match first.
 * Equal matches keep the order of `entries`, which is not read until the first search. Every word
 * of the query must match, and only a word that no entry has is corrected.
 *
 * synonymGroups  lists of single words that mean the same, such as ['prawn', 'shrimp']
 * optionalWords  words that are dropped from a query that finds nothing with them, such as "large"
 */
export function createCatalogSearch(entries, { synonymGroups = [], optionalWords = [] } = {}) {
  let index;
  let vocabulary;

  const parseTerm = (word) => createTerm(word, synonymGroups);
  const isCatalogWord = (word) => hasWholeWord(index.fullText, parseTerm(word));
  const isRequired = (word) => !optionalWords.includes(word) && !/^\d/.test(word);

  function searchWords(words) {
    const terms = removeStopWords(words).map(parseTerm);
    const canMatch = terms.length > 0 && terms.every((term) => hasTerm(index.fullText, term));
    return canMatch ? listMatches(index, terms) : [];
  }

  /** Returns the words that `word` stands for: "benchpress" is two. */
  function correctWord(word) {
    if (!isRequired(word) || hasTerm(index.fullText, parseTerm(word))) return [word];
    vocabulary ??= [...new Set(index.fullText.split(' '))];
    const correction = listSplits(word).find(isCatalogWord) ?? findCorrection(word, vocabulary);
    return (correction ?? word).split(' ');
  }

  /** Joins the first two neighbours that the catalog writes as one word, as in "dead lift". */
  function joinCompound(words) {
    const compounds = words.slice(1).map((word, wordIndex) => words[wordIndex] + word);
    const start = compounds.findIndex(isCatalogWord);
    return start === -1
      ? []
      : [...words.slice(0, start), compounds[start], ...words.slice(start + 2)];
  }

  /** Yields the variants of a query, from the most literal to the least. */
  function* generateQueryVariants(words) {
    yield words;
    yield joinCompound(words);
    const correctedWords = words.flatMap(correctWord);
    yield correctedWords;
    yield correctedWords.filter(isRequired);
  }

  return function searchCatalog(query) {
    index ??= createCatalogIndex([...entries]);
    const words = removeStopWords(splitWords(query.slice(0, MAX_QUERY_LENGTH)));
    for (const variant of generateQueryVariants(words)) {
      const matches = searchWords(variant);
      if (matches.length > 0) return matches;
    }
    return [];
  };
}
