import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import { findExercise, readWeekPlan } from '@kilomile/domain';
import {
  COACHING_PROFILES,
  KG_PER_LB,
  KM_PER_MI,
} from '@kilomile/test/factories/coachingAthletes.js';
import { buildCheckIn, listSlots, sumTrainingKm } from '@kilomile/test/factories/plans.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';
import { assertBetween } from '@kilomile/test/simulation/assertBetween.js';
import { getPlanDate } from '@kilomile/test/simulation/createAthlete.js';
import { listLogOperations } from '@kilomile/test/simulation/logOperations.js';
import { listWeekProblems } from '@kilomile/test/simulation/planChecks.js';

/** Returns each week's plan of an athlete who logs as prescribed, and rates one week in six at effort 8. */
async function followPlan(profile, weekCount, selectSessions = (sessions) => sessions) {
  const api = await createTestApi();
  const athlete = await api.createAthlete({ profile, hasPlan: true });
  const plans = [];

  for (let weekNumber = 1; weekNumber <= weekCount; weekNumber += 1) {
    const plan = readWeekPlan(athlete.records, getPlanDate(weekNumber));
    const sessions = selectSessions(plan.sessions);
    const operations = sessions.flatMap((session) => listLogOperations(session));
    plans.push(plan);

    api.clock.setNow(`${getPlanDate(weekNumber, 'Sun')}T18:00:00Z`);
    await athlete.applyOperations(
      operations.map(({ op, payload }) => createOperation(op, payload)),
    );
    await athlete.callRoute(
      '/checkin',
      buildCheckIn(sessions, { effort: weekNumber % 6 === 3 ? 8 : 6 }),
    );
  }
  return plans;
}

const listRuns = (plans) =>
  plans.flatMap(({ sessions }) =>
    sessions.filter(({ kind, focus }) => kind === 'run' && focus !== 'race'),
  );
const listExerciseSlots = (plan, exerciseId) =>
  listSlots(plan).filter((slot) => slot.exerciseId === exerciseId);
const countDistinct = (values) => new Set(values.map((value) => JSON.stringify(value))).size;
const findLongestRunKm = (plans) =>
  Math.max(...listRuns(plans).map((run) => run.runTarget.distanceKm));

function findLongestUnbrokenRunMin(plans) {
  const steps = listRuns(plans).flatMap((run) => run.runTarget.steps);
  return Math.max(
    ...steps.filter(({ kind }) => kind === 'run').map((step) => step.durationSec / 60),
  );
}

function assertWorkingLoads(plan, exerciseId, maxKg) {
  const fractions = listExerciseSlots(plan, exerciseId).map((slot) => slot.loadKg / maxKg);
  assertBetween(Math.min(...fractions), 0.65, 0.85);
  assertBetween(Math.max(...fractions), 0.65, 0.85);
}

describe('a lifter with a half marathon in 14 weeks', () => {
  let plans;
  before(async () => {
    plans = await followPlan(COACHING_PROFILES.halfMarathoner, 14);
  });

  for (const [exerciseId, maxLb, weeklyCount] of [
    ['back-squat', 275, 2],
    ['bench-press', 205, 2],
    ['deadlift', 335, 1],
  ]) {
    test(`has ${exerciseId} ${weeklyCount} times in each of the first 12 weeks`, () => {
      const counts = plans.slice(0, 12).map((plan) => listExerciseSlots(plan, exerciseId).length);

      assert.deepEqual(counts, Array(12).fill(weeklyCount));
    });

    test(`starts ${exerciseId} at 65–85% of ${maxLb} lb`, () => {
      assertWorkingLoads(plans[0], exerciseId, maxLb * KG_PER_LB);
    });
  }

  test('builds to a longest run of 10–13 mi', () => {
    assertBetween(findLongestRunKm(plans) / KM_PER_MI, 10, 13);
  });

  test('has at least four runs with race pace', () => {
    const runs = listRuns(plans).filter(({ runTarget }) =>
      runTarget.steps.some((step) => step.paceSecPerKm),
    );

    assertBetween(runs.length, 4, 14);
  });

  test('gets the same runs when he skips one lift every week', async () => {
    const omitLastLift = (sessions) =>
      sessions.toSpliced(
        sessions.findLastIndex(({ kind }) => kind === 'lift'),
        1,
      );

    const skippingPlans = await followPlan(COACHING_PROFILES.halfMarathoner, 14, omitLastLift);

    assert.deepEqual(
      listRuns(skippingPlans).map((run) => run.runTarget),
      listRuns(plans).map((run) => run.runTarget),
    );
  });
});

describe('a beginner with three days of 30 minutes', () => {
  test('gets three walks, and strength work on two of those days, while a knee is listed', async () => {
    const [{ sessions }] = await followPlan(COACHING_PROFILES.beginner, 1);

    const days = ['2027-01-04', '2027-01-06', '2027-01-08'].map((day) =>
      sessions
        .filter(({ date }) => date === day)
        .map(({ workoutType, kind }) => workoutType ?? kind)
        .sort(),
    );

    assert.deepEqual(days.sort(), [['lift', 'walk'], ['lift', 'walk'], ['walk']]);
  });

  test('runs 20 minutes without a break by week 12 when not injured', async () => {
    const plans = await followPlan({ ...COACHING_PROFILES.beginner, injuries: [] }, 12);

    assertBetween(findLongestUnbrokenRunMin(plans), 20, 30);
  });
});

