import { findFood } from '../catalog/foods/index.js';
import { getBaseFoodId } from '../catalog/foods/variants.js';

/** Returns those of `dietExclusions` that the catalog `food` breaks. */
export function listBrokenExclusions(food, dietExclusions = []) {
  return food.tags.filter((tag) => dietExclusions.includes(tag));
}

/** An item that is not from the catalog has no tags, and so breaks nothing. */
export function listItemExclusions(item, dietExclusions) {
  const food = findFood(item.foodId);
  return food ? listBrokenExclusions(food, dietExclusions) : [];
}

export function isFoodDisliked(food, dislikedFoodIds = []) {
  return dislikedFoodIds.some((foodId) => getBaseFoodId(foodId) === getBaseFoodId(food.id));
}

export function toggleDislikedFood(food, dislikedFoodIds) {
  if (!isFoodDisliked(food, dislikedFoodIds)) return [...dislikedFoodIds, food.id];
  return dislikedFoodIds.filter((foodId) => getBaseFoodId(foodId) !== getBaseFoodId(food.id));
}

/** Returns whether a menu may hold `food`. The second argument is a profile, or part of one. */
export function isFoodAllowed(food, { dietExclusions, dislikedFoodIds }) {
  return (
    !food.hasUnknownAllergens &&
    listBrokenExclusions(food, dietExclusions).length === 0 &&
    !isFoodDisliked(food, dislikedFoodIds)
  );
}

export function isItemAllowed(item, profile) {
  const food = findFood(item.foodId);
  return !food || isFoodAllowed(food, profile);
}
