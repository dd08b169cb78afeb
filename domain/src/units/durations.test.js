import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDuration, formatPace, formatPaceWithUnit, joinDuration } from './durations.js';
import { convertToKm } from './units.js';

test('formats 299.7 s per km as 5:00, not 4:60', () => {
  assert.equal(formatPace(299.7), '5:00');
});

test('formats 5 mi in 50:00 as 10:00 /mi', () => {
  assert.equal(formatPaceWithUnit(3000 / convertToKm(5, 'mi'), 'mi'), '10:00 /mi');
});

for (const [durationSec, expected] of [
  [5, '0:05'],
  [1500, '25:00'],
  [3599.6, '1:00:00'],
  [6330, '1:45:30'],
]) {
  test(`formats ${durationSec} s as ${expected}`, () => {
    assert.equal(formatDuration(durationSec), expected);
  });
}

test('joins a duration typed with more than 59 minutes', () => {
  assert.equal(joinDuration({ hours: 0, minutes: 75, seconds: 30 }), 4530);
});
