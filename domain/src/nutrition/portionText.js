import { findFood } from '../catalog/foods/index.js';

export function getPluralLabel({ label }) {
  return /(ch|tomato)$/.test(label) ? `${label}es` : `${label}s`;
}

/** Returns "2 eggs" or "1½ bananas" for a counted food in whole or half portions, or else null. */
export function formatItemCount(item) {
  const food = findFood(item.foodId);
  if (!food?.portionStep) return null;

  const [portion] = food.portions;
  const count = item.grams / portion.grams;
  if (!Number.isInteger(count * 2)) return null;

  const wholeText = count < 1 ? '' : Math.floor(count);
  const halfText = Number.isInteger(count) ? '' : '½';
  return `${wholeText}${halfText} ${count > 1 ? getPluralLabel(portion) : portion.label}`;
}
