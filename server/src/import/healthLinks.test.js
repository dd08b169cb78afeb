import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildHealthOperations,
  buildHealthWeight,
  buildHealthWorkout,
} from '@kilomile/test/factories/healthRecords.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const api = await createTestApi();

// Unrounded figures, which must come back from PostgreSQL exactly to be recognised again.
const CHANGES = {
  workouts: [buildHealthWorkout({ distanceKm: 6.104372918273645 })],
  weights: [buildHealthWeight({ startedAt: '2027-01-03T06:30:00Z', weightKg: 78.38076153600001 })],
};

async function readChanges(athlete, changes) {
  for (const { op, payload } of buildHealthOperations(athlete.records, changes))
    await athlete.applyOperation(op, payload);
}

test('a phone that has downloaded the links queues nothing for the same records', async () => {
  const athlete = await api.createAthlete();

  await readChanges(athlete, CHANGES);

  assert.deepEqual(Object.keys(athlete.records.runLog), ['health-watch']);
  assert.deepEqual(buildHealthOperations(athlete.records, CHANGES), []);
});

test('deletes a stored run and weigh-in with their source records', async () => {
  const athlete = await api.createAthlete();
  await readChanges(athlete, CHANGES);

  await readChanges(athlete, { deletedIds: ['watch', 'scale'] });

  const { runLog, weighIn, healthLink } = athlete.records;
  assert.deepEqual([runLog, weighIn, healthLink].map(Object.keys), [[], ['2027-01-04'], []]);
});
