import {
  RECORD_TYPES,
  createKey,
  deduplicateByKey,
  isMealLocked,
  isSessionStarted,
  serializeKey,
  sortBy,
} from '@kilomile/domain';
import { publishAccount } from '../account/premium.js';
import { logError } from '../http/errors.js';
import { saveRunRoute } from '../recording/runRouteRepository.js';
import { applyDeletions, loadRecords, writeChanges } from '../records/recordStorage.js';
import { listKeysChangedSince } from '../records/revisionRepository.js';
import { markPlanDue } from './planRefresh.js';

const RESTORABLE_TYPES = RECORD_TYPES.filter((type) => type !== 'account');
// SQLSTATE classes: data exception and integrity constraint violation.
const INVALID_ROW_CODE = /^2[23]/;

function hasLoggedWork(type, value) {
  if (!value) return false;
  return (
    (type === 'session' && isSessionStarted(value)) || (type === 'meal' && isMealLocked(value))
  );
}

/** A later change wins over a phone's copy, but a replan never wins over logged work. */
async function listLostChanges(client, userId, changes) {
  const storedRecords = await loadRecords(client, userId, changes);
  const laterKeys = new Set(
    (await listKeysChangedSince(client, userId, changes)).map(serializeKey),
  );
  return changes.filter(
    ({ type, id, value }) =>
      !laterKeys.has(serializeKey({ type, id })) ||
      (hasLoggedWork(type, value) && !hasLoggedWork(type, storedRecords[type][id])),
  );
}

// Rows from before a migration may no longer fit their table. Failing the request would stop that
// phone's sync for good.
async function restoreChanges(client, { userId, changes, log }) {
  await client.query('SAVEPOINT restore; SET CONSTRAINTS ALL IMMEDIATE');
  try {
    await applyDeletions(client, userId, changes);
    // A deletion always leaves its tombstone, since another phone may send back the record itself.
    await writeChanges(client, userId, { changes });
  } catch (error) {
    if (!INVALID_ROW_CODE.test(error.code)) throw error;
    await client.query('ROLLBACK TO SAVEPOINT restore');
    logError(log, error, `records of type ${changes[0].type} were not restored`);
  }
}

/** Stores again what the database lacks of the records in valid `receipts`. */
export async function restoreRecords(client, { userId, receipts, log }) {
  const receivedChanges = deduplicateByKey(
    sortBy(receipts, ({ issuedAt }) => issuedAt).flatMap(({ issuedAt, recordsJson }) =>
      JSON.parse(recordsJson).map((change) => ({ ...change, changedAt: issuedAt })),
    ),
  );

  // In the order of RECORD_TYPES, a record comes after those that its foreign keys refer to.
  for (const type of RESTORABLE_TYPES) {
    const typeChanges = receivedChanges.filter((change) => change.type === type);
    const changes = await listLostChanges(client, userId, typeChanges);
    if (changes.length > 0) await restoreChanges(client, { userId, changes, log });
  }
  await publishAccount(client, userId);
  await markPlanDue(client, userId);
}

/** Stores each of `runRoutes` that its run log still refers to. */
export async function restoreRunRoutes(client, userId, runRoutes) {
  const keys = runRoutes.map(({ runLogId }) => createKey('runLog', runLogId));
  const records = await loadRecords(client, userId, keys);
  for (const { id, runLogId, route } of runRoutes) {
    if (records.runLog[runLogId]?.recording?.routeId === id)
      await saveRunRoute(client, userId, { runLogId, route });
  }
}
