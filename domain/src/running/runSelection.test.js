import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildDatedSession } from '../../../test/factories/calendar.js';
import { listRecentRuns } from './runSelection.js';

test('lists only done runs as recent, newest first', () => {
  const earlierRun = buildDatedSession('easy', DATES.lastSunday, { state: 'done' });
  const laterRun = buildDatedSession('tempo', DATES.monday, { state: 'done' });
  const plannedRun = buildDatedSession('long', DATES.saturday);

  assert.deepEqual(listRecentRuns([earlierRun, laterRun, plannedRun], []), [laterRun, earlierRun]);
});
