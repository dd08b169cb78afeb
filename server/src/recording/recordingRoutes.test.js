import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import {
  buildGuidedSession,
  buildRecordedRunPayload,
} from '@kilomile/test/factories/recordedRuns.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const ROUTE = [
  {
    isWork: false,
    coordinates: [
      [-30, 45],
      [-30, 45.02428],
    ],
  },
];
const ROUTE_URL = '/run-routes/recorded-run';
const STORED_ROUTE = { id: 'recorded-run', runLogId: 'guided-run', route: ROUTE };
const PAYLOAD = { ...buildRecordedRunPayload({ session: buildGuidedSession() }), route: ROUTE };
const DELETION = { sessionId: 'guided-run', setLogIds: [] };

async function createRunner(payload = PAYLOAD) {
  const api = await createTestApi();
  const athlete = await api.createAthlete();
  await athlete.applyOperation('saveRunLog', payload);
  return { api, athlete };
}

async function getStoredBytes({ api, athlete }) {
  const { rows } = await api.pool.query('SELECT stored_bytes FROM users WHERE id = $1', [
    athlete.credentials.userId,
  ]);
  return Number(rows[0].stored_bytes);
}

test('returns the route of a recorded run on demand', async () => {
  const { athlete } = await createRunner();

  assert.deepEqual((await athlete.sendRequest('GET', ROUTE_URL)).json(), STORED_ROUTE);
});

test('puts no coordinate into a synced record', async () => {
  const { athlete } = await createRunner();

  assert.doesNotMatch(JSON.stringify(athlete.records), /45\.02428/);
});

test('does not return another athlete’s route', async () => {
  const { api } = await createRunner();
  const otherAthlete = await api.createAthlete();

  assert.equal((await otherAthlete.sendRequest('GET', ROUTE_URL)).statusCode, 404);
});

test('keeps the measurements of a planned run when its distance is corrected', async () => {
  const { athlete } = await createRunner();
  const { recording, route, source, startedAt, ...result } = PAYLOAD;

  await athlete.applyOperation('saveRunLog', { ...result, distanceKm: 3 });

  assert.equal(athlete.records.runLog['guided-run'].recording?.measuredKm, 2.7);
});

test('deletes a route with its run log', async () => {
  const { athlete } = await createRunner();

  await athlete.applyOperation('deleteSessionLog', DELETION);

  assert.equal((await athlete.sendRequest('GET', ROUTE_URL)).statusCode, 404);
});

test('deletes a route when one batch deletes its run and types another for the session', async () => {
  const { athlete } = await createRunner();
  const { recording, route, source, startedAt, ...typedRun } = PAYLOAD;

  await athlete.applyOperations([
    createOperation('deleteSessionLog', DELETION),
    createOperation('saveRunLog', typedRun),
  ]);

  assert.equal((await athlete.sendRequest('GET', ROUTE_URL)).statusCode, 404);
});

test('stores no route of a run that the same batch deletes', async () => {
  const athlete = await (await createTestApi()).createAthlete();

  await athlete.applyOperations([
    createOperation('saveRunLog', PAYLOAD),
    createOperation('deleteSessionLog', DELETION),
  ]);

  assert.equal((await athlete.sendRequest('GET', ROUTE_URL)).statusCode, 404);
});

test('exports routes with the account', async () => {
  const { athlete } = await createRunner();

  assert.deepEqual((await athlete.sendRequest('GET', '/account/export')).json().runRoutes, [
    STORED_ROUTE,
  ]);
});

test('counts a route’s 58 bytes in the storage quota', async () => {
  const runnerWithRoute = await createRunner();
  const runnerWithoutRoute = await createRunner({ ...PAYLOAD, route: undefined });

  assert.equal(
    (await getStoredBytes(runnerWithRoute)) - (await getStoredBytes(runnerWithoutRoute)),
    58,
  );
});

for (const [problem, coordinates, expectedMessage] of [
  ['601 coordinates', Array(601).fill([-30, 45]), 'route must have at most 600 coordinates'],
  [
    'a latitude of 91',
    [
      [-30, 45],
      [-30, 91],
    ],
    'route[0].coordinates must be two or more [longitude, latitude] pairs',
  ],
]) {
  test(`refuses a route with ${problem}, and quotes none of it`, async () => {
    const athlete = await (await createTestApi()).createAthlete();
    const payload = { ...PAYLOAD, route: [{ isWork: false, coordinates }] };

    const [{ error }] = await athlete.syncOperations([createOperation('saveRunLog', payload)]);

    assert.equal(error.message, expectedMessage);
  });
}
