import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildLogSetPayload,
  buildPlan,
  countPlanSets,
  findSlot,
  listSlots,
  submitCheckIns,
  sumTrainingKm,
} from '@kilomile/test/factories/plans.js';
import { findExercise, generateWeek, roundToDecimals } from '../../index.js';

const GOOD_WEEK = { takesLighterWeek: false };
const KNEE_PAIN = { jointPain: 5, painArea: 'knee' };

const repeatAnswers = (answers, weekCount) => Array(weekCount).fill(answers);
const readRunKm = (plan) => roundToDecimals(sumTrainingKm(plan), 2);
const listReasons = ({ week }, kind) =>
  week.adjustments.filter((adjustment) => adjustment.kind === kind).map(({ reason }) => reason);

function completeFirstSessions(plan, sessionCount) {
  return { completedSessionIds: plan.sessions.slice(0, sessionCount).map(({ id }) => id) };
}

function buildBenchPressLogs(plan, overrides) {
  const session = plan.sessions.find(({ focus }) => focus === 'upper');
  return [0, 1, 2].map((setIndex) => ({
    ...buildLogSetPayload(session, { setIndex, ...overrides }).setLog,
    sessionId: session.id,
  }));
}

for (const [doneCount, effort, expectedFactor] of [
  [6, 7, 1.05],
  [6, 8, 1],
  [6, 9, 0.9],
  [5, 6, 1],
  [4, 6, 1],
  [3, 6, 0.9],
]) {
  test(`multiplies both volumes by ${expectedFactor} for ${doneCount} of 6 sessions at effort ${effort}`, () => {
    const plan = buildPlan();

    const { week } = submitCheckIns(plan, [{ effort, ...completeFirstSessions(plan, doneCount) }]);

    assert.deepEqual(
      [week.liftVolumeFactor, week.runVolumeFactor],
      [expectedFactor, expectedFactor],
    );
  });
}

test('rounds sets from the weekly total, so 45 sets become 47', () => {
  const plan = buildPlan();

  assert.deepEqual([plan, submitCheckIns(plan, [GOOD_WEEK])].map(countPlanSets), [45, 47]);
});

test('says that the week holds where no rule applies', () => {
  const { week } = submitCheckIns(buildPlan(), [{ effort: 8 }]);

  assert.deepEqual(week.adjustments, [{ kind: 'hold', reason: 'hardEnough' }]);
});

test('raises a 20 kg dumbbell load once small increases add up', () => {
  const plan = submitCheckIns(buildPlan(), repeatAnswers(GOOD_WEEK, 4));

  assert.equal(findSlot(plan, 'dumbbell-bench-press').loadKg, 22);
});

test('progresses from a load that the athlete changed', () => {
  const plan = buildPlan();

  const nextPlan = submitCheckIns(plan, [{ setLogs: buildBenchPressLogs(plan, { loadKg: 80 }) }]);

  assert.equal(findSlot(nextPlan, 'bench-press').loadKg, 82.5);
});

test('keeps the load of an exercise whose reps were missed', () => {
  const plan = buildPlan();

  const nextPlan = submitCheckIns(plan, [
    { setLogs: buildBenchPressLogs(plan, { loadKg: 80, reps: 6 }) },
  ]);

  assert.equal(findSlot(nextPlan, 'bench-press').loadKg, 80);
});

test('adds a rep to a bodyweight exercise', () => {
  const plan = buildPlan();

  assert.deepEqual(
    [plan, submitCheckIns(plan, [GOOD_WEEK])].map((entry) => findSlot(entry, 'pull-up').reps),
    [6, 7],
  );
});

test('moves to a harder variant after the top of the rep range', () => {
  const { week } = submitCheckIns(buildPlan(), repeatAnswers(GOOD_WEEK, 7));

  assert.deepEqual(
    week.adjustments.find(({ before }) => before === 'pull-up'),
    { kind: 'swap', reason: 'outgrown', before: 'pull-up', after: 'chest-to-bar-pull-up' },
  );
});

