import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listBestEfforts } from './bestEfforts.js';
import {
  describeRepeats,
  describeSplits,
  describeUntrackedTime,
  listRunRecords,
} from './resultText.js';

function buildRepeat(durationSec, paceRange = { minSec: 289, maxSec: 312 }) {
  return { kind: 'work', distanceKm: 1, durationSec, paceRange };
}

function buildMileRun(date, durationSec, distanceKm = 3) {
  return {
    date,
    distanceKm,
    durationSec: 1100,
    recording: { measuredKm: 3, bestEfforts: [{ distance: 'mile', durationSec }] },
  };
}

test('compares each repeat with its target, by whole seconds', () => {
  const { title, rows } = describeRepeats(
    { steps: [280, 312.4, 313].map((sec) => buildRepeat(sec)) },
    'km',
  );

  assert.deepEqual(
    [title, ...rows.map(({ comparison }) => comparison)],
    ['1 of 3 repeats on pace', 'fast', 'onPace', 'slow'],
  );
});

test('holds repeats that go by effort to no pace', () => {
  const { title, subtitle } = describeRepeats(
    { steps: [buildRepeat(400, null), buildRepeat(410, null)] },
    'km',
  );

  assert.deepEqual([title, subtitle], ['2 repeats', 'Run by effort']);
});

test('ends the splits with the pace of the last part of a kilometre', () => {
  const { rows } = describeSplits(
    { splitsSec: { km: [360, 300] }, measuredKm: 2.5, measuredSec: 860 },
    'km',
  );

  assert.deepEqual(
    rows.map(({ label, pace }) => `${label} ${pace}`),
    ['1 6:00', '2 5:00', '0.50 6:40'],
  );
});

test('names a best effort that beats only this year’s runs', () => {
  const earlierLogs = [buildMileRun('2026-11-02', 480), buildMileRun('2027-01-04', 510)];

  assert.deepEqual(listRunRecords(buildMileRun('2027-02-09', 501), earlierLogs), [
    { title: 'Fastest mile this year', subtitle: '8:21, 9 seconds better' },
  ]);
});

test('names no record for a mile that is slower than the average of a typed 5K', () => {
  const typedRun = { date: '2027-01-11', distanceKm: 5, durationSec: 1500, recording: null };
  const earlierLogs = [buildMileRun('2027-01-04', 510), typedRun];

  assert.deepEqual(listRunRecords(buildMileRun('2027-02-09', 501), earlierLogs), []);
});

test('names no record for a first run', () => {
  assert.deepEqual(listRunRecords(buildMileRun('2027-02-09', 501), []), []);
});

test('drops recorded best efforts once the distance is corrected by 10%', () => {
  assert.deepEqual(listBestEfforts(buildMileRun('2027-02-09', 501, 2.7)), []);
});

test('counts a typed 5.1 km as a 5K at its pace', () => {
  assert.deepEqual(listBestEfforts({ distanceKm: 5.1, durationSec: 1530, recording: null }), [
    { distance: 'fiveK', durationSec: 1500 },
  ]);
});

test('estimates the whole distance of a run whose last third had no GPS', () => {
  const measurements = { recording: { measuredKm: 4, measuredSec: 1800 }, untrackedSec: 600 };

  assert.match(describeUntrackedTime(measurements, 'km').message, /about 6 km in all/);
});
