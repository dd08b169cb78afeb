import { PROTEIN_SIDE_OPTIONS_BY_SLOT, SIDE_OPTIONS_BY_SLOT } from '../catalog/recipes/sides.js';
import { sumBy } from '../collections/collections.js';
import { clampNumber } from '../numbers/numbers.js';
import { isFoodAllowed } from './exclusions.js';
import { getMealShareKcal } from './meals.js';
import { shuffleBySeed } from './seededShuffle.js';
import { KCAL_PER_GRAM } from './targets.js';

// A dish is a recipe sized for one meal. Its size runs from 0, with every ingredient at its
// least, to 1, with every ingredient at its most.

const MAX_SIZE_WITHOUT_SIDE = 0.75;
const HIGH_PROTEIN_KCAL_FRACTION = 0.23;
// Dishes have more protein than such a day needs, so sides supply more of its energy.
const LOW_PROTEIN_KCAL_FRACTION = 0.13;
const LOW_PROTEIN_MAX_SIZE_WITHOUT_SIDE = 0.4;
// The solver needs room on both sides to trade one ingredient for another.
const MIN_FITTING_SIZE = 0.02;
const MAX_FITTING_SIZE = 0.9;
// How far one ingredient may lag behind the dish's size, so that a big plate is not all rice.
const MAX_SIZE_LAG = 0.45;

function calculateSize(ingredients, kcal) {
  const minKcal = sumBy(ingredients, ({ food, minG }) => (food.kcal * minG) / 100);
  const maxKcal = sumBy(ingredients, ({ food, maxG }) => (food.kcal * maxG) / 100);
  return (kcal - minKcal) / Math.max(1, maxKcal - minKcal);
}

function getProteinKcalFraction({ kcal, proteinG }) {
  return (proteinG * KCAL_PER_GRAM.protein) / kcal;
}

function listSideOptions(recipe, { slot, targets }) {
  const optionLists = SIDE_OPTIONS_BY_SLOT[slot].map((options) =>
    shuffleBySeed(options, recipe.id, ({ foodId }) => foodId),
  );
  const isHighProtein = getProteinKcalFraction(targets) > HIGH_PROTEIN_KCAL_FRACTION;
  return isHighProtein ? [PROTEIN_SIDE_OPTIONS_BY_SLOT[slot], ...optionLists] : optionLists;
}

function listIngredients(recipe, { slot, kcal, targets, diet }) {
  const isAllowed = ({ food }) => isFoodAllowed(food, diet);
  const ingredients = recipe.ingredients.filter(isAllowed);
  const isInDish = ({ food }) => ingredients.some((ingredient) => ingredient.food === food);
  const isLowProtein = getProteinKcalFraction(targets) < LOW_PROTEIN_KCAL_FRACTION;
  const maxSize = isLowProtein ? LOW_PROTEIN_MAX_SIZE_WITHOUT_SIDE : MAX_SIZE_WITHOUT_SIDE;

  for (const options of listSideOptions(recipe, { slot, targets })) {
    if (calculateSize(ingredients, kcal) <= maxSize) break;
    const side = options.find(isAllowed);
    if (side && !options.some(isInDish)) ingredients.push(side);
  }
  return ingredients;
}

/** `sizeError` is 0 for a dish whose sensible portions reach the slot's share of `targets`. */
export function createDish(recipe, { slot, targets, diet }) {
  const kcal = getMealShareKcal(targets, slot);
  const ingredients = listIngredients(recipe, { slot, kcal, targets, diet });
  const size = calculateSize(ingredients, kcal);
  const portions = ingredients.map(({ food, minG, maxG }) => {
    const getGramsAt = (fraction) => minG + (maxG - minG) * clampNumber(fraction, 0, 1);
    return {
      food,
      slot,
      grams: getGramsAt(size),
      minG: getGramsAt(Math.min(size, 1) - MAX_SIZE_LAG),
      maxG,
    };
  });
  const sizeError = Math.abs(size - clampNumber(size, MIN_FITTING_SIZE, MAX_FITTING_SIZE));
  return { recipe, slot, portions, sizeError };
}

export function sumPortionNutrient(portions, nutrient) {
  return sumBy(portions, ({ food, grams }) => (food[nutrient] * grams) / 100);
}
