import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildDatedSession, buildLoggedRun } from '@kilomile/test/factories/calendar.js';
import { calculateCalendarTotals, describeCalendarWeek, listCalendarDays } from './calendarWeek.js';

const today = DATES.tuesday;
const FINISHED_LIFT = buildDatedSession('upper', DATES.monday, { state: 'done', effort: 7 });
const TWO_SET_LOGS = [{ sessionId: 'upper' }, { sessionId: 'upper' }];

for (const [week, startDate, expectedText] of [
  [{ index: 6, phase: null, reductions: [] }, DATES.monday, 'Week 6'],
  [{ index: 6, phase: 'build', reductions: [] }, DATES.monday, 'Week 6 · Build'],
  [
    { index: 6, phase: null, reductions: [{ reason: 'lighterWeek' }] },
    DATES.monday,
    'Week 6 · Lighter',
  ],
  [undefined, '2026-12-28', 'Last week'],
  [undefined, '2026-12-14', 'December 2026'],
]) {
  test(`describes a week as "${expectedText}"`, () => {
    assert.equal(describeCalendarWeek({ week, startDate, today }), expectedText);
  });
}

for (const [title, session, setLogs, expectedSetCount] of [
  ['the prescribed sets of a lift to come', buildDatedSession('upper', today), [], 4],
  ['the logged sets of a finished lift', FINISHED_LIFT, TWO_SET_LOGS, 2],

  ['no sets of a missed lift', buildDatedSession('upper', DATES.monday), [], 0],
  ['no sets of a skipped lift', buildDatedSession('upper', today, { state: 'skipped' }), [], 0],
]) {
  test(`counts ${title}`, () => {
    const { setCount } = calculateCalendarTotals({
      sessions: [session],
      setLogs,
      runLogs: [],
      today,
    });

    assert.equal(setCount, expectedSetCount);
  });
}

test('counts the actual distance of a logged run', () => {
  const { session, runLog } = buildLoggedRun({ distanceKm: 4.5 });

  assert.equal(
    calculateCalendarTotals({ sessions: [session], setLogs: [], runLogs: [runLog], today }).runKm,
    4.5,
  );
});

test('summarises a finished lift by its logged sets and effort', () => {
  const [monday] = listCalendarDays({
    startDate: DATES.monday,
    sessions: [FINISHED_LIFT],
    setLogs: TWO_SET_LOGS,
    runLogs: [],
    today,
  });

  assert.equal(monday.entries[0].summary, '2 sets · Effort 7');
});
