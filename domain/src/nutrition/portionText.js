import { findFood } from '../catalog/foods/index.js';
import { findPurchasePiece } from '../catalog/foods/purchasing.js';
import { formatNumber } from '../numbers/numberText.js';
import { roundToDecimals, roundToStep } from '../numbers/numbers.js';
import { GRAMS_PER_FOOD_UNIT, ML_PER_FLUID_OUNCE } from './foodAmounts.js';

export const MIN_PORTION_COUNT = 0.5;

const ABBREVIATED_LABELS = ['tbsp', 'tsp', 'fl oz', 'oz', 'ml'];
const MAX_HOUSEHOLD_COUNT = 6;
const MAX_TABLESPOON_COUNT = 4;
const MAX_TEASPOON_COUNT = 2.5;
const TEASPOONS_PER_TABLESPOON = 3;
// Less of a piece than this is too far from a half to be called one.
const MIN_KITCHEN_COUNT = 0.4;
const IMPERIAL_PINT_GRAMS = 570;
const DRINK_SIZE_STEP_ML = 10;

function pluralizeLabel(label) {
  if (ABBREVIATED_LABELS.includes(label)) return label;
  if (/[^aeou]y$/.test(label)) return `${label.slice(0, -1)}ies`;
  return /(ch|ss|ato)$/.test(label) ? `${label}es` : `${label}s`;
}

/** `portionCount` must be a multiple of 0.5. A portion of "8 pieces" has a `unitCount` of 8. */
export function formatPortionCount(portionCount, { label, unitCount = 1 }) {
  const count = portionCount * unitCount;
  const wholeText = count < 1 ? '' : formatNumber(Math.floor(count));
  const halfText = Number.isInteger(count) ? '' : '½';
  return `${wholeText}${halfText} ${count > 1 ? pluralizeLabel(label) : label}`;
}

/** Returns "2 eggs" or "1½ bananas" for a counted food in whole or half portions, or else null. */
export function formatItemCount(item) {
  const food = findFood(item.foodId);
  if (!food?.portionStep) return null;

  const [portion] = food.portions;
  const count = item.grams / portion.grams;
  return Number.isInteger(count * 2) ? formatPortionCount(count, portion) : null;
}

/** Returns the one of `portions` of which `grams` is up to `maxCount` wholes or halves, if any. */
export function findCountedPortion(grams, portions, maxCount = MAX_HOUSEHOLD_COUNT) {
  const isWholeOrHalf = (count) => count <= maxCount && Number.isInteger(count * 2);
  return (
    portions.find((portion) => portion.grams === grams) ??
    portions.find((portion) => isWholeOrHalf(grams / portion.grams))
  );
}

/** Returns "2 slices" if `item` is up to `maxCount` whole or half portions of `food`, or else null. */
export function formatHouseholdAmount({ grams }, food, maxCount) {
  const portion = findCountedPortion(grams, food.portions, maxCount);
  return portion ? formatPortionCount(grams / portion.grams, portion) : null;
}

function formatNearestHalf(count, portion) {
  return formatPortionCount(Math.max(MIN_PORTION_COUNT, roundToStep(count, 0.5)), portion);
}

/** Returns "2 slices" for a `count` of 2, and "about 2 slices" for 2.1. */
export function formatApproximateCount(count, portion) {
  if (count > 0 && Number.isInteger(roundCount(count) * 2))
    return formatNearestHalf(count, portion);

  const { label, unitCount = 1 } = portion;
  const nearestCount = roundToStep(count * unitCount, unitCount > 1 ? 1 : 0.5);
  return `${nearestCount > 0 ? 'about' : 'under'} ${formatNearestHalf(nearestCount, { label })}`;
}

// Dividing by a portion's fractional grams can give 2.9999999999999996 for 3.
function roundCount(count) {
  return roundToDecimals(count, 2);
}

export function incrementPortionCount(count) {
  return count < MIN_PORTION_COUNT ? MIN_PORTION_COUNT : Math.floor(roundCount(count)) + 1;
}

export function decrementPortionCount(count) {
  return Math.max(MIN_PORTION_COUNT, Math.ceil(roundCount(count)) - 1);
}

function findKitchenPortion(food, grams) {
  const tablespoon = food.portions.find(({ label }) => label === 'tbsp');
  if (!tablespoon || grams > MAX_TABLESPOON_COUNT * tablespoon.grams)
    return findPurchasePiece(food) ?? food.portions.find(({ label }) => label === 'clove');

  const teaspoon = { label: 'tsp', grams: tablespoon.grams / TEASPOONS_PER_TABLESPOON };
  return grams < MAX_TEASPOON_COUNT * teaspoon.grams ? teaspoon : tablespoon;
}

/** Returns `grams` of `food` in spoons, in pieces or, beside pounds, in ounces. Otherwise null. */
export function formatKitchenMeasure({ food, grams }, weightUnit) {
  const portion = findKitchenPortion(food, grams);
  if (portion && grams >= MIN_KITCHEN_COUNT * portion.grams)
    return formatNearestHalf(grams / portion.grams, portion);
  return weightUnit === 'lb'
    ? formatNearestHalf(grams / GRAMS_PER_FOOD_UNIT.oz, { label: 'oz' })
    : null;
}

function convertPortionToMetric(portion) {
  if (portion.label === 'pint') return { ...portion, grams: IMPERIAL_PINT_GRAMS };
  if (portion.label !== 'fl oz') return portion;
  const unitCount = roundToStep(portion.unitCount * ML_PER_FLUID_OUNCE, DRINK_SIZE_STEP_ML);
  return { ...portion, label: 'ml', unitCount };
}

/** Returns `food` with its fluid ounces as millilitres, and its pints as imperial ones. */
export function convertPortionsToMetric(food) {
  return { ...food, portions: food.portions.map(convertPortionToMetric) };
}
