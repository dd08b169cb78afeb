import { findFood } from '../catalog/foods/index.js';
import { isSameFood } from '../catalog/foods/purchasing.js';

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
  return dislikedFoodIds.some((foodId) => isSameFood(foodId, food.id));
}

export function toggleDislikedFood(food, dislikedFoodIds) {
  if (!isFoodDisliked(food, dislikedFoodIds)) return [...dislikedFoodIds, food.id];
  return dislikedFoodIds.filter((foodId) => !isSameFood(foodId, food.id));
}

/** The second argument is a profile, or those two of its fields. */
export function isFoodAllowed(food, { dietExclusions, dislikedFoodIds }) {
  return (
    listBrokenExclusions(food, dietExclusions).length === 0 &&
    !isFoodDisliked(food, dislikedFoodIds)
  );
}

export function isItemAllowed(item, profile) {
  const food = findFood(item.foodId);
  return !food || isFoodAllowed(food, profile);
}
