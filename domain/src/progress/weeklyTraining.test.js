import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeWeeklyTraining } from './weeklyTraining.js';

const OPTIONS = { startDate: '2020-01-06', today: '2027-01-06', distanceUnit: 'km' };

function summarizeWeeks(weekTotals, overrides) {
  const firstLogDate = weekTotals[0]?.startDate ?? null;
  return summarizeWeeklyTraining(weekTotals, { ...OPTIONS, firstLogDate, ...overrides });
}

function buildTotals(startDate, overrides) {
  return { startDate, setCount: 40, runKm: 20, dueCount: 5, doneCount: 5, ...overrides };
}

test('fills weeks without sessions with zero, up to the current week', () => {
  const { points } = summarizeWeeks([buildTotals('2026-12-21')]);

  assert.deepEqual(
    points.map(({ date, setCount }) => [date, setCount]),
    [
      ['2026-12-21', 40],
      ['2026-12-28', 0],
      ['2027-01-04', 0],
    ],
  );
});

test('leaves the unfinished week out of the average', () => {
  const weekTotals = [
    buildTotals('2026-12-21', { runKm: 20 }),
    buildTotals('2026-12-28', { runKm: 30 }),
    buildTotals('2027-01-04', { runKm: 4 }),
  ];

  assert.equal(summarizeWeeks(weekTotals).average.distance, 25);
});

test('compares the later half of the finished weeks with the earlier half', () => {
  const weekTotals = [
    buildTotals('2026-12-07', { setCount: 40 }),
    buildTotals('2026-12-14', { setCount: 42 }),
    buildTotals('2026-12-21', { setCount: 44 }),
    buildTotals('2026-12-28', { setCount: 48 }),
  ];

  assert.deepEqual(summarizeWeeks(weekTotals).change, {
    weekCount: 2,
    setCount: 5,
    distance: 0,
  });
});

test('shows no change after a first week from Saturday and then equal weeks', () => {
  const weekTotals = [
    buildTotals('2026-12-07', { setCount: 5 }),
    buildTotals('2026-12-14', { setCount: 15 }),
    buildTotals('2026-12-21', { setCount: 15 }),
    buildTotals('2026-12-28', { setCount: 15 }),
  ];

  const { average, change } = summarizeWeeks(weekTotals, { firstLogDate: '2026-12-12' });

  assert.deepEqual([average.setCount, change.setCount], [15, 0]);
});

test('counts a break at the start of the period as weeks without training', () => {
  const dates = { startDate: '2026-12-07', firstLogDate: '2026-03-02' };

  const { average } = summarizeWeeks([buildTotals('2026-12-28')], dates);

  assert.equal(average.setCount, 10);
});

test('measures completion over all sessions due in the period', () => {
  const weekTotals = [
    buildTotals('2026-12-28', { dueCount: 6, doneCount: 4 }),
    buildTotals('2027-01-04', { dueCount: 2, doneCount: 2 }),
  ];

  assert.equal(summarizeWeeks(weekTotals).overall.completionPercent, 75);
});

test('starts the planned weeks at the first with a due session', () => {
  const importedWeek = buildTotals('2026-10-12', { dueCount: 0, doneCount: 0 });

  const { planned } = summarizeWeeks([importedWeek, buildTotals('2026-12-28')]);

  assert.equal(planned.overall.date, '2026-12-28');
});

test('groups five years into bars of five weeks', () => {
  const { points } = summarizeWeeks([buildTotals('2022-01-03')]);

  assert.deepEqual([points.length, points[0].weekCount], [53, 5]);
});

test('has no volume without any session', () => {
  assert.equal(summarizeWeeks([]).hasVolume, false);
});
