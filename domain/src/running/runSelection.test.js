import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildDatedSession, buildLoggedRun } from '@kilomile/test/factories/calendar.js';
import { findCurrentRun, listRecentRuns } from './runSelection.js';

const LOGGED_RUN = buildLoggedRun();
const LONG_RUN = buildDatedSession('long', DATES.saturday);

for (const [title, sessions, expectedId] of [
  ['today’s finished run over the next run', [LOGGED_RUN, LONG_RUN], 'easy'],
  [
    'today’s open run over a finished one',
    [LOGGED_RUN, buildDatedSession('tempo', DATES.monday)],
    'tempo',
  ],
  [
    'the next run over one missed last week',
    [buildDatedSession('tempo', DATES.lastSunday), LONG_RUN],
    'long',
  ],
  [
    'the next run over a skipped one',
    [buildDatedSession('tempo', DATES.monday, { state: 'skipped' }), LONG_RUN],
    'long',
  ],
]) {
  test(`prefers ${title}`, () => {
    assert.equal(findCurrentRun(sessions, DATES.monday).id, expectedId);
  });
}

test('prefers this week’s missed run over next week’s run', () => {
  const sessions = [LONG_RUN, buildDatedSession('tempo', DATES.nextMonday)];

  assert.equal(findCurrentRun(sessions, DATES.sunday).id, 'long');
});

test('lists only logged runs as recent, newest first', () => {
  const earlierRun = buildLoggedRun({ date: DATES.lastSunday });

  assert.deepEqual(listRecentRuns([earlierRun, LOGGED_RUN, LONG_RUN], []), [
    LOGGED_RUN,
    earlierRun,
  ]);
});
