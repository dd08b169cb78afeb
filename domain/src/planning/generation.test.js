import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COACHING_PROFILES } from '@kilomile/test/factories/coachingAthletes.js';
import {
  buildPlan,
  findSlot,
  listSlots,
  submitCheckIns,
  sumTrainingKm,
} from '@kilomile/test/factories/plans.js';
import { assertBetween } from '@kilomile/test/simulation/assertBetween.js';
import { findExercise } from '../catalog/exercises/index.js';

const listFocuses = ({ sessions }) => sessions.map(({ focus }) => focus);
const listRuns = ({ sessions }) => sessions.filter(({ kind }) => kind === 'run');
const findLongRun = (plan) => listRuns(plan).find(({ focus }) => focus === 'long');

function listPlans(profile, weekCount) {
  const plans = [buildPlan(profile)];
  while (plans.length < weekCount) plans.push(submitCheckIns(plans.at(-1), [{}]));
  return plans;
}

function countMuscleSets(plan, muscle) {
  const getShare = ({ primaryMuscles, secondaryMuscles }) =>
    Number(primaryMuscles.includes(muscle)) + Number(secondaryMuscles.includes(muscle)) / 2;
  return listSlots(plan).reduce(
    (sum, slot) => sum + slot.sets * getShare(findExercise(slot.exerciseId)),
    0,
  );
}

for (const [weeklyRunKm, runCount, maxLongShare] of [
  [20, 3, 0.55],
  [42, 4, 0.45],
  [58, 5, 0.4],
]) {
  const plan = buildPlan({
    weeklyRunKm,
    longestRunKm: 25,
    minutesByDay: { 5: 180 },
    trainingPriority: weeklyRunKm > 55 ? 'running' : 'balanced',
  });

  test(`shares ${weeklyRunKm} km among ${runCount} runs`, () => {
    assert.deepEqual(
      [Math.round(sumTrainingKm(plan)), listRuns(plan).length],
      [weeklyRunKm, runCount],
    );
  });

  test(`keeps the long run of ${runCount} runs within ${maxLongShare} of the week`, () => {
    assertBetween(findLongRun(plan).runTarget.distanceKm / sumTrainingKm(plan), 0.25, maxLongShare);
  });
}

test('puts the long run on the longest day', () => {
  assert.equal(findLongRun(buildPlan({ minutesByDay: { 2: 150 } })).date, '2027-01-06');
});

test('limits a run to 110% of the longest recent one', () => {
  assertBetween(
    findLongRun(buildPlan({ weeklyRunKm: 38, longestRunKm: 10 })).runTarget.distanceKm,
    10,
    11,
  );
});

test('plans no intervals for a knee injury', () => {
  assert.equal(
    listPlans({ injuries: ['knee'] }, 6)
      .flatMap(listFocuses)
      .includes('interval'),
    false,
  );
});

test('plans no quality workout twice running unchanged', () => {
  const workouts = listPlans({}, 30)
    .flatMap(listRuns)
    .filter(({ focus }) => ['tempo', 'interval'].includes(focus))
    .map(({ runTarget }) => JSON.stringify(runTarget.steps));

  assert.deepEqual(
    workouts.filter((workout, index) => workout === workouts[index - 1]),
    [],
  );
});

test('keeps about 80% of the running time easy on the way to a marathon', () => {
  const steps = listPlans(COACHING_PROFILES.marathoner, 17)
    .flatMap(listRuns)
    .flatMap((run) => run.runTarget.steps);
  const sumSec = (someSteps) => someSteps.reduce((sum, step) => sum + step.durationSec, 0);

  assertBetween(sumSec(steps.filter(({ zone }) => zone <= 2)) / sumSec(steps), 0.75, 0.9);
});

for (const muscle of [
  'chest',
  'upper-back',
  'deltoids',
  'quadriceps',
  'hamstring',
  'gluteal',
  'biceps',
  'triceps',
]) {
  test(`plans at least 10 weekly sets for ${muscle} when building muscle`, () => {
    assertBetween(countMuscleSets(buildPlan({ goal: 'gain' }), muscle), 10, 24);
  });
}

test('starts no new lifting block in a taper', () => {
  const [peakPlan, , racePlan] = listPlans(COACHING_PROFILES.halfMarathoner, 14).slice(11);

  assert.equal(racePlan.week.trainingState.blockIndex, peakPlan.week.trainingState.blockIndex);
});

test('pairs accessories as supersets on a 30-minute day', () => {
  assertBetween(
    listSlots(buildPlan({ minutesPerDay: 30 })).filter((slot) => slot.supersetId).length,
    2,
    20,
  );
});

test('prescribes a load that pound plates can make', () => {
  const loadLb = findSlot(buildPlan({ weightUnit: 'lb' }), 'back-squat').loadKg / 0.45359237;

  assert.equal(Number(loadLb.toFixed(2)) % 5, 0);
});

test('estimates the deadlift from a known squat', () => {
  const plan = buildPlan({ knownLifts: [{ exerciseId: 'back-squat', loadKg: 200, reps: 1 }] });

  assertBetween(findSlot(plan, 'deadlift').loadKg, 150, 190);
});

test('teaches the back squat to a beginner who puts strength first', () => {
  assert.equal(
    findSlot(buildPlan({ liftLevel: 'beginner', trainingPriority: 'strength' }), 'back-squat').role,
    'main',
  );
});

test('separates the three full-body lifts of a beginner who also has a quality run', () => {
  const plan = buildPlan({ liftLevel: 'beginner', trainingPriority: 'strength' });

  assert.doesNotMatch(listFocuses(plan).join(), /full,full/);
});

test('replaces the hinge with a loaded exercise for a lower back injury in a gym', () => {
  assert.equal(findSlot(buildPlan({ injuries: ['lowerBack'] }), 'wall-hip-hinge'), undefined);
});

test('starts a heavy beginner with light dumbbells on the goblet squat', () => {
  const plan = buildPlan({
    liftLevel: 'beginner',
    weightKg: 92,
    equipment: ['dumbbells'],
    maxDumbbellKg: 8,
  });

  assert.equal(findSlot(plan, 'goblet-squat').loadKg, 8);
});
