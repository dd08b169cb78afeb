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
  'chickpeas-canned': 'can',
  'sardines-canned': 'can',
  'tomatoes-canned': 'can',
  'tuna-canned': 'can',
  'tuna-canned-in-oil': 'can',
};

const LIQUID_NAME = /(?:milk|juice|kefir)(?:,|$)/i;

/** Returns the raw or dry food that one buys for a cooked `food`, and otherwise `food`. */
export function getPurchaseFood(food) {
  return findFood(food.purchaseFoodId) ?? food;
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
  return portions.find(({ label }) => label === PIECE_LABELS_BY_FOOD_ID[id]);
}

export function isSoldByVolume(food) {
  return LIQUID_NAME.test(food.name);
}
