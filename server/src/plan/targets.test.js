import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import {
  copyRecordSet,
  findTargets,
  listDayMeals,
  readDayTargetInputs,
  readWeekPlan,
  replayOperations,
  resolveDayTargets,
  sumMealNutrients,
} from '@kilomile/domain';
import { NOW, TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildCheckIn } from '@kilomile/test/factories/plans.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const TOMORROW = '2027-01-05';
const NEXT_MONDAY = '2027-01-11';
// 140 minutes at 7 METs are 14 kcal per kg above rest, or 160 kcal a day at 80 kg.
const WEEKLY_RIDE = {
  id: 'ride',
  type: 'ride',
  durationMin: 140,
  effort: 5,
  firstDate: '2027-01-10',
  lastDate: null,
  skippedDates: [],
};

async function createAthlete(profileOverrides) {
  const api = await createTestApi();
  const profile = buildProfile(profileOverrides);
  return { ...(await api.createAthlete({ hasPlan: true, profile })), clock: api.clock };
}

function listWeekKcals(records) {
  return [TODAY, NEXT_MONDAY].map((date) => findTargets(records, date).kcal);
}

function getDayKcal({ records }, date, today = TODAY) {
  const meals = listDayMeals(records.meal, date);
  return resolveDayTargets({ ...readDayTargetInputs(records), meals, date, today }).kcal;
}

function findSession({ records }, focus) {
  return readWeekPlan(records, TODAY).sessions.find((session) => session.focus === focus);
}

function logRunToday(athlete, session, actualKm) {
  const result = { actualKm, actualSec: Math.round(actualKm * 380), effort: 5, finishedAt: NOW };
  return athlete.applyOperation('logRun', { session, date: TODAY, ...result });
}

test('starts a plan at the formula’s targets', async () => {
  assert.deepEqual(listWeekKcals((await createAthlete()).records), [2759, 2759]);
});

test('adds a weekly activity to the targets', async () => {
  const athlete = await createAthlete();

  await athlete.applyOperation('saveActivityPlan', WEEKLY_RIDE);

  assert.deepEqual(listWeekKcals(athlete.records), [2919, 2919]);
});

test('keeps the targets after a run that was a little longer than planned', async () => {
  const athlete = await createAthlete();
  const session = findSession(athlete, 'tempo');

  await logRunToday(athlete, session, session.runTarget.distanceKm + 2);

  assert.deepEqual(listWeekKcals(athlete.records), [2759, 2759]);
});

test('forgets a weekly distance that is corrected in week 1', async () => {
  const athlete = await createAthlete({ weeklyRunKm: 200 });

  await athlete.applyOperation('updateProfile', { date: TODAY, changes: { weeklyRunKm: 20 } });

  assert.deepEqual(listWeekKcals(athlete.records), [2759, 2759]);
});

test('keeps today’s targets when a check-in marks the week as missed', async () => {
  const athlete = await createAthlete();
  athlete.clock.setNow('2027-01-10T18:00:00Z');

  await athlete.callRoute('/checkin', {
    weekId: TODAY,
    effort: 6,
    jointPain: 0,
    completedSessionIds: [],
  });

  assert.equal(findTargets(athlete.records, '2027-01-10').kcal, 2759);
});

test('applies an offline goal change to the training of this week and the next', async () => {
  const athlete = await createAthlete();
  await athlete.applyOperation('saveActivityPlan', WEEKLY_RIDE);
  const operation = createOperation('updateProfile', { date: TOMORROW, changes: { goal: 'lose' } });

  const records = replayOperations([operation], copyRecordSet(athlete.records));

  assert.deepEqual(
    [TODAY, TOMORROW, NEXT_MONDAY].map((date) => findTargets(records, date).kcal),
    [2919, 2481, 2481],
  );
});

test('lists the stored targets in Week changes', async () => {
  const athlete = await createAthlete();

  await athlete.applyOperation('saveActivityPlan', { ...WEEKLY_RIDE, firstDate: '2027-01-17' });

  assert.deepEqual(athlete.records.week[NEXT_MONDAY].adjustments.at(-1), {
    kind: 'kcal',
    reason: 'training',
    before: 2759,
    after: 2919,
  });
});

test('lists targets that were accepted at the check-in in Week changes', async () => {
  const athlete = await createAthlete();
  const date = '2027-01-10';
  athlete.clock.setNow(`${date}T18:00:00Z`);
  const changes = { measuredExpenditure: { kcal: 2900, date } };
  await athlete.applyOperation('updateProfile', { date, changes });

  const checkIn = buildCheckIn(readWeekPlan(athlete.records, TODAY).sessions);
  const { week } = await athlete.callRoute('/checkin', checkIn);

  assert.deepEqual(week.adjustments.at(-1), {
    kind: 'kcal',
    reason: 'measured',
    before: 2759,
    after: 2900,
  });
});

test('moves both the target and the menu to the day of an early long run', async () => {
  const athlete = await createAthlete({ weeklyRunKm: 35, longestRunKm: 14 });
  const session = findSession(athlete, 'long');
  const listKcals = () =>
    [TODAY, session.date].flatMap((date) => [
      getDayKcal(athlete, date),
      sumMealNutrients(listDayMeals(athlete.records.meal, date)).kcal,
    ]);
  const previousKcals = listKcals();

  await logRunToday(athlete, session, session.runTarget.distanceKm);

  assert.deepEqual(
    listKcals().map((kcal, index) => Math.sign(Math.trunc((kcal - previousKcals[index]) / 300))),
    [1, 1, -1, -1],
  );
});

test('shows tomorrow the target that today ended with, after a run that followed the last meal', async () => {
  const athlete = await createAthlete();
  const meals = listDayMeals(athlete.records.meal, TODAY);
  await athlete.applyOperations(
    meals.map((meal) => createOperation('checkMeal', { meal, checkedAt: NOW })),
  );
  await logRunToday(athlete, findSession(athlete, 'long'), 9);
  const endOfDayKcal = getDayKcal(athlete, TODAY);
  athlete.clock.setNow(`${TOMORROW}T09:00:00Z`);

  const moves = [{ sessionId: findSession(athlete, 'tempo').id, date: '2027-01-10' }];
  await athlete.applyOperation('moveSessions', { moves });

  assert.equal(getDayKcal(athlete, TODAY, TOMORROW), endOfDayKcal);
});
