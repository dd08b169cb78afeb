import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeRaceDay, describeUnusedGoalTime } from './racePlan.js';

// A 5K in 25:00, which predicts 52:39 for 10 km.
const THRESHOLD_PACE_SEC_PER_KM = 318;

function describeRace(distance, goalTimeSec, distanceUnit = 'km') {
  return describeRaceDay(
    { distance, goalTimeSec },
    { thresholdPaceSecPerKm: THRESHOLD_PACE_SEC_PER_KM, distanceUnit },
  );
}

test('splits a realistic goal time evenly', () => {
  assert.deepEqual(describeRace('tenK', 51 * 60).splits, [
    { label: '2 km', time: '10:12' },
    { label: '4 km', time: '20:24' },
    { label: '6 km', time: '30:36' },
    { label: '8 km', time: '40:48' },
    { label: 'Finish', time: '51:00' },
  ]);
});

test('gives splits in miles', () => {
  assert.deepEqual(describeRace('fiveK', 1500, 'mi').splits[0], { label: '1 mi', time: '8:03' });
});

test('paces the race by the prediction when the goal is over 5 % faster', () => {
  assert.equal(describeRace('tenK', 45 * 60).pace, '5:16');
});

test('advises gels for a two-hour race', () => {
  assert.match(describeRace('halfMarathon', 7200).fuel, /^Take 3 energy gels/);
});

const GOAL_CASES = [
  { goalMin: 45, expectedTitle: '45:00 is a stretch for now' },
  { goalMin: 51, expectedTitle: undefined },
  { goalMin: 59, expectedTitle: 'You’re already ahead of 59:00' },
];

for (const { goalMin, expectedTitle } of GOAL_CASES) {
  test(`says ${expectedTitle ?? 'nothing'} about a 10K goal of ${goalMin} minutes`, () => {
    const raceGoal = { distance: 'tenK', goalTimeSec: goalMin * 60 };

    assert.equal(describeUnusedGoalTime(raceGoal, THRESHOLD_PACE_SEC_PER_KM)?.title, expectedTitle);
  });
}
