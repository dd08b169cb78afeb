import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildActiveWeek, buildDatedSession } from '@kilomile/test/factories/calendar.js';
import { proposeRearrangement } from '../planning/rearrangement.js';
import { getSessionStatus } from '../sessions/calendarStatus.js';
import { findCurrentSession } from '../sessions/currentSession.js';
import { listRecoverableSessions } from './calendarActions.js';

const MISSED_RUN = buildDatedSession('tempo', DATES.monday);
const UNPLANNED_RUN = buildDatedSession('easy', DATES.tuesday, { weekId: null, state: 'done' });
const NEXT_RUN = buildDatedSession('long', DATES.nextMonday);
const CONTEXT = {
  week: buildActiveWeek(),
  sessions: [MISSED_RUN, UNPLANNED_RUN, NEXT_RUN],
  today: DATES.wednesday,
};

test('shows a missed run as made up by an unplanned one', () => {
  assert.equal(getSessionStatus(MISSED_RUN, CONTEXT), 'madeUp');
});

test('does not offer to recover a made-up run', () => {
  assert.deepEqual(listRecoverableSessions(CONTEXT), []);
});

test('leaves a made-up run out of a rearrangement', () => {
  assert.deepEqual(proposeRearrangement(CONTEXT), { moves: [], droppedSessionIds: [] });
});

test('does not make a made-up run the current one', () => {
  assert.equal(findCurrentSession(CONTEXT.sessions, CONTEXT), NEXT_RUN);
});
