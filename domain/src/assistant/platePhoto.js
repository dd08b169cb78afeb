import { array, number } from 'yup';
import { searchFoods } from '../catalog/foods/index.js';
import { MAX_ITEM_GRAMS, createMealItem, roundNutrients } from '../nutrition/mealItems.js';
import { mealItemSchema } from '../nutrition/mealSchemas.js';
import { createObjectSchema } from '../validation/fieldSchemas.js';
import { JSON_FOOD_NAME, JSON_NUMBER, createJsonArray, createJsonObject } from './jsonSchemas.js';
import { isExactMatch, removePreparationWords } from './nameMatching.js';

const MAX_PHOTO_ITEM_COUNT = 10;
// Pure fat has 9.02 kcal per gram.
const MAX_KCAL_PER_GRAM = 9.1;
const MAX_MATCH_ERROR_FRACTION = 0.35;
const MIN_MATCH_TOLERANCE_KCAL = 25;
const AMOUNT_FIELDS = ['grams', 'kcal', 'proteinG', 'carbsG', 'fatG'];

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
      createJsonObject({ food: JSON_FOOD_NAME, ...mapAmountFields(JSON_NUMBER) }),
      MAX_PHOTO_ITEM_COUNT,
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

/** A name alone is no match: "oatmeal" is also the dry oats, with five times the energy. */
function findServedFood(name, { grams, kcal }) {
  const getErrorKcal = (food) => Math.abs((food.kcal * grams) / 100 - kcal);
  const maxErrorKcal = Math.max(kcal * MAX_MATCH_ERROR_FRACTION, MIN_MATCH_TOLERANCE_KCAL);
  const foods = searchFoods(name).filter(
    (food) =>
      !food.isIngredientOnly && getErrorKcal(food) <= maxErrorKcal && isExactMatch(food, name),
  );
  // Food on a plate is cooked, so the cooked form wins where the catalog has both.
  return foods.find((food) => food.purchaseFoodId) ?? foods[0];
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

  const food =
    findServedFood(name, estimate) ?? findServedFood(removePreparationWords(name), estimate);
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
