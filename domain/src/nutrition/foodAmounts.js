import { parseDecimal } from '../numbers/numberText.js';
import { getWordStem, splitWords } from '../search/words.js';

export const GRAMS_PER_FOOD_UNIT = { g: 1, oz: 28.349523125 };
export const ML_PER_FLUID_OUNCE = 29.57;

const GRAMS_PER_WEIGHT_UNIT = { ...GRAMS_PER_FOOD_UNIT, kg: 1000, lb: 16 * GRAMS_PER_FOOD_UNIT.oz };
const ML_PER_VOLUME_UNIT = {
  ml: 1,
  cl: 10,
  l: 1000,
  floz: ML_PER_FLUID_OUNCE,
  tsp: 5,
  tbsp: 15,
  cup: 240,
  pint: 473,
};
const UNIT_SPELLINGS = [
  [/\b(?:fl|fluid)\.? ?(?:oz|ounces?)\b/, 'floz'],
  [/\bounces?\b/, 'oz'],
  [/\b(?:gr|grams?|grammes?)\b/, 'g'],
  [/\b(?:kilos?|kilograms?)\b/, 'kg'],
  [/\b(?:lbs|pounds?)\b/, 'lb'],
  [/\bmillilit(?:re|er)s?\b/, 'ml'],
  [/\blit(?:re|er)s?\b/, 'l'],
  [/\bteaspoons?\b/, 'tsp'],
  [/\btablespoons?\b/, 'tbsp'],
  [/\b(cup|pint)s\b/, '$1'],
];
const COUNTS_BY_WORD = new Map([
  ...'one two three four five six seven eight nine ten eleven twelve'
    .split(' ')
    .map((word, index) => [word, index + 1]),
  ...Object.entries({
    couple: 2,
    dozen: 12,
    half: 0.5,
    quarter: 0.25,
    '½': 0.5,
    '¼': 0.25,
    '¾': 0.75,
  }),
]);
const TOKEN = /\d+\/\d+|[.,]?\d[\d.,]*|[a-z]+|[½¼¾]/g;
// As in "2 slices (60 g)" or "2 slices, about 60 g".
const RESTATEMENT_START = /(?:\(|, )(?=\D*\d)/;
// As in "a cup and a half".
const ARTICLE_BEFORE_FRACTION = /^an?(?= [a-z]+ and )/;
const PLURAL_ENDING = /[^su]s$/;
const MAX_USUAL_PORTION_COUNT = 4;

function normalizeUnits(text) {
  let normalizedText = text.toLowerCase().replace(/(\d)([a-z])/g, '$1 $2');
  for (const [spelling, unit] of UNIT_SPELLINGS)
    normalizedText = normalizedText.replace(spelling, unit);
  return normalizedText;
}

/** Returns undefined for a word that is no number, and NaN for an ambiguous one such as "1,200". */
function parseCount(token) {
  if (!/\d/.test(token)) return COUNTS_BY_WORD.get(token);
  const [numerator, denominator = '1'] = token.split('/');
  return (parseDecimal(numerator) ?? NaN) / Number(denominator);
}

/** A fraction adds to the number before it ("1 1/2"), and any other number multiplies ("2 x 330"). */
function combineCounts([first = 1, second = 1]) {
  return second < 1 && first >= 1 ? first + second : first * second;
}

/** Splits a `text` such as "1 1/2 cups" into its `count`, which defaults to 1, and other `words`. */
export function parseAmount(text) {
  const lastAmount = text.split(RESTATEMENT_START).at(-1);
  const tokens =
    normalizeUnits(lastAmount).replace(ARTICLE_BEFORE_FRACTION, '1').match(TOKEN) ?? [];
  return {
    count: combineCounts(tokens.map(parseCount).filter((count) => count !== undefined)),
    words: tokens.filter((token) => parseCount(token) === undefined),
  };
}

function findUnit(words, sizesByUnit) {
  return Object.keys(sizesByUnit).find((unit) => words.includes(unit));
}

function findVolumeUnit(portion) {
  return findUnit(parseAmount(portion.label).words, ML_PER_VOLUME_UNIT);
}

function getUnitGrams({ grams, unitCount = 1 }) {
  return grams / unitCount;
}

/** A food without a measured volume counts as water. */
function getGramsPerMl({ portions }, volumeUnit) {
  const portion =
    portions.find((other) => findVolumeUnit(other) === volumeUnit) ?? portions.find(findVolumeUnit);
  return portion ? getUnitGrams(portion) / ML_PER_VOLUME_UNIT[findVolumeUnit(portion)] : 1;
}

function findNamedPortion(food, words) {
  const stems = words.map(getWordStem);
  return food.portions.find(({ label }) =>
    splitWords(label).some((word) => stems.includes(getWordStem(word))),
  );
}

/** Returns the grams of an amount `text` of `food`, or NaN if the text does not determine them. */
export function convertAmountToGrams(text, food) {
  const { count, words } = parseAmount(text);
  const weightUnit = findUnit(words, GRAMS_PER_WEIGHT_UNIT);
  if (weightUnit) return count * GRAMS_PER_WEIGHT_UNIT[weightUnit];

  const volumeUnit = findUnit(words, ML_PER_VOLUME_UNIT);
  if (volumeUnit) return count * ML_PER_VOLUME_UNIT[volumeUnit] * getGramsPerMl(food, volumeUnit);

  const portion = findNamedPortion(food, words);
  if (portion) return count * getUnitGrams(portion);
  if (food.portionStep) return count * food.portions[0].grams;

  // A bare number of a food with a plural name counts pieces, as in "10 almonds".
  const nameWords = splitWords(food.name.split(',')[0]);
  if (count > 1 && words.length === 0 && PLURAL_ENDING.test(nameWords.at(-1))) {
    const piece = findNamedPortion(food, [...nameWords, 'piece']);
    return piece ? count * getUnitGrams(piece) : NaN;
  }
  return count <= MAX_USUAL_PORTION_COUNT ? count * food.portions[0].grams : NaN;
}
