import { affectsPlan, applyBatch, getDateInTimeZone, readChanges } from '@kilomile/domain';
import { refreshPlan } from '../plan/refreshPlan.js';
import { loadRecords, saveChanges } from '../records/recordStorage.js';
import { listRevisionsAfter } from '../records/revisionRepository.js';
import { filterAppliedIds, insertAppliedIds } from './appliedOperationRepository.js';

export const PAGE_SIZE = 500;

function listIds(operations) {
  return operations.map((operation) => operation.id);
}

export async function applyOperations(client, userId, operations) {
  if (operations.length === 0) return { operationResults: [], appliedOperations: [] };

  const batch = await applyBatch({
    operations,
    appliedIds: await filterAppliedIds(client, userId, listIds(operations)),
    loadRecords: (keys) => loadRecords(client, userId, keys),
  });
  await saveChanges(client, userId, batch.changes);
  await insertAppliedIds(client, userId, listIds(batch.appliedOperations));
  return batch;
}

async function readChangePage(client, user, cursor) {
  const revisions = await listRevisionsAfter(client, user.id, { cursor, limit: PAGE_SIZE + 1 });
  const page = revisions.slice(0, PAGE_SIZE);
  const records = await loadRecords(
    client,
    user.id,
    page.filter((entry) => !entry.isDeleted),
  );
  const nextCursor = page.at(-1)?.revision ?? cursor;
  return {
    changedRecords: readChanges(records, page),
    cursor: nextCursor,
    latestCursor: Math.max(user.revision, nextCursor),
    hasMore: revisions.length > PAGE_SIZE,
  };
}

export async function syncRecords(client, { user, cursor, operations, now }) {
  const { operationResults, appliedOperations } = await applyOperations(
    client,
    user.id,
    operations,
  );

  // After the operations, so that work logged offline counts before a week closes.
  const isFirstSyncToday = user.planRefreshedOn !== getDateInTimeZone(now, user.timeZone);
  if (isFirstSyncToday || appliedOperations.some(affectsPlan))
    await refreshPlan(client, { user, now });

  return { operationResults, ...(await readChangePage(client, user, cursor)) };
}
