import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addChatExchange,
  buildChatRecords,
  buildPlannedMeal,
  decideProposal,
  readProposalStatus,
} from '@kilomile/test/factories/chats.js';
import { buildCustomFood } from '@kilomile/test/factories/meals.js';
import { sumMealNutrients } from '../../index.js';

const LUNCH_ID = '2027-01-04/lunch';
const EXTRAS_ID = '2027-01-04/extras';
const EGGS = { food: 'eggs', amount: 'two' };
const LOG_FOODS = { type: 'logFoods', foods: [{ food: 'latte', amount: 'a' }, EGGS] };
const FIT = { type: 'fitRestOfDay' };

function buildLunchRecords(lunchFields) {
  return buildChatRecords({ meals: [buildPlannedMeal(lunchFields)] });
}

function askAssistant(records, intent) {
  return addChatExchange(records, { assistant: 'nutrition', intent });
}

function applyIntent(records, intent) {
  const message = askAssistant(records, intent);
  decideProposal(records, message);
  return message;
}

function listFoods(meal) {
  return meal.items.map((item) => item.food);
}

test('logs food without a named meal as extras', () => {
  const records = buildLunchRecords();

  applyIntent(records, LOG_FOODS);

  assert.deepEqual(listFoods(records.meal[EXTRAS_ID]), ['Latte', 'Egg']);
});

test('logs a named meal in place of its plan', () => {
  const records = buildLunchRecords();

  applyIntent(records, { ...LOG_FOODS, slot: 'lunch' });

  const lunch = records.meal[LUNCH_ID];
  assert.deepEqual([listFoods(lunch), lunch.checked], [['Latte', 'Egg'], true]);
});

test('restores the plan on Undo', () => {
  const records = buildLunchRecords();
  const message = applyIntent(records, { ...LOG_FOODS, slot: 'lunch' });

  decideProposal(records, message, 'undoProposal');

  assert.deepEqual(records.meal[LUNCH_ID], buildPlannedMeal());
});

test('logs once for a second Apply', () => {
  const records = buildLunchRecords();

  decideProposal(records, applyIntent(records, LOG_FOODS));

  assert.equal(records.meal[EXTRAS_ID].items.length, 2);
});

test('adds a second helping to the first', () => {
  const records = buildLunchRecords();
  applyIntent(records, LOG_FOODS);

  applyIntent(records, LOG_FOODS);

  assert.equal(records.meal[EXTRAS_ID].items.length, 4);
});

test('refuses to replace a plan that has been eaten since', () => {
  const records = buildLunchRecords();
  const message = askAssistant(records, { ...LOG_FOODS, slot: 'lunch' });

  records.meal[LUNCH_ID].checked = true;

  assert.throws(() => decideProposal(records, message), { code: 'proposal_outdated' });
});

test('logs yesterday’s food on yesterday', () => {
  const { proposal } = askAssistant(buildLunchRecords(), { ...LOG_FOODS, day: 'yesterday' });

  assert.equal(proposal.logMealItems[0].mealId, '2027-01-03/extras');
});

test('names a food that it leaves out', () => {
  const foods = [EGGS, { food: 'zorblax', amount: '' }];

  const { text } = askAssistant(buildLunchRecords(), { type: 'logFoods', foods });

  assert.match(text, /I couldn’t find “zorblax”.*left out/);
});

test('logs the athlete’s own food', () => {
  const records = buildLunchRecords();
  records.customFood.own = buildCustomFood({ id: 'own', name: 'Nan’s slice' });

  applyIntent(records, { type: 'logFoods', foods: [{ food: 'nan’s slice' }] });

  assert.deepEqual(listFoods(records.meal[EXTRAS_ID]), ['Nan’s slice']);
});

test('fits the day to within 3% of its 2,759 kcal after extras', () => {
  const records = buildChatRecords();
  applyIntent(records, LOG_FOODS);

  applyIntent(records, FIT);

  const { kcal } = sumMealNutrients(Object.values(records.meal));
  assert.ok(Math.abs(kcal - 2759) <= 83, `received ${kcal} kcal`);
});

test('proposes no portions for a day that is on target', () => {
  assert.equal(askAssistant(buildChatRecords(), FIT).proposal, null);
});

test('outdates fitted portions once more is eaten', () => {
  const records = buildChatRecords();
  applyIntent(records, LOG_FOODS);
  const message = askAssistant(records, FIT);

  applyIntent(records, LOG_FOODS);

  assert.equal(readProposalStatus(records, message), 'outdated');
});

test('leaves all of tomorrow’s target, whatever was eaten today', () => {
  const records = buildLunchRecords({ checked: true });

  const { text } = askAssistant(records, { type: 'showRemaining', day: 'tomorrow' });

  assert.match(text, /^Left tomorrow:\n• 2,759 of 2,759 kcal/);
});
