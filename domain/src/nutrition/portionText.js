import { findFood } from '../catalog/foods/index.js';
import { roundToStep } from '../numbers/numbers.js';
import { GRAMS_PER_FOOD_UNIT } from './foodAmounts.js';
import { MAX_ITEM_GRAMS } from './mealItems.js';

const ABBREVIATED_LABELS = ['tbsp', 'tsp', 'fl oz', 'oz', 'ml'];
const ML_PER_FLUID_OUNCE = 29.57;
const MAX_HOUSEHOLD_COUNT = 6;
const MAX_TABLESPOON_COUNT = 4;
const TEASPOONS_PER_TABLESPOON = 3;
const DRINK_SIZE_STEP_ML = 10;

function pluralizeLabel(label) {
  if (ABBREVIATED_LABELS.includes(label)) return label;
  if (/[^aeou]y$/.test(label)) return `${label.slice(0, -1)}ies`;
  return /(ch|ss|ato)$/.test(label) ? `${label}es` : `${label}s`;
}

/** `portionCount` must be a multiple of 0.5. A portion of "8 pieces" has a `unitCount` of 8. */
export function formatPortionCount(portionCount, { label, unitCount = 1 }) {
  const count = portionCount * unitCount;
  const wholeText = count < 1 ? '' : Math.floor(count);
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

/** Returns "2 slices" if `item` is up to `maxCount` whole or half portions of `food`, or else null. */
export function formatHouseholdAmount({ grams }, food, maxCount = MAX_HOUSEHOLD_COUNT) {
  const isUsualCount = (count) => count <= maxCount && Number.isInteger(count * 2);
  const portion =
    food.portions.find((other) => other.grams === grams) ??
    food.portions.find((other) => isUsualCount(grams / other.grams));
  return portion ? formatPortionCount(grams / portion.grams, portion) : null;
}

function formatNearestHalf(count, label) {
  return formatPortionCount(Math.max(0.5, roundToStep(count, 0.5)), { label });
}

/** Returns `grams` of `food` in pieces, in spoons or, beside pounds, in ounces. Otherwise null. */
export function formatKitchenMeasure({ food, grams }, weightUnit) {
  const pieceText = formatItemCount({ foodId: food.id, grams });
  if (pieceText) return pieceText;

  const tablespoon = food.portions.find(({ label }) => label === 'tbsp');
  const tablespoonCount = tablespoon ? grams / tablespoon.grams : Infinity;
  if (tablespoonCount < 0.8)
    return formatNearestHalf(tablespoonCount * TEASPOONS_PER_TABLESPOON, 'tsp');
  if (tablespoonCount <= MAX_TABLESPOON_COUNT) return formatNearestHalf(tablespoonCount, 'tbsp');
  return weightUnit === 'lb' ? formatNearestHalf(grams / GRAMS_PER_FOOD_UNIT.oz, 'oz') : null;
}

function convertPortionToMetric(portion) {
  if (portion.label !== 'fl oz') return portion;
  const unitCount = roundToStep(portion.unitCount * ML_PER_FLUID_OUNCE, DRINK_SIZE_STEP_ML);
  return { ...portion, label: 'ml', unitCount };
}

/** Returns `food` with its fluid ounces as millilitres. */
export function convertPortionsToMetric(food) {
  return { ...food, portions: food.portions.map(convertPortionToMetric) };
}

/** Returns the `{ label, grams }` amounts to offer for `food`. */
export function listPortionOptions(food) {
  const [mainPortion, ...otherPortions] = food.portions;
  const counts = food.portionStep === 1 ? [1, 2, 3] : [0.5, 1, 2];
  const createOption = (count, portion) => ({
    label: formatPortionCount(count, portion),
    grams: count * portion.grams,
  });
  return [
    ...counts.map((count) => createOption(count, mainPortion)),
    ...otherPortions.map((portion) => createOption(1, portion)),
  ].filter(({ grams }) => grams >= 1 && grams <= MAX_ITEM_GRAMS);
}
