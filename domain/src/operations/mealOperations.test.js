import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TODAY } from '@kilomile/test/factories/athletes.js';
import { buildCustomFood, buildMeal, buildMealItems } from '@kilomile/test/factories/meals.js';
import { createRecordSet, createUpsert } from '../records/records.js';
import { calculateOperationChanges, validateOperation } from './operations.js';

const LUNCH = { date: TODAY, slot: 'lunch' };
const APPLE_ITEMS = buildMealItems({ apple: 180 }, 'manual');

function applyToMeal(op, payload, storedMeals) {
  const records = createRecordSet(storedMeals.map((meal) => createUpsert('meal', meal)));
  return calculateOperationChanges({ op, payload }, records)[0].value;
}

test('checks the meal that was shown, not one generated meanwhile', () => {
  const regenerated = buildMeal({ recipeId: 'red-lentil-dal', items: APPLE_ITEMS });

  const meal = applyToMeal('checkMeal', { meal: buildMeal(), checkedAt: NOW }, [regenerated]);

  assert.deepEqual(meal, buildMeal({ checked: true }));
});

test('keeps another phone’s edit when a stale phone checks the meal', () => {
  const edited = buildMeal({ items: APPLE_ITEMS, isEdited: true });

  const meal = applyToMeal('checkMeal', { meal: buildMeal(), checkedAt: NOW }, [edited]);

  assert.deepEqual(meal.items, APPLE_ITEMS);
});

test('undoes a check', () => {
  const checkedMeal = buildMeal({ checked: true });

  assert.deepEqual(
    applyToMeal('checkMeal', { meal: checkedMeal, checkedAt: null }, [checkedMeal]),
    buildMeal(),
  );
});

test('creates an edited meal for items logged by hand', () => {
  const meal = applyToMeal('saveMealItems', { ...LUNCH, items: APPLE_ITEMS }, []);

  assert.deepEqual(meal, buildMeal({ recipeId: null, items: APPLE_ITEMS, isEdited: true }));
});

test('unchecks a meal whose last item is removed', () => {
  const meal = applyToMeal('saveMealItems', { ...LUNCH, items: [] }, [
    buildMeal({ checked: true }),
  ]);

  assert.equal(meal.checked, false);
});

const INVALID_CASES = [
  ['negative grams', 'saveMealItems', { ...LUNCH, items: [{ ...APPLE_ITEMS[0], grams: -5 }] }],
  ['1e9 grams', 'saveMealItems', { ...LUNCH, items: [{ ...APPLE_ITEMS[0], grams: 1e9 }] }],
  ['grams as text', 'saveMealItems', { ...LUNCH, items: [{ ...APPLE_ITEMS[0], grams: '7a' }] }],
  ['a NUL in a name', 'saveMealItems', { ...LUNCH, items: [{ ...APPLE_ITEMS[0], food: 'a\0' }] }],
  [
    'a meal id of another day',
    'checkMeal',
    { meal: buildMeal({ id: '2027-01-05/lunch' }), checkedAt: NOW },
  ],
  ['a blank food name', 'saveCustomFood', buildCustomFood({ name: ' ' })],
  ['101 g of fat per 100 g', 'saveCustomFood', buildCustomFood({ fatG: 101 })],
];

for (const [description, op, payload] of INVALID_CASES) {
  test(`${op} refuses ${description}`, () => {
    assert.throws(() => validateOperation({ op, payload }), { code: 'invalid_input' });
  });
}
