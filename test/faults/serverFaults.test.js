import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import { createSession, listWeeks } from '@kilomile/domain';
import { TODAY } from '../factories/athletes.js';
import { repeatInParallel } from '../server/repeatInParallel.js';
import { startServerProcess } from '../server/serverProcess.js';
import { createTestApi } from '../server/testApi.js';

const BATCH_SIZE = 20;
const EMAIL = 'name@example.com';

const api = await createTestApi();

async function startServers(context, count) {
  const servers = await repeatInParallel(count, () => startServerProcess(api));
  context.after(() => servers.forEach((server) => server.killProcess()));
  return servers;
}

async function sendSessionBatch(server, { credentials, getCursor }) {
  const sessions = Array.from({ length: BATCH_SIZE }, () =>
    createSession({ id: randomUUID(), date: TODAY, focus: 'full' }),
  );
  const body = {
    cursor: getCursor(),
    operations: sessions.map((session) => createOperation('addSession', { session })),
  };
  const [result] = await Promise.allSettled([server.postJson('/sync', body, credentials.token)]);
  return result.value?.ok ? sessions.map(({ id }) => id) : [];
}

/** Sends batches for six athletes at once, and calls `injectFault` while the others are in flight. */
async function runLoadWithFault(server, injectFault) {
  const athletes = await repeatInParallel(6, () => api.createAthlete());
  const idLists = await repeatInParallel(athletes.length, async (athleteIndex) => {
    const acknowledgedIds = [];
    for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) {
      acknowledgedIds.push(...(await sendSessionBatch(server, athletes[athleteIndex])));
      if (athleteIndex === 0 && batchIndex === 3) await injectFault();
    }
    return acknowledgedIds;
  });

  await Promise.all(athletes.map((athlete) => athlete.syncOperations()));
  const storedIds = new Set(athletes.flatMap((athlete) => Object.keys(athlete.records.session)));
  return {
    storedCount: storedIds.size,
    lostIds: idLists.flat().filter((id) => !storedIds.has(id)),
  };
}

function dropConnections() {
  return api.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'server-process'`,
  );
}

async function requestCode() {
  await api.postJson('/auth/request-code', { email: EMAIL });
  return api.mailer.getLatestCode();
}

test('keeps every acknowledged operation, and no part of a batch, when the server is killed', async (context) => {
  const [server] = await startServers(context, 1);

  const { lostIds, storedCount } = await runLoadWithFault(server, server.killProcess);

  assert.deepEqual([lostIds, storedCount % BATCH_SIZE], [[], 0]);
});

test('keeps every acknowledged operation when the database drops its connections', async (context) => {
  const [server] = await startServers(context, 1);

  const { lostIds } = await runLoadWithFault(server, dropConnections);

  assert.deepEqual(lostIds, []);
});

test('recovers by itself after the database drops its connections', async (context) => {
  const [server] = await startServers(context, 1);
  await runLoadWithFault(server, dropConnections);

  const acknowledgedIds = await sendSessionBatch(server, await api.createAthlete());

  assert.equal(acknowledgedIds.length, BATCH_SIZE);
});

test('makes one next week from simultaneous check-ins on two instances', async (context) => {
  const servers = await startServers(context, 2);
  const athlete = await api.createAthlete({ hasPlan: true });
  const checkIn = { weekId: TODAY, effort: 10, jointPain: 0, completedSessionIds: [] };

  await repeatInParallel(8, (index) =>
    servers[index % 2].postJson('/checkin', checkIn, athlete.credentials.token),
  );
  await athlete.syncOperations();

  assert.deepEqual(
    listWeeks(athlete.records).map((week) => week.trainingState.liftVolumeFactor),
    [1, 0.9],
  );
});

test('accepts a code once across two instances', async (context) => {
  const servers = await startServers(context, 2);
  const code = await requestCode();

  const responses = await repeatInParallel(4, (index) =>
    servers[index % 2].postJson('/auth/verify', { email: EMAIL, code }),
  );

  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 400, 400, 400]);
});

test('counts the attempts on a code across two instances', async (context) => {
  const servers = await startServers(context, 2);
  const code = await requestCode();
  const wrongCode = `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
  await repeatInParallel(5, (index) =>
    servers[index % 2].postJson('/auth/verify', { email: EMAIL, code: wrongCode }),
  );

  const response = await servers[0].postJson('/auth/verify', { email: EMAIL, code });

  assert.equal(response.status, 400);
});
