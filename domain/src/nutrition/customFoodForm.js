import { formatNumber } from '../numbers/numberText.js';
import { createEnumSchema, createNumberSchema } from '../validation/fieldSchemas.js';
import { MAX_KCAL_PER_100_G, customFoodSchema } from './mealSchemas.js';
import { KCAL_PER_GRAM } from './macros.js';

// The form's nutrients are for its `basis`. A custom food record's are always per 100 g.

export const NUTRIENT_BASIS_LABELS = { serving: 'Per serving', hundredGrams: 'Per 100 g' };

// A label rounds each macro to a gram, and kcal to as much as 10.
const MACRO_SUM_ROUNDING_G = 1.5;
const KCAL_ROUNDING = 12;
const KCAL_TOLERANCE_FACTOR = 1.25;

function getBasisGrams({ basis, servingGrams }) {
  return basis === 'serving' ? (servingGrams ?? NaN) : 100;
}

function formatBasisGrams(values) {
  return `${formatNumber(getBasisGrams(values), 1)} g`;
}

// A missing or mistyped figure has its own error, and makes the comparisons below false.

function describeImpossibleKcal(values) {
  const { kcal, proteinG, fatG } = values;
  if (kcal * 100 > getBasisGrams(values) * MAX_KCAL_PER_100_G)
    return `No food has this many kcal in ${formatBasisGrams(values)}. Is it the kJ figure?`;
  // Carbs are left out, because fibre and sweeteners have little or no energy.
  const minKcal = proteinG * KCAL_PER_GRAM.protein + fatG * KCAL_PER_GRAM.fat;
  if (minKcal > kcal * KCAL_TOLERANCE_FACTOR + KCAL_ROUNDING)
    return `The protein and fat alone have ${formatNumber(minKcal)} kcal.`;
  return null;
}

function describeImpossibleMacros(values) {
  const macros = [values.proteinG, values.carbsG, values.fatG];
  const totalG = values.proteinG + values.carbsG + values.fatG;
  const basisGrams = getBasisGrams(values);
  if (totalG > basisGrams + MACRO_SUM_ROUNDING_G || Math.max(...macros) > basisGrams)
    return `${formatNumber(totalG, 1)} g of protein, carbs and fat can’t fit in ${formatBasisGrams(values)}.`;
  return null;
}

function createFigureTest(describeError) {
  return (_value, { parent, createError }) => {
    const message = describeError(parent);
    return message === null || createError({ message });
  };
}

const figureSchema = createNumberSchema({ min: 0, max: Infinity, message: 'Enter a number.' });

/** An error in the sum of the macros is reported on `basis`, its most likely cause. */
export const customFoodFormSchema = customFoodSchema.shape({
  basis: createEnumSchema(Object.keys(NUTRIENT_BASIS_LABELS)).test(
    'macros',
    createFigureTest(describeImpossibleMacros),
  ),
  servingGrams: customFoodSchema.fields.servingGrams.when('basis', {
    is: 'hundredGrams',
    then: (schema) => schema.notRequired(),
  }),
  kcal: figureSchema.test('energy', createFigureTest(describeImpossibleKcal)),
  proteinG: figureSchema,
  carbsG: figureSchema,
  fatG: figureSchema,
});

// Dividing first keeps a food that is all one macro at exactly 100 g.
function convertNutrients({ kcal, proteinG, carbsG, fatG }, fromGrams, toGrams) {
  const convertAmount = (amount) =>
    fromGrams === toGrams ? amount : (amount / fromGrams) * toGrams;
  return {
    kcal: convertAmount(kcal),
    proteinG: convertAmount(proteinG),
    carbsG: convertAmount(carbsG),
    fatG: convertAmount(fatG),
  };
}

export function convertFormToCustomFood(values) {
  const nutrients = convertNutrients(values, getBasisGrams(values), 100);
  return {
    id: values.id,
    name: values.name,
    servingGrams: values.servingGrams ?? 100,
    ...nutrients,
  };
}

export function getBasisNutrients(customFood, basis) {
  return convertNutrients(customFood, 100, getBasisGrams({ ...customFood, basis }));
}
