import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COACHING_PROFILES } from '@kilomile/test/factories/coachingAthletes.js';
import { buildRoutine } from '@kilomile/test/factories/ownTraining.js';
import {
  buildPlan,
  findSlot,
  submitCheckIns,
  sumTrainingKm,
} from '@kilomile/test/factories/plans.js';
import { buildSlot } from '@kilomile/test/factories/workouts.js';
import { assertBetween } from '@kilomile/test/simulation/assertBetween.js';
import { createAthlete } from '@kilomile/test/simulation/createAthlete.js';

const createPain = (jointPain, painArea = 'knee') => ({ jointPain, painArea });
const FOUR_GOOD_WEEKS = [{}, {}, {}, {}];

for (const [description, answersList, expectedKm] of [
  ['knee pain of 4', [createPain(4)], 21],
  ['knee pain of 5', [createPain(5)], 16],
  ['knee pain of 5 at effort 9', [{ ...createPain(5), effort: 9 }], 16],
  ['shoulder pain of 10', [createPain(10, 'shoulder')], 16],
  ['hip pain of 10', [createPain(10, 'hip')], 0],
  ['lower back pain of 8', [createPain(8, 'lowerBack')], 0],
  [
    'hip pain of 10 and the choice to run on',
    [{ ...createPain(10, 'hip'), continuesRunning: true }],
    16,
  ],
  ['knee pain of 8, then 5', [createPain(8), createPain(5)], 0],
  ['knee pain of 8, then 4', [createPain(8), createPain(4)], 16],
]) {
  test(`plans ${expectedKm} km in place of 20 km after ${description}`, () => {
    assert.equal(sumTrainingKm(submitCheckIns(buildPlan(), answersList)), expectedKm);
  });
}

test('does not also cut running for a lighter week that is due with the pain', () => {
  const { week } = submitCheckIns(buildPlan(), [...FOUR_GOOD_WEEKS, createPain(6)]);

  assert.deepEqual(week.reductions, [
    { reason: 'lighterWeek', runDistanceFactor: 1, setCountFactor: 0.7, loadFactor: 0.9 },
  ]);
});

test('plans at most 80% of a lighter week after knee pain in it', () => {
  const lighterPlan = submitCheckIns(buildPlan(), [...FOUR_GOOD_WEEKS, {}]);

  const plan = submitCheckIns(lighterPlan, [createPain(6)]);

  assert.ok(sumTrainingKm(plan) <= sumTrainingKm(lighterPlan) * 0.8 + 0.001);
});

for (const [laterPains, hasSquat] of [
  [[], false],
  [[2], false],
  [[2, 3, 2], false],
  [[2, 2], true],
]) {
  test(`${hasSquat ? 'ends' : 'keeps'} a swap for knee pain after later pain of [${laterPains}]`, () => {
    const plan = submitCheckIns(
      buildPlan(),
      [6, ...laterPains].map((jointPain) => createPain(jointPain)),
    );

    assert.equal(findSlot(plan, 'back-squat') !== undefined, hasSquat);
  });
}

test('gives a runner no second lift when pain cuts 60 km to 48 km', () => {
  const athlete = createAthlete(COACHING_PROFILES.marathoner);

  athlete.submitCheckIn(1, createPain(6, 'hip'));

  assert.equal(athlete.getPlan(2).sessions.filter(({ kind }) => kind === 'lift').length, 1);
});

test('does not lengthen a lift when the walk on its day is paused', () => {
  const athlete = createAthlete({ ...COACHING_PROFILES.beginner, longestRunKm: 0 });

  athlete.submitCheckIn(1, createPain(8));

  assert.equal(athlete.findSession(2, 'full').exerciseSlots.length, 4);
});

test('cuts running by 20% although the days hold only a fraction of the stated distance', () => {
  const plan = buildPlan({ weeklyRunKm: 60, availableDays: [1, 5], minutesPerDay: 60 });

  const nextPlan = submitCheckIns(plan, [createPain(6, 'shoulder')]);

  assertBetween(sumTrainingKm(nextPlan) / sumTrainingKm(plan), 0.79, 0.81);
});

test('gives the replacement of a routine’s exercise its own rep range', () => {
  const athlete = createAthlete({ liftsPerWeek: 1 });
  const exerciseSlots = [buildSlot({ reps: 3, repRange: [3, 3] })];
  athlete.sendOperation('saveRoutine', buildRoutine({ isInPlan: true, exerciseSlots }));

  athlete.submitCheckIn(1, createPain(6, 'shoulder'));

  assertBetween(athlete.findSession(2, 'upper').exerciseSlots[0].reps, 8, 15);
});
