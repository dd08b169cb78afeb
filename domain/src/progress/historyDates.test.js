import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatHistoryDay, formatHistoryWeek } from './historyDates.js';

test('adds the year to a week of an earlier year', () => {
  assert.equal(formatHistoryWeek('2022-03-07', '2027-01-06'), '7 – 13 Mar, 2022');
});

test('adds no year to yesterday on 1 January', () => {
  assert.equal(formatHistoryDay('2026-12-31', '2027-01-01'), 'Yesterday');
});
