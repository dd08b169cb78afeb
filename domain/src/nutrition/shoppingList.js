import { FOOD_GROUP_LABELS, findFood } from '../catalog/foods/index.js';
import { convertToPurchase, isStaple } from '../catalog/foods/purchasing.js';
import { groupBy, sortBy, sumBy } from '../collections/collections.js';

export function getShoppingCheckId(weekStart, foodId) {
  return `${weekStart}/${foodId}`;
}

function groupIntoSections(entries) {
  const entriesByGroup = groupBy(entries, ({ food }) => food.group);
  return Object.entries(FOOD_GROUP_LABELS)
    .filter(([group]) => entriesByGroup.has(group))
    .map(([group, label]) => ({ group, label, entries: entriesByGroup.get(group) }));
}

/** Returns a Map from each food that is bought for the catalog foods in `items` to its grams. */
export function sumPurchases(items) {
  const purchases = items.filter((item) => findFood(item.foodId)).map(convertToPurchase);
  const purchasesByFood = groupBy(purchases, ({ food }) => food);
  return new Map(
    [...purchasesByFood].map(([food, uses]) => [food, sumBy(uses, ({ grams }) => grams)]),
  );
}

/**
 * Adds up the catalog foods of `meals` as `{ food, grams }` entries. Returns the `staples`, and the
 * other entries in `sections` of `{ group, label, entries }`.
 */
export function createShoppingList(meals) {
  const gramsByFood = sumPurchases(meals.flatMap((meal) => meal.items));
  const entries = sortBy(
    [...gramsByFood].map(([food, grams]) => ({ food, grams })),
    ({ food }) => food.name,
  );
  return {
    sections: groupIntoSections(entries.filter(({ food }) => !isStaple(food))),
    staples: entries.filter(({ food }) => isStaple(food)),
  };
}
