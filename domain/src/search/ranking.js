import { findMaxBy } from '../collections/collections.js';
import { listEntryIndexes, splitPhrases } from './catalogIndex.js';
import { listWordForms } from './words.js';

export const STOP_WORDS = [',', 'a', 'an', 'and', 'in', 'n', 'of', 'on', 'the', 'w', 'with'];
// A compound with one of these endings is of that kind. Others are not: licorice is not rice.
const COMPOUND_ENDINGS = ['berry', 'bread', 'burger', 'cake', 'fish', 'melon', 'shake'];

const RANKS = {
  name: 0,
  alias: 1,
  baseName: 2,
  baseNameEnd: 3,
  nameWords: 4,
  phraseStart: 5,
  namePrefixes: 6,
  other: 7,
};

/** A term is one word of a query, with the strings that match it in an entry's text. */
export function createTerm(word, synonymGroups) {
  const ownForms = listWordForms(word);
  const synonyms = synonymGroups.find((group) => ownForms.some((form) => group.includes(form)));
  const forms = synonyms?.flatMap(listWordForms) ?? ownForms;
  const isCompoundEnding = forms.some((form) => COMPOUND_ENDINGS.includes(form));
  return {
    forms,
    prefix: ` ${word}`,
    wholeWords: forms.map((form) => (isCompoundEnding ? `${form} ` : ` ${form} `)),
  };
}

export function hasWholeWord(text, term) {
  return term.wholeWords.some((wholeWord) => text.includes(wholeWord));
}

export function hasTerm(text, term) {
  return text.includes(term.prefix) || hasWholeWord(text, term);
}

function isExactPhrase(phrase, terms) {
  if (!hasWholeWord(phrase, terms[0])) return false;
  const words = phrase.split(' ').filter((word) => word && !STOP_WORDS.includes(word));
  return (
    words.length === terms.length && terms.every((term, index) => term.forms.includes(words[index]))
  );
}

function rankWholeWordMatch([name, ...aliases], terms) {
  const [baseName] = name.split(',');
  if (isExactPhrase(name, terms)) return RANKS.name;
  if (aliases.some((alias) => isExactPhrase(alias, terms))) return RANKS.alias;
  if (isExactPhrase(baseName, terms)) return RANKS.baseName;
  if (!terms.every((term) => hasWholeWord(name, term))) return undefined;
  // The last word names the kind: brown rice is rice, and a rice cake is not.
  const isKind = terms.at(-1).wholeWords.some((wholeWord) => baseName.endsWith(wholeWord));
  return isKind ? RANKS.baseNameEnd : RANKS.nameWords;
}

/** Returns undefined if the terms are spread over several aliases, which together name nothing. */
function rankPartialMatch(entryText, terms, phraseStart) {
  if (entryText.includes(phraseStart)) return RANKS.phraseStart;
  const phrases = splitPhrases(entryText);
  const hasEveryTerm = (text) => terms.every((term) => hasTerm(text, term));
  if (hasEveryTerm(phrases[0])) return RANKS.namePrefixes;
  return phrases.some((alias) => hasEveryTerm(phrases[0] + alias)) ? RANKS.other : undefined;
}

function listTermIndexes(catalogIndex, { prefix, wholeWords }) {
  const parts = [prefix, ...wholeWords.filter((wholeWord) => !wholeWord.startsWith(prefix))];
  const indexes = parts.flatMap((part) => listEntryIndexes(catalogIndex, part));
  return [...new Set(indexes)].sort((first, second) => first - second);
}

/** Returns the entries that have every one of `terms`, best match first. */
export function listMatches(catalogIndex, terms) {
  const phraseStart = `|${terms.map((term) => term.prefix).join('')}`;
  const longestTerm = findMaxBy(terms, (term) => term.prefix.length);
  const entriesByRank = Object.values(RANKS).map(() => []);
  for (const index of listTermIndexes(catalogIndex, longestTerm)) {
    const entryText = catalogIndex.entryTexts[index];
    if (!terms.every((term) => hasTerm(entryText, term))) continue;
    const hasWholeWords = terms.every((term) => hasWholeWord(entryText, term));
    const wholeWordRank = hasWholeWords ? rankWholeWordMatch(splitPhrases(entryText), terms) : null;
    const rank = wholeWordRank ?? rankPartialMatch(entryText, terms, phraseStart);
    if (rank !== undefined) entriesByRank[rank].push(catalogIndex.entries[index]);
  }
  return entriesByRank.flat();
}
