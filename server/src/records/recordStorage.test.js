import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createKey } from '@kilomile/domain';
import { createTestApi } from '@kilomile/test/server/testApi.js';
import { withTransaction } from '../database/transactions.js';
import { loadRecords } from './recordStorage.js';

const api = await createTestApi();

function countNewPreparedStatements(types) {
  const keys = types.map((type, index) => createKey(type, `id-${index}`));
  return withTransaction(api.pool, async (client) => {
    const { rowCount: previousCount } = await client.query('SELECT FROM pg_prepared_statements');
    await loadRecords(client, randomUUID(), keys);
    const { rowCount } = await client.query('SELECT FROM pg_prepared_statements');
    return rowCount - previousCount;
  });
}

test('prepares the statement that reads the records of a logged set', async () => {
  assert.equal(await countNewPreparedStatements(['session', 'setLog', 'setLog']), 1);
});

test('prepares no statement for three record types', async () => {
  assert.equal(await countNewPreparedStatements(['session', 'runLog', 'activityLog']), 0);
});
