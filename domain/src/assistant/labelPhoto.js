import { array, number } from 'yup';
import { NUTRIENT_BASIS_LABELS } from '../nutrition/customFoodForm.js';
import { mealItemSchema } from '../nutrition/mealSchemas.js';
import { createEnumSchema, createObjectSchema } from '../validation/fieldSchemas.js';
import {
  JSON_FOOD_NAME,
  JSON_NUMBER,
  createJsonArray,
  createJsonEnum,
  createJsonObject,
} from './jsonSchemas.js';

const BASES = Object.keys(NUTRIENT_BASIS_LABELS);
const FIGURE_FIELDS = ['servingGrams', 'kcal', 'proteinG', 'carbsG', 'fatG'];

function mapFigureFields(getValue) {
  return Object.fromEntries(FIGURE_FIELDS.map((field) => [field, getValue(field)]));
}

export const LABEL_PROMPT = {
  prompt: [
    'Copy the nutrition label in this photo into one JSON object:',
    JSON.stringify({ labels: [{ name: '', basis: 'serving', ...mapFigureFields(() => 0) }] }),
    'Copy one column, and set basis to "serving" or "hundredGrams" to say which. Give energy in kcal, not kJ.',
    'name is the product, or "" if it is not shown. servingGrams is one serving, in grams or millilitres.',
    'Use -1 for a figure that you cannot read. If the photo shows no label, return {"labels":[]}.',
  ].join('\n'),
  jsonSchema: createJsonObject({
    labels: createJsonArray(
      createJsonObject({
        name: { ...JSON_FOOD_NAME, minLength: 0 },
        basis: createJsonEnum(BASES),
        ...mapFigureFields(() => JSON_NUMBER),
      }),
      1,
    ),
  }),
};

const modelOutputSchema = createObjectSchema({
  labels: array(
    createObjectSchema({
      name: mealItemSchema.fields.food.notRequired(),
      basis: createEnumSchema(BASES),
      ...mapFigureFields(() => number().required()),
    }),
  ).required(),
});

/**
 * Returns `{ label }` with values for the custom food form, or null if `output` is off-schema.
 * `label` is null if the photo shows none, and so is each figure that the model could not read.
 */
export function parseLabelPhoto(output) {
  if (!modelOutputSchema.isValidSync(output, { strict: true })) return null;
  const [label] = output.labels;
  if (!label) return { label: null };

  const figures = mapFigureFields((field) => (label[field] < 0 ? null : label[field]));
  return { label: { name: label.name?.trim() ?? '', basis: label.basis, ...figures } };
}
