import { findFood } from '../foods/index.js';

/** `gramRanges` maps each food id to the least and the most grams that suit one serving. */
export function createIngredients(gramRanges) {
  return Object.entries(gramRanges).map(([foodId, [minG, maxG]]) => ({
    foodId,
    food: findFood(foodId),
    minG,
    maxG,
  }));
}
