import { findFood } from '../catalog/foods/index.js';
import { isSameFood } from '../catalog/foods/purchasing.js';
import { sortBy, sumBy } from '../collections/collections.js';
import { clampNumber } from '../numbers/numbers.js';
import { isFoodAllowed } from '../nutrition/exclusions.js';
import {
  calculateMixtureNutrients,
  createMealItem,
  sumGrams,
  sumNutrients,
} from '../nutrition/mealItems.js';
import { MEAL_KCAL_SHARES, getMealShareKcal, getMenuAmount } from '../nutrition/meals.js';
import { roundGrams } from '../nutrition/portionSolver.js';
import { isStarch } from './recipeTraits.js';

// A dish is a recipe and its sides, sized for one meal. Its size runs from 0, with every ingredient
// at its least, to 1, with every ingredient at its most.

const MAX_SIZE_WITHOUT_SIDE = 0.75;
const MAX_CARB_SIZE_WITHOUT_SIDE = 0.95;
// The solver needs room on both sides to trade one ingredient for another.
const MIN_FITTING_SIZE = 0.02;
const MAX_FITTING_SIZE = 0.9;
const MIN_SIZE_WITH_SIDE = 0.15;
const MIN_BATCH_SIZE_WITH_SIDE = 0.35;
// How far the size of one ingredient may be below the dish's size, so that a big plate is not all rice.
const MAX_SIZE_DEVIATION = 0.45;
// Greens and seasonings barely move the macros, so they follow the dish's size and skip the solver.
const MIN_SOLVED_RANGE_KCAL = 42;
const MIN_UNSOLVED_SIZE = 0.25;
// These allow 300 g of cooked rice in a meal of 830 kcal. Bread and fruit supply further carbs.
const STARCH_BASE_KCAL = 140;
const STARCH_KCAL_FRACTION = 0.3;
// Sides start smaller than the dish and are slower to grow, so the dish reaches its `maxG` first.
const SIDE_SIZE_FACTOR = 0.6;
const SIDE_CHANGE_COST_FACTOR = 1.5;
const OPTIONAL_SIDE_COUNT = 2;
// A side below its least amount is mostly rounded up, because a dish can shrink but may be too
// large to grow. A leftover can do neither, so its sides are rounded to the nearest.
const MIN_KEPT_SIDE_FRACTION = 0.2;
const MIN_KEPT_LEFTOVER_SIDE_FRACTION = 0.5;
// The size of a leftover, relative to the portion of the cooking meal.
const MIN_LEFTOVER_FACTOR = 0.88;
const MAX_LEFTOVER_FACTOR = 1.3;
// A leftover gets no side whose least amount takes it over its share by more than this.
const MAX_SIDE_EXCESS = 0.04;
// A batch is easiest to divide into equal portions, so sides change first.
const LEFTOVER_CHANGE_COST_FACTOR = 12;

function getGramsAt({ minG, maxG }, size) {
  return minG + (maxG - minG) * clampNumber(size, 0, 1);
}

function sumNutrientAt(ingredients, nutrient, size) {
  return sumBy(
    ingredients,
    (ingredient) => (ingredient.food[nutrient] * getGramsAt(ingredient, size)) / 100,
  );
}

function calculateSize(ingredients, kcal) {
  const minKcal = sumNutrientAt(ingredients, 'kcal', 0);
  return (kcal - minKcal) / Math.max(1, sumNutrientAt(ingredients, 'kcal', 1) - minKcal);
}

function limitStarch(ingredient, mealKcal) {
  const { food, minG, maxG } = ingredient;
  if (!isStarch(food)) return ingredient;
  const starchKcal = STARCH_BASE_KCAL + mealKcal * STARCH_KCAL_FRACTION;
  return { ...ingredient, maxG: clampNumber((starchKcal / food.kcal) * 100, minG, maxG) };
}

