import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLift, buildRun } from '@kilomile/test/factories/reviewRecords.js';
import { listWeekStripDays, summarizeToday } from './daySummary.js';

const MONDAY = '2027-01-04';

const STATUS_CASES = [
  { weeks: [], expected: 'none' },
  { weeks: [{ startDate: MONDAY, override: null }], expected: 'current' },
  { weeks: [{ startDate: MONDAY, override: { isIll: true } }], expected: 'ill' },
  { weeks: [{ startDate: '2027-01-11' }], expected: 'upcoming' },
  { weeks: [{ startDate: '2026-12-28' }], expected: 'expired' },
];

for (const { weeks, expected } of STATUS_CASES) {
  test(`reports the plan status '${expected}'`, () => {
    assert.equal(summarizeToday({ weeks, sessions: [], today: MONDAY }).planStatus, expected);
  });
}

test('puts a session still to do before a finished one', () => {
  const sessions = [buildLift({ state: 'done' }), buildRun({ order: 1 })];

  const { mainSession } = summarizeToday({ weeks: [], sessions, today: MONDAY });

  assert.equal(mainSession.kind, 'run');
});

test('puts a workout in progress before a planned session', () => {
  const sessions = [buildRun(), buildLift({ state: 'inProgress', order: 1 })];

  const { mainSession } = summarizeToday({ weeks: [], sessions, today: MONDAY });

  assert.equal(mainSession.kind, 'lift');
});

test('does not call the days before a midweek start rest days', () => {
  const week = { firstDate: '2027-01-09' };
  const sessions = [buildRun({ date: '2027-01-09' })];

  const days = listWeekStripDays({ week, sessions, today: '2027-01-09' });

  assert.deepEqual(
    days.filter((day) => day.isRestDay).map((day) => day.date),
    ['2027-01-10'],
  );
});

test('reports a workout that was left open three days ago', () => {
  const sessions = [buildLift({ date: MONDAY, state: 'inProgress' })];

  const { unfinishedSession } = summarizeToday({ weeks: [], sessions, today: '2027-01-07' });

  assert.equal(unfinishedSession.date, MONDAY);
});

test('keeps the order of a day’s sessions in the week strip when the first is done', () => {
  const sessions = [buildLift({ state: 'done' }), buildRun({ order: 1 })];

  const [monday] = listWeekStripDays({ sessions, today: MONDAY });

  assert.deepEqual(
    monday.sessions.map(({ kind }) => kind),
    ['lift', 'run'],
  );
});
