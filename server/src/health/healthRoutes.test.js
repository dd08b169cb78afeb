import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApi } from '@kilomile/test/server/testApi.js';

test('answers ok without a token', async () => {
  const api = await createTestApi();

  const response = await api.server.inject('/health');

  assert.deepEqual(response.json(), { status: 'ok' });
});

function createApiWithQuery(query) {
  return createTestApi({ pool: { query }, config: { logLevel: 'silent' } });
}

function rejectQuery() {
  return Promise.reject(new Error('connection lost'));
}

test('answers 503 when the database fails', async () => {
  const api = await createApiWithQuery(rejectQuery);

  const response = await api.server.inject('/health');

  assert.equal(response.statusCode, 503);
});

test('answers 503 when the database is silent', async () => {
  const api = await createApiWithQuery(() => new Promise(() => {}));

  const response = await api.server.inject('/health');

  assert.equal(response.statusCode, 503);
});

test('logs the cause of a failure', async (context) => {
  const api = await createApiWithQuery(rejectQuery);
  const logSpy = context.mock.method(api.server.log, 'error');

  await api.server.inject('/health');

  assert.match(logSpy.mock.calls[0].arguments[0].stack, /connection lost/);
});
