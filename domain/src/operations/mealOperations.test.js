import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TODAY } from '@kilomile/test/factories/athletes.js';
import {
  buildCustomFood,
  buildCustomRecipe,
  buildMeal,
  buildMealItems,
} from '@kilomile/test/factories/meals.js';
import { createRecordSet, createUpsert } from '../records/records.js';
import { replayOperations } from './batches.js';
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

const PLANNED = buildMeal();
const EATEN = buildMeal({ checked: true });
const [CHICKEN] = PLANNED.items;
const [APPLE, KIWI] = buildMealItems({ apple: 180, kiwi: 70 }, 'manual');
const MORE_CHICKEN = { ...CHICKEN, grams: 200, kcal: 330 };
const CHECK = ['checkMeal', { meal: PLANNED, checkedAt: NOW }];
const REMOVE_CHICKEN = ['removeMealItem', { meal: PLANNED, itemId: CHICKEN.id }];
const RESTORE_CHICKEN = ['saveMealItem', { meal: PLANNED, item: CHICKEN, index: 0 }];
const UNLOG_APPLE = ['unlogMealItems', { ...LUNCH, itemIds: [APPLE.id], replacedMeal: PLANNED }];
const PLAN_KIWI = ['planMealItems', { ...LUNCH, items: [KIWI] }];

function buildLog(item) {
  return ['logMealItems', { ...LUNCH, items: [item], checkedAt: NOW }];
}

function applyInOrder(storedMeal, steps) {
  const operations = steps.map(([op, payload]) => ({ op, payload }));
  const records = replayOperations(operations, createRecordSet([createUpsert('meal', storedMeal)]));
  return records.meal[storedMeal.id];
}

test('replaces an uneaten plan with logged food, and checks it', () => {
  assert.deepEqual(
    applyInOrder(PLANNED, [buildLog(APPLE)]),
    buildMeal({ recipeId: null, items: [APPLE], checked: true, isEdited: true }),
  );
});

const ITEM_CASES = [
  [
    'replaces a plan that the assistant changed',
    buildMeal({ isEdited: true }),
    [buildLog(APPLE)],
    [APPLE],
  ],
  ['adds logged food to an eaten meal', EATEN, [buildLog(APPLE)], [...EATEN.items, APPLE]],
  ['logs a repeated operation’s food once', PLANNED, [buildLog(APPLE), buildLog(APPLE)], [APPLE]],
  [
    'keeps the foods that two phones logged',
    PLANNED,
    [buildLog(APPLE), buildLog(KIWI)],
    [APPLE, KIWI],
  ],
  [
    'keeps the foods that two phones added to a plan',
    PLANNED,
    [APPLE, KIWI].map((item) => ['saveMealItem', { meal: PLANNED, item }]),
    [...PLANNED.items, APPLE, KIWI],
  ],
  [
    'drops the change of an item that another phone replaced',
    PLANNED,
    [buildLog(APPLE), ['saveMealItem', { meal: PLANNED, item: MORE_CHICKEN }]],
    [APPLE],
  ],
  [
    'edits the meal that was shown, not one generated meanwhile',
    buildMeal({ items: [KIWI] }),
    [REMOVE_CHICKEN],
    PLANNED.items.slice(1),
  ],
  [
    'keeps another phone’s food when a log is undone',
    PLANNED,
    [buildLog(APPLE), buildLog(KIWI), UNLOG_APPLE],
    [KIWI],
  ],
  ['replaces a plan with another', PLANNED, [PLAN_KIWI], [KIWI]],
  [
    'keeps logged food when another phone’s plan arrives late',
    PLANNED,
    [buildLog(APPLE), PLAN_KIWI],
    [APPLE],
  ],
  [
    'resizes an item of a plan',
    PLANNED,
    [['resizeMealItems', { meal: PLANNED, items: [MORE_CHICKEN] }]],
    [MORE_CHICKEN, ...PLANNED.items.slice(1)],
  ],
  [
    'does not resize a meal that another phone checked',
    EATEN,
    [['resizeMealItems', { meal: PLANNED, items: [MORE_CHICKEN] }]],
    EATEN.items,
  ],
];

for (const [title, storedMeal, steps, expectedItems] of ITEM_CASES) {
  test(title, () => {
    assert.deepEqual(applyInOrder(storedMeal, steps).items, expectedItems);
  });
}

test('restores the plan when its log is undone', () => {
  assert.deepEqual(applyInOrder(PLANNED, [buildLog(APPLE), UNLOG_APPLE]), PLANNED);
});

test('unlocks a plan when its only edit is undone', () => {
  assert.deepEqual(applyInOrder(PLANNED, [REMOVE_CHICKEN, RESTORE_CHICKEN]), PLANNED);
});

test('keeps a later check when a removal is undone', () => {
  assert.deepEqual(applyInOrder(PLANNED, [REMOVE_CHICKEN, CHECK, RESTORE_CHICKEN]), EATEN);
});

test('counts extras again when the removal of their last food is undone', () => {
  const meal = buildMeal({ slot: 'extras', items: [APPLE], checked: true, isEdited: true });

  const restoredMeal = applyInOrder(meal, [
    ['removeMealItem', { meal, itemId: APPLE.id }],
    ['saveMealItem', { meal, item: APPLE, index: 0 }],
  ]);

  assert.deepEqual(restoredMeal, meal);
});

test('keeps the foods of a skipped meal', () => {
  assert.deepEqual(
    applyInOrder(PLANNED, [['skipMeal', { meal: PLANNED, isSkipped: true }]]),
    buildMeal({ isSkipped: true }),
  );
});

test('does not skip a meal that another phone checked', () => {
  assert.deepEqual(applyInOrder(EATEN, [['skipMeal', { meal: PLANNED, isSkipped: true }]]), EATEN);
});

test('ends the skip of a meal that is logged after all', () => {
  assert.equal(applyInOrder(buildMeal({ isSkipped: true }), [buildLog(APPLE)]).isSkipped, false);
});

test('gives ids to the items of a payload that has none', () => {
  const { id, ...item } = APPLE;

  const meal = applyToMeal('saveMealItems', { ...LUNCH, items: [item, item] }, []);

  assert.deepEqual(
    meal.items.map((savedItem) => savedItem.id),
    ['0:apple', '1:apple'],
  );
});

test('takes a meal out of its batch when another dish replaces it', () => {
  const payload = { ...LUNCH, items: [APPLE], recipeId: null };

  const meal = applyToMeal('saveMealItems', payload, [buildMeal({ batch: { id: 'batch' } })]);

  assert.equal(meal.batch, null);
});

test('refuses a 41st food in a meal', () => {
  const items = Array.from({ length: 40 }, (_, index) => ({ ...KIWI, id: `kiwi-${index}` }));

  assert.throws(() => applyToMeal(...buildLog(APPLE), [buildMeal({ items, checked: true })]), {
    code: 'meal_full',
  });
});

const INVALID_CASES = [
  ['a repeated item id', 'logMealItems', { ...LUNCH, items: [APPLE, APPLE], checkedAt: NOW }],
  [
    'the extras',
    'checkMeal',
    { meal: buildMeal({ slot: 'extras', checked: true }), checkedAt: null },
  ],
  ['uneaten extras', 'saveMealItem', { meal: buildMeal({ slot: 'extras' }), item: APPLE }],
  ['a recipe without ingredients', 'saveCustomRecipe', buildCustomRecipe({ ingredients: [] })],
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
