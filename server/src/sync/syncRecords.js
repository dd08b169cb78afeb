import { affectsPlan, applyBatch, getDateInTimeZone, readChanges } from '@kilomile/domain';
import { refreshPlan } from '../plan/refreshPlan.js';
import { loadRecords, saveChanges } from '../records/recordStorage.js';
import { listRevisionsAfter } from '../records/revisionRepository.js';
import { deleteAppliedIds, insertAppliedIds } from './appliedOperationRepository.js';

export const PAGE_SIZE = 500;

function listIds(operations) {
  return operations.map((operation) => operation.id);
}

function subtractIds(ids, excludedIds) {
  const excludedIdSet = new Set(excludedIds);
  return ids.filter((id) => !excludedIdSet.has(id));
}

export async function applyOperations(client, userId, operations) {
  if (operations.length === 0) return { operationResults: [], appliedOperations: [], changes: [] };

  const operationIds = listIds(operations);
  const newIds = await insertAppliedIds(client, userId, operationIds);
  const batch = await applyBatch({
    operations,
    appliedIds: subtractIds(operationIds, newIds),
    loadRecords: (keys) => loadRecords(client, userId, keys),
  });
  await saveChanges(client, userId, batch.changes, batch.storedRecords);

  const unappliedIds = subtractIds(newIds, listIds(batch.appliedOperations));
  if (unappliedIds.length > 0) await deleteAppliedIds(client, userId, unappliedIds);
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

/** Each of `changes` has taken one revision number after `cursor`. */
function createBatchPage(changes, cursor) {
  const nextCursor = cursor + changes.length;
  return { changedRecords: changes, cursor: nextCursor, latestCursor: nextCursor, hasMore: false };
}

export async function syncRecords(client, { user, cursor, operations, now }) {
  const { operationResults, appliedOperations, changes } = await applyOperations(
    client,
    user.id,
    operations,
  );

  // After the operations, so that work logged offline counts before a week closes.
  const isFirstSyncToday = user.planRefreshedOn !== getDateInTimeZone(now, user.timeZone);
  const shouldRefreshPlan = isFirstSyncToday || appliedOperations.some(affectsPlan);
  if (shouldRefreshPlan) await refreshPlan(client, { user, now });

  // A phone that was up to date lacks only what its own batch changed, so nothing is read back.
  const hasOtherChanges = shouldRefreshPlan || cursor !== user.revision;
  const page = hasOtherChanges
    ? await readChangePage(client, user, cursor)
    : createBatchPage(changes, cursor);
  return { operationResults, ...page };
}
