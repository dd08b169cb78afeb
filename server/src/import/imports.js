import {
  addDays,
  createDeletion,
  createKey,
  createUpsert,
  createUpserts,
  getRecentHistoryStart,
  listTrainingEvents,
  serializeKey,
  sortBy,
  suggestIntakeAnswers,
  sumBy,
} from '@kilomile/domain';
import { requireFreeBytes } from '../account/storageQuota.js';
import { saveChanges } from '../records/recordStorage.js';
import { REPOSITORIES_BY_TYPE } from '../records/repositoriesByType.js';
import { markPlanDue } from '../sync/planRefresh.js';
import {
  importManifestRepository,
  importRepository,
  listSetLogKeys,
  listUsedExerciseIds,
} from './importRepository.js';
import { createPreview, planImport } from './planImport.js';

// Other requests run between two batches, and each statement stays far below its timeout.
const BATCH_CHANGE_COUNT = 2000;

function listRecordsBetween(client, userId, type, dates) {
  return REPOSITORIES_BY_TYPE[type].listWhere(client, userId, 'date BETWEEN $2 AND $3', dates);
}

async function loadStoredEvents(client, userId, history) {
  const fileDates = history.entries.map(({ event }) => event.date).sort();
  const dates = [addDays(fileDates[0], -1), addDays(fileDates.at(-1), 1)];
  return listTrainingEvents({
    sessions: await listRecordsBetween(client, userId, 'session', dates),
    runLogs: await listRecordsBetween(client, userId, 'runLog', dates),
    activityLogs: await listRecordsBetween(client, userId, 'activityLog', dates),
  });
}

function* readEntryChanges(entries) {
  for (const { changesJson } of entries) yield* JSON.parse(changesJson);
}

async function saveInBatches(client, userId, changes) {
  const batch = [];
  for (const change of changes) {
    batch.push(change);
    if (batch.length === BATCH_CHANGE_COUNT) await saveChanges(client, userId, batch.splice(0));
  }
  await saveChanges(client, userId, batch);
}

function deleteRecords(client, userId, keys) {
  const deletions = keys.map(({ type, id }) => createDeletion(type, id));
  return saveInBatches(client, userId, deletions);
}

/** Returns the account's part of the options of `parseHistoryFile`. */
export async function loadMatchOptions(client, userId) {
  const imports = await importRepository.listAll(client, userId);
  const oldestFirst = sortBy(imports, ({ importedAt }) => importedAt);
  return {
    earlierMatches: Object.fromEntries(
      oldestFirst.flatMap(({ matches }) => Object.entries(matches)),
    ),
    customExercises: await REPOSITORIES_BY_TYPE.customExercise.listAll(client, userId),
  };
}

export async function previewImport(client, userId, history) {
  const storedEvents = await loadStoredEvents(client, userId, history);
  return createPreview(history, planImport(history, storedEvents));
}

/** A custom exercise that an earlier import created keeps the athlete's edits. */
async function saveMissingExercises(client, userId, exerciseChanges) {
  const storedExercises = await REPOSITORIES_BY_TYPE.customExercise.listAll(client, userId);
  const storedIds = new Set(storedExercises.map((exercise) => exercise.id));
  const newChanges = exerciseChanges.filter(({ id }) => !storedIds.has(id));
  await saveChanges(client, userId, newChanges);
}

/** Deletes the activity logs with `ids`, and returns their values. */
async function removeActivityLogs(client, userId, ids) {
  const activityLogs = await REPOSITORIES_BY_TYPE.activityLog.findByIds(client, userId, ids);
  await deleteRecords(
    client,
    userId,
    ids.map((id) => createKey('activityLog', id)),
  );
  return activityLogs;
}

