import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateProfileThresholdPace,
  calculateRunZones,
  convertThresholdToFiveKSec,
} from './zones.js';

test('gives a threshold of 5:18 per km for 5 km in 25:00', () => {
  const runZones = calculateRunZones({ distanceKm: 5, durationSec: 1500 });

  assert.equal(runZones.thresholdPaceSecPerKm, 318);
});

test('puts the zone boundaries of a 25:00 5 km at 6:48, 6:01, 5:35 and 5:12', () => {
  const runZones = calculateRunZones({ distanceKm: 5, durationSec: 1500 });

  assert.deepEqual(runZones.zones, [
    { zone: 1, minSec: 408, maxSec: null },
    { zone: 2, minSec: 361, maxSec: 408 },
    { zone: 3, minSec: 335, maxSec: 361 },
    { zone: 4, minSec: 312, maxSec: 335 },
    { zone: 5, minSec: null, maxSec: 312 },
  ]);
});

test('converts 10 km in 50:00 to its 5 km time before deriving the threshold', () => {
  const runZones = calculateRunZones({ distanceKm: 10, durationSec: 3000 });

  assert.equal(runZones.thresholdPaceSecPerKm, 305);
});

for (const [runLevel, expected] of [
  ['beginner', 445],
  ['intermediate', 343],
  ['advanced', 280],
]) {
  test(`estimates a threshold of ${expected} s per km for the level ${runLevel}`, () => {
    assert.equal(calculateProfileThresholdPace({ runLevel, fiveKSeconds: null }), expected);
  });
}

test('prefers a 5 km time to the level', () => {
  assert.equal(calculateProfileThresholdPace({ runLevel: 'beginner', fiveKSeconds: 1500 }), 318);
});

test('converts a threshold back to its 5 km time', () => {
  assert.equal(convertThresholdToFiveKSec(318), 1500);
});
