import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApi } from '@kilomile/test/server/testApi.js';

test('answers ok without a token', async () => {
  const api = await createTestApi();

  const response = await api.server.inject('/health');

  assert.deepEqual(response.json(), { status: 'ok' });
});

test('answers 503 when the database fails', async () => {
  const api = await createTestApi({
    pool: { query: () => Promise.reject(new Error('connection lost')) },
  });

  const response = await api.server.inject('/health');

  assert.equal(response.statusCode, 503);
});
