import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildLift, buildRun, buildSetLogs } from '@kilomile/test/factories/reviewRecords.js';
import { buildRunLog } from '../../../test/factories/calendar.js';
import { createMeal } from '../nutrition/meals.js';
import { createTargetsRecord } from '../nutrition/targets.js';
import { createRecordSet, createUpserts } from '../records/records.js';
import { calculateWeekReview } from './weekReview.js';

const [LAST_MONDAY, MONDAY, TUESDAY, SUNDAY] = [
  '2026-12-28',
  '2027-01-04',
  '2027-01-05',
  '2027-01-10',
];

function reviewWeek(valuesByType) {
  const defaults = {
    profile: [buildProfile({ id: 'profile' })],
    targets: [createTargetsRecord(buildProfile(), MONDAY)],
  };
  const changes = createUpserts({ ...defaults, ...valuesByType });
  return calculateWeekReview(createRecordSet(changes), { startDate: MONDAY, today: SUNDAY });
}

/** Returns a checked meal for each entry of `kcalBySlot`. */
function buildMeals(date, kcalBySlot, dayTargets) {
  return Object.entries(kcalBySlot).map(([slot, kcal]) => {
    const items = [{ kcal, proteinG: 0, carbsG: 0, fatG: 0 }];
    return { ...createMeal({ date, slot, items, dayTargets }), checked: true };
  });
}

test('counts the logged sets against the planned ones', () => {
  const lift = buildLift({ state: 'done' });

  const { sets } = reviewWeek({ session: [lift], setLog: buildSetLogs(lift, 3) });

  assert.deepEqual(sets, { actual: 3, planned: 4, previous: null });
});

test('counts a skipped run in the plan only', () => {
  const { distanceKm } = reviewWeek({ session: [buildRun({ state: 'skipped' })] });

  assert.deepEqual(distanceKm, { actual: 0, planned: 8, previous: null });
});

test('counts a run added by hand as done but not as planned', () => {
  const { distanceKm } = reviewWeek({
    runLog: [buildRunLog(buildRun(), { sessionId: null, distanceKm: 5 })],
  });

  assert.deepEqual(distanceKm, { actual: 5, planned: 0, previous: null });
});

test('counts a session that was done early in its own week', () => {
  const earlyRun = buildRun({ date: '2027-01-03', state: 'done' });

  assert.equal(
    reviewWeek({ session: [earlyRun], runLog: [buildRunLog(earlyRun)] }).distanceKm.actual,
    8,
  );
});

test('gives the distance of the week before', () => {
  const lastRun = buildRun({ weekId: LAST_MONDAY, date: LAST_MONDAY, state: 'done' });

  assert.equal(
    reviewWeek({ session: [lastRun], runLog: [buildRunLog(lastRun)] }).distanceKm.previous,
    8,
  );
});

test('averages intake over the fully logged days', () => {
  const { intakeKcal } = reviewWeek({
    meal: [
      ...buildMeals(MONDAY, { lunch: 1200, dinner: 1400 }),
      ...buildMeals(TUESDAY, { lunch: 1300, dinner: 1500 }),
      ...buildMeals('2027-01-06', { breakfast: 600 }),
    ],
  });

  assert.deepEqual(intakeKcal, { actual: 2700, planned: 2759, dayCount: 2, previous: null });
});

test('leaves an unchecked meal out of the intake', () => {
  const [snack, ...meals] = buildMeals(MONDAY, {
    snack: 400,
    breakfast: 700,
    lunch: 800,
    dinner: 900,
  });

  const { intakeKcal } = reviewWeek({ meal: [{ ...snack, checked: false }, ...meals] });

  assert.equal(intakeKcal.actual, 2400);
});

test('leaves an unfinished today out of the intake', () => {
  assert.equal(reviewWeek({ meal: buildMeals(SUNDAY, { lunch: 600 }) }).intakeKcal.actual, null);
});

test('compares intake with the target that the day had', () => {
  const dayTargets = { kcal: 3111, proteinG: 144, carbsG: 490, fatG: 64 };

  const { intakeKcal } = reviewWeek({
    meal: buildMeals(MONDAY, { lunch: 1500, dinner: 1500 }, dayTargets),
  });

  assert.equal(intakeKcal.planned, 3111);
});

test('takes the last weigh-in of each week', () => {
  const { weightKg } = reviewWeek({
    weighIn: [
      { id: SUNDAY, date: SUNDAY, weightKg: 80 },
      { id: MONDAY, date: MONDAY, weightKg: 80.4 },
      { id: LAST_MONDAY, date: LAST_MONDAY, weightKg: 81 },
    ],
  });

  assert.deepEqual(weightKg, { actual: 80, plannedChange: 0, previous: 81 });
});

test('counts the weigh-in of a check-in made after the week', () => {
  const date = '2027-01-12';

  const { weightKg } = reviewWeek({
    checkIn: [{ id: MONDAY, date }],
    weighIn: [{ id: date, date, weightKg: 79 }],
  });

  assert.equal(weightKg.actual, 79);
});

test('leaves the weigh-in of a late check-in to the week before', () => {
  const { weightKg } = reviewWeek({
    checkIn: [{ id: LAST_MONDAY, date: MONDAY }],
    weighIn: [{ id: MONDAY, date: MONDAY, weightKg: 79 }],
  });

  assert.deepEqual(weightKg, { actual: null, plannedChange: null, previous: 79 });
});

test('plans the weight change from the deficit in that week’s targets', () => {
  const { weightKg } = reviewWeek({
    targets: [createTargetsRecord(buildProfile({ goal: 'lose' }), MONDAY)],
    weighIn: [{ id: SUNDAY, date: SUNDAY, weightKg: 80 }],
  });

  assert.equal(weightKg.plannedChange.toFixed(2), '-0.38');
});
