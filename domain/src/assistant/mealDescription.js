import { searchFoods } from '../catalog/foods/index.js';
import { roundToDecimals } from '../numbers/numbers.js';
import { convertAmountToGrams, parseAmount } from '../nutrition/foodAmounts.js';
import { createMealItem } from '../nutrition/mealItems.js';
import { portionFormSchema, servingFormSchema } from '../nutrition/mealSchemas.js';
import { convertCustomFood, createRecipeItem } from '../nutrition/ownFoods.js';
import { createCatalogSearch } from '../search/catalogSearch.js';
import { getWordStem, splitWords } from '../search/words.js';
import { isExactMatch, removePreparationWords } from './nameMatching.js';

const JOINING_WORDS = ['a', 'and', 'of', 'on', 'with'];

/** A search also returns the parts of "toast with jam", which would each leave out the other. */
function hasEveryWord(entry, name) {
  const entryStems = splitWords([entry.name, ...(entry.aliases ?? [])].join(' ')).map(getWordStem);
  return splitWords(name)
    .filter((word) => !JOINING_WORDS.includes(word))
    .every((word) => entryStems.includes(getWordStem(word)));
}

/** Prefers an exact name, then the form that is served to the ingredient that it is made from. */
function findMatch(name, searchEntries) {
  const listMatches = (query, isMatch) =>
    searchEntries(query).filter((entry) => isMatch(entry, query));
  const matchLists = [
    listMatches(name, isExactMatch),
    listMatches(removePreparationWords(name), isExactMatch),
    listMatches(name, hasEveryWord),
  ];
  const matches = matchLists.find((list) => list.length > 0) ?? [];
  return matches.find((entry) => !entry.isIngredientOnly) ?? matches[0];
}

function createServingsItem(recipe, amount) {
  const { count: servingCount } = parseAmount(amount);
  const context = { item: createRecipeItem(recipe, 1) };
  const isValid = servingFormSchema.isValidSync({ servingCount }, { context });
  return isValid ? createRecipeItem(recipe, servingCount) : null;
}

function createWeighedItem(food, amount) {
  const grams = roundToDecimals(convertAmountToGrams(amount, food), 2);
  return portionFormSchema.isValidSync({ grams }) ? createMealItem(food, grams, 'manual') : null;
}

/**
 * Turns a model's `foods`, each `{ food, amount }` in words, into meal `items` with the figures of
 * the athlete's own foods or the catalog. `unresolvedNames` lack a match or a usable amount.
 */
export function resolveDescribedFoods(foods, { customFoods = [], customRecipes = [] } = {}) {
  const searchOwnFoods = createCatalogSearch([
    ...customFoods.map(convertCustomFood),
    ...customRecipes,
  ]);

  function resolveItem({ food: name, amount }) {
    const match = findMatch(name, (query) => [...searchOwnFoods(query), ...searchFoods(query)]);
    if (!match) return null;
    const createItem = customRecipes.includes(match) ? createServingsItem : createWeighedItem;
    return createItem(match, amount);
  }

  const items = foods.map(resolveItem);
  return {
    items: items.filter(Boolean),
    unresolvedNames: foods.filter((_, index) => !items[index]).map(({ food }) => food),
  };
}
