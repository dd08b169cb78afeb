import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { COACHING_PROFILES } from '@kilomile/test/factories/coachingAthletes.js';
import { HALF_MARATHON_ANSWERS, buildIntakeRecords } from '@kilomile/test/factories/roadmaps.js';
import { planMenus } from '../menus/menus.js';
import { startPlan } from '../planning/planCommands.js';
import { readWeekPlan } from '../planning/planRecords.js';
import { previewFirstMenu, previewFirstWeek } from './firstWeek.js';
import { describeMainLift } from './firstWeekText.js';

const records = buildIntakeRecords(HALF_MARATHON_ANSWERS);
const { profile } = records.profile;

test('previews the sessions that generating the plan gives', () => {
  const expectedSessions = readWeekPlan(startPlan(records, { today: TODAY }), TODAY).sessions;

  assert.deepEqual(previewFirstWeek(records, { today: TODAY }).sessions, expectedSessions);
});

test('previews the next whole week on a Saturday, and counts the session before it', () => {
  const { startDate, earlySessionCount } = previewFirstWeek(records, { today: '2027-01-09' });

  assert.deepEqual(
    { startDate, earlySessionCount },
    { startDate: '2027-01-11', earlySessionCount: 1 },
  );
});

test('previews the dishes that a whole week of menus starts with', () => {
  const listTodayDishes = (meals) =>
    meals.filter(({ date }) => date === TODAY).map(({ recipeId }) => recipeId);
  const weekMeals = planMenus({
    profile,
    meals: [],
    startDate: TODAY,
    endDate: '2027-01-10',
    targetsList: Object.values(records.targets),
    sessions: Object.values(startPlan(records, { today: TODAY }).session),
  });

  const meals = previewFirstMenu(records, { today: TODAY });

  assert.deepEqual(listTodayDishes(meals), listTodayDishes(weekMeals));
});

// The formula gives her 1,984 kcal, and her plan holds 220 kcal a day more training than it includes.
const marathonerRecords = buildIntakeRecords(COACHING_PROFILES.marathoner);

test('previews daily calories that include the planned training', () => {
  assert.equal(previewFirstWeek(marathonerRecords, { today: TODAY }).kcal, 2204);
});

test('portions the previewed menu for the calories of the plan', () => {
  const [{ dayTargets }] = previewFirstMenu(marathonerRecords, { today: TODAY });

  assert.equal(dayTargets.kcal - 4 * dayTargets.carbShiftG, 2204);
});

test('relates the load of a known lift to its best', () => {
  const exerciseSlots = [
    { exerciseId: 'barbell-row', sets: 3, reps: 8, loadKg: 50 },
    { exerciseId: 'back-squat', sets: 4, reps: 6, loadKg: 93 },
  ];

  const { detail } = describeMainLift([{ exerciseSlots }], { profile });

  assert.equal(detail, '75 % of your 275 lb best');
});