test('cuts 20 km to 16 km for pain of 5, in place of the earned increase', () => {
  assert.equal(readRunKm(submitCheckIns(buildPlan(), [KNEE_PAIN])), 16);
});

test('does not cut running for pain of 4', () => {
  assert.equal(readRunKm(submitCheckIns(buildPlan(), [{ ...KNEE_PAIN, jointPain: 4 }])), 21);
});

test('replaces every exercise that loads the painful area', () => {
  const slots = listSlots(submitCheckIns(buildPlan(), [KNEE_PAIN]));

  assert.deepEqual(
    slots.filter((slot) => findExercise(slot.exerciseId).loadedAreas.includes('knee')),
    [],
  );
});

for (const [laterPains, hasSquat] of [
  [[2], false],
  [[2, 2], true],
  [[2, 3, 2], false],
]) {
  test(`${hasSquat ? 'ends' : 'keeps'} a pain swap after pain of ${laterPains.join(', ')}`, () => {
    const plan = submitCheckIns(buildPlan(), [
      KNEE_PAIN,
      ...laterPains.map((jointPain) => ({ jointPain })),
    ]);

    assert.equal(findSlot(plan, 'back-squat') !== undefined, hasSquat);
  });
}

for (const [description, answers, expectedKm] of [
  ['good', GOOD_WEEK, 30],
  ['too hard', { ...GOOD_WEEK, effort: 10 }, 10],
  ['painful', KNEE_PAIN, 5],
]) {
  test(`stops at ${expectedKm} km after twelve ${description} weeks from 20 km`, () => {
    const { week } = submitCheckIns(buildPlan(), repeatAnswers(answers, 12));

    assert.equal(week.startingRunKm * week.runVolumeFactor, expectedKm);
  });
}

test('lists the earned change first and its limit on a line of its own', () => {
  const plan = submitCheckIns(buildPlan(), repeatAnswers(GOOD_WEEK, 12));

  assert.deepEqual(listReasons(plan, 'runVolume'), ['manageable', 'ceiling']);
});

test('applies the check-in of a midweek start to the full week', () => {
  const { profile } = buildPlan();
  const plan = { profile, ...generateWeek({ profile, startDate: '2027-01-08' }) };

  assert.equal(readRunKm(submitCheckIns(plan, [GOOD_WEEK])), 21);
});

test('makes the week after five build weeks 30% lighter', () => {
  assert.equal(readRunKm(submitCheckIns(buildPlan(), repeatAnswers({ effort: 8 }, 5))), 14);
});

test('skips the lighter week when the athlete switches it off', () => {
  assert.equal(
    readRunKm(submitCheckIns(buildPlan(), repeatAnswers({ ...GOOD_WEEK, effort: 8 }, 5))),
    20,
  );
});

test('resumes the progression earned before a lighter week', () => {
  const answersList = [...repeatAnswers({ effort: 8 }, 4), { effort: 6 }, { effort: 8 }];

  assert.equal(readRunKm(submitCheckIns(buildPlan(), answersList)), 21);
});

test('cuts running by exactly 20% for pain when a lighter week is due', () => {
  assert.equal(
    readRunKm(submitCheckIns(buildPlan(), [...repeatAnswers({ effort: 8 }, 4), KNEE_PAIN])),
    16,
  );
});

test('cuts running for pain from the distance of a lighter week', () => {
  assert.equal(
    readRunKm(submitCheckIns(buildPlan(), [...repeatAnswers({ effort: 8 }, 5), KNEE_PAIN])),
    11.2,
  );
});

test('keeps a long run at its ramp limit in a week that holds', () => {
  const plan = buildPlan({ weeklyRunKm: 24, longestRunKm: 9 });

  const { sessions } = submitCheckIns(plan, [{ effort: 8 }]);

  const { runTarget } = sessions.find(({ focus }) => focus === 'long');
  assert.equal(runTarget.distanceKm.toFixed(1), '9.9');
});
