import { findFood } from '../catalog/foods/index.js';
import { MAX_ITEM_GRAMS } from './mealItems.js';

const ABBREVIATED_LABELS = ['tbsp', 'tsp', 'fl oz'];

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
