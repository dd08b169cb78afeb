import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildDatedSession } from '@kilomile/test/factories/calendar.js';
import { listWeekDates } from '../dates/dates.js';
import { listMoveWarnings, listRecoveryWarnings } from './recoveryWarnings.js';

function buildSessions(focusesByDay) {
  return Object.entries(focusesByDay).map(([day, focus]) => buildDatedSession(focus, DATES[day]));
}

function listBrokenRules(sessions) {
  return listRecoveryWarnings(sessions, DATES.monday).map(({ rule }) => rule);
}

for (const [title, focusesByDay, expectedRules] of [
  ['legs before intervals', { monday: 'full', tuesday: 'interval' }, ['heavyBeforeKeyRun']],
  ['legs after a long run', { monday: 'long', tuesday: 'lower' }, []],
  ['legs two days before a long run', { monday: 'lower', wednesday: 'long' }, []],
  ['legs on the Sunday before', { lastSunday: 'lower', monday: 'long' }, ['heavyBeforeKeyRun']],
  ['a key run next Monday', { sunday: 'lower', nextMonday: 'long' }, ['heavyBeforeKeyRun']],
  ['three hard days', { monday: 'interval', tuesday: 'lower', wednesday: 'tempo' }, ['hardStreak']],
  ['legs five days before a race', { tuesday: 'lower', sunday: 'race' }, ['heavyBeforeRace']],
  ['legs six days before a race', { monday: 'lower', sunday: 'race' }, []],
]) {
  test(`finds ${expectedRules[0] ?? 'no warning'} for ${title}`, () => {
    assert.deepEqual(listBrokenRules(buildSessions(focusesByDay)), expectedRules);
  });
}

test('warns of a week with a session on every day', () => {
  const sessions = listWeekDates(DATES.monday).map((date) => buildDatedSession('easy', date));

  assert.deepEqual(listBrokenRules(sessions), ['noRestDay']);
});

test('ignores a skipped session', () => {
  const [lift, run] = buildSessions({ friday: 'lower', saturday: 'long' });

  assert.deepEqual(listBrokenRules([{ ...lift, state: 'skipped' }, run]), []);
});

test('names the rule and both sessions', () => {
  const sessions = buildSessions({ friday: 'lower', saturday: 'long' });

  assert.deepEqual(listRecoveryWarnings(sessions, DATES.monday), [
    {
      rule: 'heavyBeforeKeyRun',
      title: 'Heavy legs before a key run',
      message: 'Lower body on Friday leaves your legs tired for Long run on Saturday.',
      sessionIds: ['lower', 'long'],
    },
  ]);
});

test('names the day once for two sessions on the same day', () => {
  const sessions = ['lower', 'long'].map((focus) => buildDatedSession(focus, DATES.saturday));

  assert.equal(
    listRecoveryWarnings(sessions, DATES.monday)[0].message,
    'Lower body and Long run are both on Saturday, and each needs fresh legs.',
  );
});

test('names a run/walk by its title in the calendar', () => {
  const sessions = [
    buildDatedSession('full', DATES.friday),
    buildDatedSession('long', DATES.saturday, { runWalkStage: 0 }),
  ];

  assert.match(listRecoveryWarnings(sessions, DATES.monday)[0].message, /Run\/walk on Saturday/);
});

test('does not blame a move for a warning between other sessions', () => {
  const sessions = buildSessions({ monday: 'easy', friday: 'lower', saturday: 'long' });

  assert.deepEqual(listMoveWarnings({ session: sessions[0], date: DATES.tuesday, sessions }), []);
});