function sizePortion(ingredient, size) {
  const { food, minG, maxG } = ingredient;
  if (((maxG - minG) * food.kcal) / 100 < MIN_SOLVED_RANGE_KCAL && !food.portionStep) {
    const grams = roundGrams(getGramsAt(ingredient, Math.max(size, MIN_UNSOLVED_SIZE)));
    return { food, grams, minG: grams, maxG: grams };
  }
  const minSize = Math.min(size, 1) - MAX_SIZE_DEVIATION;
  return { food, grams: getGramsAt(ingredient, size), minG: getGramsAt(ingredient, minSize), maxG };
}

/** A dish gets no side that it has already, and no bread beside its own. */
function listSuitableSides(sides, foods) {
  const isDuplicate = (sideFood) =>
    foods.some(
      (food) =>
        isSameFood(food.id, sideFood.id) ||
        (food.group === 'bakery' && sideFood.group === 'bakery'),
    );
  return sides.filter(({ food }) => !isDuplicate(food));
}

/** Returns the portions of the first `servedCount` energy sides, and of those to add if needed. */
function listSidePortions({ energy, balance }, { servedCount, size, minKeptFraction }) {
  const sides = [...energy.slice(0, servedCount + OPTIONAL_SIDE_COUNT), ...balance];
  return sides.map(({ food, minG, maxG }, index) => ({
    food,
    grams: index < servedCount ? getGramsAt({ minG, maxG }, size) : 0,
    minG: 0,
    maxG,
    minServedG: minG,
    minKeptG: minG * minKeptFraction,
    changeCostFactor: SIDE_CHANGE_COST_FACTOR,
  }));
}

function filterDishSides(day, slot, foods) {
  const { energy, balance } = day.sidesBySlot[slot];
  return { energy: listSuitableSides(energy, foods), balance: listSuitableSides(balance, foods) };
}

/** A batch's dish has a side where it can, so that a lighter day has something to drop. */
function countServedSides({ ingredients, energySides, kcal, carbsG, isBatch }) {
  let servedCount = 0;
  for (; servedCount < energySides.length; servedCount += 1) {
    const served = [...ingredients, ...energySides.slice(0, servedCount)];
    const sizeWithSide = calculateSize([...served, energySides[servedCount]], kcal);
    const needsSide =
      (isBatch && servedCount === 0 && sizeWithSide > MIN_BATCH_SIZE_WITH_SIDE) ||
      calculateSize(served, kcal) > MAX_SIZE_WITHOUT_SIDE ||
      sumNutrientAt(served, 'carbsG', MAX_CARB_SIZE_WITHOUT_SIDE) < carbsG;
    if (!needsSide || sizeWithSide <= MIN_SIZE_WITH_SIDE) break;
  }
  return servedCount;
}

function assignSlot(portions, slot) {
  return portions.map((portion) => ({ ...portion, slot }));
}

/** `sizeError` is 0 for a dish whose sensible portions reach the slot's share of the day. */
export function createDish(day, { slot, isBatch }, recipe) {
  const kcal = getMealShareKcal(day.targets, slot);
  const carbsG = getMenuAmount(day.targets, 'carbsG') * MEAL_KCAL_SHARES[slot];
  const ingredients = recipe.ingredients
    .filter(({ food }) => isFoodAllowed(food, day.profile))
    .map((ingredient) => (recipe.isRaceFuel ? ingredient : limitStarch(ingredient, kcal)));
  const sides = filterDishSides(
    day,
    slot,
    ingredients.map(({ food }) => food),
  );
  const servedCount = countServedSides({
    ingredients,
    energySides: sides.energy,
    kcal,
    carbsG,
    isBatch,
  });
  const size = calculateSize([...ingredients, ...sides.energy.slice(0, servedCount)], kcal);
  const portions = [
    ...ingredients.map((ingredient) => sizePortion(ingredient, size)),
    ...listSidePortions(sides, {
      servedCount,
      size: size * SIDE_SIZE_FACTOR,
      minKeptFraction: MIN_KEPT_SIDE_FRACTION,
    }),
  ];
  const sizeError = Math.abs(size - clampNumber(size, MIN_FITTING_SIZE, MAX_FITTING_SIZE));
  return { recipe, slot, portions: assignSlot(portions, slot), sizeError };
}

