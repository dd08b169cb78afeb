import { createDeletion } from '@kilomile/domain';
import { createFakeDatabase } from '@kilomile/test/app/fakes/fakeDatabase.js';
import { buildSessionChanges } from '@kilomile/test/factories/activity.js';
import { saveOperation, saveSyncResponse } from './localTransactions.js';
import { migrateDatabase } from './migrations/index.js';
import { writeChanges } from './recordTable.js';
import { saveStreakCheckpoint } from './streakCheckpoint.js';

/** Its checkpoint holds a streak of two days. */
async function openDatabaseWithCheckpoint() {
  const connection = await createFakeDatabase().openDatabase('history.db');
  await migrateDatabase(connection);
  await writeChanges(connection, [
    ...buildSessionChanges({ id: 'saturday', date: '2026-12-19', state: 'done' }),
    ...buildSessionChanges({ id: 'sunday', date: '2026-12-20', state: 'done' }),
  ]);
  await saveStreakCheckpoint(connection, '2026-12-21');
  return connection;
}

test.each([
  ['deletes an old session', [createDeletion('session', 'saturday')]],
  [
    'moves an old session to a recent day',
    buildSessionChanges({ id: 'saturday', date: '2027-01-04', state: 'done' }),
  ],
])('shortens the streak when another phone %s', async (_title, changedRecords) => {
  const connection = await openDatabaseWithCheckpoint();

  const update = await saveSyncResponse(connection, {
    operationResults: [],
    changedRecords,
    cursor: 1,
  });

  expect(update.localValues.streakCheckpoint.totals.current).toBe(1);
});

test('lengthens the streak when this phone logs an old day', async () => {
  const connection = await openDatabaseWithCheckpoint();

  const update = await saveOperation(connection, {
    id: 'operation-1',
    op: 'logRecoveryCheck',
    payload: { date: '2026-12-18', feeling: 'fresh' },
    createdAt: '2027-01-04T09:00:00.000Z',
  });

  expect(update.localValues.streakCheckpoint.totals.current).toBe(3);
});