/** A log that the athlete deleted and imported again leaves its earlier import. */
async function removeFromManifests(client, userId, eventKeys) {
  const removedKeys = new Set(eventKeys.map(serializeKey));
  for (const manifest of await importManifestRepository.listAll(client, userId)) {
    const recordKeys = manifest.recordKeys.filter((key) => !removedKeys.has(serializeKey(key)));
    if (recordKeys.length < manifest.recordKeys.length)
      await saveChanges(client, userId, [
        createUpsert('importManifest', { ...manifest, recordKeys }),
      ]);
  }
}

/**
 * Stores what is new in `history`, and returns the import record, or null if nothing is new.
 * `fields` is `{ id, fileName, matches, importedAt }`. A repeated `id` returns the first result.
 */
export async function saveImport(client, user, history, fields) {
  const userId = user.id;
  const [storedImport] = await importRepository.findByIds(client, userId, [fields.id]);
  if (storedImport) return storedImport;

  const storedEvents = await loadStoredEvents(client, userId, history);
  const { entries, exercises, counts, replacedActivityIds } = planImport(history, storedEvents);
  if (entries.length === 0) return null;
  const byteCount = sumBy(entries, (entry) => Buffer.byteLength(entry.changesJson));
  requireFreeBytes(user, byteCount);

  const importRecord = { ...fields, source: history.source, counts };
  const exerciseChanges = createUpserts({
    customExercise: exercises.map((exercise) => exercise.customExercise).filter(Boolean),
  });
  const events = entries.map((entry) => entry.event);
  await saveMissingExercises(client, userId, exerciseChanges);
  await saveInBatches(client, userId, readEntryChanges(entries));
  await removeFromManifests(client, userId, events);

  const manifest = {
    id: fields.id,
    date: fields.importedAt.slice(0, 10),
    recordKeys: [...events, ...exerciseChanges].map(({ type, id }) => createKey(type, id)),
    replacedActivityLogs: await removeActivityLogs(client, userId, replacedActivityIds),
  };
  await saveChanges(
    client,
    userId,
    createUpserts({ import: [importRecord], importManifest: [manifest] }),
  );
  await markPlanDue(client, userId);
  return importRecord;
}

/** An imported activity does not return if its own import has been undone. */
function listRestoredActivityLogs({ replacedActivityLogs }, manifests) {
  const importedIds = new Set(
    manifests.flatMap(({ recordKeys }) => recordKeys.map(({ id }) => id)),
  );
  return replacedActivityLogs.filter(
    ({ id, source }) => source !== 'import' || importedIds.has(id),
  );
}

/** Deletes what `importId` created, except custom exercises that are still in use. */
export async function undoImport(client, userId, importId) {
  const manifests = await importManifestRepository.listAll(client, userId);
  const manifest = manifests.find(({ id }) => id === importId);
  if (!manifest) return;

  const keys = manifest.recordKeys;
  const eventKeys = keys.filter(({ type }) => type !== 'customExercise');
  const sessionIds = keys.filter(({ type }) => type === 'session').map((key) => key.id);
  const setLogKeys = await listSetLogKeys(client, userId, sessionIds);
  await deleteRecords(client, userId, [...eventKeys, ...setLogKeys]);

  const usedIds = new Set(await listUsedExerciseIds(client, userId));
  const exerciseKeys = keys.filter(({ type, id }) => type === 'customExercise' && !usedIds.has(id));
  const importKeys = [createKey('import', importId), createKey('importManifest', importId)];
  const activityLog = listRestoredActivityLogs(manifest, manifests);
  await saveInBatches(client, userId, createUpserts({ activityLog }));
  await deleteRecords(client, userId, [...exerciseKeys, ...importKeys]);
  await markPlanDue(client, userId);
}

export async function loadIntakeSuggestions(client, userId, today) {
  const dates = [getRecentHistoryStart(today), today];
  return suggestIntakeAnswers({
    setLogs: await listRecordsBetween(client, userId, 'setLog', dates),
    runLogs: await listRecordsBetween(client, userId, 'runLog', dates),
    today,
  });
}
