import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { test } from 'node:test';
import { lockUser } from '@kilomile/server/src/account/userRepository.js';
import { createPool } from '@kilomile/server/src/database/pool.js';
import { withTransaction } from '@kilomile/server/src/database/transactions.js';
import { startDatabaseProxy } from '../server/databaseProxy.js';
import { createTestApi } from '../server/testApi.js';

const TIMEOUT_MS = 500;
const CONFIG = { logLevel: 'silent' };

const api = await createTestApi();

/** A server instance that reaches the database through a proxy, with one timeout shortened. */
async function createInstance(context, timeoutName) {
  const { databaseUrl, silenceConnections } = await startDatabaseProxy(context, api.databaseUrl);
  const pool = createPool(databaseUrl, { [timeoutName]: TIMEOUT_MS });
  const { server } = await createTestApi({ pool, config: CONFIG });
  await pool.query('SELECT 1');

  function postSync({ credentials }) {
    const headers = { authorization: `Bearer ${credentials.token}` };
    const payload = { cursor: 0, operations: [] };
    return server.inject({ method: 'POST', url: '/sync', headers, payload });
  }
  return { pool, silenceConnections, postSync };
}

async function freezeInTransaction({ pool }, { credentials }) {
  const client = await pool.connect();
  await client.query('BEGIN');
  await lockUser(client, credentials.userId);
}

async function listenWithRequestTimeout(context, overrides) {
  const config = { ...CONFIG, requestTimeoutMs: TIMEOUT_MS };
  const { server } = await createTestApi({ config, ...overrides });
  context.after(() => server.close());
  return server.listen({ host: '127.0.0.1', port: 0 });
}

function openCodeRequest(url) {
  const headers = { 'content-type': 'application/json' };
  return createHttpRequest(`${url}/auth/request-code`, { method: 'POST', headers });
}

test('syncs an account that another instance froze with', async (context) => {
  const athlete = await api.createAthlete();
  const frozenInstance = await createInstance(context, 'idle_in_transaction_session_timeout');
  await freezeInTransaction(frozenInstance, athlete);

  const response = await athlete.sendRequest('POST', '/sync', { cursor: 0, operations: [] });

  assert.equal(response.statusCode, 200);
});

test('answers 503 when an account stays locked', async (context) => {
  const athlete = await api.createAthlete();
  const instance = await createInstance(context, 'lock_timeout');
  await freezeInTransaction(instance, athlete);

  const response = await instance.postSync(athlete);

  assert.equal(response.statusCode, 503);
});

test('cancels a slow statement', async (context) => {
  const { pool } = await createInstance(context, 'statement_timeout');

  await assert.rejects(pool.query('SELECT pg_sleep(3)'), /statement timeout/);
});

test('sets PostgreSQL’s three timeouts by default', async () => {
  const { rows } = await api.pool.query(
    `SELECT current_setting('lock_timeout') AS lock,
       current_setting('statement_timeout') AS statement,
       current_setting('idle_in_transaction_session_timeout') AS idle`,
  );

  assert.deepEqual(rows, [{ lock: '5s', statement: '8s', idle: '10s' }]);
});

test('answers 503 on a silent connection, and 200 on the next', async (context) => {
  const athlete = await api.createAthlete();
  const { silenceConnections, postSync } = await createInstance(context, 'query_timeout');
  silenceConnections();

  const responses = [await postSync(athlete), await postSync(athlete)];

  assert.deepEqual(
    responses.map((response) => response.statusCode),
    [503, 200],
  );
});

test('discards a connection that goes silent in a transaction', async (context) => {
  const { pool, silenceConnections } = await createInstance(context, 'query_timeout');

  await assert.rejects(withTransaction(pool, silenceConnections), /Query read timeout/);

  assert.equal(pool.totalCount, 0);
});

test('reuses a connection whose query was invalid', async (context) => {
  const { pool } = await createInstance(context, 'query_timeout');

  await assert.rejects(withTransaction(pool, (client) => client.query('SELECT 1 / 0')));

  assert.equal(pool.idleCount, 1);
});

test('answers 408 to a body that never ends', async (context) => {
  const request = openCodeRequest(await listenWithRequestTimeout(context));
  const intervalId = setInterval(() => request.write(' '), 50);
  request.on('close', () => clearInterval(intervalId)).on('error', () => {});

  const [response] = await once(request, 'response');

  assert.equal(response.resume().statusCode, 408);
});

test('closes the connection of a request that gets no answer', async (context) => {
  const mailer = { sendMail: () => new Promise(() => {}) };
  const request = openCodeRequest(await listenWithRequestTimeout(context, { mailer }));

  request.end('{"email":"name@example.com"}');

  await assert.rejects(once(request, 'response'), { code: 'ECONNRESET' });
});
