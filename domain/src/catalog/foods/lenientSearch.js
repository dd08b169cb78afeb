import { listWordForms, splitWords } from '../../search/words.js';
import { listPlateQueries } from './plates.js';

const PART_SEPARATOR = / (?:and|with|on|&) | (?=(?:toast|bagel|pasta|salad|oatmeal|porridge)$)/i;
const MAX_PART_COUNT = 3;
const MAX_WORD_COUNT = 4;
// A word before one of these names a variety, a flavour or a filling. Before any other word it may
// name another food: pistachio butter is not butter, nor almond flour flour.
const KIND_WORDS = `
  apple cabbage carrot cherry cucumber grape kale lentil lettuce mushroom olive onion orange pear
  raisin tomato
  bagel bread cracker croissant granola muesli muffin naan pancake paratha scone waffle
  brownie cake cheesecake cookie cupcake donut doughnut gelato jam jelly popcorn sorbet tart
  beer cappuccino cider frappuccino kombucha latte lemonade milkshake mocha smoothie tea wine
  burger burrito cheeseburger curry dumpling hummus lasagna omelet omelette pizza quesadilla quiche
  ramen ravioli risotto salad salsa sandwich sausage soup stew sub taco wrap yoghurt yogurt
  cheddar gel mustard pesto salmon tofu vinaigrette vinegar
`
  .trim()
  .split(/\s+/);
const KIND_PHRASES = [
  'energy bar',
  'fried rice',
  'granola bar',
  'ice cream',
  'protein bar',
  'protein powder',
  'protein shake',
  'stir fry',
];

/** Returns how many of the last `words` name a kind of food, which is 0 if none do. */
function countKindWords(words) {
  if (KIND_PHRASES.includes(words.slice(-2).join(' '))) return 2;
  return listWordForms(words.at(-1) ?? '').some((form) => KIND_WORDS.includes(form)) ? 1 : 0;
}

/** Drops each word before the kind in turn, and then all. The first, a main filling, goes last. */
function listBroaderQueries(query) {
  const words = splitWords(query).slice(-MAX_WORD_COUNT);
  const kindWordCount = countKindWords(words);
  if (kindWordCount === 0) return [];
  const shorterWordLists = words
    .slice(0, -kindWordCount)
    .reverse()
    .map((modifier) => words.filter((word) => word !== modifier));
  return [...shorterWordLists, words.slice(-kindWordCount)].map((list) => list.join(' '));
}

/**
 * Extends `searchCatalog` for a person who chooses among the results. "Fish and chips" finds the
 * foods of that plate. Where `searchCatalog` finds nothing, "bagel with cream cheese" finds both
 * parts, and "tomato basil soup" finds tomato soup.
 */
export function createLenientSearch(searchCatalog) {
  function searchParts(query) {
    const parts = query.trim().split(PART_SEPARATOR, MAX_PART_COUNT);
    if (parts.length === 1) return [];
    const foods = parts.map((part) => searchCatalog(part)[0]);
    return foods.every(Boolean) ? [...new Set(foods)] : [];
  }

  function* generateResults(query) {
    yield listPlateQueries(query).map((foodQuery) => searchCatalog(foodQuery)[0]);
    yield searchCatalog(query);
    yield searchParts(query);
    for (const broaderQuery of listBroaderQueries(query)) yield searchCatalog(broaderQuery);
  }

  return function searchLeniently(query) {
    for (const foods of generateResults(query)) {
      if (foods.length > 0) return foods;
    }
    return [];
  };
}
