import { migrateDatabase } from '@kilomile/app/src/sync/migrations/index.js';
import { writeChanges } from '@kilomile/app/src/sync/recordTable.js';
import { createFakeDatabase } from './fakes/fakeDatabase.js';

/** Returns a connection to a phone database to which each of `changeLists` was written in turn. */
export async function openHistoryDatabase(...changeLists) {
  const connection = await createFakeDatabase().openDatabase('history.db');
  await migrateDatabase(connection);
  for (const changes of changeLists) await writeChanges(connection, changes);
  return connection;
}
