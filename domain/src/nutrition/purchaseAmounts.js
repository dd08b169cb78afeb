import { findPurchasePiece, isSoldByVolume, isStaple } from '../catalog/foods/purchasing.js';
import { formatNumber } from '../numbers/numberText.js';
import { GRAMS_PER_FOOD_UNIT, ML_PER_FLUID_OUNCE } from './foodAmounts.js';
import { formatPortionCount } from './portionText.js';

// An amount is rounded up to a multiple of `step`, in the small unit while it is below one large
// unit. A gram counts as a millilitre, which overstates milk and juice by about 3%.
const MEASURES_BY_WEIGHT_UNIT = {
  kg: {
    weight: {
      small: { label: 'g', grams: 1, step: 50 },
      large: { label: 'kg', grams: 1000, step: 0.25 },
    },
    volume: {
      small: { label: 'ml', grams: 1, step: 250 },
      large: { label: 'L', grams: 1000, step: 0.5 },
    },
  },
  lb: {
    weight: {
      small: { label: 'oz', grams: GRAMS_PER_FOOD_UNIT.oz, step: 2 },
      large: { label: 'lb', grams: 16 * GRAMS_PER_FOOD_UNIT.oz, step: 0.25 },
    },
    volume: {
      small: { label: 'fl oz', grams: ML_PER_FLUID_OUNCE, step: 8 },
      large: { label: 'qt', grams: 32 * ML_PER_FLUID_OUNCE, step: 0.5 },
    },
  },
};
// No shop sells less of a weighed food.
const MIN_PURCHASE_GRAMS = 100;
const STAPLE_UNITS_BY_WEIGHT_UNIT = {
  kg: { label: 'g', grams: 1, step: 10 },
  lb: { label: 'oz', grams: GRAMS_PER_FOOD_UNIT.oz, step: 1 },
};

function roundUpToUnit(grams, unit) {
  const stepGrams = unit.grams * unit.step;
  return Math.ceil(grams / stepGrams) * stepGrams;
}

function getMeasure(food, weightUnit) {
  return MEASURES_BY_WEIGHT_UNIT[weightUnit][isSoldByVolume(food) ? 'volume' : 'weight'];
}

/**
 * Returns the grams to buy for `grams` of `food`: whole pieces, or a round amount in the measures of
 * the athlete's shops. For a staple it is about the amount that the meals use.
 */
export function calculatePurchaseGrams({ food, grams }, weightUnit) {
  if (isStaple(food)) return roundUpToUnit(grams, STAPLE_UNITS_BY_WEIGHT_UNIT[weightUnit]);

  const piece = findPurchasePiece(food);
  if (piece) return roundUpToUnit(grams, { ...piece, step: 1 });

  const { small, large } = getMeasure(food, weightUnit);
  const smallGrams = roundUpToUnit(Math.max(grams, MIN_PURCHASE_GRAMS), small);
  return smallGrams < large.grams ? smallGrams : roundUpToUnit(grams, large);
}

/** Leaves out a unit that only repeats the food's name, as in "Egg, 8 eggs". */
function formatPieces({ food, grams }, piece) {
  const count = Math.max(1, Math.round(grams / piece.grams));
  const [baseName] = food.name.toLowerCase().split(',');
  const repeatsName = baseName.includes(piece.label) || piece.label.includes(baseName);
  return repeatsName ? `× ${count}` : formatPortionCount(count, piece);
}

export function formatPurchaseAmount(entry, weightUnit) {
  const { food, grams } = entry;
  const formatInUnit = (unit, decimalCount) =>
    `${formatNumber(grams / unit.grams, decimalCount)} ${unit.label}`;
  if (isStaple(food)) return formatInUnit(STAPLE_UNITS_BY_WEIGHT_UNIT[weightUnit], 0);

  const piece = findPurchasePiece(food);
  if (piece) return formatPieces(entry, piece);

  const { small, large } = getMeasure(food, weightUnit);
  return grams < large.grams ? formatInUnit(small, 0) : formatInUnit(large, 2);
}
