import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { RECORD_TYPES } from '@kilomile/domain';
import { createAthleteWithAllData } from '@kilomile/test/server/athleteWithAllData.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';
import { setLogRepository } from '../training/setLogRepository.js';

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

test('looks up a set by its primary key for a user who is absent from the statistics', async () => {
  const { credentials } = await api.createAthlete();
  await api.pool.query(
    `INSERT INTO set_logs (user_id, id, session_id, slot_id, set_index, exercise_id, reps, date, logged_at)
     SELECT $1, md5(index::text), index / 20, 'slot', 0, 'plank', 5, now(), now()
     FROM generate_series(1, 3000) AS index`,
    [credentials.userId],
  );
  await api.pool.query('ANALYZE set_logs');
  const { sql, parameters } = setLogRepository.createFindQuery(['set']);

  const { rows } = await api.pool.query(`EXPLAIN ${sql}`, [randomUUID(), ...parameters]);

  assert.match(JSON.stringify(rows), /set_logs_pkey/);
});
