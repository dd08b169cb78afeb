import { array, boolean } from 'yup';
import { formatNumber } from '../numbers/numberText.js';
import {
  createEnumSchema,
  createNumberSchema,
  createObjectSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  isAbsent,
  timestampSchema,
} from '../validation/fieldSchemas.js';
import { MAX_ITEM_GRAMS } from './mealItems.js';
import { MEAL_SLOTS, getMealId } from './meals.js';

const MAX_MEAL_ITEM_COUNT = 40;

// Pure fat has 902 kcal per 100 g.
const MAX_KCAL_PER_100_G = 910;
const MAX_ITEM_KCAL = (MAX_KCAL_PER_100_G * MAX_ITEM_GRAMS) / 100;
const MAX_QUICK_ENTRY_KCAL = 5000;
const MAX_QUICK_ENTRY_GRAMS = 1000;

function createAmountSchema({ min = 0, max, unit }) {
  return createNumberSchema({
    min,
    max,
    message: `Enter ${min} to ${formatNumber(max)} ${unit}.`,
  });
}

function createMacroFields(schema) {
  return { proteinG: schema, carbsG: schema, fatG: schema };
}

const foodNameSchema = createTextSchema({ label: 'The name', maxLength: 80 });
const nutrientFields = {
  kcal: createNumberSchema({ min: 0, max: MAX_ITEM_KCAL }),
  ...createMacroFields(createNumberSchema({ min: 0, max: MAX_ITEM_GRAMS })),
};

export const mealSlotSchema = createEnumSchema(MEAL_SLOTS);

export const mealItemSchema = createObjectSchema({
  foodId: idSchema.nullable(),
  food: foodNameSchema,
  grams: createNumberSchema({ min: 0, max: MAX_ITEM_GRAMS }),
  ...nutrientFields,
  source: createEnumSchema(['plan', 'assistant', 'photo', 'manual']),
});

export const mealItemsSchema = array(mealItemSchema)
  .max(MAX_MEAL_ITEM_COUNT, `A meal can have up to ${MAX_MEAL_ITEM_COUNT} foods.`)
  .required();

// yup runs an object's test before it checks the types of its fields.
function hasMatchingId(meal) {
  if (isAbsent(meal)) return true;
  const { id, date, slot } = meal;
  return typeof date === 'string' && typeof slot === 'string' && id === getMealId(date, slot);
}

export const mealSchema = createObjectSchema({
  id: idSchema,
  date: dateSchema,
  slot: mealSlotSchema,
  recipeId: idSchema.nullable(),
  items: mealItemsSchema,
  dayTargets: createObjectSchema(nutrientFields).nullable(),
  checked: boolean().required(),
  checkedAt: timestampSchema.nullable(),
  isEdited: boolean().required(),
}).test('id', '${path} must have an id made of its date and slot', hasMatchingId);

export const portionFormSchema = createObjectSchema({
  grams: createAmountSchema({ min: 1, max: MAX_ITEM_GRAMS, unit: 'g' }),
});

export const quickEntryFormSchema = createObjectSchema({
  name: foodNameSchema.trim().notRequired(),
  kcal: createAmountSchema({ min: 1, max: MAX_QUICK_ENTRY_KCAL, unit: 'kcal' }),
  ...createMacroFields(createAmountSchema({ max: MAX_QUICK_ENTRY_GRAMS, unit: 'g' }).notRequired()),
});

/** Nutrients are per 100 g, as for a catalog food. */
export const customFoodSchema = createObjectSchema({
  id: idSchema,
  name: foodNameSchema.trim(),
  servingGrams: portionFormSchema.fields.grams,
  kcal: createAmountSchema({ max: MAX_KCAL_PER_100_G, unit: 'kcal' }),
  ...createMacroFields(createAmountSchema({ max: 100, unit: 'g' })),
});

export const anotherDishRequestSchema = createObjectSchema({
  date: dateSchema,
  slot: mealSlotSchema,
});
export const newMenuRequestSchema = createObjectSchema({ date: dateSchema });
