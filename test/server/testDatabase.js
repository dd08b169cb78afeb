import { randomBytes } from 'node:crypto';
import {
  DEV_DATABASE_URL,
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '@kilomile/dev/server/databases.js';
import { migrateDatabase } from '@kilomile/server/src/database/migrateDatabase.js';
import { createPool } from '@kilomile/server/src/database/pool.js';

/** Creates a database with a random name on the PostgreSQL server that DATABASE_URL names. */
export async function createTestDatabase({ isMigrated = true, timeoutsMs } = {}) {
  const databaseUrl = replaceDatabaseName(
    DEV_DATABASE_URL,
    `kilomile_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  if (isMigrated) await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl, timeoutsMs);

  async function dropTestDatabase() {
    await pool.end();
    await dropDatabase(databaseUrl);
  }
  return { databaseUrl, pool, dropTestDatabase };
}
