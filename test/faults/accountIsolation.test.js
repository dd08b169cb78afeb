import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import { TODAY } from '../factories/athletes.js';
import { createAthleteWithAllData } from '../server/athleteWithAllData.js';
import { createTestApi } from '../server/testApi.js';
import { buildOperationPayloads, buildRouteBodies } from './validRequests.js';

const PREMIUM_ROUTE = /\/(plan|checkin|menu|assistant|photo)/;

async function sendEveryOperation(athlete, records) {
  for (const [op, payload] of Object.entries(buildOperationPayloads(records))) {
    await athlete.syncOperations([createOperation(op, payload)]);
  }
}

async function callEveryRoute(athlete) {
  for (const [route, body] of Object.entries(buildRouteBodies())) {
    await athlete.sendRequest(...route.split(' '), body);
  }
  await athlete.sendRequest('DELETE', '/account');
}

async function exportRecords(athlete) {
  return (await athlete.sendRequest('GET', '/account/export')).json().records;
}

test('leaves an athlete’s records alone whatever another one sends with the same ids', async () => {
  const api = await createTestApi();
  const athlete = await createAthleteWithAllData(api);
  const otherAthlete = await api.createAthlete({ hasPlan: true });
  const expectedRecords = await exportRecords(athlete);

  await sendEveryOperation(otherAthlete, athlete.records);
  await callEveryRoute(otherAthlete);

  assert.deepEqual(await exportRecords(athlete), expectedRecords);
});

test('returns no copy of another athlete’s session with a refusal', async () => {
  const api = await createTestApi();
  const [sessionId] = Object.keys((await api.createAthlete({ hasPlan: true })).records.session);
  const otherAthlete = await api.createAthlete();

  const [{ serverRecords }] = await otherAthlete.syncOperations([
    createOperation('skipSession', { sessionId }),
  ]);

  assert.deepEqual(serverRecords, [{ type: 'session', id: sessionId, value: null }]);
});

test('grants no premium and generates no week through any operation', async () => {
  const api = await createTestApi();
  const { records } = await api.createAthlete({ hasPlan: true });
  const freeAthlete = await api.createAthlete();

  await sendEveryOperation(freeAthlete, records);

  assert.deepEqual(
    [freeAthlete.records.account.account.isPremium, Object.keys(freeAthlete.records.week)],
    [false, []],
  );
});

test('generates no menu through any operation of a free athlete', async () => {
  const api = await createTestApi();
  const { records } = await api.createAthlete({ hasPlan: true });
  const freeAthlete = await api.createAthlete();

  await sendEveryOperation(freeAthlete, records);

  assert.deepEqual(Object.keys(freeAthlete.records.meal), [`${TODAY}/lunch`, `${TODAY}/dinner`]);
});

for (const [route, body] of Object.entries(buildRouteBodies()).filter(([name]) =>
  PREMIUM_ROUTE.test(name),
)) {
  test(`${route} needs premium`, async () => {
    const freeAthlete = await (await createTestApi()).createAthlete();

    const response = await freeAthlete.sendRequest(...route.split(' '), body);

    assert.equal(response.statusCode, 402);
  });
}
