import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDates } from '../dates/dates.js';
import { createSeries } from './series.js';

const FIVE_YEARS = listDates('2022-01-01', 1826).map((date, value) => ({ date, value }));

test('positions points by their dates', () => {
  const history = ['2027-01-01', '2027-01-02', '2027-01-05'].map((date) => ({ date, value: 1 }));

  const { points } = createSeries(history, '2027-01-01');

  assert.deepEqual(
    points.map((point) => point.position),
    [0, 0.25, 1],
  );
});

test('reports no change for a single point', () => {
  assert.equal(createSeries([{ date: '2027-01-01', value: 80 }], '2027-01-01').change, null);
});

test('samples five years of days down to 52 points', () => {
  assert.equal(createSeries(FIVE_YEARS, '2022-01-01').points.length, 52);
});

test('measures the change of a sampled series between the true first and last values', () => {
  assert.equal(createSeries(FIVE_YEARS, '2022-01-01').change, 1825);
});

test('keeps the highest point of a sampled series', () => {
  const history = FIVE_YEARS.with(1, { date: '2022-01-02', value: 5000 });

  assert.equal(createSeries(history, '2022-01-01').points[1].value, 5000);
});
