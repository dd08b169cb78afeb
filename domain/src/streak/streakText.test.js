import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDates } from '../dates/dates.js';
import { calculateStreak } from './streak.js';
import { describeStreakGap } from './streakText.js';

const FIVE_DAYS = listDates('2027-01-02', 5);

function describeGap(activeDates, today) {
  return describeStreakGap(calculateStreak({ activeDates, today }), today);
}

for (const [today, expected] of [
  ['2027-01-08', 'You missed Thursday, so a freeze kept your streak of 5 days alive.'],
  ['2027-01-09', 'You missed 2 days, so freezes kept your streak of 5 days alive.'],
  ['2027-01-10', 'With no freezes left, your streak of 5 days ended on Saturday.'],
  ['2027-01-20', 'With no freezes left, your streak of 5 days ended on 9 January.'],
]) {
  test(`explains the gap as seen on ${today}`, () => {
    assert.equal(describeGap(FIVE_DAYS, today).message, expected);
  });
}

test('shows the week of the missed day', () => {
  const statuses = describeGap(FIVE_DAYS, '2027-01-12').days.map((day) => day.status);

  assert.deepEqual(statuses, [
    'active',
    'active',
    'active',
    'frozen',
    'frozen',
    'lost',
    'inactive',
  ]);
});

test('shows the freezes of the missed day’s month', () => {
  const { stats } = describeGap(['2027-01-30'], '2027-02-01');

  assert.deepEqual(stats[1], { value: '1/2', label: 'freezes used' });
});

for (const [activeDate, today, expected] of [
  ['2027-01-29', '2027-01-31', 'Freezes refill on 1 February.'],
  ['2027-01-30', '2027-02-01', 'Those were January’s freezes. They refilled on 1 February.'],
]) {
  test(`says when the freezes refill, as seen on ${today}`, () => {
    assert.equal(describeGap([activeDate], today).footnote, expected);
  });
}
