import {
  calculateOperationChanges,
  createRecordSet,
  deduplicateByKey,
  listOperationKeys,
  readChanges,
  replayOperations,
  serializeKey,
} from '@kilomile/domain';
import { writeLocalValues } from './localValueTable.js';
import {
  deletePendingOperations,
  insertPendingOperation,
  selectPendingOperations,
  updateRefusal,
} from './pendingOperationTable.js';
import { selectRecordsByKeys, writeChanges } from './recordTable.js';
import { saveStreakCheckpoint, selectAffectedCheckpointDate } from './streakCheckpoint.js';

// Each exported function runs inside one SQLite transaction and returns what it changed:
// any of `changes`, `localValues`, `addedOperation` and `pendingOperations`.

/** Writes `changes`, and rebuilds the streak checkpoint if they affect it. */
async function saveChanges(connection, changes) {
  const checkpointDate = await selectAffectedCheckpointDate(connection, changes);
  await writeChanges(connection, changes);
  if (!checkpointDate) return { changes };
  return { changes, ...(await saveStreakCheckpoint(connection, checkpointDate)) };
}

export async function saveOperation(connection, operation) {
  const records = createRecordSet(
    await selectRecordsByKeys(connection, listOperationKeys(operation)),
  );
  const changes = deduplicateByKey(calculateOperationChanges(operation, records)).filter(
    ({ type, id, value }) => value !== records[type][id],
  );
  const update = await saveChanges(connection, changes);
  await insertPendingOperation(connection, operation);
  return { ...update, addedOperation: { ...operation, refusal: null } };
}

/** Stores the server's copies of records, then reapplies `pendingOperations` on top of them. */
async function rebaseRecords(connection, serverRecords, pendingOperations) {
  const pendingKeys = deduplicateByKey(pendingOperations.flatMap(listOperationKeys));
  const records = createRecordSet([
    ...(await selectRecordsByKeys(connection, pendingKeys)),
    ...serverRecords,
  ]);
  replayOperations(pendingOperations, records);

  const changes = readChanges(records, deduplicateByKey([...serverRecords, ...pendingKeys]));
  return saveChanges(connection, changes);
}

// Discard restores a refusal's copies, so they must follow later changes on the server.
async function refreshRefusalCopies(connection, pendingOperations, changedRecords) {
  const changesByKey = new Map(changedRecords.map((change) => [serializeKey(change), change]));
  for (const { id, refusal } of pendingOperations.filter((operation) => operation.refusal)) {
    const serverRecords = refusal.serverRecords.map(
      (copy) => changesByKey.get(serializeKey(copy)) ?? copy,
    );
    await updateRefusal(connection, id, { ...refusal, serverRecords });
  }
}

async function saveOperationResults(connection, operationResults) {
  const appliedResults = operationResults.filter((result) => result.status === 'applied');
  const refusedResults = operationResults.filter((result) => result.status === 'refused');
  await deletePendingOperations(
    connection,
    appliedResults.map((result) => result.id),
  );
  for (const { id, error, serverRecords } of refusedResults) {
    await updateRefusal(connection, id, { error, serverRecords });
  }
}

export async function saveSyncResponse(
  connection,
  { operationResults, changedRecords, cursor, hasMore },
) {
  await saveOperationResults(connection, operationResults);
  const pendingOperations = await selectPendingOperations(connection);
  await refreshRefusalCopies(connection, pendingOperations, changedRecords);
  const update = await rebaseRecords(connection, changedRecords, pendingOperations);

  const cursorValues = hasMore ? { cursor } : { cursor, hasDownloaded: true };
  await writeLocalValues(connection, cursorValues);
  return { ...update, localValues: { ...update.localValues, ...cursorValues }, pendingOperations };
}

export async function clearRefusal(connection, operationId) {
  await updateRefusal(connection, operationId, null);
  return { pendingOperations: await selectPendingOperations(connection) };
}

export async function discardRefusedOperation(connection, operationId) {
  const queue = await selectPendingOperations(connection);
  const refusal = queue.find((operation) => operation.id === operationId)?.refusal;
  if (!refusal) return {};

  await deletePendingOperations(connection, [operationId]);
  const pendingOperations = queue.filter((operation) => operation.id !== operationId);
  const update = await rebaseRecords(connection, refusal.serverRecords, pendingOperations);
  return { ...update, pendingOperations };
}
