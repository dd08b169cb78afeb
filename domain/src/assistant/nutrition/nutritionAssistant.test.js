import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addChatExchange,
  buildChatRecords,
  buildPlannedMeal,
} from '@kilomile/test/factories/chats.js';
import { getProposalStatus, listItemChanges, sumNutrients } from '../../index.js';

const TOFU_SWAP = { type: 'swapFood', food: 'chicken', replacement: 'tofu' };

function buildRecords(options) {
  return buildChatRecords({ meals: [buildPlannedMeal()], ...options });
}

function askAssistant(intent, records = buildRecords(), options) {
  return addChatExchange(records, { assistant: 'nutrition', intent, ...options });
}

function getProposedMeal({ proposal }) {
  return proposal.replaceMealItems[0].after;
}

function listProposedFoods(reply) {
  return getProposedMeal(reply).items.map((item) => item.food);
}

test('puts the new food in the position of the old one', () => {
  const reply = askAssistant(TOFU_SWAP);

  assert.deepEqual(listProposedFoods(reply), [
    'Firm tofu',
    'White rice, cooked',
    'Broccoli',
    'Olive oil',
  ]);
});

test('keeps a swapped lunch within 5% of its 828 kcal share', () => {
  const { kcal } = sumNutrients(getProposedMeal(askAssistant(TOFU_SWAP)).items);

  assert.ok(kcal >= 787 && kcal <= 869, `kcal must be 787 to 869, received ${kcal}`);
});

test('adds the requested grams of a food', () => {
  const reply = askAssistant({ type: 'addFood', food: 'avocado', grams: 50 });

  const { food, grams } = getProposedMeal(reply).items.at(-1);
  assert.deepEqual({ food, grams }, { food: 'Avocado', grams: 50 });
});

test('removes a food', () => {
  const reply = askAssistant({ type: 'removeFood', food: 'broccoli' });

  assert.deepEqual(listProposedFoods(reply), [
    'Chicken breast, cooked',
    'White rice, cooked',
    'Olive oil',
  ]);
});

const REFUSED_SWAPS = [
  [
    'an unknown food',
    { replacement: 'unicorn steak' },
    /don’t have figures for “unicorn steak”, so nothing has changed/,
  ],
  [
    'a food with unknown allergens',
    { replacement: 'pad thai' },
    /^I don’t know everything that goes into “pad thai”/,
  ],
  [
    'an excluded food',
    { replacement: 'prawns' },
    /^I can’t use shrimp, because you leave out shellfish. Nothing has changed/,
  ],
  ['7,500 g', { grams: 7500 }, /g of firm tofu, not 7,500 g. Nothing has changed/],
  ['a negative amount', { grams: -5 }, /not -5 g. Nothing has changed/],
  [
    'a food that the meal lacks',
    { food: 'salmon', slot: 'lunch' },
    /can’t find “salmon” in lunch, so nothing has changed/,
  ],
  [
    'more kcal than the meal has',
    { replacement: 'pasta', grams: 700 },
    /can’t keep lunch near its 828 kcal with pasta, so nothing has changed/,
  ],
];
for (const [reason, fields, expectedText] of REFUSED_SWAPS) {
  test(`refuses ${reason}, whatever the model claims`, () => {
    const records = buildRecords({ profile: { dietExclusions: ['shellfish'] } });

    const reply = askAssistant({ ...TOFU_SWAP, ...fields }, records, { modelText: 'Done!' });

    assert.equal(reply.proposal, null);
    assert.match(reply.text, expectedText);
  });
}

test('drops a food that was excluded after the meal was edited', () => {
  const records = buildRecords({ profile: { dietExclusions: ['meat'] } });

  const reply = askAssistant({ type: 'addFood', food: 'tofu' }, records);

  assert.deepEqual(listProposedFoods(reply), [
    'White rice, cooked',
    'Broccoli',
    'Olive oil',
    'Firm tofu',
  ]);
});

test('refuses to change a checked meal', () => {
  const records = buildRecords({ meals: [buildPlannedMeal({ checked: true })] });

  const reply = askAssistant({ ...TOFU_SWAP, slot: 'lunch' }, records);

  assert.match(reply.text, /^You’ve already checked off lunch/);
});

test('asks back when two meals have the food', () => {
  const records = buildRecords({
    meals: [buildPlannedMeal(), buildPlannedMeal({ slot: 'dinner' })],
  });

  const reply = askAssistant(TOFU_SWAP, records);

  assert.deepEqual(
    reply.suggestions.map(({ text }) => text),
    ['Lunch: Chicken breast, cooked', 'Dinner: Chicken breast, cooked'],
  );
});

test('offers similar foods when no replacement is named', () => {
  const [{ intent }] = askAssistant({ type: 'swapFood', food: 'chicken' }).suggestions;

  assert.equal(listProposedFoods(askAssistant(intent))[0], 'Turkey breast, cooked');
});

test('offers a different dish each time', () => {
  const records = buildChatRecords();
  const requestRecipeId = () =>
    getProposedMeal(askAssistant({ type: 'chooseAnotherDish', slot: 'dinner' }, records)).recipeId;

  const recipeIds = [
    records.meal['2027-01-04/dinner'].recipeId,
    requestRecipeId(),
    requestRecipeId(),
  ];

  assert.equal(new Set(recipeIds).size, 3);
});

test('subtracts checked meals from what is left today', () => {
  const lunch = buildPlannedMeal({ gramsByFoodId: { 'white-rice-cooked': 200 }, checked: true });

  const reply = askAssistant({ type: 'showRemaining' }, buildRecords({ meals: [lunch] }));

  assert.match(reply.text, /^Left today:\n• 2,499 of 2,759 kcal/);
});

test('lists removed, new and resized items in that order', () => {
  const before = buildPlannedMeal({
    gramsByFoodId: { 'olive-oil': 12, broccoli: 100, banana: 120 },
  });
  const after = buildPlannedMeal({ gramsByFoodId: { 'olive-oil': 3, broccoli: 100, avocado: 50 } });

  assert.deepEqual(listItemChanges({ before, after }), [
    { food: 'Banana', beforeGrams: 120, afterGrams: null },
    { food: 'Avocado', beforeGrams: null, afterGrams: 50 },
    { food: 'Olive oil', beforeGrams: 12, afterGrams: 3 },
  ]);
});

test('proposes a dish that can be applied to an empty meal', () => {
  const records = buildRecords({ meals: [] });

  const reply = askAssistant({ type: 'chooseAnotherDish', slot: 'dinner' }, records);

  assert.equal(getProposalStatus(reply, records), 'open');
});

test('offers a dish when asked to add a food to an empty meal', () => {
  const reply = askAssistant({ type: 'addFood', food: 'banana', slot: 'dinner' });

  assert.equal(reply.suggestions[0].text, 'Suggest a dish');
});

test('says why no carbs move at the carb floor', () => {
  const records = buildRecords();
  Object.assign(records.targets['2027-01-04'], { kcal: 1700, carbsG: 160, hasLevelDays: false });

  assert.match(
    askAssistant({ type: 'explainDayTargets' }, records).text,
    /no day has carbs to spare/,
  );
});
