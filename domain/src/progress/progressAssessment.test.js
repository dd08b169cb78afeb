import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assessProgress } from './progressAssessment.js';

function buildSeries(value, change) {
  return { points: [{ date: '2026-11-02', value }, { date: '2027-01-04' }], change };
}

function buildLifts(...changes) {
  return changes.map((change) => ({
    exercise: { name: 'Deadlift' },
    series: buildSeries(100, change),
  }));
}

function buildWeeks(totals) {
  const overall = { distance: 0, dueCount: 40, doneCount: 40, completionPercent: 100, ...totals };
  return { overall };
}

function formatAssessment({ goal = 'maintain', ...overrides }) {
  const progress = {
    lifts: buildLifts(5, 5, 0),
    pace: buildSeries(300, -8),
    weight: buildSeries(80, 2),
    weeks: buildWeeks(),
    firstLogDate: '2026-11-02',
    lastLogDate: '2027-01-03',
    ...overrides,
  };
  const { title, message } = assessProgress(progress, {
    profile: { goal, weightUnit: 'kg' },
    today: '2027-01-04',
  });
  return `${title}: ${message}`;
}

for (const [situation, overrides, expected] of [
  [
    'stronger and faster',
    { weeks: buildWeeks({ distance: 20 }) },
    'You’ve improved: 2 of 3 lifts up · Pace 8 s faster',
  ],
  [
    'stronger, with a pace that is only estimated',
    {
      weeks: buildWeeks({ distance: 6 }),
      pace: {
        points: [
          { date: '2026-11-02', value: 445 },
          { date: '2027-01-04', isEstimated: true },
        ],
        change: 0,
      },
    },
    'You’ve improved: 2 of 3 lifts up',
  ],
  ['stronger in few lifts', { lifts: buildLifts(5, 0, 0) }, 'Holding steady: 1 of 3 lifts up'],
  ['weaker', { lifts: buildLifts(-5) }, 'You’ve lost some ground: Deadlift down'],
  [
    'heavier with a goal to lose',
    { goal: 'lose' },
    'Mixed results: 2 of 3 lifts up · Weight up 2 kg',
  ],
  [
    '0.5 kg heavier with a goal to lose',
    { goal: 'lose', weight: buildSeries(80, 0.5) },
    'You’ve improved: 2 of 3 lifts up · Weight steady',
  ],
  [
    'stronger while skipping the plan',
    { weeks: buildWeeks({ doneCount: 10, completionPercent: 25 }) },
    'You’ve improved: 2 of 3 lifts up · 10 of 40 sessions done',
  ],

  [
    'in the second week',
    { firstLogDate: '2026-12-28' },
    'Too early to tell: A trend takes two weeks of logs.',
  ],
  [
    'away for a month',
    { lastLogDate: '2026-12-04' },
    'No lifts or runs since 4 Dec 2026: Log one to see where you stand now.',
  ],
]) {
  test(`assesses an athlete who is ${situation}`, () => {
    assert.equal(formatAssessment(overrides), expected);
  });
}
