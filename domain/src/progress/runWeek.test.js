import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeRunWeek } from './runWeek.js';

const MONDAY = '2027-01-04';
const TUESDAY_LOG = { date: '2027-01-05', distanceKm: 4 };

function buildPlannedRun(date) {
  return { kind: 'run', state: 'planned', date, exerciseSlots: [], runTarget: { distanceKm: 10 } };
}

function summarizeOnWednesday({ runs = [], runLogs = [TUESDAY_LOG], distanceUnit = 'km' }) {
  return summarizeRunWeek(MONDAY, { runs, runLogs, distanceUnit, today: '2027-01-06' });
}

for (const [title, training, expected] of [
  ['adds a coming run to the total', { runs: [buildPlannedRun('2027-01-09')] }, '4 of 14 km'],
  ['leaves a missed run out of the total', { runs: [buildPlannedRun(MONDAY)] }, '4 km'],
  ['gives the distance in miles', { distanceUnit: 'mi' }, '2.5 mi'],
]) {
  test(title, () => {
    const { value, caption } = summarizeOnWednesday(training);

    assert.equal(`${value} ${caption}`, expected);
  });
}

test('scales each day to the longest', () => {
  const { days } = summarizeOnWednesday({ runs: [buildPlannedRun('2027-01-09')] });

  assert.deepEqual(
    days.map((day) => day.barShare),
    [0, 0.4, 0, 0, 0, 1, 0],
  );
});

test('has no summary of a week without a run', () => {
  assert.equal(summarizeOnWednesday({ runLogs: [] }), null);
});
