import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { buildHealthWeight, buildHealthWorkout } from '@kilomile/test/factories/healthRecords.js';
import { parseHealthChanges } from './sourceRecords.js';

const PHONE_IN_TOKYO = { now: new Date(NOW), timeZone: 'Asia/Tokyo' };

function parseWorkout(overrides) {
  const changes = { workouts: [buildHealthWorkout(overrides)], weights: [], deletedIds: [] };
  return parseHealthChanges(changes, PHONE_IN_TOKYO).workouts[0];
}

for (const [title, startedAt, timeZone, expectedDate] of [
  ['that crosses midnight', '2027-01-03T14:50:00Z', 'Asia/Tokyo', '2027-01-03'],
  ['before a flight', '2027-01-03T03:30:00Z', 'America/New_York', '2027-01-02'],
  ['with only an offset', '2027-01-03T03:30:00Z', '-05:00', '2027-01-02'],
  ['without a zone', '2027-01-02T21:00:00Z', undefined, '2027-01-03'],
  ['with an unknown zone', '2027-01-02T21:00:00Z', 'Watch/Local', '2027-01-03'],
]) {
  test(`dates a run ${title} on ${expectedDate}`, () => {
    assert.equal(parseWorkout({ startedAt, timeZone }).date, expectedDate);
  });
}

for (const distanceKm of [undefined, 0, 60]) {
  test(`keeps only the time of a 35-minute run with distanceKm ${distanceKm}`, () => {
    const workout = parseWorkout({ distanceKm });

    assert.deepEqual([workout.durationSec, workout.distanceKm], [2100, null]);
  });
}

for (const [heartRateBpm, expectedBpm] of [
  [151.6, 152],
  [0, null],
  [undefined, null],
]) {
  test(`reads heartRateBpm ${heartRateBpm} as ${expectedBpm}`, () => {
    assert.equal(parseWorkout({ heartRateBpm }).heartRateBpm, expectedBpm);
  });
}

for (const [title, overrides] of [
  ['that was started by accident', { durationSec: 12 }],
  ['that was left running for two days', { durationSec: 172_800 }],
  ['from the future', { startedAt: '2031-01-04T07:00:00Z' }],
]) {
  test(`leaves out a workout ${title}`, () => {
    assert.equal(parseWorkout(overrides), undefined);
  });
}

test('leaves out a weight of 4 kg', () => {
  const changes = { workouts: [], weights: [buildHealthWeight({ weightKg: 4 })], deletedIds: [] };

  assert.deepEqual(parseHealthChanges(changes, PHONE_IN_TOKYO).weights, []);
});
