import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeThresholdPace } from './thresholdPace.js';

const OPTIONS = { startDate: '2026-12-07', today: '2027-01-04', distanceUnit: 'km' };
const PACES = [
  { date: '2026-06-01', thresholdPaceSecPerKm: 318 },
  { date: '2026-12-21', thresholdPaceSecPerKm: 310 },
];

test('covers a period from its first day to today with the pace in effect', () => {
  const series = summarizeThresholdPace(PACES, OPTIONS);

  assert.deepEqual(
    series.points.map(({ date, value }) => [date, value]),
    [
      ['2026-12-07', 318],
      ['2026-12-21', 310],
      ['2027-01-04', 310],
    ],
  );
});

test('measures the change in seconds per mile for an athlete who uses miles', () => {
  const series = summarizeThresholdPace(PACES, { ...OPTIONS, distanceUnit: 'mi' });

  assert.equal(series.change, -13);
});

test('converts the rounded threshold of a 35:00 5K back to 35:00', () => {
  const paces = [{ date: '2027-01-04', thresholdPaceSecPerKm: 445 }];

  const series = summarizeThresholdPace(paces, OPTIONS);

  assert.equal(series.points[0].fiveKSec, 35 * 60);
});

test('measures no change from a pace that was estimated from the level', () => {
  const paces = [
    { ...PACES[0], source: 'level' },
    { ...PACES[1], source: 'calculator' },
  ];

  assert.equal(summarizeThresholdPace(paces, OPTIONS).change, 0);
});
