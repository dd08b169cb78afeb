import isDeepEqual from 'fast-deep-equal';
import { array, boolean, number } from 'yup';
import { assignItemIds, findItem, removeItems, upsertItem } from '../nutrition/mealItems.js';
import {
  createMeal,
  getMeal,
  getMealId,
  hasItems,
  isMealLocked,
  isMealPending,
} from '../nutrition/meals.js';
import {
  FULL_MEAL_MESSAGE,
  MAX_MEAL_ITEM_COUNT,
  customFoodSchema,
  customRecipeSchema,
  dayMealSchema,
  itemIdSchema,
  loggedSlotSchema,
  mealItemSchema,
  mealItemsSchema,
  mealSchema,
  mealSlotSchema,
  wholeMealItemsSchema,
} from '../nutrition/mealSchemas.js';
import { logItems } from '../nutrition/mealLogging.js';
import { getShoppingCheckId } from '../nutrition/shoppingList.js';
import { createDeletion, createKey, createUpsert } from '../records/records.js';
import { AppError } from '../validation/AppError.js';
import {
  createIntegerSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../validation/fieldSchemas.js';

// A payload's `meal` is the record that was on screen.

const MAX_PURCHASE_GRAMS = 10_000_000;

function listSlotKeys({ date, slot }) {
  return [createKey('meal', getMealId(date, slot))];
}

function listMealKeys({ meal }) {
  return listSlotKeys(meal);
}

function getCheckedAt({ checkedAt }) {
  return checkedAt;
}

function setCheck(meal, checkedAt) {
  if (checkedAt === null || !hasItems(meal)) return { ...meal, checked: false, checkedAt: null };
  return { ...meal, checked: true, checkedAt, isSkipped: false };
}

/** Fills in the fields that a payload may leave out. */
function normalizeMeal(meal) {
  const items = assignItemIds(meal.items);
  return setCheck({ ...createMeal(meal), ...meal, items }, meal.checkedAt);
}

/** `shownMeal` wins over a meal generated meanwhile, but not over one that the athlete changed. */
function resolveMeal(shownMeal, records) {
  const storedMeal = getMeal(records.meal, shownMeal);
  return isMealLocked(storedMeal) ? storedMeal : normalizeMeal(shownMeal);
}

function createEmptyMeal({ date, slot, dayTargets }) {
  return createMeal({ date, slot, dayTargets });
}

function listMealChanges(meal) {
  if (meal.items.length > MAX_MEAL_ITEM_COUNT) throw new AppError('meal_full', FULL_MEAL_MESSAGE);
  return [createUpsert('meal', meal)];
}

/** Undo carries the `shownMeal` from before the edit, so an edit that restores it unlocks it too. */
function listEditChanges(meal, items, shownMeal) {
  const isEdited = shownMeal.isEdited || !isDeepEqual(items, assignItemIds(shownMeal.items));
  const editedMeal = items.length > 0 ? { ...meal, items } : createEmptyMeal(meal);
  return listMealChanges({ ...editedMeal, isEdited });
}

/** A null `checkedAt` undoes the check. */
export const checkMeal = {
  getClockReading: getCheckedAt,
  payloadSchema: createObjectSchema({ meal: dayMealSchema, checkedAt: timestampSchema.nullable() }),
  listRecordKeys: listMealKeys,
  calculateChanges: ({ meal, checkedAt }, records) =>
    listMealChanges(setCheck(resolveMeal(meal, records), checkedAt)),
};

/** A meal that another phone logged meanwhile stays eaten. */
export const skipMeal = {
  payloadSchema: createObjectSchema({ meal: dayMealSchema, isSkipped: boolean().required() }),
  listRecordKeys: listMealKeys,
  calculateChanges({ meal: shownMeal, isSkipped }, records) {
    const meal = resolveMeal(shownMeal, records);
    return listMealChanges({ ...meal, isSkipped: isSkipped && !meal.checked });
  },
};

/** `recipeId` is the dish that `items` make up, as for a copy of another meal. */
export const logMealItems = {
  getClockReading: getCheckedAt,
  payloadSchema: createObjectSchema({
    date: dateSchema,
    slot: loggedSlotSchema,
    items: mealItemsSchema.min(1),
    checkedAt: timestampSchema,
    recipeId: idSchema.notRequired(),
  }),
  listRecordKeys: listSlotKeys,
  calculateChanges: (payload, records) =>
    listMealChanges(logItems(getMeal(records.meal, payload), payload)),
};

/** Makes `items` the plan. A meal that another phone logged meanwhile stays as it was eaten. */
export const planMealItems = {
  payloadSchema: createObjectSchema({
    date: dateSchema,
    slot: mealSlotSchema,
    items: mealItemsSchema.min(1),
    recipeId: idSchema.notRequired(),
  }),
  listRecordKeys: listSlotKeys,
  calculateChanges(plan, records) {
    const { checked, dayTargets } = getMeal(records.meal, plan);
    if (checked) return [];
    return listMealChanges({ ...createMeal({ ...plan, dayTargets }), isEdited: true });
  },
};

/** Undoes `logMealItems` or `planMealItems`. The uneaten `replacedMeal` returns if no food is left. */
export const unlogMealItems = {
  payloadSchema: createObjectSchema({
    date: dateSchema,
    slot: loggedSlotSchema,
    itemIds: array(itemIdSchema).max(MAX_MEAL_ITEM_COUNT).required(),
    replacedMeal: dayMealSchema.notRequired(),
  }),
  listRecordKeys: listSlotKeys,
  calculateChanges({ date, slot, itemIds, replacedMeal }, records) {
    const meal = getMeal(records.meal, { date, slot });
    if (replacedMeal && replacedMeal.id !== meal.id)
      throw new AppError('invalid_input', `replacedMeal.id must be ${meal.id}`);

    const items = removeItems(meal.items, itemIds);
    if (items.length > 0) return listMealChanges({ ...meal, items });
    if (replacedMeal) return listMealChanges(normalizeMeal(replacedMeal));
    return listMealChanges({ ...createEmptyMeal(meal), isEdited: true });
  },
};

/**
 * Changes the item with the id of `item`, or adds it. The change of an item that another phone
 * removed is dropped. Undo of a removal passes the `index` to restore it at.
 */
export const saveMealItem = {
  payloadSchema: createObjectSchema({
    meal: mealSchema,
    item: mealItemSchema,
    index: createIntegerSchema({ min: 0, max: MAX_MEAL_ITEM_COUNT }).optional(),
  }),
  listRecordKeys: listMealKeys,
  calculateChanges({ meal: payloadMeal, item, index }, records) {
    const shownMeal = normalizeMeal(payloadMeal);
    const meal = resolveMeal(shownMeal, records);
    const isChange = index === undefined && findItem(shownMeal.items, item.id) !== undefined;
    if (isChange && !findItem(meal.items, item.id)) return [];

    // An emptied meal has lost its dish and its check, which return with its first food.
    const baseMeal = hasItems(meal) ? meal : shownMeal;
    return listEditChanges(baseMeal, upsertItem(meal.items, item, index), shownMeal);
  },
};

export const removeMealItem = {
  payloadSchema: createObjectSchema({ meal: mealSchema, itemId: itemIdSchema }),
  listRecordKeys: listMealKeys,
  calculateChanges({ meal: shownMeal, itemId }, records) {
    const meal = resolveMeal(shownMeal, records);
    return listEditChanges(meal, removeItems(meal.items, [itemId]), shownMeal);
  },
};

/** Changes those of `items` that a plan still has. An eaten or skipped meal stays as it is. */
export const resizeMealItems = {
  payloadSchema: createObjectSchema({ meal: dayMealSchema, items: mealItemsSchema }),
  listRecordKeys: listMealKeys,
  calculateChanges({ meal: shownMeal, items }, records) {
    const meal = resolveMeal(shownMeal, records);
    if (!isMealPending(meal)) return [];
    const resizedItems = meal.items.map((item) => findItem(items, item.id) ?? item);
    return listEditChanges(meal, resizedItems, shownMeal);
  },
};

/**
 * Replaces all of a meal's items, and creates the meal if there is none. `recipeId` is the dish
 * that the items belong to; without it the stored one stays, and so does `checkedAt`.
 */
export const saveMealItems = {
  getClockReading: getCheckedAt,
  payloadSchema: createObjectSchema({
    date: dateSchema,
    slot: mealSlotSchema,
    items: wholeMealItemsSchema,
    recipeId: idSchema.notRequired(),
    isEdited: boolean(),
    checkedAt: timestampSchema.notRequired(),
  }),
  listRecordKeys: listSlotKeys,
  calculateChanges({ date, slot, items, ...options }, records) {
    const storedMeal = getMeal(records.meal, { date, slot });
    const {
      recipeId = storedMeal.recipeId,
      checkedAt = storedMeal.checkedAt,
      isEdited = true,
    } = options;
    const batch = recipeId === storedMeal.recipeId ? storedMeal.batch : null;
    const meal =
      items.length > 0
        ? setCheck({ ...storedMeal, recipeId, batch, items: assignItemIds(items) }, checkedAt)
        : createEmptyMeal(storedMeal);
    return listMealChanges({ ...meal, isEdited, isSkipped: false });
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

export const saveCustomRecipe = {
  payloadSchema: customRecipeSchema,
  listRecordKeys: ({ id }) => [createKey('customRecipe', id)],
  calculateChanges: (customRecipe) => [createUpsert('customRecipe', customRecipe)],
};

export const deleteCustomRecipe = {
  payloadSchema: createObjectSchema({ id: idSchema }),
  listRecordKeys: ({ id }) => [createKey('customRecipe', id)],
  calculateChanges: ({ id }) => [createDeletion('customRecipe', id)],
};

/** `startDate` is the Monday of the list's week, and `grams` is what it has used and bought. */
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
