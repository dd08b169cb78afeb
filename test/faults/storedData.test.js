import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createStores } from '@kilomile/app/src/stores/createStores.js';
import { createRecordSet, replayOperations } from '@kilomile/domain';
import { migrateDatabase } from '@kilomile/server/src/database/migrateDatabase.js';
import { createFakeClock } from '../app/fakes/fakeClock.js';
import { createFakeDatabase } from '../app/fakes/fakeDatabase.js';
import { NOW } from '../factories/athletes.js';
import { buildTestApi } from '../server/buildTestApi.js';
import { createTestDatabase } from '../server/testDatabase.js';

const RELEASES = [{ version: '1.0.0', queueLength: 24 }];

function readFixture(version, fileName) {
  return readFileSync(new URL(`../fixtures/${version}/${fileName}`, import.meta.url), 'utf8');
}

function readExpectedRecords(version) {
  const lines = readFixture(version, 'records.jsonl').trim().split('\n');
  return createRecordSet(lines.map((line) => JSON.parse(line)));
}

async function openServerFixture(context, version) {
  const database = await createTestDatabase({ isMigrated: false });
  context.after(database.dropTestDatabase);
  await database.pool.query(readFixture(version, 'postgres.sql'));
  await migrateDatabase(database.databaseUrl);

  const { rows } = await database.pool.query('SELECT email FROM users');
  return buildTestApi(database).createAthlete({ email: rows[0].email, profile: null });
}

async function openPhoneFixture(version) {
  const database = createFakeDatabase();
  await (await database.openDatabase('user.db')).execAsync(readFixture(version, 'sqlite.sql'));

  const { syncStore, recordStore } = createStores({
    database,
    clock: createFakeClock({ now: NOW }),
  });
  await syncStore.getState().openAccount({ userId: 'user' });
  return recordStore.getState();
}

for (const { version, queueLength } of RELEASES) {
  test(`serves every record of a ${version} PostgreSQL database`, async (context) => {
    const athlete = await openServerFixture(context, version);

    assert.deepEqual(athlete.records, readExpectedRecords(version));
  });

  test(`opens every record of a ${version} phone database, with its queued changes`, async () => {
    const { records, pendingOperations } = await openPhoneFixture(version);

    assert.deepEqual(records, replayOperations(pendingOperations, readExpectedRecords(version)));
  });

  test(`applies every operation that a ${version} phone had queued`, async (context) => {
    const athlete = await openServerFixture(context, version);
    const { pendingOperations } = await openPhoneFixture(version);

    const results = await athlete.syncOperations(
      pendingOperations.map(({ refusal, ...operation }) => operation),
    );

    assert.deepEqual(
      results.map((result) => result.status),
      Array(queueLength).fill('applied'),
    );
  });
}
