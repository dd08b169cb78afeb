import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { addChatExchange, buildChatRecords } from '@kilomile/test/factories/chats.js';
import {
  DIET_EXCLUSIONS,
  EQUIPMENT,
  buildChatPrompt,
  parseModelReply,
  parsePhotoItems,
} from '../index.js';

const SAUCE = { food: 'herb sauce', grams: 25, kcal: 85, proteinG: 0.5, carbsG: 2, fatG: 8.5 };

function buildMessages(records, question = 'Hello') {
  return buildChatPrompt({ assistant: 'coach', question, records, today: TODAY }).messages;
}

function addAnswers(records, count, text) {
  const exchange = {
    assistant: 'coach',
    intent: { type: 'answer' },
    question: text,
    modelText: text,
  };
  Array.from({ length: count }).forEach(() => addChatExchange(records, exchange));
}

function repeatItems(items, count) {
  return Array(count).fill(items).flat();
}

function buildOverfullRecords() {
  const raceGoal = { distance: 'halfMarathon', date: '2027-09-29' };
  const records = buildChatRecords({
    profile: { equipment: EQUIPMENT, raceGoal, hasLevelDays: false },
  });
  records.profile.profile.dietExclusions = DIET_EXCLUSIONS;
  records.week[TODAY].adjustments = repeatItems([{ kind: 'hold', reason: 'noCheckIn' }], 50);
  for (const session of Object.values(records.session))
    session.exerciseSlots = repeatItems(session.exerciseSlots, 3);
  for (const meal of Object.values(records.meal)) meal.items = repeatItems(meal.items, 6);
  addAnswers(records, 10, 'a'.repeat(1000));
  return records;
}

const PROMPT_FACTS = {
  profile: /male, age 30, 180 cm, 80 kg/,
  'current week': /Lower body \(planned\): Back squat 3 × 8/,
  targets: /Targets today: 2759 kcal, 144 g protein/,
  'day’s meals': /lunch \(planned, \d+ kcal\)/,
  'ramp limit': /Longest run allowed: 8 km/,
  'race phase': /You’re in the base phase/,
  'last adjustments': /This is your first week/,
};
const [systemMessage] = buildMessages(
  buildChatRecords({
    profile: { displayName: 'Alexandra', raceGoal: { distance: 'tenK', date: '2027-06-06' } },
  }),
);
for (const [name, expectedText] of Object.entries(PROMPT_FACTS)) {
  test(`tells the model the ${name}`, () => {
    assert.match(systemMessage.content, expectedText);
  });
}

test('does not tell the model the athlete’s name', () => {
  assert.doesNotMatch(systemMessage.content, /Alexandra/);
});

test('sends the last three exchanges before the question', () => {
  const records = buildChatRecords({ meals: [] });
  addAnswers(records, 5, 'Earlier');

  const roles = buildMessages(records).map(({ role }) => role);

  assert.equal(roles.join(' '), 'system user assistant user assistant user assistant user');
});

test('keeps the longest prompt under 10,000 characters', () => {
  const messages = buildMessages(buildOverfullRecords(), 'a'.repeat(1000));

  const { length } = messages.map(({ content }) => content).join('');
  assert.ok(length < 10_000, `length must be under 10000, received ${length}`);
});

const UNUSABLE_OUTPUTS = {
  null: null,
  'a string': 'Sure!',
  'no intent': { text: 'Sure!' },
  'an unknown type': { intent: { type: 'deleteAccount' }, text: '' },
  'the other assistant’s type': { intent: { type: 'swapExercises' }, text: '' },
  'grams as text': { intent: { type: 'addFood', food: 'rice', grams: '50' }, text: '' },
  'its own proposal': {
    intent: { type: 'answer' },
    text: 'Done',
    proposal: { replaceMealItems: [] },
  },
  'an empty answer': { intent: { type: 'answer' }, text: ' ' },
  'raw JSON as its answer': { intent: { type: 'answer' }, text: '{"intent": {"type": "sw' },
  'a NUL character': { intent: { type: 'addFood', food: 'ri\0ce' }, text: '' },
};
for (const [name, output] of Object.entries(UNUSABLE_OUTPUTS)) {
  test(`rejects a model reply with ${name}`, () => {
    assert.equal(parseModelReply('nutrition', output), null);
  });
}

test('replaces the model’s figures with the catalog’s for a known food', () => {
  const [item] = parsePhotoItems({
    items: [{ ...SAUCE, food: 'steamed white rice', grams: 200, kcal: 999 }],
  });

  assert.deepEqual([item.food, item.kcal], ['White rice, cooked', 260]);
});

test('keeps the model’s figures for a food that the catalog lacks', () => {
  assert.deepEqual(parsePhotoItems({ items: [SAUCE] }), [
    { ...SAUCE, foodId: null, food: 'Herb sauce', source: 'photo' },
  ]);
});

for (const fields of [
  { grams: 7500 },
  { grams: 0 },
  { kcal: 900 },
  { fatG: -1 },
  { proteinG: 30 },
]) {
  test(`drops a photo item with ${JSON.stringify(fields)}`, () => {
    assert.deepEqual(parsePhotoItems({ items: [{ ...SAUCE, ...fields }] }), []);
  });
}

test('rejects a photo result that is off-schema', () => {
  assert.equal(parsePhotoItems({ foods: ['rice'] }), null);
});
