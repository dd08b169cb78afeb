import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  adjustDayMinutes,
  createAnswersSchema,
  findEquipmentPreset,
  findUniformMinutes,
  pickChangedAnswers,
  toggleAvailableDay,
} from './answers.js';

test('picks only the answers that changed', () => {
  const previousAnswers = { goal: 'lose', weightKg: 80, minutesByDay: { 5: 120 } };

  const changes = pickChangedAnswers(previousAnswers, {
    goal: 'gain',
    weightKg: 80,
    minutesByDay: { 5: 120 },
  });

  assert.deepEqual(changes, { goal: 'gain' });
});

test('picks a cleared answer as null', () => {
  assert.deepEqual(pickChangedAnswers({ fiveKSeconds: 1500 }, { fiveKSeconds: null }), {
    fiveKSeconds: null,
  });
});

test('does not count a reordered list as a change', () => {
  assert.deepEqual(
    pickChangedAnswers({ injuries: ['knee', 'hip'] }, { injuries: ['hip', 'knee'] }),
    {},
  );
});

test('casts a blank name to null', () => {
  const schema = createAnswersSchema(['displayName'], '2027-01-04');

  assert.deepEqual(schema.validateSync({ displayName: '  ' }), { displayName: null });
});

test('recognizes an equipment preset in any order', () => {
  assert.equal(findEquipmentPreset(['bands', 'dumbbells']), 'home');
});

test('keeps available days in weekday order', () => {
  assert.deepEqual(toggleAvailableDay([0, 5], 2), [0, 2, 5]);
});

for (const [minutes, direction, expected] of [
  [60, 1, 75],
  [90, 1, 120],
  [60, -1, 50],
  [67, -1, 60],
  [20, -1, 20],
  [240, 1, 240],
]) {
  test(`adjusts ${minutes} minutes in direction ${direction} to ${expected}`, () => {
    assert.equal(adjustDayMinutes(minutes, direction), expected);
  });
}

test('finds no uniform minutes when one available day differs', () => {
  assert.equal(
    findUniformMinutes({ availableDays: [0, 5], minutesPerDay: 60, minutesByDay: { 5: 120 } }),
    null,
  );
});

test('ignores the minutes of a day that is not available', () => {
  assert.equal(
    findUniformMinutes({ availableDays: [0], minutesPerDay: 60, minutesByDay: { 5: 120 } }),
    60,
  );
});
