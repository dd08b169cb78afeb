import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import {
  buildEatenMeal,
  buildEnergyRecords,
  buildLoggedDay,
  buildTraining,
  buildWeighIns,
  listPastDates,
} from '@kilomile/test/factories/energy.js';
import { addDays } from '../dates/dates.js';
import { createTargetsRecord } from '../nutrition/targets.js';
import { createRunLog, createSetLog } from '../sessions/logs.js';
import { listEnergyDays } from './energyDays.js';
import { summarizeEnergy } from './energySummary.js';

const WEEKLY_DATES = listPastDates(56).filter((_, index) => index % 7 === 5);

function summarizeHistory(options) {
  return summarizeEnergy(buildEnergyRecords(options), TODAY);
}

const EATEN = {};
const SKIPPED = { checked: false, isSkipped: true };
const PENDING = { checked: false };

const INTAKE_CASES = [
  ['counts extras', { breakfast: EATEN, lunch: EATEN, dinner: EATEN, extras: EATEN }, 2760],
  ['counts a skipped meal as nothing', { breakfast: SKIPPED, lunch: EATEN, dinner: EATEN }, 1380],
  ['ignores a day without breakfast', { lunch: EATEN, dinner: EATEN }, null],
  [
    'ignores a day with an unchecked snack',
    { breakfast: EATEN, lunch: EATEN, snack: PENDING, dinner: EATEN },
    null,
  ],
  [
    'ignores a day with every meal skipped',
    { breakfast: SKIPPED, lunch: SKIPPED, snack: SKIPPED, dinner: SKIPPED },
    null,
  ],
];

for (const [title, fieldsBySlot, expectedKcal] of INTAKE_CASES) {
  test(`intake ${title}`, () => {
    const meal = Object.entries(fieldsBySlot).map(([slot, fields]) => ({
      ...buildEatenMeal({ date: TODAY, slot }),
      ...fields,
    }));

    assert.equal(
      listEnergyDays(buildEnergyRecords({ meal }), TODAY).at(-1).intakeKcal,
      expectedKcal,
    );
  });
}

const OFFER_CASES = [
  ['150 kcal more for a loss on Maintain', { weeklyChangeKg: -0.5 }, 2909],
  ['150 kcal less for a gain on Maintain', { weeklyChangeKg: 0.5 }, 2609],
  [
    'at most 150 kcal more with a surplus',
    { weeklyChangeKg: -0.5, profile: { goal: 'gain' } },
    3183,
  ],
  ['nothing while the weight holds', {}, undefined],
  [
    'nothing after 13 logged days',
    { weeklyChangeKg: -1, dayCount: 13, weighIn: buildWeighIns(28, -1) },
    undefined,
  ],
  [
    'nothing to an athlete with their own targets',
    { weeklyChangeKg: -0.5, profile: { customTargets: { kcal: 2600 } } },
    undefined,
  ],
  [
    'no second step on the day of the first',
    { weeklyChangeKg: -0.5, profile: { measuredExpenditure: { kcal: 2909, date: TODAY } } },
    undefined,
  ],
];

for (const [description, options, expectedKcal] of OFFER_CASES) {
  test(`offers ${description}`, () => {
    assert.equal(summarizeHistory(options).offer?.kcal, expectedKcal);
  });
}

test('says what evidence is missing', () => {
  assert.equal(
    summarizeHistory({ dayCount: 4 }).missingEvidence,
    '10 more fully logged days, 1 more weigh-in and 2 more weeks with a weigh-in',
  );
});

function summarizeGoal(weightKg, options) {
  const weightGoal = { weightKg, startWeightKg: 82, weeklyChangeKg: 0.5 };
  return summarizeHistory({ profile: { goal: 'lose', weightGoal }, ...options }).goal;
}