/** A leftover stops growing where its starch reaches the `maxG` of `recipe`. */
function calculateMaxLeftoverFactor(recipe, items) {
  const starchFactors = items.flatMap(({ foodId, grams }) =>
    recipe.ingredients
      .filter(({ food }) => food.id === foodId && isStarch(food))
      .map(({ maxG }) => maxG / grams),
  );
  return Math.max(1, Math.min(MAX_LEFTOVER_FACTOR, ...starchFactors));
}

/** The solver sees a batch's `items` as one food, which keeps their ratio. */
function createMixturePortion(items, { recipe, kcal, isCooked }) {
  const totalG = sumGrams(items);
  const food = calculateMixtureNutrients(items);
  const portion = { food, mixture: { items, totalG }, grams: totalG, minG: totalG, maxG: totalG };
  if (isCooked) return portion;

  const grams = totalG * Math.min(1, kcal / sumNutrients(items).kcal);
  return {
    ...portion,
    grams,
    minG: grams * MIN_LEFTOVER_FACTOR,
    maxG: totalG * calculateMaxLeftoverFactor(recipe, items),
    changeCostFactor: LEFTOVER_CHANGE_COST_FACTOR,
    stepG: 1,
  };
}

/** Returns a portion of a batch with the ratio of `items`, and with their amounts if `isCooked`. */
export function createLeftoverDish(day, { slot, recipe, items, isCooked }) {
  const kcal = getMealShareKcal(day.targets, slot);
  const mixture = createMixturePortion(items, { recipe, kcal, isCooked });
  const { energy, balance } = filterDishSides(
    day,
    slot,
    items.map(({ foodId }) => findFood(foodId)),
  );
  const isWithinKcalLimit = (side) =>
    calculateSize([mixture, side], kcal * (1 + MAX_SIDE_EXCESS)) >= 0;
  const sides = {
    energy: energy.filter(isWithinKcalLimit),
    balance: balance.filter(isWithinKcalLimit),
  };
  const sideKcal = kcal - (mixture.food.kcal * mixture.grams) / 100;
  const lastSideIndex = sides.energy.findIndex(
    (_, index) => calculateSize(sides.energy.slice(0, index + 1), sideKcal) <= 1,
  );
  const servedCount = lastSideIndex === -1 ? sides.energy.length : lastSideIndex + 1;
  const size = calculateSize(sides.energy.slice(0, servedCount), sideKcal);
  const portions = [
    mixture,
    ...listSidePortions(sides, {
      servedCount,
      size,
      minKeptFraction: MIN_KEPT_LEFTOVER_SIDE_FRACTION,
    }),
  ];
  return { recipe, slot, portions: assignSlot(portions, slot), sizeError: 0 };
}

/** Returns the meal items of a solved `portion`. */
export function listPortionItems({ food, mixture, grams }) {
  if (!mixture) return [createMealItem(food, grams, 'plan')];
  return mixture.items.map((item) => {
    const itemGrams = Math.max(1, Math.round((item.grams * grams) / mixture.totalG));
    return createMealItem(findFood(item.foodId), itemGrams, 'plan');
  });
}

/**
 * Returns the highest sum of macros that `dish` can have at `kcal`, with each macro multiplied by
 * its entry in `weights`. It bounds the effect of a dish on a day without running the solver.
 */
export function calculateMaxMacroScore(dish, kcal, weights) {
  const scoreFood = (food) =>
    food.proteinG * weights.proteinG + food.carbsG * weights.carbsG + food.fatG * weights.fatG;
  const portions = dish.portions.filter(({ grams }) => grams > 0);
  let score = sumBy(portions, ({ food, minG }) => (scoreFood(food) * minG) / 100);
  let freeKcal = kcal - sumNutrientAt(portions, 'kcal', 0);
  for (const { food, minG, maxG } of sortBy(portions, ({ food }) => -scoreFood(food) / food.kcal)) {
    const addedKcal = clampNumber(freeKcal, 0, (food.kcal * (maxG - minG)) / 100);
    score += (addedKcal * scoreFood(food)) / food.kcal;
    freeKcal -= addedKcal;
  }
  return score;
}
