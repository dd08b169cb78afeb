import { array, boolean, string } from 'yup';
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
import { MAX_ITEM_GRAMS, assignItemIds, sumNutrients } from './mealItems.js';
import { EXTRAS_SLOT, MEAL_SLOTS, getMealId, isExtras } from './meals.js';

export const MAX_MEAL_ITEM_COUNT = 40;
export const FULL_MEAL_MESSAGE = `A meal can have up to ${MAX_MEAL_ITEM_COUNT} foods.`;

// Pure fat has 902 kcal per 100 g, and the label of a small serving rounds that up.
export const MAX_KCAL_PER_100_G = 950;
const MAX_ITEM_KCAL = (MAX_KCAL_PER_100_G * MAX_ITEM_GRAMS) / 100;
const MAX_ENTRY_KCAL = 5000;
const MAX_QUICK_ENTRY_GRAMS = 1000;
const MIN_SERVING_COUNT = 0.1;
const MAX_SERVING_COUNT = 100;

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
export const loggedSlotSchema = createEnumSchema([...MEAL_SLOTS, EXTRAS_SLOT]);

// Longer than `idSchema` allows, because `assignItemIds` prefixes a food's id.
export const itemIdSchema = string()
  .matches(/^[\w:/-]{1,170}$/, '${path} must be 1 to 170 letters, digits or _ : / -')
  .required();

export const mealItemSchema = createObjectSchema({
  id: itemIdSchema,
  foodId: idSchema.nullable(),
  food: foodNameSchema,
  grams: createNumberSchema({ min: 0, max: MAX_ITEM_GRAMS }),
  servingCount: createNumberSchema({ min: MIN_SERVING_COUNT, max: MAX_SERVING_COUNT }).optional(),
  ...nutrientFields,
  source: createEnumSchema(['plan', 'assistant', 'photo', 'manual']),
});

// yup runs a list's test before it checks the types of its entries.
function hasUniqueIds(items) {
  const hasTextIds = (item) =>
    !isAbsent(item) && [item.id, item.foodId].every((id) => isAbsent(id) || typeof id === 'string');
  if (isAbsent(items) || !items.every(hasTextIds)) return true;
  return new Set(assignItemIds(items).map(({ id }) => id)).size === items.length;
}

function createItemListSchema(itemSchema) {
  return array(itemSchema)
    .max(MAX_MEAL_ITEM_COUNT, FULL_MEAL_MESSAGE)
    .test('ids', '${path} must have unique ids', hasUniqueIds)
    .required();
}

export const mealItemsSchema = createItemListSchema(mealItemSchema);
/** For a whole meal's items, which get their missing ids from `assignItemIds`. */
export const wholeMealItemsSchema = createItemListSchema(
  mealItemSchema.shape({ id: itemIdSchema.optional() }),
);

// yup runs an object's test before it checks the types of its fields.
function hasMatchingId(meal) {
  if (isAbsent(meal)) return true;
  const { id, date, slot } = meal;
  return typeof date === 'string' && typeof slot === 'string' && id === getMealId(date, slot);
}

export const mealSchema = createObjectSchema({
  id: idSchema,
  date: dateSchema,
  slot: loggedSlotSchema,
  recipeId: idSchema.nullable(),
  items: wholeMealItemsSchema,
  dayTargets: createObjectSchema({
    ...nutrientFields,
    carbShiftG: createNumberSchema({ min: -MAX_ITEM_GRAMS, max: MAX_ITEM_GRAMS }).optional(),
  }).nullable(),
  menuRule: idSchema.notRequired(),
  batch: createObjectSchema({ id: idSchema }).notRequired(),
  checked: boolean().required(),
  checkedAt: timestampSchema.nullable(),
  isEdited: boolean().required(),
  isSkipped: boolean(),
})
  .test('id', '${path} must have an id made of its date and slot', hasMatchingId)
  .test(
    'extras',
    '${path} must have a checkedAt if its slot is extras',
    (meal) => isAbsent(meal) || !isExtras(meal) || meal.checkedAt !== null,
  );

/** One of the day's four meals. */
export const dayMealSchema = mealSchema.shape({ slot: mealSlotSchema });

export const portionFormSchema = createObjectSchema({
  grams: createAmountSchema({ min: 1, max: MAX_ITEM_GRAMS, unit: 'g' }),
});

export const quickEntryFormSchema = createObjectSchema({
  name: foodNameSchema.trim().notRequired(),
  kcal: createAmountSchema({ min: 1, max: MAX_ENTRY_KCAL, unit: 'kcal' }),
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

export const customRecipeSchema = createObjectSchema({
  id: idSchema,
  name: foodNameSchema.trim(),
  servingCount: createAmountSchema({ min: 1, max: MAX_SERVING_COUNT, unit: 'servings' }),
  ingredients: mealItemsSchema
    .min(1, 'Add at least one ingredient.')
    .max(MAX_MEAL_ITEM_COUNT, `A recipe can have up to ${MAX_MEAL_ITEM_COUNT} ingredients.`),
});

export const customRecipeFormSchema = customRecipeSchema.shape({
  servingCount: customRecipeSchema.fields.servingCount.test(
    'size',
    `One serving can have up to ${formatNumber(MAX_ENTRY_KCAL)} kcal.`,
    (count, { parent }) =>
      !(count >= 1) || sumNutrients(parent.ingredients).kcal / count <= MAX_ENTRY_KCAL,
  ),
});

/** The validation context is `{ item }`, whose servings are being changed. */
export const servingFormSchema = createObjectSchema({
  servingCount: createAmountSchema({
    min: MIN_SERVING_COUNT,
    max: MAX_SERVING_COUNT,
    unit: 'servings',
  }).test(
    'size',
    `One entry can have up to ${formatNumber(MAX_ENTRY_KCAL)} kcal.`,
    (count, { options: { context } }) =>
      !(count > 0) || (context.item.kcal * count) / context.item.servingCount <= MAX_ENTRY_KCAL,
  ),
});

export const anotherDishRequestSchema = createObjectSchema({
  date: dateSchema,
  slot: mealSlotSchema,
  recipeId: idSchema.notRequired(),
  isBatch: boolean(),
});
export const newMenuRequestSchema = createObjectSchema({ date: dateSchema });