test('reaches a goal that is 2 kg away in four weeks at 0.5 kg a week', () => {
  assert.deepEqual(summarizeGoal(78), {
    weightKg: 78,
    progress: 0.5,
    isReached: false,
    date: '2027-02-01',
  });
});

test('counts a goal as reached once the trend passes it', () => {
  assert.equal(summarizeGoal(80.5).isReached, true);
});

test('does not count a goal as reached after one odd weigh-in', () => {
  const weighIn = [...buildWeighIns(28), { id: TODAY, date: TODAY, weightKg: 60 }];

  assert.equal(summarizeGoal(79, { weighIn }).isReached, false);
});

function buildSquats(getLoadKg, dates = WEEKLY_DATES) {
  return dates.map((date, index) => ({
    ...createSetLog({ date, exerciseId: 'back-squat', reps: 1, loadKg: getLoadKg(index) }),
    id: date,
  }));
}

function buildWeeklyRuns(getFields) {
  return WEEKLY_DATES.map((date, index) =>
    createRunLog({ id: date, date, focus: 'long', distanceKm: 15, ...getFields(index) }),
  );
}

const STALLED_SQUATS = buildSquats(() => 100);
const ALTERNATING_CARB_DAYS = WEEKLY_DATES.flatMap((date, index) =>
  buildLoggedDay(addDays(date, -1), { carbsG: [200, 440][index % 2] }),
);
const ALTERNATING_RUNS = buildWeeklyRuns((index) => ({ effort: [8, 5][index % 2] }));

const INSIGHT_CASES = [
  ['nothing for a stall alone', { setLog: STALLED_SQUATS }, []],
  [
    'a stall beside a deficit',
    { setLog: STALLED_SQUATS, nutrients: { kcal: 2210 }, weeklyChangeKg: -0.5 },
    ['Last 4 weeks: estimated max still 100 kg, eating 550 kcal a day less than you burned'],
  ],
  [
    'a stall beside low protein',
    { setLog: STALLED_SQUATS, nutrients: { proteinG: 90 } },
    ['Last 4 weeks: estimated max still 100 kg, protein 90 g a day, under the usual 128 g'],
  ],
  [
    'a stall beside rising distance',
    {
      setLog: STALLED_SQUATS,
      runLog: buildWeeklyRuns((index) => ({ distanceKm: 10 + 2 * index })),
    },
    ['Last 4 weeks: estimated max still 100 kg, running 13 km to 21 km a week'],
  ],
  [
    'no stall from two earlier workouts',
    { setLog: buildSquats(() => 100, WEEKLY_DATES.slice(2)), nutrients: { proteinG: 90 } },
    [],
  ],
  [
    'a lift that rose while the weight fell',
    { setLog: buildSquats((index) => 100 + index), weeklyChangeKg: -0.5 },
    ['Back squat +4 kg, weight −2 kg in 4 weeks'],
  ],
  [
    'long runs that felt harder after low-carb days',
    { meal: ALTERNATING_CARB_DAYS, runLog: ALTERNATING_RUNS },
    ['Effort 8 after 200 g against 5 after 440 g, over 8 runs'],
  ],
  [
    'nothing from five long runs',
    { meal: ALTERNATING_CARB_DAYS, runLog: ALTERNATING_RUNS.slice(3) },
    [],
  ],
  [
    'nothing for long runs after equal carbs',
    { runLog: buildWeeklyRuns((index) => ({ effort: 10 - index })) },
    [],
  ],
  [
    'next week’s target',
    {
      targets: [
        createTargetsRecord(buildProfile(), TODAY, buildTraining(21)),
        createTargetsRecord(buildProfile(), '2027-01-11', buildTraining(28)),
      ],
    },
    ['+80 with 7 km more running'],
  ],
];

for (const [description, options, expectedDetails] of INSIGHT_CASES) {
  test(`shows ${description}`, () => {
    assert.deepEqual(
      summarizeHistory(options).insights.map((insight) => insight.detail),
      expectedDetails,
    );
  });
}
