import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDayMeals } from '@kilomile/test/factories/activity.js';
import { buildDatedSession } from '@kilomile/test/factories/calendar.js';
import { listDates } from '../dates/dates.js';
import { buildMealsAchievement, buildStreakAchievement } from './achievements.js';
import { calculateStreak } from './streak.js';

const TODAY = '2027-01-08';

function buildMealDay({ date = TODAY, mealCount }) {
  const sessions = [buildDatedSession('long', '2027-01-09')];
  return buildMealsAchievement({
    date,
    today: TODAY,
    meals: buildDayMeals({ date, mealCount }),
    sessions,
  });
}

test('counts only the meals that were eaten, and their nutrients', () => {
  assert.deepEqual(buildMealDay({ mealCount: 3 }).stats, [
    { value: '3 meals', label: 'logged' },
    { value: '1,800', label: 'kcal' },
    { value: '90 g', label: 'protein' },
  ]);
});

test('names the meals of a day that had only some', () => {
  const [breakfast, , , dinner] = buildDayMeals({ date: TODAY });
  const meals = [breakfast, dinner, { ...dinner, slot: 'extras' }];

  const { subtitle } = buildMealsAchievement({ date: TODAY, today: TODAY, meals, sessions: [] });

  assert.equal(subtitle, 'Breakfast and dinner, logged.');
});

test('ties today’s meals to tomorrow’s session', () => {
  assert.equal(buildMealDay({}).subtitle, 'Fueled for tomorrow’s long run.');
});

test('does not mention tomorrow for a past day', () => {
  assert.equal(
    buildMealDay({ date: '2027-01-07' }).subtitle,
    'Every meal of the day, checked off.',
  );
});

test('counts the active days of earlier streaks on a streak card', () => {
  const activeDates = [...listDates('2026-12-01', 5), '2027-01-07', TODAY];

  const { stats } = buildStreakAchievement(calculateStreak({ activeDates, today: TODAY }), TODAY);

  assert.deepEqual(stats[2], { value: '7 days', label: 'active in total' });
});
