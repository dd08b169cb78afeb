import isDeepEqual from 'fast-deep-equal';
import { listItemExclusions } from '../../nutrition/exclusions.js';
import { assignItemIds, findItem } from '../../nutrition/mealItems.js';
import {
  getMeal,
  isExtras,
  isMealEatenOrSkipped,
  listMealsAndExtras,
  sumEatenNutrients,
} from '../../nutrition/meals.js';
import * as mealOperations from '../../operations/mealOperations.js';
import { PROFILE_ID } from '../../profile/profileOptions.js';
import { createUpsert } from '../../records/records.js';

// Each entry is `{ mealId, date, slot, before, after }`.

/** `before` and `after` are `{ recipeId, items, isEdited }`. */
export const replaceMealItems = {
  isCurrent(entry, records) {
    const meal = getMeal(records.meal, entry);
    return (
      !isMealEatenOrSkipped(meal) && isDeepEqual(meal.items, assignItemIds(entry.before.items))
    );
  },
  isAllowed({ after }, { records }) {
    const { dietExclusions } = records.profile[PROFILE_ID];
    return after.items.every((item) => listItemExclusions(item, dietExclusions).length === 0);
  },
  listChanges({ date, slot, after }, records) {
    const meal = getMeal(records.meal, { date, slot });
    return [createUpsert('meal', { ...meal, ...after, items: assignItemIds(after.items) })];
  },
};

/** Like `replaceMealItems`. The portions fit a day that had `eatenKcal` logged, and no other. */
export const fitMeals = {
  ...replaceMealItems,
  isAllowed: ({ date, eatenKcal }, { records, today }) =>
    date === today && sumEatenNutrients(listMealsAndExtras(records.meal, date)).kcal === eatenKcal,
};

/** `before` and `after` are the meal without and with the eaten `items`. */
export const logMealItems = {
  isCurrent({ date, slot, before }, records) {
    const { checked, items } = getMeal(records.meal, { date, slot });
    return checked === before.checked && isDeepEqual(items, before.items);
  },
  listChanges({ date, slot, items, after }, records) {
    const itemIds = items.map((item) => item.id);
    if (findItem(after.items, itemIds[0])) {
      const payload = { date, slot, items, checkedAt: after.checkedAt };
      return mealOperations.logMealItems.calculateChanges(payload, records);
    }
    const payload = { date, slot, itemIds, replacedMeal: isExtras(after) ? null : after };
    return mealOperations.unlogMealItems.calculateChanges(payload, records);
  },
};
