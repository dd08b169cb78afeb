import { array, number } from 'yup';
import { searchFoods } from '../catalog/foods/index.js';
import { MAX_ITEM_GRAMS, createMealItem, roundNutrients } from '../nutrition/mealItems.js';
import { mealItemSchema } from '../nutrition/mealSchemas.js';
import { createObjectSchema } from '../validation/fieldSchemas.js';
import { JSON_NUMBER, JSON_STRING, createJsonArray, createJsonObject } from './jsonSchemas.js';
import { isExactMatch } from './nameMatching.js';

const MAX_PHOTO_ITEM_COUNT = 10;
// Pure fat has 9.02 kcal per gram.
const MAX_KCAL_PER_GRAM = 9.1;
const AMOUNT_FIELDS = ['grams', 'kcal', 'proteinG', 'carbsG', 'fatG'];
// Frying is not listed, because it adds fat that the catalog's plain food lacks.
const PREPARATION_WORD =
  /\b(?:cooked|grilled|steamed|boiled|baked|roasted|fresh|sliced|chopped)\b/gi;

function mapAmountFields(value) {
  return Object.fromEntries(AMOUNT_FIELDS.map((field) => [field, value]));
}

export const PHOTO_PROMPT = {
  prompt: [
    `List the foods in this photo, at most ${MAX_PHOTO_ITEM_COUNT}, as one JSON object:`,
    JSON.stringify({ items: [{ food: 'plain English name', ...mapAmountFields(0) }] }),
    'Estimate the grams of each food as served, and the nutrients of that amount.',
    'If the photo shows no food, return {"items":[]}.',
  ].join('\n'),
  jsonSchema: createJsonObject({
    items: createJsonArray(
      createJsonObject({ food: JSON_STRING, ...mapAmountFields(JSON_NUMBER) }),
    ),
  }),
};

const modelOutputSchema = createObjectSchema({
  items: array(
    createObjectSchema({
      food: mealItemSchema.fields.food,
      ...mapAmountFields(number().required()),
    }),
  ).required(),
});

/** Food on a plate is cooked, so the cooked form wins where the catalog has both. */
function findServedFood(name) {
  const foods = searchFoods(name).filter((food) => isExactMatch(food, name));
  return foods.find((food) => food.purchaseFoodId !== null) ?? foods[0];
}

function arePossibleNutrients({ grams, kcal, proteinG, carbsG, fatG }) {
  return (
    Math.min(kcal, proteinG, carbsG, fatG) >= 0 &&
    kcal <= grams * MAX_KCAL_PER_GRAM &&
    proteinG + carbsG + fatG <= grams
  );
}

/** Returns null for an `estimate` with an impossible weight, or impossible figures of its own. */
function createPhotoItem(estimate) {
  const name = estimate.food.trim();
  const grams = Math.round(estimate.grams);
  if (name === '' || grams < 1 || grams > MAX_ITEM_GRAMS) return null;

  const food = findServedFood(name) ?? findServedFood(name.replace(PREPARATION_WORD, ''));
  if (food) return createMealItem(food, grams, 'photo');
  if (!arePossibleNutrients(estimate)) return null;
  const capitalizedName = name.replace(/^[a-z]/, (letter) => letter.toUpperCase());
  return {
    foodId: null,
    food: capitalizedName,
    grams,
    ...roundNutrients(estimate),
    source: 'photo',
  };
}

/** Returns the meal items in the vision model's `output`, or null if it is off-schema. */
export function parsePhotoItems(output) {
  if (!modelOutputSchema.isValidSync(output, { strict: true })) return null;
  return output.items.slice(0, MAX_PHOTO_ITEM_COUNT).map(createPhotoItem).filter(Boolean);
}
