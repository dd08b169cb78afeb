import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyIntakeSuggestions, suggestIntakeAnswers } from './intakeSuggestions.js';

const SET = {
  date: '2026-12-20',
  exerciseId: 'back-squat',
  setType: 'working',
  loadKg: 100,
  reps: 5,
};

function suggestFrom({ setLogs = [], runs = [] }) {
  const runLogs = runs.map(([date, distanceKm, durationSec = distanceKm * 360]) => ({
    date,
    distanceKm,
    durationSec,
  }));
  return suggestIntakeAnswers({ setLogs, runLogs, today: '2027-01-04' });
}

test('suggests the set with the highest estimated maximum', () => {
  const { knownLifts } = suggestFrom({ setLogs: [{ ...SET, loadKg: 110, reps: 1 }, SET] });

  assert.deepEqual(knownLifts, [{ exerciseId: 'back-squat', loadKg: 100, reps: 5 }]);
});

test('suggests the equipment of recent sets', () => {
  const { equipment } = suggestFrom({ setLogs: [SET, { ...SET, exerciseId: 'bench-press' }] });

  assert.deepEqual(equipment, ['barbell', 'bench']);
});

const IGNORED_SETS = [
  ['a set from 12 weeks ago', { date: '2026-10-12' }],
  ['a warm-up', { setType: 'warmUp' }],
  ['a failed attempt', { reps: 0 }],
  ['a custom exercise', { exerciseId: 'custom-1' }],
];

for (const [description, fields] of IGNORED_SETS) {
  test(`suggests nothing from ${description}`, () => {
    assert.deepEqual(suggestFrom({ setLogs: [{ ...SET, ...fields }] }), {});
  });
}

const RECENT_RUNS = [
  ['2026-12-24', 6],
  ['2026-12-28', 8],
  ['2027-01-02', 16],
];

test('takes the weekly distance and the longest run from the last six weeks', () => {
  const { weeklyRunKm, longestRunKm } = suggestFrom({ runs: [['2026-11-01', 42], ...RECENT_RUNS] });

  assert.deepEqual({ weeklyRunKm, longestRunKm }, { weeklyRunKm: 5, longestRunKm: 16 });
});

test('leaves today out of the weekly distance until it has a run', () => {
  const mondays = ['11-23', '11-30', '12-07', '12-14', '12-21', '12-28'];

  assert.equal(suggestFrom({ runs: mondays.map((day) => [`2026-${day}`, 12]) }).weeklyRunKm, 12);
});

test('averages a history of two weeks over those weeks', () => {
  assert.equal(suggestFrom({ runs: RECENT_RUNS }).weeklyRunKm, 15);
});

test("suggests only a 5K time from one run, by Riegel's formula", () => {
  assert.deepEqual(suggestFrom({ runs: [['2027-01-02', 10, 3000]] }), { fiveKSeconds: 1439 });
});

const DRAFT_CASES = [
  ['fills a blank answer', { weeklyRunKm: null }, {}, { weeklyRunKm: 20 }, { weeklyRunKm: 20 }],
  ['keeps a typed answer', { weeklyRunKm: 0 }, {}, { weeklyRunKm: 20 }, { weeklyRunKm: 0 }],
  [
    'replaces an earlier suggestion',
    { weeklyRunKm: 9 },
    { weeklyRunKm: 9 },
    { weeklyRunKm: 20 },
    { weeklyRunKm: 20 },
  ],
  ['removes the suggestion of an undone import', { weeklyRunKm: 9 }, { weeklyRunKm: 9 }, {}, {}],
];

for (const [title, answers, earlierSuggestions, suggestions, expected] of DRAFT_CASES) {
  test(`applyIntakeSuggestions ${title}`, () => {
    assert.deepEqual(
      applyIntakeSuggestions(answers, { suggestions, earlierSuggestions }),
      expected,
    );
  });
}
