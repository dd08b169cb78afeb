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

/** Returns the free athlete's records afterwards. The payloads come from another athlete's plan. */
async function sendEveryOperationAsFreeAthlete() {
  const api = await createTestApi();
  const { records } = await api.createAthlete({ hasPlan: true });
  const freeAthlete = await api.createAthlete();
  await sendEveryOperation(freeAthlete, records);
  return freeAthlete.records;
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

test('grants no premium through any operation', async () => {
  const records = await sendEveryOperationAsFreeAthlete();

  assert.equal(records.account.account.isPremium, false);
});

test('generates no week through any operation of a free athlete', async () => {
  const records = await sendEveryOperationAsFreeAthlete();

  assert.deepEqual(Object.keys(records.week), []);
});

test('generates no menu through any operation of a free athlete', async () => {
  const records = await sendEveryOperationAsFreeAthlete();

  assert.deepEqual(Object.keys(records.meal), [`${TODAY}/lunch`, `${TODAY}/dinner`]);
});

const premiumRequests = Object.entries(buildRouteBodies()).filter(([route]) =>
  PREMIUM_ROUTE.test(route),
);

for (const [route, body] of premiumRequests) {
  test(`${route} needs premium`, async () => {
    const freeAthlete = await (await createTestApi()).createAthlete();

    const response = await freeAthlete.sendRequest(...route.split(' '), body);

    assert.equal(response.statusCode, 402);
  });
}
