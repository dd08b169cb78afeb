import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { buildTestApi } from '@kilomile/test/server/buildTestApi.js';
import { createTestDatabase } from '@kilomile/test/server/testDatabase.js';
import { hashWithSecret } from '../auth/signIn.js';
import { migrateDatabase } from '../database/migrateDatabase.js';

const EMAIL = 'name@example.com';

function readFixture(fileName) {
  return readFileSync(new URL(`../../../test/fixtures/1.0.0/${fileName}`, import.meta.url));
}

/** Migrates a 1.0.0 database that has a year-old token and an unused sign-in code. */
async function upgradeDatabase() {
  const database = await createTestDatabase({ isMigrated: false });
  after(database.dropTestDatabase);
  const api = buildTestApi(database, { now: new Date() });

  await api.pool.query(readFixture('postgres.sql').toString());
  await api.pool.query(
    `INSERT INTO auth_tokens (token_hash, user_id, created_at)
     SELECT encode(sha256('old-token'), 'hex'), id, now() - interval '1 year' FROM users`,
  );
  await api.pool.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
     VALUES ($1, $2, now() + interval '10 minutes')`,
    [EMAIL, `${EMAIL} 123456`].map((text) => hashWithSecret(api.config.authSecret, text)),
  );
  await migrateDatabase(database.databaseUrl);
  return api;
}

const api = await upgradeDatabase();

test('keeps a token from 1.0.0 signed in', async () => {
  const headers = { authorization: 'Bearer old-token' };

  const response = await api.server.inject({ url: '/profile', headers });

  assert.equal(response.statusCode, 200);
});

test('accepts a sign-in code that 1.0.0 sent', async () => {
  const response = await api.postJson('/auth/verify', { email: EMAIL, code: '123456' });

  assert.equal(response.statusCode, 200);
});

test('counts the records of 1.0.0 towards the quota, to within a quarter', async () => {
  const { rows } = await api.pool.query('SELECT max(stored_bytes) AS bytes FROM users');

  const ratio = rows[0].bytes / readFixture('records.jsonl').length;
  assert.ok(Math.abs(ratio - 1) < 0.25, `stored_bytes is ${ratio} times the records' size`);
});
