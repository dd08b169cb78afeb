import { FOOD_GROUP_LABELS, findFood } from '../catalog/foods/index.js';
import { convertToPurchase, getPurchaseFoodId, isStaple } from '../catalog/foods/purchasing.js';
import { groupBy, sortBy, sumBy } from '../collections/collections.js';

// Replanning moves most amounts by a few grams, which is no reason to shop again.
const MAX_CHECKED_GROWTH_FACTOR = 1.1;

export function getShoppingCheckId(weekStart, foodId) {
  return `${weekStart}/${foodId}`;
}

/** A check lapses when the list needs clearly more than the amount that was checked. */
export function isShoppingEntryChecked({ food, grams }, weekStart, checksById) {
  const check = checksById[getShoppingCheckId(weekStart, food.id)];
  return check !== undefined && grams <= check.grams * MAX_CHECKED_GROWTH_FACTOR;
}

/** Returns the `{ food, grams }` to start with for each of `items` that is bought in another form. */
export function listRawWeights(items) {
  return items.filter(({ foodId }) => getPurchaseFoodId(foodId) !== foodId).map(convertToPurchase);
}

function groupIntoSections(entries) {
  const entriesByGroup = groupBy(entries, ({ food }) => food.group);
  return Object.entries(FOOD_GROUP_LABELS)
    .filter(([group]) => entriesByGroup.has(group))
    .map(([group, label]) => ({ group, label, entries: entriesByGroup.get(group) }));
}

/**
 * Adds up the catalog foods of `meals` as `{ food, grams }` entries. Returns the `staples`, and the
 * other entries in `sections` of `{ group, label, entries }`.
 */
export function createShoppingList(meals) {
  const purchases = meals
    .flatMap((meal) => meal.items)
    .filter((item) => findFood(item.foodId))
    .map(convertToPurchase);
  const entries = [...groupBy(purchases, (purchase) => purchase.food)].map(([food, uses]) => ({
    food,
    grams: sumBy(uses, (use) => use.grams),
  }));
  const sortedEntries = sortBy(entries, ({ food }) => food.name);
  return {
    sections: groupIntoSections(sortedEntries.filter(({ food }) => !isStaple(food))),
    staples: sortedEntries.filter(({ food }) => isStaple(food)),
  };
}
