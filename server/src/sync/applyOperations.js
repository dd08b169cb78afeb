import { applyBatch } from '@kilomile/domain';
import { requireStorage } from '../account/storageQuota.js';
import { saveRunRoutes } from '../recording/saveRunRoutes.js';
import { loadRecords, saveChanges } from '../records/recordStorage.js';
import { deleteAppliedIds, insertAppliedIds } from './appliedOperationRepository.js';

function listIds(operations) {
  return operations.map((operation) => operation.id);
}

function subtractIds(ids, excludedIds) {
  const excludedIdSet = new Set(excludedIds);
  return ids.filter((id) => !excludedIdSet.has(id));
}

/** Returns the batch's `operationResults`, whether it `hasPlanChanges`, and the `savedChanges`. */
export async function applyOperations(client, { user, operations, now }) {
  if (operations.length === 0)
    return { operationResults: [], hasPlanChanges: false, savedChanges: [] };

  const operationIds = listIds(operations);
  const newIds = await insertAppliedIds(client, user.id, operationIds);
  const { operationResults, appliedOperations, hasPlanChanges, changes, storedRecords } =
    await applyBatch({
      operations,
      appliedIds: subtractIds(operationIds, newIds),
      loadRecords: (keys) => loadRecords(client, user.id, keys),
      now,
      checkChanges: (operationChanges, records) => requireStorage(user, operationChanges, records),
    });
  const savedChanges = await saveChanges(client, user.id, changes, storedRecords);
  await saveRunRoutes(client, user, appliedOperations);

  const unappliedIds = subtractIds(newIds, listIds(appliedOperations));
  if (unappliedIds.length > 0) await deleteAppliedIds(client, user.id, unappliedIds);
  return { operationResults, hasPlanChanges, savedChanges };
}
