import { findFood } from './index.js';

const STAPLE_GROUPS = ['nut', 'fat', 'pantry', 'supplement'];
// Exceptions to STAPLE_GROUPS, in each direction.
const STAPLE_FOOD_IDS = [
  'garlic',
  'ginger',
  'olives',
  'lemon-juice',
  'lime-juice',
  'dates',
  'raisins',
  'prunes',
  'dried-apricots',
  'dried-cranberries',
  'dried-figs',
];
const NON_STAPLE_FOOD_IDS = ['salsa', 'marinara-sauce', 'pesto', 'coconut-milk', 'protein-bar'];

// Foods that a recipe weighs and a shop sells by the piece, each with the label of that portion.
const PIECE_LABELS_BY_FOOD_ID = {
  avocado: 'avocado',
  carrot: 'carrot',
  cucumber: 'cucumber',
  leek: 'leek',
  onion: 'onion',
  tomato: 'medium tomato',
  zucchini: 'medium zucchini',
  'green-bell-pepper': 'pepper',
  'red-bell-pepper': 'pepper',
  'spring-onion': 'onion',
};

// Undercooked dry beans are toxic, and no recipe's steps cook them. Every meal, whenever it was
// stored, therefore buys these instead.
const SUBSTITUTE_IDS_BY_DRY_FOOD_ID = {
  'black-beans-dry': 'black-beans-canned',
  'chickpeas-dry': 'chickpeas-canned',
  'fava-beans-dry': 'fava-beans-canned',
  'kidney-beans-dry': 'kidney-beans-canned',
  'lentils-dry': 'lentils-canned',
  'mung-beans-dry': 'red-lentils-dry',
  'white-beans-dry': 'white-beans-canned',
};

const LIQUID_NAME = /(?:milk|juice|kefir)(?:,|$)/i;

/** Returns the id of the raw, dry or canned food that one buys for `foodId`. */
export function getPurchaseFoodId(foodId) {
  const food = findFood(foodId);
  if (!food) return foodId;
  const uncookedId = food.purchaseFoodId ?? foodId;
  return SUBSTITUTE_IDS_BY_DRY_FOOD_ID[uncookedId] ?? uncookedId;
}

/** The raw, the cooked and the canned form of a food count as one. */
export function isSameFood(firstFoodId, secondFoodId) {
  return getPurchaseFoodId(firstFoodId) === getPurchaseFoodId(secondFoodId);
}

/**
 * Returns the `{ food, grams }` to buy for an item of a catalog food. Cooking changes water and
 * fat but keeps protein and carbs, so their sum gives the weight.
 */
export function convertToPurchase({ foodId, grams }) {
  const food = findFood(foodId);
  const purchaseFood = findFood(getPurchaseFoodId(foodId));
  if (purchaseFood === food) return { food, grams };

  const ratio = (food.proteinG + food.carbsG) / (purchaseFood.proteinG + purchaseFood.carbsG);
  return { food: purchaseFood, grams: Math.round(grams * ratio) };
}

/** A staple keeps for weeks and is used a little at a time, so it is rarely bought for one menu. */
export function isStaple({ id, group }) {
  return STAPLE_GROUPS.includes(group)
    ? !NON_STAPLE_FOOD_IDS.includes(id)
    : STAPLE_FOOD_IDS.includes(id);
}

/** Returns the portion that `food` is bought by, or undefined if it is weighed or measured. */
export function findPurchasePiece({ id, portions, portionStep }) {
  if (portionStep) return portions[0];
  const pieceLabel = id.includes('-canned') ? 'can' : PIECE_LABELS_BY_FOOD_ID[id];
  return portions.find(({ label }) => label === pieceLabel);
}

export function isSoldByVolume(food) {
  return food.group === 'drink' || LIQUID_NAME.test(food.name);
}
