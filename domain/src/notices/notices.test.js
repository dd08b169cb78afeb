import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TODAY, buildAccount } from '@kilomile/test/factories/athletes.js';
import { buildDatedSession } from '@kilomile/test/factories/calendar.js';
import { validateOperation } from '../operations/operations.js';
import { isStreakGapDismissed, listNotices } from './notices.js';

const DUE_WEEK = { id: '2026-12-28', startDate: '2026-12-28' };
const CONFLICTING_SESSIONS = [
  buildDatedSession('lower', '2027-01-05'),
  buildDatedSession('long', '2027-01-06'),
];

const LAPSED_STATE = {
  account: buildEndingAccount('2027-01-03T12:00:00Z'),
  sessions: [{ ...buildDatedSession('upper', TODAY), weekId: TODAY }],
};

function buildEndingAccount(premiumExpiresAt, premiumWillRenew = false) {
  return buildAccount({ isPremium: true, premiumExpiresAt, premiumWillRenew });
}

function listAccountNotices(overrides) {
  return listNotices({
    placement: 'today',
    dismissalsById: {},
    account: buildAccount({ isPremium: true }),
    sessions: [],
    now: new Date(NOW),
    today: TODAY,
    timeZone: 'UTC',
    ...overrides,
  });
}

for (const [title, state, expectedKinds] of [
  ['has no notice when nothing needs attention', {}, []],
  ['announces a due check-in', { dueWeek: DUE_WEEK }, ['checkIn']],
  ['asks for no check-in without premium', { dueWeek: DUE_WEEK, account: buildAccount() }, []],
  ['warns of a broken recovery rule', { sessions: CONFLICTING_SESSIONS }, ['recovery']],
  ['does not warn of a missed lift', { sessions: CONFLICTING_SESSIONS, today: '2027-01-06' }, []],
  [
    'drops a warning whose sessions are past',
    { sessions: CONFLICTING_SESSIONS, today: '2027-01-07' },
    [],
  ],
  [
    'announces that premium ends in 7 days',
    { account: buildEndingAccount('2027-01-11T12:00:00Z') },
    ['premiumEnding'],
  ],
  [
    'has no notice 8 days before premium ends',
    { account: buildEndingAccount('2027-01-12T12:00:00Z') },
    [],
  ],
  [
    'has no notice when premium will renew',
    { account: buildEndingAccount('2027-01-06T12:00:00Z', true) },
    [],
  ],
  ['announces that premium has ended while a planned week is left', LAPSED_STATE, ['premiumEnded']],
  [
    'has no premium notice after the last planned week',
    { ...LAPSED_STATE, today: '2027-01-11' },
    [],
  ],
  [
    'puts a recovery warning before the rest timer tip on Workout',
    { placement: 'workout', sessions: CONFLICTING_SESSIONS },
    ['recovery'],
  ],
  [
    'shows the rest timer tip with a workout to do',
    { placement: 'workout', sessions: [buildDatedSession('upper', TODAY)] },
    ['restTimer'],
  ],
  ['has no rest timer tip without a workout to do', { placement: 'workout' }, []],
  [
    'hides a dismissed notice',
    { dueWeek: DUE_WEEK, dismissalsById: { 'check-in:2026-12-28': {} } },
    [],
  ],
  [
    'announces a check-in after the previous one was dismissed',
    { dueWeek: DUE_WEEK, dismissalsById: { 'check-in:2026-12-21': {} } },
    ['checkIn'],
  ],
]) {
  test(title, () => {
    const kinds = listAccountNotices(state).map((notice) => notice.kind);

    assert.deepEqual(kinds, expectedKinds);
  });
}

test('asks for the check-in only after a session that is still open today', () => {
  const sessions = [buildDatedSession('long', TODAY, { weekId: DUE_WEEK.id })];

  const [notice] = listAccountNotices({ dueWeek: DUE_WEEK, sessions });

  assert.equal(notice.message, 'Train first, then say how the week went.');
});

test('names the last day of premium in the athlete’s time zone', () => {
  const account = buildEndingAccount('2027-01-08T02:00:00Z');

  const [notice] = listAccountNotices({ account, timeZone: 'America/Los_Angeles' });

  assert.match(notice.message, /Thursday 7 January/);
});

for (const [kind, state] of [
  ['checkIn', { dueWeek: DUE_WEEK }],
  ['recovery', { sessions: CONFLICTING_SESSIONS }],
  ['premiumEnded', LAPSED_STATE],
  ['premiumEnding', { account: buildEndingAccount('2027-01-08T02:00:00.000Z') }],
]) {
  test(`gives the ${kind} notice an id that dismissNotice accepts`, () => {
    const [{ id, date }] = listAccountNotices(state);

    assert.doesNotThrow(() =>
      validateOperation({ op: 'dismissNotice', payload: { noticeId: id, date } }),
    );
  });
}

for (const [noticeId, expected] of [
  ['streak-gap:2027-01-12', true],
  ['streak-gap:2027-01-11', true],
  ['streak-gap:2027-01-10', false],
  ['tip:rest-timer', false],
]) {
  test(`the dismissal ${noticeId} ${expected ? 'covers' : 'leaves'} a gap on 11 January`, () => {
    assert.equal(isStreakGapDismissed({ date: '2027-01-11' }, { [noticeId]: {} }), expected);
  });
}
