import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TODAY } from '@kilomile/test/factories/athletes.js';
import { buildCustomFood, buildMeal } from '@kilomile/test/factories/meals.js';
import {
  applyOperation,
  buildLogSetPayload,
  buildPlanRecords,
} from '@kilomile/test/factories/plans.js';
import { createUpserts, mergeChanges } from '../records/records.js';
import { prepareOperation } from './operations.js';

const addField = (value) => ({ ...value, newField: 'kept' });

const planRecords = buildPlanRecords({ minutesByDay: { 5: 120 } });
const lift = Object.values(planRecords.session).find(({ kind }) => kind === 'lift');
const session = addField({ ...lift, exerciseSlots: lift.exerciseSlots.map(addField) });
const meal = addField({ ...buildMeal(), items: buildMeal().items.map(addField) });
const customFood = addField(buildCustomFood());
const storedRecords = mergeChanges(
  planRecords,
  createUpserts({ session: [session], meal: [meal], customFood: [customFood] }),
);

const readSession = (records) => records.session[session.id];
const readFirstSlot = (records) => readSession(records).exerciseSlots[0];

for (const [part, op, payload, readPart] of [
  ['a session', 'logSet', buildLogSetPayload(session), readSession],
  ["a session's slot", 'logSet', buildLogSetPayload(session), readFirstSlot],
  [
    'an edited slot',
    'saveExerciseSlot',
    { sessionId: session.id, slot: { ...session.exerciseSlots[0], sets: 9 } },
    readFirstSlot,
  ],
  [
    "a meal's item",
    'checkMeal',
    { meal, checkedAt: NOW },
    (records) => records.meal[meal.id].items[0],
  ],
  [
    'an edited custom food',
    'saveCustomFood',
    { ...customFood, name: 'Renamed' },
    (records) => records.customFood[customFood.id],
  ],
]) {
  test(`${op} sends no unknown field of ${part}`, () => {
    assert.doesNotMatch(JSON.stringify(prepareOperation({ op, payload })), /newField/);
  });

  test(`${op} keeps the stored unknown field of ${part}`, () => {
    const records = applyOperation(storedRecords, op, prepareOperation({ op, payload }).payload);

    assert.equal(readPart(records).newField, 'kept');
  });
}

test('replaces a map without an id as a whole', () => {
  const payload = { date: TODAY, changes: { minutesByDay: {} } };

  const records = applyOperation(storedRecords, 'updateProfile', payload);

  assert.deepEqual(records.profile.profile.minutesByDay, {});
});

test('refuses a known field of the wrong type without coercing it', () => {
  const payload = { date: TODAY, weightKg: '80' };

  assert.throws(() => prepareOperation({ op: 'saveWeighIn', payload }), { code: 'invalid_input' });
});
