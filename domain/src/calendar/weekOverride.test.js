import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildActiveWeek } from '@kilomile/test/factories/calendar.js';
import { canOverrideWeek, createWeekOverride, describeWeekOverride } from './weekOverride.js';

const WEEK = buildActiveWeek({ minutesByDay: { 5: 120 } });

for (const [title, changes, isIll, expectedOverride] of [
  ['is null for the usual answers', {}, false, null],
  ['holds only what differs', { equipment: [] }, false, { equipment: [] }],
  ['ignores the answers in a week of illness', { equipment: [] }, true, { isIll: true }],
  [
    'keeps the minutes of single days',
    { minutesPerDay: 30 },
    false,
    { minutesPerDay: 30, minutesByDay: { 5: 120 } },
  ],
]) {
  test(`the override ${title}`, () => {
    const answers = { ...WEEK.planInputs, ...changes };

    assert.deepEqual(createWeekOverride(WEEK, { answers, isIll }), expectedOverride);
  });
}

for (const [override, expectedText] of [
  [{ availableDays: [0, 3], minutesPerDay: 30 }, 'Mon, Thu · 30 min'],
  [{ equipment: [] }, 'Bodyweight only'],
]) {
  test(`describes an override as "${expectedText}"`, () => {
    assert.equal(describeWeekOverride({ ...WEEK, override }), expectedText);
  });
}

test('cannot override a week that has ended while the phone was offline', () => {
  assert.equal(canOverrideWeek(WEEK, DATES.nextMonday), false);
});
