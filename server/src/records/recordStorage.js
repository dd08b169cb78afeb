import {
  LATEST_ID,
  createRecordSet,
  createUpserts,
  deduplicateByKey,
  getLatestPlausibleDate,
  groupBy,
  serializeKey,
} from '@kilomile/domain';
import { runCombinedQueries } from '../database/combinedQueries.js';
import { REPOSITORIES_BY_TYPE } from './repositoriesByType.js';
import { createRevisionQueries } from './revisionRepository.js';

// Both limits are those of a logged set. More keys need a new plan: one that was cached for a small
// table can scan it once for each key.
const MAX_PREPARED_KEY_COUNT = 3;
// Each sequence of types is a statement that every connection keeps, and three types have thousands.
const MAX_PREPARED_TYPE_COUNT = 2;

function shouldPrepareStatement(keys) {
  return (
    keys.length <= MAX_PREPARED_KEY_COUNT &&
    new Set(keys.map(({ type }) => type)).size <= MAX_PREPARED_TYPE_COUNT
  );
}

/** Returns `createQuery(repository, typeEntries)` for each record type of `entries`, by type. */
function createQueriesByType(entries, createQuery) {
  const queriesByType = {};
  for (const [type, typeEntries] of groupBy(entries, (entry) => entry.type))
    queriesByType[type] = createQuery(REPOSITORIES_BY_TYPE[type], typeEntries);
  return queriesByType;
}

/** Returns the values of those `keys` that exist by type, and the rows of `otherQueries` by name. */
export async function selectValues(client, userId, keys, otherQueries = {}) {
  const findQueries = createQueriesByType(
    keys.filter(({ id }) => id !== LATEST_ID),
    (repository, typeKeys) => repository.createFindQuery(typeKeys.map(({ id }) => id)),
  );
  return runCombinedQueries(client, {
    userId,
    queriesByName: { ...otherQueries, ...findQueries },
    isPrepared: shouldPrepareStatement(keys),
  });
}

/** Returns a record set with those of `keys` that exist. */
export async function loadRecords(client, userId, keys) {
  if (keys.length === 0) return createRecordSet();
  return createRecordSet(createUpserts(await selectValues(client, userId, keys)));
}

/** Returns, as changes, the records that those of `keys` with `LATEST_ID` stand for at `now`. */
export async function loadLatestRecords(client, userId, { keys, now }) {
  const valuesByType = {};
  for (const { type } of keys.filter(({ id }) => id === LATEST_ID)) {
    const namedKeys = keys.filter((key) => key.type === type && key.id !== LATEST_ID);
    valuesByType[type] = await REPOSITORIES_BY_TYPE[type].listLatestExcept(client, userId, {
      excludedDates: namedKeys.map(({ id }) => id),
      maxDate: getLatestPlausibleDate(now),
    });
  }
  return createUpserts(valuesByType);
}

/** Carries out the deletions among `changes`, and returns `changes` without those that found no row. */
export async function applyDeletions(client, userId, changes) {
  const deletions = changes.filter(({ value }) => value === null);
  const deletedKeys = new Set();
  for (const [type, typeDeletions] of groupBy(deletions, (deletion) => deletion.type)) {
    const ids = typeDeletions.map(({ id }) => id);
    for (const id of await REPOSITORIES_BY_TYPE[type].deleteByIds(client, userId, ids))
      deletedKeys.add(serializeKey({ type, id }));
  }
  return changes.filter((change) => change.value !== null || deletedKeys.has(serializeKey(change)));
}

/**
 * Sends one statement that writes the values among `changes`, gives each change a revision, and
 * runs `otherQueries`. For `syncClients`, see `createRevisionQueries`.
 */
export function writeChanges(client, userId, { changes, syncClients, otherQueries }) {
  const upsertQueries = createQueriesByType(
    changes.filter(({ value }) => value !== null),
    (repository, upserts) =>
      repository.createUpsertQuery(
        userId,
        upserts.map(({ value }) => value),
      ),
  );
  const revisionQueries = changes.length > 0 && createRevisionQueries(changes, syncClients);
  return runCombinedQueries(client, {
    userId,
    queriesByName: { ...otherQueries, ...upsertQueries, ...revisionQueries },
    isPrepared: shouldPrepareStatement(changes),
  });
}

/** Writes the last of `changes` for each key and advances its revision, so that phones get it. */
export async function saveChanges(client, userId, changes) {
  const savedChanges = await applyDeletions(client, userId, deduplicateByKey(changes));
  if (savedChanges.length > 0) await writeChanges(client, userId, { changes: savedChanges });
}
