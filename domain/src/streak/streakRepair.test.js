import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPlan } from '@kilomile/test/factories/plans.js';
import { findStreakRepair } from './streakRepair.js';

const { week, sessions } = buildPlan();
const withState = (state) => sessions.map((session) => ({ ...session, state }));

for (const [description, context, expectedKind] of [
  [
    'a workout that was left open',
    { date: '2027-01-08', sessions: withState('inProgress') },
    'openWorkout',
  ],
  ['an unlogged lift', { date: '2027-01-08' }, 'lift'],
  ['an unlogged run', { date: '2027-01-09' }, 'run'],
  ['a planned rest day', { date: '2027-01-10' }, 'recoveryCheck'],
  ['a skipped session', { date: '2027-01-09', sessions: withState('skipped') }, 'other'],
  ['a day without a plan', { date: '2027-01-10', week: undefined }, 'other'],
  ['a day four days ago', { date: '2027-01-07' }, undefined],
]) {
  test(`finds the repair ${expectedKind} for ${description}`, () => {
    assert.equal(
      findStreakRepair({ week, sessions, today: '2027-01-11', ...context })?.kind,
      expectedKind,
    );
  });
}
