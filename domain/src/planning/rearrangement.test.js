import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildActiveWeek, buildDatedSession } from '@kilomile/test/factories/calendar.js';
import { buildPlan } from '@kilomile/test/factories/plans.js';
import fc from 'fast-check';
import { addDays } from '../dates/dates.js';
import { listRecoveryWarnings } from '../scheduling/recoveryWarnings.js';
import { applyRearrangement, proposeRearrangement } from './rearrangement.js';

const WEEK = buildActiveWeek();

function proposeOn(today, sessions, options) {
  return proposeRearrangement({ week: WEEK, sessions, today, ...options });
}

test('moves a missed session to a free day and leaves the others', () => {
  const sessions = [
    buildDatedSession('upper', DATES.monday),
    buildDatedSession('easy', DATES.tuesday),
  ];

  assert.deepEqual(proposeOn(DATES.tuesday, sessions), {
    moves: [{ sessionId: 'upper', date: '2027-01-06' }],
    droppedSessionIds: [],
  });
});

test('drops the less important session when one day is left', () => {
  const sessions = [
    buildDatedSession('long', DATES.friday, { order: 0 }),
    buildDatedSession('easy', DATES.saturday, { order: 1 }),
  ];

  assert.deepEqual(proposeOn(DATES.saturday, sessions), {
    moves: [{ sessionId: 'long', date: '2027-01-09' }],
    droppedSessionIds: ['easy'],
  });
});

test('passes over a day with too few minutes', () => {
  const week = buildActiveWeek({ minutesPerDay: 30, minutesByDay: { 5: 60 } });

  const { moves } = proposeOn(DATES.tuesday, [buildDatedSession('long', DATES.monday)], { week });

  assert.deepEqual(moves, [{ sessionId: 'long', date: '2027-01-09' }]);
});

test('keeps a rest day free by default', () => {
  const { droppedSessionIds } = proposeOn(DATES.sunday, [buildDatedSession('long', DATES.friday)]);

  assert.deepEqual(droppedSessionIds, ['long']);
});

test('uses a rest day with usesRestDays', () => {
  const sessions = [buildDatedSession('long', DATES.friday)];

  const { moves } = proposeOn(DATES.sunday, sessions, { usesRestDays: true });

  assert.deepEqual(moves, [{ sessionId: 'long', date: '2027-01-10' }]);
});

test('keeps a session that the athlete moved to a rest day', () => {
  const sessions = [buildDatedSession('long', DATES.sunday)];

  assert.deepEqual(proposeOn(DATES.friday, sessions), { moves: [], droppedSessionIds: [] });
});

test('does not put a long run on the day after finished leg work', () => {
  const sessions = [
    buildDatedSession('long', DATES.monday),
    buildDatedSession('lower', DATES.friday, { state: 'done' }),
  ];

  assert.deepEqual(proposeOn(DATES.saturday, sessions).droppedSessionIds, ['long']);
});

test('ignores added leg work that was never done', () => {
  const sessions = [
    buildDatedSession('long', DATES.monday),
    buildDatedSession('lower', DATES.friday, { weekId: null }),
  ];

  assert.equal(proposeOn(DATES.saturday, sessions).moves[0].date, '2027-01-09');
});

test('avoids leg days back to back', () => {
  const sessions = [
    buildDatedSession('lower', DATES.monday),
    buildDatedSession('full', DATES.tuesday, { state: 'done' }),
  ];

  assert.equal(proposeOn(DATES.wednesday, sessions).moves[0].date, '2027-01-07');
});

test('never moves a race', () => {
  const sessions = [buildDatedSession('race', DATES.monday)];

  assert.deepEqual(proposeOn(DATES.tuesday, sessions), { moves: [], droppedSessionIds: [] });
});

test('breaks no recovery rule for any days and any number of missed days', () => {
  const days = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  const property = fc.property(days, fc.integer({ min: 1, max: 6 }), (availableDays, dayCount) => {
    const { week, sessions } = buildPlan({ availableDays });

    const proposal = proposeOn(addDays(DATES.monday, dayCount), sessions, { week });

    assert.deepEqual(listRecoveryWarnings(applyRearrangement(sessions, proposal), week.id), []);
  });
  fc.assert(property, { numRuns: 60 });
});
