import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTargets } from '@kilomile/test/factories/meals.js';
import fc from 'fast-check';
import { sumBy } from '../collections/collections.js';
import { addDays, listWeekDates } from '../dates/dates.js';
import { LIFT_FOCUSES, RUN_FOCUSES, createSession } from '../training/sessions.js';
import { calculateDayTargets } from './dayTargets.js';
import { calculateRunFuel } from './runFuel.js';

const MONDAY = '2027-01-04';
const FOUR_DAY_WEEK = ['lower', null, 'tempo', 'upper', null, 'long', null];

/** `focuses` has one entry a day from Monday, with null for rest. */
function buildSessions(focuses) {
  return focuses
    .map((focus, index) =>
      createSession({ id: `s${index}`, weekId: MONDAY, date: addDays(MONDAY, index), focus }),
    )
    .filter((session) => session.focus !== null);
}

function calculateWeek(sessions, targets = buildTargets()) {
  return listWeekDates(MONDAY).map((date) => calculateDayTargets({ targets, sessions, date }));
}

function listShifts(sessions, targets) {
  return calculateWeek(sessions, targets).map((day) => day.carbShiftG);
}

function assertForAnyWeek(isValidWeek) {
  const focus = fc.constantFrom(null, null, ...LIFT_FOCUSES, ...RUN_FOCUSES);
  const focuses = fc.array(focus, { minLength: 8, maxLength: 8 });
  fc.assert(fc.property(focuses, (values) => isValidWeek(calculateWeek(buildSessions(values)))));
}

test('moves carbs from rest days to hard days, the long run and the day before it', () => {
  assert.deepEqual(listShifts(buildSessions(FOUR_DAY_WEEK)), [17, -51, 17, -17, 34, 51, -51]);
});

const REASON_CASES = [
  [1, 'Rest day: 51 g of carbs move to your harder days.'],
  [4, '34 g more carbs ahead of your long run.'],
  [5, '51 g more carbs for your long run.'],
];

for (const [dayIndex, expectedReason] of REASON_CASES) {
  test(`explains a day with "${expectedReason}"`, () => {
    assert.equal(calculateWeek(buildSessions(FOUR_DAY_WEEK))[dayIndex].reason, expectedReason);
  });
}

test('fuels Sunday for the next Monday’s long run', () => {
  const sessions = buildSessions(['upper', null, null, null, null, null, null, 'long']);

  assert.match(calculateWeek(sessions)[6].reason, /ahead of your long run/);
});

test('treats a skipped session as rest', () => {
  const sessions = buildSessions(['long']).map((session) => ({ ...session, state: 'skipped' }));

  assert.deepEqual(listShifts(sessions), [0, 0, 0, 0, 0, 0, 0]);
});

test('keeps a week level that has only sessions added by hand', () => {
  const sessions = [createSession({ id: 'manual', date: MONDAY, focus: 'long' })];

  assert.deepEqual(listShifts(sessions), [0, 0, 0, 0, 0, 0, 0]);
});

const LEVEL_CASES = [
  ['level days are on', { hasLevelDays: true }],
  ['carbs are at their floor', { kcal: 1700, carbsG: 160 }],
  ['kcal are at their floor', { kcal: 1200, proteinG: 80, carbsG: 140 }],
];

for (const [condition, overrides] of LEVEL_CASES) {
  test(`moves nothing when ${condition}`, () => {
    assert.deepEqual(
      listShifts(buildSessions(FOUR_DAY_WEEK), buildTargets(overrides)),
      [0, 0, 0, 0, 0, 0, 0],
    );
  });
}

test('keeps the week’s average within 1% of the targets', () => {
  assertForAnyWeek((days) => Math.abs(sumBy(days, (day) => day.kcal) / 7 - 2759) <= 27);
});

test('moves no day by more than 15% of its kcal', () => {
  assertForAnyWeek((days) => days.every((day) => Math.abs(day.kcal - 2759) <= 413));
});

test('keeps protein and fat level', () => {
  assertForAnyWeek((days) => days.every((day) => day.proteinG === 144 && day.fatG === 64));
});

test('needs no fuel for a run of 75 minutes', () => {
  assert.equal(calculateRunFuel({ durationMin: 75 }), null);
});

const FUEL_CASES = [
  [90, { carbsG: 50, gelCount: 2, intervalMin: 30, waterMl: 750 }],
  [180, { carbsG: 175, gelCount: 7, intervalMin: 25, waterMl: 1500 }],
];

for (const [durationMin, expectedFuel] of FUEL_CASES) {
  test(`takes ${expectedFuel.gelCount} gels on a run of ${durationMin} minutes`, () => {
    const { text, ...fuel } = calculateRunFuel({ durationMin });

    assert.deepEqual(fuel, expectedFuel);
  });
}
