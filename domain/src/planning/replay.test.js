import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  simulateDelayedFacts,
  simulateTimelyFacts,
  weeksArbitrary,
} from '@kilomile/test/simulation/delayedFacts.js';
import { listWeekChangeProblems } from '@kilomile/test/simulation/planChecks.js';
import fc from 'fast-check';

const histories = fc.sample(weeksArbitrary, {
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.ATHLETE_COUNT ?? 12),
  unbiased: true,
});

for (const [index, weeks] of histories.entries()) {
  const { athlete: timelyAthlete, facts } = simulateTimelyFacts(weeks);
  const delayedAthlete = simulateDelayedFacts(facts);

  test(`random history ${index} gives the same TrainingState when its facts arrive late and out of order`, () => {
    assert.deepEqual(
      delayedAthlete.getPlan(4).week.trainingState,
      timelyAthlete.getPlan(4).week.trainingState,
    );
  });

  test(`random history ${index} has Week changes equal to the real difference`, () => {
    const problems = [timelyAthlete, delayedAthlete].flatMap(({ getPlan }) =>
      listWeekChangeProblems(getPlan(3), getPlan(4)),
    );

    assert.deepEqual(problems, []);
  });
}
