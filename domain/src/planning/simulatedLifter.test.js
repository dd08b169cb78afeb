import { test } from 'node:test';
import { COACHING_PROFILES } from '@kilomile/test/factories/coachingAthletes.js';
import { assertBetween } from '@kilomile/test/simulation/assertBetween.js';
import { calculateMaxFraction, simulateLifter } from '@kilomile/test/simulation/simulateLifter.js';

for (const [description, profile, startFactor] of [
  ['an athlete without known lifts', {}, 0.7],
  ['a powerlifter', { ...COACHING_PROFILES.powerlifter, raceGoal: null }, 1.3],
]) {
  const results = simulateLifter({ profile, startFactor, weekCount: 26 });

  for (const exerciseId of ['back-squat', 'bench-press', 'deadlift']) {
    test(`finds the ${exerciseId} load of ${description} within 5% after two workouts from ${startFactor} times it`, () => {
      const { slot, maxKg } = results.filter((result) => result.slot.exerciseId === exerciseId)[2];

      assertBetween(
        slot.loadKg / (maxKg * calculateMaxFraction(slot.reps + slot.repsInReserve)),
        0.95,
        1.05,
      );
    });
  }

  test(`lets ${description} complete 90% of sets over 26 weeks from ${startFactor} times the right loads`, () => {
    const completions = results.flatMap(({ slot, sets }) =>
      sets.map((set) => set.reps >= slot.reps),
    );

    assertBetween(completions.filter(Boolean).length / completions.length, 0.9, 1);
  });
}
