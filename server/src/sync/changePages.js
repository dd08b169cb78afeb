import { readChanges } from '@kilomile/domain';
import { loadRecords } from '../records/recordStorage.js';
import { listRevisionsAfter } from '../records/revisionRepository.js';

export const PAGE_SIZE = 500;

export async function readChangePage(client, user, cursor) {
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

/** Each of `savedChanges` has taken one revision number after `cursor`. */
export function createBatchPage(savedChanges, cursor) {
  const nextCursor = cursor + savedChanges.length;
  return {
    changedRecords: savedChanges,
    cursor: nextCursor,
    latestCursor: nextCursor,
    hasMore: false,
  };
}
