import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildActiveWeek, buildDatedSession } from '@kilomile/test/factories/calendar.js';
import { listRecoverableSessions, listSessionActions } from './calendarActions.js';

const WEEK = buildActiveWeek();
const MISSED_RUN = buildDatedSession('easy', DATES.monday);
const today = DATES.tuesday;

for (const [title, fields, week, expectedActions] of [
  ['a missed session', {}, WEEK, ['move', 'skip']],
  ['an added session', { weekId: null }, undefined, ['move', 'remove']],
  ['a race', { focus: 'race' }, WEEK, ['skip']],
  ['a skipped session', { state: 'skipped' }, WEEK, ['unskip']],
  ['a skipped session of a closed week', { state: 'skipped' }, { ...WEEK, state: 'closed' }, []],
  ['a session in progress', { state: 'inProgress' }, WEEK, ['deleteLog']],
  ['a finished session', { state: 'done' }, WEEK, ['editLog', 'deleteLog']],
]) {
  test(`offers ${expectedActions.join(' and ') || 'nothing'} for ${title}`, () => {
    const session = { ...MISSED_RUN, ...fields };

    assert.deepEqual(listSessionActions({ session, week, today }), expectedActions);
  });
}

test('counts a session as recoverable once its day has passed', () => {
  const sessions = [MISSED_RUN, buildDatedSession('upper', today)];

  assert.deepEqual(listRecoverableSessions({ week: WEEK, sessions, today }), [MISSED_RUN]);
});

test('recovers no session in a week of illness', () => {
  const week = { ...WEEK, override: { isIll: true } };

  assert.deepEqual(listRecoverableSessions({ week, sessions: [MISSED_RUN], today }), []);
});
