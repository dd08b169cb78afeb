import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { addChatExchange, buildChatRecords } from '@kilomile/test/factories/chats.js';
import { DIET_EXCLUSIONS, EQUIPMENT } from '../index.js';
import { buildChatPrompt } from '../serverRules.js';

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

test('sends nothing about an athlete whose consent did not name Health data', () => {
  const records = buildChatRecords();
  addAnswers(records, 1, 'Earlier');
  records.notice = { 'model-consent': { id: 'model-consent', date: null } };

  assert.doesNotMatch(JSON.stringify(buildMessages(records)), /\d (?:kg|km|kcal)|Earlier/);
});
