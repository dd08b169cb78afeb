import { array } from 'yup';
import { searchFoods } from '../catalog/foods/index.js';
import { roundToDecimals } from '../numbers/numbers.js';
import { convertAmountToGrams, parseAmount } from '../nutrition/foodAmounts.js';
import { createMealItem } from '../nutrition/mealItems.js';
import { mealItemSchema, portionFormSchema, servingFormSchema } from '../nutrition/mealSchemas.js';
import { convertCustomFood, createRecipeItem } from '../nutrition/ownFoods.js';
import { createCatalogSearch } from '../search/catalogSearch.js';
import { getWordStem, splitWords } from '../search/words.js';
import { createObjectSchema, createTextSchema } from '../validation/fieldSchemas.js';
import {
  JSON_FOOD_NAME,
  createJsonArray,
  createJsonObject,
  createJsonString,
} from './jsonSchemas.js';
import { isExactMatch, removePreparationWords } from './nameMatching.js';

const MAX_DESCRIBED_FOOD_COUNT = 15;
const MAX_AMOUNT_LENGTH = 80;
const JOINING_WORDS = ['a', 'and', 'of', 'on', 'with'];

const INSTRUCTIONS = [
  `The user says what they ate or drank. List each food, at most ${MAX_DESCRIBED_FOOD_COUNT}, as one JSON object:`,
  JSON.stringify({ foods: [{ food: 'plain English name', amount: '2 slices' }] }),
  'Keep a named dish as one food, but list its sides, spreads and drinks apart. Its amount is what the user said, such as "2", "1 large" or "200 g", or "" if they gave none.',
  'For small pieces, such as nuts or grapes, estimate the grams.',
  'If the user names no food, return {"foods":[]}.',
].join('\n');

const modelOutputSchema = createObjectSchema({
  foods: array(
    createObjectSchema({
      food: mealItemSchema.fields.food,
      amount: createTextSchema({ label: 'amount', maxLength: MAX_AMOUNT_LENGTH }).notRequired(),
    }),
  ).required(),
});

export function buildMealDescriptionPrompt(description) {
  return {
    messages: [
      { role: 'system', content: INSTRUCTIONS },
      { role: 'user', content: description },
    ],
    jsonSchema: createJsonObject({
      foods: createJsonArray(
        createJsonObject({
          food: JSON_FOOD_NAME,
          amount: createJsonString({ maxLength: MAX_AMOUNT_LENGTH }),
        }),
        MAX_DESCRIBED_FOOD_COUNT,
      ),
    }),
  };
}

/** Returns the `{ food, amount }` entries of the model's `output`, or null if it is off-schema. */
export function parseDescribedFoods(output) {
  if (!modelOutputSchema.isValidSync(output, { strict: true })) return null;
  return output.foods.slice(0, MAX_DESCRIBED_FOOD_COUNT).map(({ food, amount }) => ({
    food: food.trim(),
    amount: amount ?? '',
  }));
}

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
