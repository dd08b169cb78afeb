import { FOODS } from '../catalog/foods/index.js';
import { groupBy } from '../collections/collections.js';
import { normalizeText } from '../search/words.js';
import { joinQualifiers, listRemovedTags } from './foodSubstitutes.js';

const MAX_NAME_WORD_COUNT = 4;
const CLAUSE_END = /[,.;:!?/()\n–—]| - /;

// Families of foods, ingredients that the catalog does not list on their own, and dishes that
// usually contain an allergen which their catalog tags lack. Model-labelled.
const TERMS_BY_TAG = {
  meat: [
    'meat',
    'poultry',
    'mutton',
    'liver',
    'jerky',
    'gelatin',
    'gelatine',
    'collagen',
    'bone broth',
    'pancetta',
  ],
  pork: ['gelatin', 'gelatine', 'pancetta'],
  fish: ['seafood', 'pad thai', 'caesar', 'worcestershire', 'pho'],
  shellfish: ['shellfish', 'seafood', 'squid', 'krill', 'pad thai', 'paella', 'laksa', 'gumbo'],
  dairy: ['dairy', 'whey', 'casein', 'lactose', 'buttered', 'cheesy', 'brioche'],
  egg: ['yolk', 'pad thai', 'fried rice', 'carbonara', 'meringue', 'aioli', 'brioche', 'custard'],
  gluten: ['gluten', 'wheat', 'wholewheat', 'barley', 'rye', 'spelt', 'semolina', 'malt'],
  soy: ['soy', 'soya', 'pad thai', 'teriyaki', 'miso', 'stir fry'],
  peanut: [
    'nut',
    'nut butter',
    'groundnut',
    'satay',
    'pad thai',
    'kung pao',
    'massaman',
    'trail mix',
  ],
  treeNut: [
    'nut',
    'nut butter',
    'marzipan',
    'praline',
    'baklava',
    'korma',
    'granola',
    'muesli',
    'trail mix',
  ],
  sesame: ['sesame', 'halva', 'falafel', 'baba ganoush'],
};

// Names of catalog foods that advice uses in another sense.
const ORDINARY_WORDS = ['shapes', 'hero', 'sole', 'snag', 'twister', 'damper'];

// Foods without a tag, whose names contain that of a tagged food.
const UNTAGGED_TERMS = [
  'butter lettuce',
  'cocoa butter',
  'crab apple',
  'cream of tartar',
  'oyster mushroom',
  'tiger nut',
  'water chestnut',
];

let tagsByName;

// Unlike `getWordStem`, this keeps "so" apart from "soy" and "brown" from "brownie".
function removePlural(word) {
  return word
    .replace(/ies?$/, 'y')
    .replace(/(ch|sh|o)es?$/, '$1')
    .replace(/s$/, '');
}

function listStems(text) {
  return (normalizeText(text).match(/[a-z]+/g) ?? []).map(removePlural);
}

function getNameKey(name) {
  return listStems(name).join(' ');
}

/** Maps each name to its `tags`, and to whether they are complete (`isKnown`). */
function indexFoodNames() {
  const entries = [
    ...FOODS.flatMap(({ name, aliases, tags, hasUnknownAllergens }) =>
      [name.split(',')[0], ...aliases].map((term) => ({
        term,
        tags,
        isKnown: !hasUnknownAllergens,
      })),
    ),
    ...Object.entries(TERMS_BY_TAG).flatMap(([tag, terms]) =>
      terms.map((term) => ({ term, tags: [tag], isKnown: true })),
    ),
    ...UNTAGGED_TERMS.map((term) => ({ term, tags: [], isKnown: true })),
  ];

  const index = new Map();
  for (const [key, namesakes] of groupBy(entries, ({ term }) => getNameKey(term))) {
    // Plain "chicken" does not take the gluten of "Chicken, breaded".
    const isKnown = namesakes.some((entry) => entry.isKnown);
    const tags = namesakes.flatMap((entry) => (entry.isKnown === isKnown ? entry.tags : []));
    index.set(key, { tags, isKnown });
  }
  for (const word of ORDINARY_WORDS) index.delete(getNameKey(word));
  return index;
}

/** Returns the `tags` of the food names that start at `index`, and the `wordCount` that they consume. */
function readNames(stems, index) {
  const tags = [];
  const maxWordCount = Math.min(stems.length - index, MAX_NAME_WORD_COUNT);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount -= 1) {
    const name = stems.slice(index, index + wordCount).join(' ');
    const entry = tagsByName.get(name);
    const removedTags = listRemovedTags(stems[index - 1], name);
    if (entry) tags.push(...entry.tags.filter((tag) => !removedTags.includes(tag)));
    // "Peanut butter" is not butter, whereas an almond croissant's tags may lack its almonds.
    if (entry?.isKnown) return { tags, wordCount };
  }
  return { tags, wordCount: 1 };
}

/** Returns the diet exclusion tags of the foods that `text` names in English. */
export function listMentionedTags(text) {
  tagsByName ??= indexFoodNames();
  const mentionedTags = new Set();
  for (const clause of joinQualifiers(text).split(CLAUSE_END)) {
    const stems = listStems(clause);
    let index = 0;
    while (index < stems.length) {
      const { tags, wordCount } = readNames(stems, index);
      tags.forEach((tag) => mentionedTags.add(tag));
      index += wordCount;
    }
  }
  return [...mentionedTags];
}
