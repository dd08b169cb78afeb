import { boolean, number } from 'yup';
import { createMeal, getMealId, hasItems, isMealLocked } from '../nutrition/meals.js';
import {
  customFoodSchema,
  mealItemsSchema,
  mealSchema,
  mealSlotSchema,
} from '../nutrition/mealSchemas.js';
import { getShoppingCheckId } from '../nutrition/shoppingList.js';
import { createDeletion, createKey, createUpsert } from '../records/records.js';
import {
  createObjectSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../validation/fieldSchemas.js';

const MAX_PURCHASE_GRAMS = 10_000_000;

/**
 * A null `checkedAt` undoes the check. `meal` is the record that was on screen: it wins over one
 * that the server generated meanwhile, but not over one that another phone checked or edited.
 */
export const checkMeal = {
  payloadSchema: createObjectSchema({ meal: mealSchema, checkedAt: timestampSchema.nullable() }),
  listRecordKeys: ({ meal }) => [createKey('meal', meal.id)],
  calculateChanges({ meal: shownMeal, checkedAt }, records) {
    const storedMeal = records.meal[shownMeal.id];
    const meal = storedMeal && isMealLocked(storedMeal) ? storedMeal : shownMeal;
    const checked = checkedAt !== null && hasItems(meal);
    return [createUpsert('meal', { ...meal, checked, checkedAt: checked ? checkedAt : null })];
  },
};

/**
 * Replaces all of a meal's items, and creates the meal if there is none. `recipeId` is the dish
 * that the items belong to; without it the stored one stays, and so does `checkedAt`. Undo passes
 * the earlier `isEdited`.
 */
export const saveMealItems = {
  payloadSchema: createObjectSchema({
    date: dateSchema,
    slot: mealSlotSchema,
    items: mealItemsSchema,
    recipeId: idSchema.notRequired(),
    isEdited: boolean(),
    checkedAt: timestampSchema.notRequired(),
  }),
  listRecordKeys: ({ date, slot }) => [createKey('meal', getMealId(date, slot))],
  calculateChanges({ date, slot, items, ...options }, records) {
    const storedMeal = records.meal[getMealId(date, slot)] ?? createMeal({ date, slot });
    const {
      recipeId = storedMeal.recipeId,
      checkedAt = storedMeal.checkedAt,
      isEdited = true,
    } = options;
    const meal =
      items.length > 0
        ? { ...storedMeal, recipeId, items, checked: checkedAt !== null, checkedAt }
        : createMeal({ date, slot, dayTargets: storedMeal.dayTargets });
    return [createUpsert('meal', { ...meal, isEdited })];
  },
};

export const saveCustomFood = {
  payloadSchema: customFoodSchema,
  listRecordKeys: ({ id }) => [createKey('customFood', id)],
  calculateChanges: (customFood) => [createUpsert('customFood', customFood)],
};

export const deleteCustomFood = {
  payloadSchema: createObjectSchema({ id: idSchema }),
  listRecordKeys: ({ id }) => [createKey('customFood', id)],
  calculateChanges: ({ id }) => [createDeletion('customFood', id)],
};

/** `startDate` is the Monday of the list's week, and `grams` is the amount that the list showed. */
export const checkShoppingItem = {
  payloadSchema: createObjectSchema({
    startDate: dateSchema,
    foodId: idSchema.max(80),
    grams: number().min(0).max(MAX_PURCHASE_GRAMS).required(),
    checked: boolean().required(),
  }),
  listRecordKeys: ({ startDate, foodId }) => [
    createKey('shoppingCheck', getShoppingCheckId(startDate, foodId)),
  ],
  calculateChanges({ startDate, foodId, grams, checked }) {
    const id = getShoppingCheckId(startDate, foodId);
    if (!checked) return [createDeletion('shoppingCheck', id)];
    return [createUpsert('shoppingCheck', { id, startDate, foodId, grams })];
  },
};
