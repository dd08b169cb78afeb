import Fuse from 'fuse.js';
import { isLookalikeWord } from './lookalikeWords.js';
import { listWordForms } from './words.js';

// The shorter a word, the likelier that one edit makes another real word, as with coke and cake.
const MIN_LENGTHS = { transposition: 4, omission: 5, adjacentKey: 6, vowel: 6, fuse: 8 };
const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';
const VOWELS = 'aeiouy';
// Allows two wrong letters in eight.
const FUSE_OPTIONS = { threshold: 0.25, ignoreLocation: true };
// Opposites differ at the start: incline and decline, abduction and adduction.
const FUSE_COMMON_START_LENGTH = 3;

/** Returns one spelling for those that sound alike, such as "brocolli" and "broccoli". */
function getPhoneticKey(word) {
  return word
    .replace(/ph/g, 'f')
    .replace(/gh/g, 'g')
    .replace(/k/g, 'c')
    .replace(/z/g, 's')
    .replace(/([^o])\1/g, '$1');
}

function areAdjacentKeys(first, second) {
  return KEYBOARD_ROWS.includes(first + second) || KEYBOARD_ROWS.includes(second + first);
}

/** Returns whether one omitted, extra, adjacent or transposed key or one wrong vowel turns `word` into `typed`. */
function isTypingError(typed, word) {
  let index = 0;
  while (index < typed.length && typed[index] === word[index]) index += 1;
  const isRestEqual = (typedOffset, wordOffset) =>
    typed.slice(index + typedOffset) === word.slice(index + wordOffset);
  const [typedLetter, wordLetter] = [typed[index], word[index]];
  const isAdjacentKey = (letter) =>
    typed.length >= MIN_LENGTHS.adjacentKey && areAdjacentKeys(typedLetter, letter);
  const isWrongVowel = typed.length >= MIN_LENGTHS.vowel && VOWELS.includes(typedLetter);

  if (isRestEqual(0, 1)) return typed.length >= MIN_LENGTHS.omission;
  if (isRestEqual(1, 0)) return isWrongVowel || [word[index - 1], wordLetter].some(isAdjacentKey);
  if (isRestEqual(1, 1))
    return isAdjacentKey(wordLetter) || (isWrongVowel && VOWELS.includes(wordLetter));
  const isTransposed = typedLetter === word[index + 1] && typed[index + 1] === wordLetter;
  return typed.length >= MIN_LENGTHS.transposition && isTransposed && isRestEqual(2, 2);
}

function findWithFuse(typed, words) {
  if (typed.length < MIN_LENGTHS.fuse) return undefined;
  const start = typed.slice(0, FUSE_COMMON_START_LENGTH);
  const candidates = words.filter(
    (word) => word.startsWith(start) && Math.abs(word.length - typed.length) <= 1,
  );
  return new Fuse(candidates, FUSE_OPTIONS).search(typed)[0]?.item;
}

/** Returns the word of `vocabulary` that `typed` is a misspelling of, or undefined. */
export function findCorrection(typed, vocabulary) {
  const forms = listWordForms(typed);
  if (forms.some(isLookalikeWord)) return undefined;

  const words = vocabulary.filter(
    (word) => word[0] === typed[0] && Math.abs(word.length - typed.length) <= 2,
  );
  const phoneticKeys = forms.map(getPhoneticKey);
  return (
    words.find((word) => phoneticKeys.includes(getPhoneticKey(word))) ??
    words.find((word) => isTypingError(typed, word)) ??
    words.find((word) => isTypingError(typed.replace(/s$/, ''), word.replace(/s$/, ''))) ??
    findWithFuse(typed, words)
  );
}
