import { prepareOperation } from '@kilomile/domain';
import pLimit from 'p-limit';
import {
  clearRefusal,
  discardRefusedOperation,
  saveOperation,
  saveSyncResponse,
} from './localTransactions.js';
import { selectLocalValues, writeLocalValues } from './localValueTable.js';
import { migrateDatabase } from './migrations/index.js';
import { selectPendingOperations } from './pendingOperationTable.js';
import { selectRecordsInRange } from './recordTable.js';
import { saveStreakCheckpoint } from './streakCheckpoint.js';

/**
 * Opens one account's SQLite database, and loads the records of `getPreloadedRange()`. Each account
 * has its own file, so no other account can read or send its queue. `onUpdate` receives what each
 * transaction loaded or changed, after its commit.
 */
export async function openLocalStore({ database, clock, userId, getPreloadedRange, onUpdate }) {
  const databaseName = `${userId}.db`;
  const connection = await database.openDatabase(databaseName);

  // expo-sqlite lets unrelated queries join an open transaction, so all access is serialised.
  const enqueueTask = pLimit(1);

  function runTransaction(runQueries) {
    return enqueueTask(async () => {
      let update;
      await connection.withTransactionAsync(async () => {
        update = await runQueries();
      });
      onUpdate(update);
    });
  }

  try {
    await connection.execAsync('PRAGMA journal_mode = WAL');
    await migrateDatabase(connection);
    await runTransaction(async () => ({
      localValues: await selectLocalValues(connection),
      pendingOperations: await selectPendingOperations(connection),
      changes: await selectRecordsInRange(connection, getPreloadedRange()),
    }));
  } catch (error) {
    // expo-sqlite counts each open, and refuses to delete the file until all of them are closed.
    await connection.closeAsync();
    throw error;
  }

  return {
    loadDateRange: (range) =>
      runTransaction(async () => ({ changes: await selectRecordsInRange(connection, range) })),

    /** Runs `query(connection)`, which writes no record or local value, and returns its result. */
    runQuery: (query) => enqueueTask(() => query(connection)),

    async saveOperation(operation) {
      const storedOperation = prepareOperation(operation);
      await runTransaction(() => saveOperation(connection, storedOperation, clock.getNow()));
    },

    saveLocalValues: (localValues) =>
      runTransaction(async () => {
        await writeLocalValues(connection, localValues);
        return { localValues };
      }),

    saveSyncResponse: (response) =>
      runTransaction(async () => {
        const { hasDownloaded } = await selectLocalValues(connection);
        const update = await saveSyncResponse(connection, response, clock.getNow());
        if (hasDownloaded) return update;

        // A first download can hold years of history, so it leaves in memory only what a start would.
        const changes = response.hasMore
          ? []
          : await selectRecordsInRange(connection, getPreloadedRange());
        return { ...update, changes };
      }),

    saveStreakCheckpoint: (date) => runTransaction(() => saveStreakCheckpoint(connection, date)),
    clearRefusal: (id) => runTransaction(() => clearRefusal(connection, id)),
    discardRefusedOperation: (id) =>
      runTransaction(() => discardRefusedOperation(connection, id, clock.getNow())),

    async closeStore({ shouldDelete }) {
      await enqueueTask(() => connection.closeAsync());
      if (shouldDelete) await database.deleteDatabase(databaseName);
    },
  };
}
