import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import {
  buildPlan,
  findSlot,
  submitCheckIns,
  sumTrainingKm,
} from '@kilomile/test/factories/plans.js';
import {
  estimateFinishRange,
  formatDuration,
  listRaceWeeks,
  listReadinessProblems,
} from '../index.js';

// Sunday of week 14.
const HALF_MARATHON = { distance: 'halfMarathon', date: '2027-04-11' };

function buildRacePlan(weekIndex, profileOverrides) {
  const plan = buildPlan({
    raceGoal: HALF_MARATHON,
    minutesByDay: { 5: 150 },
    ...profileOverrides,
  });
  return submitCheckIns(plan, Array(weekIndex - 1).fill({}));
}

function listProblemKinds(raceGoal, profileOverrides) {
  const { week } = buildRacePlan(1, profileOverrides);
  return listReadinessProblems({ week, raceGoal, today: TODAY }).map((problem) => problem.kind);
}

test('counts the phases back from the race', () => {
  const phases = listRaceWeeks({ distance: 'fiveK', date: '2027-03-07' }, TODAY).map(
    (week) => week.phase,
  );

  assert.equal(phases.join(' '), 'base build build build build peak peak taper race recovery');
});

test('raises the running ceiling above 1.5 for a race', () => {
  assert.equal(buildRacePlan(12).week.runVolumeFactor.toFixed(2), '1.71');
});

test('cuts the distance by 40 to 60% in the taper', () => {
  const taperRatio = sumTrainingKm(buildRacePlan(13)) / sumTrainingKm(buildRacePlan(12));

  assert.ok(taperRatio >= 0.4 && taperRatio <= 0.6, `taperRatio is ${taperRatio}`);
});

test('keeps the quality run in the taper', () => {
  assert.equal(buildRacePlan(13).sessions.filter(({ focus }) => focus === 'tempo').length, 1);
});

test('eases leg sets to maintenance at the peak while upper-body sets stay high', () => {
  const plan = buildRacePlan(11);

  assert.deepEqual([findSlot(plan, 'back-squat').sets, findSlot(plan, 'bench-press').sets], [2, 5]);
});

test('plans race week without heavy legs, and the race on its own date', () => {
  const { sessions } = buildRacePlan(14);

  assert.deepEqual(
    sessions.map(({ focus, date }) => `${date} ${focus}`),
    ['2027-04-05 tempo', '2027-04-06 upper', '2027-04-09 easy', '2027-04-11 race'],
  );
});

test('limits a run to 110% of the longest recent one', () => {
  const { sessions } = buildRacePlan(1, { weeklyRunKm: 50, longestRunKm: 10 });

  assert.equal(sessions.find(({ focus }) => focus === 'long').runTarget.distanceKm, 11);
});

test('puts the marathon range wholly above the Riegel prediction of 3:59:47', () => {
  const { fastestSec, slowestSec } = estimateFinishRange('marathon', 318);

  assert.deepEqual([fastestSec, slowestSec].map(formatDuration), ['4:04:34', '4:38:09']);
});

for (const [description, raceGoal, overrides, expectedKinds] of [
  ['a reachable race', HALF_MARATHON, {}, []],
  ['a date that is too soon', { ...HALF_MARATHON, date: '2027-01-31' }, {}, ['date']],
  [
    'days that are too short',
    { ...HALF_MARATHON, date: '2027-10-03' },
    { minutesByDay: {} },
    ['minutes'],
  ],
  ['a plan without runs', HALF_MARATHON, { availableDays: [5] }, ['runCount']],
]) {
  test(`reports [${expectedKinds}] for ${description}`, () => {
    assert.deepEqual(listProblemKinds(raceGoal, overrides), expectedKinds);
  });
}
