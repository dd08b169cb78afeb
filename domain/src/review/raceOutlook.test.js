import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeFinishEstimate, describeRaceCountdown, listPhasePeriods } from './raceOutlook.js';

const RACE_GOAL = { distance: 'tenK', date: '2027-02-14' };

test('groups the weeks to the race into phases', () => {
  assert.deepEqual(listPhasePeriods(RACE_GOAL, '2027-01-06'), [
    { phase: 'build', startDate: '2027-01-04', endDate: '2027-01-17', weekCount: 2 },
    { phase: 'peak', startDate: '2027-01-18', endDate: '2027-01-31', weekCount: 2 },
    { phase: 'taper', startDate: '2027-02-01', endDate: '2027-02-07', weekCount: 1 },
    { phase: 'race', startDate: '2027-02-08', endDate: '2027-02-14', weekCount: 1 },
    { phase: 'recovery', startDate: '2027-02-15', endDate: '2027-02-21', weekCount: 1 },
  ]);
});

const COUNTDOWN_CASES = [
  { today: '2027-02-13', expected: { value: '1', label: 'day to go' } },
  { today: '2027-02-14', expected: { value: 'Today', label: 'is race day' } },
  { today: '2027-02-16', expected: { value: '2', label: 'days ago' } },
];

for (const { today, expected } of COUNTDOWN_CASES) {
  test(`counts down with "${expected.value} ${expected.label}"`, () => {
    assert.deepEqual(describeRaceCountdown(RACE_GOAL, today), expected);
  });
}

test('rounds the finish range of a 25:00 runner’s 5K to 15 seconds', () => {
  const estimate = describeFinishEstimate({
    distance: 'fiveK',
    thresholdPaceSecPerKm: 318,
    distanceUnit: 'km',
  });

  assert.deepEqual(estimate, { timeRange: '24:30–25:45', paceRange: '4:54–5:09' });
});
