import { FOOD_GROUP_LABELS, findFood } from '../catalog/foods/index.js';
import { groupBy, sortBy, sumBy } from '../collections/collections.js';
import { formatNumber } from '../numbers/numberText.js';
import { formatPortionCount } from './portionText.js';

const GRAMS_PER_KG = 1000;
const GRAMS_PER_OUNCE = 28.35;
const OUNCES_PER_POUND = 16;
const ML_PER_FLUID_OUNCE = 29.57;
const LIQUID_NAME = /(?:milk|juice|kefir)(?:,|$)/i;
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

/** Leaves out a unit that only repeats the food's name, as in "Egg, 8 eggs". */
function formatPurchaseCount({ name, portions: [portion] }, grams) {
  const count = Math.ceil(grams / portion.grams);
  return name.toLowerCase().includes(portion.label)
    ? `× ${count}`
    : formatPortionCount(count, portion);
}

/** Takes a gram as a millilitre, which overstates milk and juice by about 3%. */
function formatPurchaseVolume(grams, weightUnit) {
  if (weightUnit === 'lb') return `${Math.ceil(grams / ML_PER_FLUID_OUNCE)} fl oz`;
  return `${formatNumber(Math.ceil(grams / 10) * 10)} ml`;
}

/** Rounds up, to a count or to the measures that the athlete's shops use. */
export function formatPurchaseAmount({ food, grams }, weightUnit) {
  if (food.portionStep) return formatPurchaseCount(food, grams);
  if (LIQUID_NAME.test(food.name)) return formatPurchaseVolume(grams, weightUnit);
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
