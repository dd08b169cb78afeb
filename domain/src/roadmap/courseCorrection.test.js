import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPlanRecords } from '@kilomile/test/factories/plans.js';
import { HALF_MARATHON_ANSWERS, PROJECTION_OPTIONS } from '@kilomile/test/factories/roadmaps.js';
import { findCourseCorrection } from './courseCorrection.js';
import { projectRoadmap } from './roadmap.js';

async function projectProblems(answers) {
  const records = buildPlanRecords({ ...HALF_MARATHON_ANSWERS, ...answers });
  const { problems } = await projectRoadmap(records, PROJECTION_OPTIONS);
  return { records, problems };
}

async function findCorrection(answers) {
  const { records, problems } = await projectProblems(answers);
  return findCourseCorrection(records, { ...PROJECTION_OPTIONS, problems });
}

test('finds no problem with 14 weeks and a two-hour Sunday', async () => {
  assert.deepEqual((await projectProblems()).problems, []);
});

const CORRECTION_CASES = [
  {
    title: 'lengthens only a Sunday that is too short for the long run',
    answers: { minutesByDay: { 1: 45, 6: 75 } },
    expectedChanges: { minutesByDay: { 1: 45, 6: 100 } },
  },
  {
    title: 'lengthens the weekday runs when they hold the long run back',
    answers: { minutesPerDay: 30 },
    expectedChanges: { minutesByDay: { 0: 45, 3: 45, 6: 120 } },
  },
  {
    title: 'adds a run on a free day when there are too few',
    answers: { liftsPerWeek: 2, runsPerWeek: 1 },
    expectedChanges: { liftsPerWeek: 2, runsPerWeek: 2 },
  },
  {
    title: 'adds a day before it gives up the only lift',
    answers: { availableDays: [2, 6] },
    expectedChanges: { availableDays: [2, 5, 6], runsPerWeek: 2 },
  },
  {
    title: 'offers a shorter race when no schedule is enough',
    answers: { raceGoal: { distance: 'marathon', date: '2027-03-14', goalTimeSec: 14_400 } },
    expectedChanges: {
      raceGoal: { distance: 'halfMarathon', date: '2027-03-14', goalTimeSec: null },
    },
  },
];

for (const { title, answers, expectedChanges } of CORRECTION_CASES) {
  test(title, async () => {
    assert.deepEqual((await findCorrection(answers)).changes, expectedChanges);
  });
}

test('offers no change to an athlete who walks because of an injury', async () => {
  assert.equal(await findCorrection({ injuries: ['knee'], weeklyRunKm: 0, longestRunKm: 0 }), null);
});
