import { applyBatch, createRecordSet, createUpserts } from '@kilomile/domain';
import { requireStorage } from '../account/storageQuota.js';
import { commitAfter } from '../database/transactions.js';
import { saveRunRoutes } from '../recording/saveRunRoutes.js';
import {
  applyDeletions,
  loadLatestRecords,
  loadRecords,
  selectValues,
  writeChanges,
} from '../records/recordStorage.js';
import {
  createIdFindQuery,
  createIdInsertQuery,
  expireAppliedIds,
} from './appliedOperationRepository.js';
import { markPlanDue } from './planRefresh.js';

// `batch` is the result of the domain's `validateBatch`.

function listIds(entries) {
  return entries.map(({ id }) => id);
}

/** Returns the `appliedIds` among the batch's operations, and the `storedRecords` that they read. */
export async function readBatchInputs(client, userId, { batch, now }) {
  const keys = batch.readKeys;
  const { appliedIds, ...valuesByType } = await selectValues(client, userId, keys, {
    appliedIds: createIdFindQuery(batch.entries.map(({ operation }) => operation.id)),
  });
  const latestRecords = await loadLatestRecords(client, userId, { keys, now });
  return {
    appliedIds: listIds(appliedIds),
    storedRecords: createRecordSet([...createUpserts(valuesByType), ...latestRecords]),
  };
}

/** Returns the changes that took a revision. */
async function commitOutcome(client, { user, outcome, syncClients }) {
  const { appliedOperations, hasPlanChanges } = outcome;
  if (hasPlanChanges) await markPlanDue(client, user.id);
  const changes = await applyDeletions(client, user.id, outcome.changes);

  const otherQueries = { insertedIds: createIdInsertQuery(listIds(appliedOperations)) };
  const [{ insertedIds }] = await commitAfter(client, [
    writeChanges(client, user.id, { changes, syncClients, otherQueries }),
    saveRunRoutes(client, user, appliedOperations),
  ]);
  await expireAppliedIds(client, user.id, insertedIds);
  return changes;
}

/**
 * Applies `batch` and commits the transaction. Returns the `operationResults`, whether the batch
 * `hasPlanChanges`, and the `savedChanges`. `syncClients` are stored with those, if there are any.
 */
export async function applyOperations(client, { user, batch, inputs, syncClients, ...options }) {
  const outcome = await applyBatch(batch, {
    ...inputs,
    ...options,
    loadRecords: (keys) => loadRecords(client, user.id, keys),
    checkChanges: (changes, records) => requireStorage(user, changes, records),
  });
  const { operationResults, appliedOperations, hasPlanChanges } = outcome;
  const savedChanges =
    appliedOperations.length > 0 ? await commitOutcome(client, { user, outcome, syncClients }) : [];
  return { operationResults, hasPlanChanges, savedChanges };
}
