import { findFood } from '../catalog/foods/index.js';
import { sumBy } from '../collections/collections.js';
import { roundToDecimals } from '../numbers/numbers.js';

export const MAX_ITEM_GRAMS = 2000;

export function scaleNutrients({ kcal, proteinG, carbsG, fatG }, factor) {
  return {
    kcal: Math.round(kcal * factor),
    proteinG: roundToDecimals(proteinG * factor, 1),
    carbsG: roundToDecimals(carbsG * factor, 1),
    fatG: roundToDecimals(fatG * factor, 1),
  };
}

export function sumNutrients(items) {
  const sumField = (field) => sumBy(items, (item) => item[field]);
  return {
    kcal: Math.round(sumField('kcal')),
    proteinG: roundToDecimals(sumField('proteinG'), 1),
    carbsG: roundToDecimals(sumField('carbsG'), 1),
    fatG: roundToDecimals(sumField('fatG'), 1),
  };
}

/** `food` is a catalog food or a custom food, with nutrients per 100 g. */
export function createMealItem(food, grams, source) {
  return { foodId: food.id, food: food.name, grams, ...scaleNutrients(food, grams / 100), source };
}

/** A quick entry has nutrients and 0 grams. */
export function hasWeight(item) {
  return item.grams > 0;
}

/** Pass `food` for a custom food. An item without one is scaled from its own nutrients. */
export function resizeMealItem(item, grams, food = findFood(item.foodId)) {
  if (food) return createMealItem(food, grams, item.source);
  return { ...item, grams, ...scaleNutrients(item, grams / item.grams) };
}

export function createQuickItem({ name, kcal, proteinG, carbsG, fatG }) {
  const nutrients = { kcal, proteinG: proteinG ?? 0, carbsG: carbsG ?? 0, fatG: fatG ?? 0 };
  return { foodId: null, food: name || 'Quick entry', grams: 0, ...nutrients, source: 'manual' };
}
