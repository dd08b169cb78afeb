import {
  assignChanges,
  createRecordSet,
  createUpsert,
  deduplicateByKey,
  groupBy,
} from '@kilomile/domain';
import { REPOSITORIES_BY_TYPE } from './repositoriesByType.js';
import { advanceRevisions } from './revisionRepository.js';

/** Returns a record set with those of `keys` that exist. Runs one query for each record type. */
export async function loadRecords(client, userId, keys) {
  const records = createRecordSet();
  for (const [type, typeKeys] of groupBy(keys, (key) => key.type)) {
    const ids = typeKeys.map((key) => key.id);
    const values = await REPOSITORIES_BY_TYPE[type].findByIds(client, userId, ids);
    assignChanges(
      records,
      values.map((value) => createUpsert(type, value)),
    );
  }
  return records;
}

/**
 * The only way to write records: it also advances their revisions, so that phones get them.
 * A value that `storedRecords` already holds gets a new revision, but is not written again.
 */
export async function saveChanges(client, userId, changes, storedRecords = createRecordSet()) {
  const finalChanges = deduplicateByKey(changes);
  if (finalChanges.length === 0) return;

  const writes = finalChanges.filter(({ type, id, value }) => value !== storedRecords[type][id]);
  for (const [type, typeChanges] of groupBy(writes, (change) => change.type)) {
    const repository = REPOSITORIES_BY_TYPE[type];
    const values = typeChanges.map((change) => change.value).filter(Boolean);
    const deletedIds = typeChanges
      .filter((change) => change.value === null)
      .map((change) => change.id);
    if (values.length > 0) await repository.saveAll(client, userId, values);
    if (deletedIds.length > 0) await repository.deleteByIds(client, userId, deletedIds);
  }

  const entries = finalChanges.map(({ type, id, value }) => ({
    type,
    id,
    isDeleted: value === null,
  }));
  await advanceRevisions(client, userId, entries);
}
