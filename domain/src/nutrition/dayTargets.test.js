import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMeal, buildTargets } from '@kilomile/test/factories/meals.js';
import fc from 'fast-check';
import { sumBy } from '../collections/collections.js';
import { addDays, listWeekDates } from '../dates/dates.js';
import { LIFT_FOCUSES, RUN_FOCUSES } from '../sessions/sessionTypes.js';
import { createSession } from '../sessions/sessions.js';
import { resolveDayTargets } from './dayTargets.js';

const MONDAY = '2027-01-04';
const FOUR_DAY_WEEK = ['lower', null, 'tempo', 'upper', null, 'long', null];

/** `focuses` has one entry a day from Monday, with null for rest. */
function buildSessions(focuses) {
  return focuses.flatMap((focus, index) =>
    focus
      ? [createSession({ id: `s${index}`, weekId: MONDAY, date: addDays(MONDAY, index), focus })]
      : [],
  );
}

function calculateWeek(sessions, targets = buildTargets()) {
  return listWeekDates(MONDAY).map((date) =>
    resolveDayTargets({ targetsList: [targets], sessions, date, today: MONDAY }),
  );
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

test('does not call a walk a run', () => {
  const [session] = buildSessions(['easy']);

  assert.match(calculateWeek([{ ...session, workoutType: 'walk' }])[0].reason, /for your walk\.$/);
});

const REASON_CASES = [
  [1, 'Rest day: 51 g of carbs move to your harder days.'],
  [2, '17 g more carbs for your hard run.'],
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

const LONG_RUN_DAY = { kcal: 2963, proteinG: 144, carbsG: 453, fatG: 64 };
const REST_DAY = { kcal: 2555, proteinG: 144, carbsG: 351, fatG: 64 };

/** The sessions as they stand give Monday 2,827 kcal. */
function resolveMondayKcal({ today = '2027-01-05', meals }) {
  const sessions = buildSessions(FOUR_DAY_WEEK);
  return resolveDayTargets({ date: MONDAY, today, targetsList: [buildTargets()], sessions, meals })
    .kcal;
}

test('lets today follow a moved session before its meals are replanned', () => {
  const meals = [buildMeal({ dayTargets: LONG_RUN_DAY })];

  assert.equal(resolveMondayKcal({ today: MONDAY, meals }), 2827);
});

test('keeps a past day’s target after a session has moved', () => {
  assert.equal(resolveMondayKcal({ meals: [buildMeal({ dayTargets: LONG_RUN_DAY })] }), 2963);
});

test('gives a past day the target of its last replan', () => {
  const meals = [
    buildMeal({ slot: 'breakfast', dayTargets: LONG_RUN_DAY, checked: true }),
    buildMeal({ slot: 'lunch', dayTargets: REST_DAY, checked: true }),
    buildMeal({ slot: 'dinner', dayTargets: LONG_RUN_DAY, isEdited: true }),
  ];

  assert.equal(resolveMondayKcal({ meals }), 2555);
});

test('keeps a past day level that was over before the plan began', () => {
  assert.equal(resolveMondayKcal({ meals: [buildMeal()] }), 2759);
});

test('keeps the target that a past day ended with when the goal changed after its last meal', () => {
  const meals = [buildMeal({ dayTargets: { kcal: 2345, proteinG: 144, carbsG: 298, fatG: 64 } })];

  assert.equal(resolveMondayKcal({ meals }), 2827);
});

test('does not take a goal change of 100 g of carbs for a past day’s shift', () => {
  const dayTargets = { kcal: 2359, proteinG: 144, carbsG: 302, fatG: 64, carbShiftG: 0 };

  assert.equal(resolveMondayKcal({ meals: [buildMeal({ dayTargets })] }), 2827);
});

test('gives a two-hour run the full 15% of kcal', () => {
  const sessions = buildSessions(FOUR_DAY_WEEK);
  sessions.at(-1).runTarget = { durationMin: 127 };

  assert.equal(listShifts(sessions)[5], 103);
});

test('gives no reason for a shift under 10 g', () => {
  const [monday] = calculateWeek(buildSessions(FOUR_DAY_WEEK), buildTargets({ carbsG: 176 }));

  assert.deepEqual([monday.carbShiftG, monday.reason], [5, null]);
});

test('keeps a day level in a week of illness', () => {
  const weeks = [{ startDate: MONDAY, override: { isIll: true } }];
  const inputs = { targetsList: [buildTargets()], sessions: buildSessions(['lower']), weeks };

  const day = resolveDayTargets({ ...inputs, date: '2027-01-05', today: '2027-01-05' });

  assert.equal(day.carbShiftG, 0);
});