describe('a runner of 60 km a week with a marathon in 18 weeks', () => {
  let plans;
  before(async () => {
    plans = await followPlan(COACHING_PROFILES.marathoner, 20);
  });

  test('runs five times a week', () => {
    assert.equal(listRuns(plans.slice(0, 16)).length, 80);
  });

  test('starts within 10% of 60 km', () => {
    assertBetween(sumTrainingKm(plans[0]), 54, 66);
  });

  test('peaks at 68 km or more', () => {
    assertBetween(Math.max(...plans.map(sumTrainingKm)), 68, 90);
  });

  test('has at least eight kinds of workout', () => {
    assertBetween(countDistinct(listRuns(plans).map((run) => run.workoutType)), 8, 18);
  });

  test('runs at least 60 km at marathon pace', () => {
    const steps = listRuns(plans)
      .flatMap((run) => run.runTarget.steps)
      .filter((step) => step.paceSecPerKm);

    assertBetween(
      steps.reduce((sum, step) => sum + step.durationSec / step.paceSecPerKm, 0),
      60,
      150,
    );
  });

  test('has no quality run for 14 days after the race', () => {
    assert.deepEqual(
      listRuns(plans.slice(18)).filter(({ focus }) => ['tempo', 'interval'].includes(focus)),
      [],
    );
  });

  test('runs at most 60% of the peak in the second week after the race', () => {
    assertBetween(sumTrainingKm(plans[19]) / Math.max(...plans.map(sumTrainingKm)), 0.3, 0.6);
  });
});

describe('a powerlifter with a first 5K in 12 weeks', () => {
  let plans;
  before(async () => {
    plans = await followPlan(COACHING_PROFILES.powerlifter, 12);
  });

  for (const [exerciseId, maxKg] of [
    ['back-squat', 220],
    ['bench-press', 150],
    ['deadlift', 250],
  ]) {
    test(`starts ${exerciseId} at 65–85% of ${maxKg} kg`, () => {
      assertWorkingLoads(plans[0], exerciseId, maxKg);
    });
  }

  test('squats for at least three different rep targets', () => {
    const slots = plans.flatMap((plan) => listExerciseSlots(plan, 'back-squat'));

    assertBetween(countDistinct(slots.map((slot) => slot.reps)), 3, 12);
  });

  test('starts on run/walk', () => {
    assert.deepEqual(
      listRuns([plans[0]]).map((run) => run.workoutType),
      Array(3).fill('runWalk'),
    );
  });

  test('runs 25 minutes without a break before the race', () => {
    assertBetween(findLongestUnbrokenRunMin(plans), 25, 45);
  });

  test('squats in every week until race week', () => {
    assert.equal(
      plans.slice(0, 11).filter((plan) => listExerciseSlots(plan, 'back-squat').length > 0).length,
      11,
    );
  });
});

describe('a year of building muscle with dumbbells up to 20 kg', () => {
  let plans;
  before(async () => {
    plans = await followPlan(COACHING_PROFILES.homeLifter, 52);
  });

  test('starts no block with the exercises and rep ranges of the one before', () => {
    const blocks = plans
      .filter((plan, index) => index === 0 || plans[index - 1].week.trainingState.isLighter)
      .map((plan) => String(listSlots(plan).map((slot) => [slot.exerciseId, slot.repRange])));

    assertBetween(blocks.length, 8, 13);
    assert.deepEqual(
      blocks.filter((block, index) => block === blocks[index - 1]),
      [],
    );
  });

  test('uses no load above 20 kg', () => {
    assert.equal(Math.max(...plans.flatMap(listSlots).map((slot) => slot.loadKg ?? 0)), 20);
  });

  test('has direct work for the biceps and triceps', () => {
    const exercises = listSlots(plans[0]).map((slot) => findExercise(slot.exerciseId));
    const muscles = exercises
      .filter(({ isCompound }) => !isCompound)
      .flatMap(({ primaryMuscles }) => primaryMuscles);

    assert.deepEqual(
      ['biceps', 'triceps'].filter((muscle) => !muscles.includes(muscle)),
      [],
    );
  });

  test('still varies the runs in weeks 32 to 52', () => {
    assertBetween(countDistinct(listRuns(plans.slice(31)).map((run) => run.workoutType)), 3, 18);
  });
});

describe('an advanced athlete with six runs and three lifts on six days', () => {
  let plans;
  before(async () => {
    plans = await followPlan(COACHING_PROFILES.advancedHybrid, 2);
  });

  test('gets all nine sessions', () => {
    assert.deepEqual(plans[0].sessions.map(({ kind }) => kind).sort(), [
      ...Array(3).fill('lift'),
      ...Array(6).fill('run'),
    ]);
  });

  test('breaks no rule', () => {
    const context = {
      limits: COACHING_PROFILES.advancedHybrid,
      previousSessions: plans[0].sessions,
    };

    assert.deepEqual(listWeekProblems(plans[1].sessions, context), []);
  });
});
