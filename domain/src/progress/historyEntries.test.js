import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeHistoryEntry, listHistoryWeeks } from './historyEntries.js';

const OPTIONS = { today: '2027-01-06', distanceUnit: 'km' };
const RUN = { date: '2027-01-04', focus: 'easy', distanceKm: 5, durationSec: 1500 };

for (const [title, record, expected] of [
  ['the time and pace of a logged run', RUN, 'Mon 4 Jan · 25:00 · 5:00 /km'],
  ['no time for an assumed run', { ...RUN, isAssumed: true }, 'Mon 4 Jan · Marked as done'],
]) {
  test(`shows ${title}`, () => {
    assert.equal(describeHistoryEntry({ kind: 'run', record }, OPTIONS).subtitle, expected);
  });
}

test('marks the week at the end of a page as incomplete', () => {
  const entries = [{ weekStart: '2027-01-04' }, { weekStart: '2026-12-28' }];

  const weeks = listHistoryWeeks({ entries, hasMore: true });

  assert.deepEqual(
    weeks.map((week) => week.isComplete),
    [true, false],
  );
});
