import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertFormToCustomFood, customFoodFormSchema } from './customFoodForm.js';
import { customFoodSchema } from './mealSchemas.js';

const BAR = {
  id: 'bar',
  name: 'Bar',
  basis: 'serving',
  servingGrams: 40,
  kcal: 170,
  proteinG: 5,
  carbsG: 25,
  fatG: 6,
};

test('stores the figures of a serving per 100 g', () => {
  assert.deepEqual(convertFormToCustomFood(BAR), {
    id: 'bar',
    name: 'Bar',
    servingGrams: 40,
    kcal: 425,
    proteinG: 12.5,
    carbsG: 62.5,
    fatG: 15,
  });
});

test('gives a food entered per 100 g a serving of 100 g by default', () => {
  const values = customFoodFormSchema.validateSync({
    ...BAR,
    basis: 'hundredGrams',
    servingGrams: null,
  });

  assert.equal(convertFormToCustomFood(values).servingGrams, 100);
});

const REFUSED_CASES = [
  [
    { basis: 'hundredGrams', kcal: 940, proteinG: 90, carbsG: 90, fatG: 90 },
    '270 g of protein, carbs and fat can’t fit in 100 g.',
  ],
  [{ carbsG: 62 }, '73 g of protein, carbs and fat can’t fit in 40 g.'],
  [{ kcal: 711 }, 'No food has this many kcal in 40 g. Is it the kJ figure?'],
  [{ kcal: 17 }, 'The protein and fat alone have 74 kcal.'],
  [{ servingGrams: null }, 'Enter 1 to 2,000 g.'],
  [{ fatG: NaN }, 'Enter a number.'],
  [{ kcal: null }, 'Enter a number.'],
];

for (const [fields, message] of REFUSED_CASES) {
  test(`refuses ${Object.keys(fields)} with "${message}"`, () => {
    assert.throws(
      () => customFoodFormSchema.validateSync({ ...BAR, ...fields }, { abortEarly: false }),
      { errors: [message] },
    );
  });
}

const ROUNDED_LABELS = [
  ['coconut oil', { servingGrams: 14, kcal: 130, proteinG: 0, carbsG: 0, fatG: 14 }],
  ['erythritol', { servingGrams: 4, kcal: 0, proteinG: 0, carbsG: 4, fatG: 0 }],
];

for (const [name, fields] of ROUNDED_LABELS) {
  test(`makes a valid food of the label of ${name}`, () => {
    const values = customFoodFormSchema.validateSync({ ...BAR, ...fields });

    assert.equal(customFoodSchema.isValidSync(convertFormToCustomFood(values)), true);
  });
}
