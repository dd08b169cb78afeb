import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleAthletes } from '@kilomile/test/simulation/athleteArbitraries.js';
import { simulateAthlete } from '@kilomile/test/simulation/simulateAthlete.js';

const athletes = sampleAthletes({
  seed: Number(process.env.SEED ?? 1),
  athleteCount: Number(process.env.ATHLETE_COUNT ?? 12),
  weekCount: 52,
});

for (const [index, athlete] of athletes.entries()) {
  test(`simulated athlete ${index} has 52 weeks within every limit, with every change explained`, () => {
    assert.deepEqual(simulateAthlete(athlete), []);
  });
}
