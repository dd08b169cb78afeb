import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPaceChange, formatWeekSpan } from './progressText.js';

for (const [changeSec, expected] of [
  [-7, '7 s faster'],
  [4, '4 s slower'],
  [0, 'No change'],
]) {
  test(`formats a pace change of ${changeSec} s as "${expected}"`, () => {
    assert.equal(formatPaceChange(changeSec), expected);
  });
}

for (const [date, weekCount, expected] of [
  ['2027-01-11', 1, 'This week so far'],
  ['2027-01-04', 1, 'Week of 4 Jan'],
  ['2026-11-02', 5, '5 weeks from 2 Nov 2026'],
]) {
  test(`formats a span of weeks as "${expected}"`, () => {
    assert.equal(formatWeekSpan({ date, weekCount }, '2027-01-13'), expected);
  });
}
