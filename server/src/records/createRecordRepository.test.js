import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RECORD_TYPES } from '@kilomile/domain';
import { createAthleteWithAllData } from '@kilomile/test/server/athleteWithAllData.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const api = await createTestApi();

async function addColumnToEveryTable(column) {
  const { rows } = await api.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'",
  );
  for (const { tablename } of rows) {
    await api.pool.query(`ALTER TABLE ${tablename} ADD ${column} integer NOT NULL DEFAULT 1`);
  }
}

test('stores every record type after a migration adds a required column', async () => {
  await createAthleteWithAllData(api);
  await addColumnToEveryTable('first');

  const { records } = await createAthleteWithAllData(api);

  assert.deepEqual(
    RECORD_TYPES.filter((type) => Object.keys(records[type]).length === 0),
    [],
  );
});

test('leaves an added column out of the records', async () => {
  await addColumnToEveryTable('second');

  const { records } = await createAthleteWithAllData(api);

  assert.doesNotMatch(JSON.stringify(records), /"second"/);
});

test("keeps an added column's value when it updates the row", async () => {
  await addColumnToEveryTable('third');
  const athlete = await api.createAthlete();
  await api.pool.query('UPDATE profiles SET third = 7');

  await athlete.sendRequest('PUT', '/profile', { displayName: 'Ada' });

  const { rows } = await api.pool.query("SELECT third FROM profiles WHERE display_name = 'Ada'");
  assert.deepEqual(rows, [{ third: 7 }]);
});
