import {
  LATEST_ID,
  assignChanges,
  createRecordSet,
  createUpsert,
  deduplicateByKey,
  groupBy,
  serializeKey,
} from '@kilomile/domain';
import { REPOSITORIES_BY_TYPE } from './repositoriesByType.js';
import { advanceRevisions } from './revisionRepository.js';

async function loadValues(client, userId, type, keyIds) {
  const repository = REPOSITORIES_BY_TYPE[type];
  const ids = keyIds.filter((id) => id !== LATEST_ID);
  const values = await repository.findByIds(client, userId, ids);
  if (!keyIds.includes(LATEST_ID)) return values;
  return [...values, ...(await repository.listLatestExcept(client, userId, ids))];
}

/** Returns a record set with those of `keys` that exist. Its queries are per record type. */
export async function loadRecords(client, userId, keys) {
  const records = createRecordSet();
  for (const [type, typeKeys] of groupBy(keys, (key) => key.type)) {
    const ids = typeKeys.map((key) => key.id);
    const values = await loadValues(client, userId, type, ids);
    assignChanges(
      records,
      values.map((value) => createUpsert(type, value)),
    );
  }
  return records;
}

/** Writes the rows of `changes`, one for each key. Returns them without deletions that found no row. */
export async function writeValues(client, userId, changes) {
  const deletedKeys = new Set();
  for (const [type, typeChanges] of groupBy(changes, (change) => change.type)) {
    const repository = REPOSITORIES_BY_TYPE[type];
    const values = typeChanges.map((change) => change.value).filter(Boolean);
    const ids = typeChanges.filter((change) => change.value === null).map((change) => change.id);
    if (values.length > 0) await repository.saveAll(client, userId, values);
    const deletedIds = ids.length > 0 ? await repository.deleteByIds(client, userId, ids) : [];
    for (const id of deletedIds) deletedKeys.add(serializeKey({ type, id }));
  }
  return changes.filter((change) => change.value !== null || deletedKeys.has(serializeKey(change)));
}

/**
 * Writes records and advances their revisions, so that phones get them. Returns the changes that
 * took a revision: not a value that `storedRecords` holds, nor the deletion of a missing record.
 */
export async function saveChanges(client, userId, changes, storedRecords = createRecordSet()) {
  const savedChanges = await writeValues(
    client,
    userId,
    deduplicateByKey(changes).filter(({ type, id, value }) => value !== storedRecords[type][id]),
  );
  if (savedChanges.length > 0) await advanceRevisions(client, userId, savedChanges);
  return savedChanges;
}
