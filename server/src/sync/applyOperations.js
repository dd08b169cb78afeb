import { applyBatch, createRecordSet, createUpserts, validateBatch } from '@kilomile/domain';
import { difference } from 'es-toolkit/array/difference';
import { requireStorage } from '../account/storageQuota.js';
import { saveRunRoutes } from '../recording/saveRunRoutes.js';
import {
  loadLatestRecords,
  loadRecords,
  saveChanges,
  selectValues,
} from '../records/recordStorage.js';
import {
  createIdInsertQuery,
  deleteAppliedIds,
  expireAppliedIds,
} from './appliedOperationRepository.js';

function listIds(entries) {
  return entries.map(({ id }) => id);
}

/** Stores `operationIds`. Returns the `newIds` among them, and the `storedRecords` of `keys`. */
async function claimBatch(client, userId, { operationIds, keys, now }) {
  const { insertedIds, ...valuesByType } = await selectValues(client, userId, keys, {
    insertedIds: createIdInsertQuery(operationIds),
  });
  await expireAppliedIds(client, userId, insertedIds);
  const latestRecords = await loadLatestRecords(client, userId, { keys, now });
  return {
    newIds: listIds(insertedIds),
    storedRecords: createRecordSet([...createUpserts(valuesByType), ...latestRecords]),
  };
}

/**
 * Returns the batch's `operationResults`, whether it `hasPlanChanges`, and the `savedChanges`.
 * `syncClients` are stored with those changes, if there are any.
 */
export async function applyOperations(client, { user, operations, syncClients, now, regionCode }) {
  if (operations.length === 0)
    return { operationResults: [], hasPlanChanges: false, savedChanges: [] };

  const batch = validateBatch(operations);
  const operationIds = listIds(operations);
  const { newIds, storedRecords } = await claimBatch(client, user.id, {
    operationIds,
    keys: batch.readKeys,
    now,
  });
  const { operationResults, appliedOperations, hasPlanChanges, changes } = await applyBatch(batch, {
    appliedIds: difference(operationIds, newIds),
    storedRecords,
    loadRecords: (keys) => loadRecords(client, user.id, keys),
    now,
    regionCode,
    checkChanges: (operationChanges, records) => requireStorage(user, operationChanges, records),
  });
  const savedChanges = await saveChanges(client, user.id, changes, { syncClients });
  await saveRunRoutes(client, user, appliedOperations);

  const unappliedIds = difference(newIds, listIds(appliedOperations));
  if (unappliedIds.length > 0) await deleteAppliedIds(client, user.id, unappliedIds);
  return { operationResults, hasPlanChanges, savedChanges };
}
