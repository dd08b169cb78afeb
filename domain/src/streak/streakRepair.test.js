import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPlan } from '@kilomile/test/factories/plans.js';
import { calculateStreak } from './streak.js';
import { findRepairableDate, findStreakRepair } from './streakRepair.js';

const { week, sessions } = buildPlan();
const profile = { availableDays: [0, 1, 2, 3, 4, 5] };
const listSessionsInState = (state) => sessions.map((session) => ({ ...session, state }));

for (const [description, context, expectedKind] of [
  [
    'a workout that was left open',
    { date: '2027-01-08', sessions: listSessionsInState('inProgress') },
    'openWorkout',
  ],
  ['an unlogged lift', { date: '2027-01-08' }, 'lift'],
  ['an unlogged run', { date: '2027-01-09' }, 'run'],
  ['a planned rest day', { date: '2027-01-10' }, 'recoveryCheck'],
  ['a skipped session', { date: '2027-01-09', sessions: listSessionsInState('skipped') }, 'other'],
  ['a rest day without a plan', { date: '2027-01-10', week: undefined }, 'recoveryCheck'],
  ['a training day without a plan', { date: '2027-01-09', week: undefined, sessions: [] }, 'other'],
  [
    'a day before a midweek start',
    { date: '2027-01-05', week: { firstDate: '2027-01-06' }, sessions: [] },
    'other',
  ],
]) {
  test(`finds the repair ${expectedKind} for ${description}`, () => {
    assert.equal(findStreakRepair({ week, sessions, profile, ...context }).kind, expectedKind);
  });
}

for (const [title, activeDates, expectedDate] of [
  ['repairs the later of two missed days first', ['2027-01-08'], '2027-01-10'],
  ['repairs a missed day that an active one follows', ['2027-01-08', '2027-01-10'], '2027-01-09'],
  ['repairs no day from four days ago', ['2027-01-04'], undefined],
]) {
  test(title, () => {
    const today = '2027-01-11';

    assert.equal(findRepairableDate(calculateStreak({ activeDates, today }), today), expectedDate);
  });
}
