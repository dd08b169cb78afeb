import { after } from 'node:test';
import { buildTestApi } from './buildTestApi.js';
import { createTestDatabase } from './testDatabase.js';

// node:test runs each file in its own process, so each file that imports this has its own database.
const database = await createTestDatabase();
after(database.dropTestDatabase);

/** Calls `buildTestApi` on this file's database, with its rate limits cleared. */
export async function createTestApi(options) {
  await database.pool.query('DELETE FROM rate_limits');
  return buildTestApi(database, options);
}
