import { after } from 'node:test';
import { buildTestApi } from './buildTestApi.js';
import { createTestDatabase } from './testDatabase.js';

let databasePromise = null;

/** Ends a test file. The next `createTestApi` gets a new database. */
export async function dropFileDatabase() {
  const database = await databasePromise;
  databasePromise = null;
  await database?.dropTestDatabase();
}

after(dropFileDatabase);

/** Calls `buildTestApi` on this file's database, with its rate limits cleared. */
export async function createTestApi(options) {
  databasePromise ??= createTestDatabase();
  const database = await databasePromise;
  await database.pool.query('DELETE FROM rate_limits');
  return buildTestApi(database, options);
}
