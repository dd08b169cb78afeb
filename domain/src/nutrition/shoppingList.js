import { FOOD_GROUP_LABELS, findFood } from '../catalog/foods/index.js';
import { groupBy, sortBy, sumBy } from '../collections/collections.js';
import { formatNumber } from '../numbers/numberText.js';
import { formatPortionCount } from './portionText.js';

const GRAMS_PER_KG = 1000;
const GRAMS_PER_OUNCE = 28.35;
const OUNCES_PER_POUND = 16;

export function getShoppingCheckId(weekStart, foodId) {
  return `${weekStart}/${foodId}`;
}

/** Cooking adds or removes water and fat but keeps protein, so protein gives the raw weight. */
function convertToPurchase({ foodId, grams }) {
  const food = findFood(foodId);
  if (!food.purchaseFoodId) return { food, grams };
  const purchaseFood = findFood(food.purchaseFoodId);
  return { food: purchaseFood, grams: Math.round((grams * food.proteinG) / purchaseFood.proteinG) };
}

/** Returns the raw or dry `{ food, grams }` of each cooked food in `items`. */
export function listRawWeights(items) {
  return items.filter((item) => findFood(item.foodId)?.purchaseFoodId).map(convertToPurchase);
}

/** Returns `{ group, label, entries: [{ food, grams }] }` for the catalog foods of `meals`. */
export function createShoppingList(meals) {
  const purchases = meals
    .flatMap((meal) => meal.items)
    .filter((item) => findFood(item.foodId))
    .map(convertToPurchase);
  const entries = [...groupBy(purchases, (purchase) => purchase.food)].map(([food, uses]) => ({
    food,
    grams: sumBy(uses, (use) => use.grams),
  }));
  const entriesByGroup = groupBy(
    sortBy(entries, ({ food }) => food.name),
    ({ food }) => food.group,
  );
  return Object.entries(FOOD_GROUP_LABELS)
    .filter(([group]) => entriesByGroup.has(group))
    .map(([group, label]) => ({ group, label, entries: entriesByGroup.get(group) }));
}

function roundUpToTenth(value) {
  return Math.ceil(value * 10) / 10;
}

/** Rounds up, to a count or to the weights that the athlete's shops use. */
export function formatPurchaseAmount({ food, grams }, weightUnit) {
  if (food.portionStep) {
    const [portion] = food.portions;
    return formatPortionCount(Math.ceil(grams / portion.grams), portion);
  }
  if (weightUnit === 'lb') {
    const ounces = Math.ceil(grams / GRAMS_PER_OUNCE);
    return ounces < OUNCES_PER_POUND
      ? `${ounces} oz`
      : `${formatNumber(roundUpToTenth(ounces / OUNCES_PER_POUND), 1)} lb`;
  }
  const roundedGrams = Math.ceil(grams / 10) * 10;
  return roundedGrams < GRAMS_PER_KG
    ? `${roundedGrams} g`
    : `${formatNumber(roundUpToTenth(grams / GRAMS_PER_KG), 1)} kg`;
}
