import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import {
  buildCustomRecipe,
  buildMeal,
  buildMealItems,
  buildTargets,
} from '@kilomile/test/factories/meals.js';
import { planWeekMeals } from '@kilomile/test/factories/menus.js';
import fc from 'fast-check';
import { groupBy, sumBy } from '../collections/collections.js';
import { addDays, getWeekStart } from '../dates/dates.js';
import { createRecipeItem } from '../nutrition/ownFoods.js';
import { DIET_PRESETS, MENU_STYLES } from '../profile/profileOptions.js';
import { createWeekShoppingList, formatShoppingList } from './weekShopping.js';

const TUESDAY = '2027-01-05';

// The most cooked grams that a kitchen gets from one bought gram, by the first matching pattern.
const MAX_YIELDS = [
  [/bulgur-cooked/, 4.1],
  [/(couscous|quinoa|buckwheat|noodles)-cooked/, 3.75],
  [/rice-cooked/, 3],
  [/pasta-cooked/, 2.45],
  [/beetroot-cooked/, 1],
  [/(sweet-potato|salmon)-cooked/, 0.97],
  [/-cooked|baked-potato/, 0.91],
  [/./, 1],
];
const BOUGHT_NAMES = { 'baked-potato': 'potato', 'boiled-egg': 'egg' };

function getBoughtName(foodId) {
  return BOUGHT_NAMES[foodId] ?? foodId.replace(/-(cooked|raw|dry)$/, '');
}

function getMinBoughtGrams({ foodId, grams }) {
  return grams / MAX_YIELDS.find(([pattern]) => pattern.test(foodId))[1];
}

function listRows({ sections, staples }) {
  return [...sections, staples].flatMap(({ rows }) => rows);
}

/** Returns the foods of `meals` of which buying every row of `list` yields too little. */
function listUndersuppliedFoods(meals, list) {
  const items = meals.flatMap((meal) => meal.items);
  const rowsByName = groupBy(listRows(list), ({ food }) => getBoughtName(food.id));
  return [...groupBy(items, ({ foodId }) => getBoughtName(foodId))]
    .filter(
      ([name, uses]) =>
        sumBy(uses, getMinBoughtGrams) > sumBy(rowsByName.get(name) ?? [], (row) => row.checkGrams),
    )
    .map(([name]) => name);
}

function createList(meals, { checkedKaleGrams, ...overrides } = {}) {
  const checksById = checkedKaleGrams ? { '2027-01-04/kale': { grams: checkedKaleGrams } } : {};
  return createWeekShoppingList({
    meals,
    checksById,
    customRecipesById: {},
    startDate: TODAY,
    today: TODAY,
    weightUnit: 'kg',
    ...overrides,
  });
}

function buildKaleMeal(grams, overrides) {
  return buildMeal({ items: buildMealItems({ kale: grams }), ...overrides });
}

function describeFirstRow(list) {
  const [{ isChecked, amountText, stockText }] = listRows(list);
  return { isChecked, amountText, stockText };
}

test('covers any menu', () => {
  const anyAthlete = fc.record({
    today: fc.nat(700).map((dayCount) => addDays(TODAY, dayCount)),
    menuStyle: fc.constantFrom(...MENU_STYLES),
    dietExclusions: fc.constantFrom(...Object.values(DIET_PRESETS)),
    carbsG: fc.integer({ min: 160, max: 800 }),
    weightUnit: fc.constantFrom('kg', 'lb'),
  });

  fc.assert(
    fc.property(anyAthlete, ({ today, carbsG, weightUnit, ...profile }) => {
      const targets = buildTargets({ kcal: 1152 + carbsG * 4, carbsG });
      const meals = planWeekMeals({ today, profile, targets });

      const list = createList(meals, { today, startDate: getWeekStart(today), weightUnit });

      assert.deepEqual(listUndersuppliedFoods(meals, list), []);
    }),
    { numRuns: 40 },
  );
});

test('lists a checked food again once what was bought is eaten', () => {
  const meals = [buildKaleMeal(300, { checked: true }), buildKaleMeal(200, { slot: 'dinner' })];

  const row = describeFirstRow(createList(meals, { checkedKaleGrams: 300 }));

  assert.deepEqual(row, { isChecked: false, amountText: '200 g', stockText: null });
});

test('keeps a check while what is left covers the meals to come', () => {
  const meals = [buildKaleMeal(300, { checked: true }), buildKaleMeal(200, { slot: 'dinner' })];

  assert.equal(describeFirstRow(createList(meals, { checkedKaleGrams: 500 })).isChecked, true);
});

test('keeps a check that was made after some of the food was eaten', () => {
  const meals = [buildKaleMeal(300, { checked: true }), buildKaleMeal(200, { slot: 'dinner' })];
  const [{ checkGrams }] = listRows(createList(meals));

  assert.equal(
    describeFirstRow(createList(meals, { checkedKaleGrams: checkGrams })).isChecked,
    true,
  );
});

test('shows the bought amount when the meals need a few grams more', () => {
  const row = describeFirstRow(createList([buildKaleMeal(1010)], { checkedKaleGrams: 1000 }));

  assert.deepEqual(row, { isChecked: true, amountText: '1 kg', stockText: null });
});

test('lists only the difference when the meals outgrow what was bought', () => {
  const row = describeFirstRow(createList([buildKaleMeal(1140)], { checkedKaleGrams: 1000 }));

  assert.deepEqual(row, { isChecked: false, amountText: '150 g', stockText: '1 kg' });
});

test('lists only the sides of a leftover that is cooked', () => {
  const batch = { id: '2027-01-04/dinner' };
  const meals = [
    buildMeal({ slot: 'dinner', checked: true, batch }),
    buildMeal({
      date: TUESDAY,
      items: buildMealItems({ 'chicken-breast-cooked': 100, apple: 180 }),
      batch,
    }),
  ];

  assert.deepEqual(
    listRows(createList(meals)).map(({ food }) => food.id),
    ['apple'],
  );
});

test('lists the ingredients of the planned servings of a custom recipe', () => {
  const recipe = buildCustomRecipe({ servingCount: 4, ingredients: buildMealItems({ kale: 800 }) });
  const meals = [buildMeal({ items: [createRecipeItem(recipe, 2)] })];

  const list = createList(meals, { customRecipesById: { [recipe.id]: recipe } });

  assert.equal(describeFirstRow(list).amountText, '400 g');
});

test('lists nothing for a skipped meal', () => {
  assert.deepEqual(listRows(createList([buildMeal({ isSkipped: true })])), []);
});

test('writes what is still to buy as text', () => {
  const items = buildMealItems({ kale: 100, egg: 100, 'olive-oil': 8 });

  const text = formatShoppingList(
    createList([buildMeal({ items })], { checkedKaleGrams: 100 }),
    TODAY,
  );

  assert.equal(
    text,
    'Shopping list, 4 – 10 Jan\n\nDairy and eggs\n- Egg: × 2\n\nCheck your pantry\n- Olive oil: 10 g',
  );
});
