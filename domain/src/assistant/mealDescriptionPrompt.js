import { array } from 'yup';
import { mealItemSchema } from '../nutrition/mealSchemas.js';
import { createObjectSchema, createTextSchema } from '../validation/fieldSchemas.js';
import {
  JSON_FOOD_NAME,
  createJsonArray,
  createJsonObject,
  createJsonString,
} from './jsonSchemas.js';

const MAX_DESCRIBED_FOOD_COUNT = 15;
const MAX_AMOUNT_LENGTH = 80;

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
