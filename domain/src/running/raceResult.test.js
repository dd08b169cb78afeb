import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateFiveKSeconds, raceResultSchema } from './raceResult.js';

const DISTANCE_MESSAGE = 'Distance can be 1 km to 42.2 km.';
const TIME_MESSAGE = 'Time can be 10 minutes to 6 hours.';
const IMPLAUSIBLE_MESSAGE =
  'That pace is too fast or too slow for zones. Check the distance and time.';

test('converts a four-hour marathon to a 25:01 5 km', () => {
  assert.equal(calculateFiveKSeconds({ distanceKm: 42.195, durationSec: 14_400 }), 1501);
});

for (const [distanceKm, durationSec] of [
  [1, 600],
  [42.2, 21_600],
  [5, 720],
  [5, 4500],
]) {
  test(`accepts ${distanceKm} km in ${durationSec} s`, () => {
    assert.equal(raceResultSchema.isValidSync({ distanceKm, durationSec }), true);
  });
}

for (const [distanceKm, durationSec, message] of [
  [0.9, 600, DISTANCE_MESSAGE],
  [42.3, 14_400, DISTANCE_MESSAGE],
  [NaN, 1500, 'Enter distance as a number.'],
  [2, 599, TIME_MESSAGE],
  [42.2, 21_601, TIME_MESSAGE],
  [5, null, TIME_MESSAGE],
  [42.2, 600, IMPLAUSIBLE_MESSAGE],
  [1, 21_600, IMPLAUSIBLE_MESSAGE],
]) {
  test(`rejects ${distanceKm} km in ${durationSec} s`, () => {
    assert.throws(() => raceResultSchema.validateSync({ distanceKm, durationSec }), { message });
  });
}

test('states limits in miles that lie within 1 to 42.2 km', () => {
  const options = { context: { distanceUnit: 'mi' } };

  assert.throws(
    () => raceResultSchema.validateSync({ distanceKm: 0.5, durationSec: 600 }, options),
    {
      message: 'Distance can be 0.7 mi to 26.2 mi.',
    },
  );
});
