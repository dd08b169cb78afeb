import {
  calculateOperationChanges,
  copyRecordSet,
  createRecordSet,
  deduplicateByKey,
  listOperationKeys,
  listReadKeys,
  readChanges,
  replayOperations,
  serializeKey,
} from '@kilomile/domain';
import { writeLocalValues } from './localValueTable.js';
import {
  deletePendingOperations,
  deleteRefusedOperation,
  insertPendingOperation,
  selectPendingOperations,
  updateRefusal,
} from './pendingOperationTable.js';
import { insertReceipt } from './receiptTable.js';
import { selectRecordsByKeys, writeChanges } from './recordTable.js';
import {
  deleteServerCopies,
  insertMissingServerCopies,
  selectCopiedKeys,
  selectServerCopies,
  writeServerCopies,
} from './serverCopyTable.js';
import { saveStreakCheckpoint, selectAffectedCheckpointDate } from './streakCheckpoint.js';

// Each exported function runs inside one SQLite transaction and returns what it changed: any of
// `changes`, `localValues`, `addedOperation`, `operationResults` and `pendingOperations`.

function mergeUpdates(...updates) {
  return {
    ...Object.assign({}, ...updates),
    changes: deduplicateByKey(updates.flatMap((update) => update.changes ?? [])),
    localValues: Object.assign({}, ...updates.map((update) => update.localValues)),
  };
}

function listLoadedKeys(operation) {
  return [...listOperationKeys(operation), ...listReadKeys(operation)];
}

/** Writes `changes`, and rebuilds the streak checkpoint if they affect it. */
async function saveChanges(connection, changes) {
  const checkpointDate = await selectAffectedCheckpointDate(connection, changes);
  await writeChanges(connection, changes);
  if (!checkpointDate) return { changes };
  return { changes, ...(await saveStreakCheckpoint(connection, checkpointDate)) };
}

export async function saveOperation(connection, operation, now) {
  const keys = deduplicateByKey(listLoadedKeys(operation));
  const records = createRecordSet(await selectRecordsByKeys(connection, keys, now));
  const changes = deduplicateByKey(calculateOperationChanges(operation, records)).filter(
    ({ type, id, value }) => value !== (records[type][id] ?? null),
  );
  await insertMissingServerCopies(connection, readChanges(records, changes));
  const update = await saveChanges(connection, changes);
  await insertPendingOperation(connection, operation);
  return { ...update, addedOperation: { ...operation, refusal: null } };
}

/** Puts the server's copies back, then applies the operations that are still queued on top. */
async function rebaseRecords(connection, now) {
  const pendingOperations = await selectPendingOperations(connection);
  const serverCopies = await selectServerCopies(connection);
  const keys = deduplicateByKey([...serverCopies, ...pendingOperations.flatMap(listLoadedKeys)]);
  if (keys.length === 0) return { pendingOperations };

  const serverRecords = createRecordSet([
    ...(await selectRecordsByKeys(connection, keys, now)),
    ...serverCopies,
  ]);
  const records = replayOperations(pendingOperations, copyRecordSet(serverRecords));
  const changedKeys = keys.filter(({ type, id }) => records[type][id] !== serverRecords[type][id]);

  await deleteServerCopies(connection);
  await writeServerCopies(connection, readChanges(serverRecords, changedKeys));
  const changes = readChanges(records, deduplicateByKey([...serverCopies, ...changedKeys]));
  return { ...(await saveChanges(connection, changes)), pendingOperations };
}

/** A record that queued operations have changed gets its new server copy, and waits for the rebase. */
async function saveServerRecords(connection, serverRecords) {
  const copiedKeys = new Set((await selectCopiedKeys(connection, serverRecords)).map(serializeKey));
  const isCopied = (change) => copiedKeys.has(serializeKey(change));
  await writeServerCopies(connection, serverRecords.filter(isCopied));
  return saveChanges(
    connection,
    serverRecords.filter((change) => !isCopied(change)),
  );
}

async function saveOperationResults(connection, operationResults) {
  const appliedResults = operationResults.filter((result) => result.status === 'applied');
  const refusedResults = operationResults.filter((result) => result.status === 'refused');
  await deletePendingOperations(
    connection,
    appliedResults.map((result) => result.id),
  );
  for (const { id, error } of refusedResults) await updateRefusal(connection, id, { error });
}

async function saveCursor(connection, response) {
  const { cursor, clientId, hasMore, receipt } = response;
  const localValues = {
    cursor,
    ...(clientId && { clientId }),
    ...(!hasMore && { hasDownloaded: true }),
  };
  await writeLocalValues(connection, localValues);
  if (receipt) await insertReceipt(connection, response);
  return { localValues };
}

/** Only the response that `isLast` in a sync replays the queue, so draining it takes linear time. */
export async function saveSyncResponse(connection, response, now) {
  const { operationResults, changedRecords, isLast } = response;
  const refusalCopies = operationResults.flatMap((result) => result.serverRecords ?? []);

  await saveOperationResults(connection, operationResults);
  return mergeUpdates(
    await saveServerRecords(connection, deduplicateByKey([...refusalCopies, ...changedRecords])),
    await saveCursor(connection, response),
    isLast ? await rebaseRecords(connection, now) : { operationResults },
  );
}

export async function clearRefusal(connection, operationId) {
  await updateRefusal(connection, operationId, null);
  return { pendingOperations: await selectPendingOperations(connection) };
}

export async function discardRefusedOperation(connection, operationId, now) {
  await deleteRefusedOperation(connection, operationId);
  return rebaseRecords(connection, now);
}
