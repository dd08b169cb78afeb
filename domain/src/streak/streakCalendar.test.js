import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateStreak } from './streak.js';
import { listStreakMonthWeeks, listStreakMonths } from './streakCalendar.js';

const STREAK = calculateStreak({
  activeDates: ['2026-12-29', '2026-12-30', '2027-01-01'],
  today: '2027-01-02',
});

test('counts each month’s active and frozen days, newest first', () => {
  assert.deepEqual(listStreakMonths(STREAK), [
    { startDate: '2027-01-01', activeDayCount: 1, freezeCount: 0 },
    { startDate: '2026-12-01', activeDayCount: 2, freezeCount: 1 },
  ]);
});

test('lists the current month before anything is logged', () => {
  const months = listStreakMonths(calculateStreak({ activeDates: [], today: '2027-01-08' }));

  assert.deepEqual(months, [{ startDate: '2027-01-01', activeDayCount: 0, freezeCount: 0 }]);
});

test('leaves the days of another month empty', () => {
  const [firstWeek] = listStreakMonthWeeks(STREAK, '2027-01-01');

  assert.deepEqual(firstWeek.slice(3, 5), [null, { date: '2027-01-01', status: 'active' }]);
});

for (const [startDate, expectedCount] of [
  ['2027-02-01', 4],
  ['2027-01-01', 5],
  ['2027-05-01', 6],
]) {
  test(`lays out the month from ${startDate} in ${expectedCount} weeks`, () => {
    assert.equal(listStreakMonthWeeks(STREAK, startDate).length, expectedCount);
  });
}
