import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeBodyWeight } from './bodyWeight.js';

const OPTIONS = { startDate: '2026-01-01', weightUnit: 'kg' };

test('moves the trend only a little after a one-day jump', () => {
  const weighIns = [
    { date: '2027-01-03', weightKg: 80 },
    { date: '2027-01-04', weightKg: 82 },
  ];

  const { points } = summarizeBodyWeight(weighIns, OPTIONS);

  assert.equal(points[1].trend.toFixed(1), '80.3');
});

test('moves the trend all the way after a gap of months', () => {
  const weighIns = [
    { date: '2026-10-01', weightKg: 80 },
    { date: '2027-01-04', weightKg: 76 },
  ];

  const { points } = summarizeBodyWeight(weighIns, OPTIONS);

  assert.equal(points[1].trend.toFixed(1), '76.0');
});
