import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPlan, submitCheckIns } from '@kilomile/test/factories/plans.js';
import { sampleAthletes } from '@kilomile/test/simulation/athleteArbitraries.js';
import { listWeekProblems } from '@kilomile/test/simulation/planChecks.js';
import { simulateYear } from '@kilomile/test/simulation/simulateYear.js';

const DAY_SETS = Array.from({ length: 127 }, (_, index) =>
  [0, 1, 2, 3, 4, 5, 6].filter((day) => (index + 1) & (1 << day)),
);

function listTwoWeekProblems(profileOverrides) {
  const firstPlan = buildPlan(profileOverrides);
  const { profile: limits, sessions } = submitCheckIns(firstPlan, [{}]);
  return [
    ...listWeekProblems(firstPlan.sessions, { limits }),
    ...listWeekProblems(sessions, { limits, previousSessions: firstPlan.sessions }),
  ].map((problem) => `days ${limits.availableDays}: ${problem}`);
}

for (const overrides of [
  {},
  { trainingPriority: 'strength', minutesPerDay: 45 },
  { trainingPriority: 'running', runLevel: 'advanced', weeklyRunKm: 60 },
  {
    liftLevel: 'beginner',
    runLevel: 'beginner',
    minutesPerDay: 30,
    equipment: [],
    injuries: ['knee'],
  },
  { liftsPerWeek: 4, runsPerWeek: 5, doubleSessionDays: [0, 2, 4] },
]) {
  test(`breaks no rule over two weeks on all 127 sets of days for ${JSON.stringify(overrides)}`, () => {
    const problems = DAY_SETS.flatMap((availableDays) =>
      listTwoWeekProblems({ ...overrides, availableDays }),
    );

    assert.deepEqual(problems, []);
  });
}

const athletes = sampleAthletes({
  seed: Number(process.env.SEED ?? 1),
  athleteCount: Number(process.env.ATHLETE_COUNT ?? 5),
  weekCount: 52,
});

for (const [index, athlete] of athletes.entries()) {
  test(`simulated athlete ${index} has 52 weeks within every limit, with true Week changes`, () => {
    assert.deepEqual(simulateYear(athlete), []);
  });
}
