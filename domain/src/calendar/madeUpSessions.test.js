import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildActiveWeek, buildDatedSession } from '@kilomile/test/factories/calendar.js';
import { proposeRearrangement } from '../planning/rearrangement.js';
import { summarizeToday } from '../review/daySummary.js';
import { getSessionStatus, listEffectiveSessions } from '../sessions/calendarStatus.js';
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

const PLANNED_RUN = { ...buildDatedSession('easy', DATES.tuesday), id: 'planned' };
const SAME_DAY_CONTEXT = {
  weeks: [],
  sessions: [PLANNED_RUN, UNPLANNED_RUN],
  today: DATES.tuesday,
};

test('shows today’s easy run as made up by an unplanned easy run of today', () => {
  assert.equal(getSessionStatus(PLANNED_RUN, SAME_DAY_CONTEXT), 'madeUp');
});

test('keeps today’s intervals due after an unplanned easy run', () => {
  const intervals = buildDatedSession('interval', DATES.tuesday);
  const context = { ...SAME_DAY_CONTEXT, sessions: [intervals, UNPLANNED_RUN] };

  assert.equal(getSessionStatus(intervals, context), 'planned');
});

test('has Today show the unplanned run in place of the one that it replaced', () => {
  const { mainSession, otherSessions } = summarizeToday(SAME_DAY_CONTEXT);

  assert.deepEqual([mainSession, ...otherSessions], [UNPLANNED_RUN]);
});

test('makes the unplanned run current in place of the one that it replaced', () => {
  assert.equal(findCurrentSession(SAME_DAY_CONTEXT.sessions, SAME_DAY_CONTEXT), UNPLANNED_RUN);
});

test('counts no volume for a replaced run', () => {
  assert.deepEqual(listEffectiveSessions(SAME_DAY_CONTEXT.sessions, DATES.tuesday), [
    UNPLANNED_RUN,
  ]);
});
