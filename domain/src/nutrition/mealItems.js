import { findFood } from '../catalog/foods/index.js';
import { sumBy } from '../collections/collections.js';
import { roundToDecimals } from '../numbers/numbers.js';

// An item is weighed (`grams` above 0), a `servingCount` of a custom recipe, or a quick entry.

export const MAX_ITEM_GRAMS = 2000;

export function scaleNutrients({ kcal, proteinG, carbsG, fatG }, factor) {
  return {
    kcal: kcal * factor,
    proteinG: proteinG * factor,
    carbsG: carbsG * factor,
    fatG: fatG * factor,
  };
}

export function roundNutrients({ kcal, proteinG, carbsG, fatG }) {
  return {
    kcal: Math.round(kcal),
    proteinG: roundToDecimals(proteinG, 1),
    carbsG: roundToDecimals(carbsG, 1),
    fatG: roundToDecimals(fatG, 1),
  };
}

export function sumNutrients(items) {
  const sumField = (field) => sumBy(items, (item) => item[field]);
  return roundNutrients({
    kcal: sumField('kcal'),
    proteinG: sumField('proteinG'),
    carbsG: sumField('carbsG'),
    fatG: sumField('fatG'),
  });
}

export function sumGrams(items) {
  return sumBy(items, ({ grams }) => grams);
}

/** Returns the nutrients in 100 g of the mixed `items`, as a food has them. */
export function calculateMixtureNutrients(items) {
  return scaleNutrients(sumNutrients(items), 100 / sumGrams(items));
}

/**
 * Gives each of `items` that has no `id` one from its index. The food is part of it, so that an edit
 * of one dish cannot reach another food of the dish that replaced it.
 */
export function assignItemIds(items) {
  return items.map((item, index) =>
    item.id ? item : { ...item, id: `${index}:${item.foodId ?? ''}` },
  );
}

/**
 * `food` is a catalog food or a custom food, with nutrients per 100 g. A custom food's item is not
 * rounded, because it is the only source of the figures once that food is deleted.
 */
export function createMealItem(food, grams, source) {
  const nutrients = scaleNutrients(food, grams / 100);
  return {
    foodId: food.id,
    food: food.name,
    grams,
    ...(food.isCustom ? nutrients : roundNutrients(nutrients)),
    source,
  };
}

export function hasWeight(item) {
  return item.grams > 0;
}

export function hasServings(item) {
  return item.servingCount !== undefined;
}

/** Pass `food` for a custom food. An item without one is scaled from its own nutrients. */
export function resizeMealItem(item, grams, food = findFood(item.foodId)) {
  if (food) return { ...item, ...createMealItem(food, grams, item.source) };
  return { ...item, grams, ...scaleNutrients(item, grams / item.grams) };
}

export function resizeServings(item, servingCount) {
  return { ...item, servingCount, ...scaleNutrients(item, servingCount / item.servingCount) };
}

export function createQuickItem({ name, kcal, proteinG, carbsG, fatG }) {
  const nutrients = { kcal, proteinG: proteinG ?? 0, carbsG: carbsG ?? 0, fatG: fatG ?? 0 };
  return { foodId: null, food: name || 'Quick entry', grams: 0, ...nutrients, source: 'manual' };
}

export function findItem(items, itemId) {
  return items.find(({ id }) => id === itemId);
}

/** Replaces the one of `items` with the id of `item`, or else inserts `item` at `index`. */
export function upsertItem(items, item, index = items.length) {
  if (findItem(items, item.id)) return items.map((other) => (other.id === item.id ? item : other));
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeItems(items, itemIds) {
  return items.filter(({ id }) => !itemIds.includes(id));
}
