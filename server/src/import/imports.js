import {
  addDays,
  createDeletion,
  createUpsert,
  createUpserts,
  getRecentHistoryStart,
  listTrainingEvents,
  sortBy,
  suggestIntakeAnswers,
  sumBy,
} from '@kilomile/domain';
import { requireFreeBytes } from '../account/storageQuota.js';
import { saveChanges } from '../records/recordStorage.js';
import { REPOSITORIES_BY_TYPE } from '../records/repositoriesByType.js';
import { markPlanDue } from '../sync/planRefresh.js';
import {
  importRepository,
  insertImportedKeys,
  listImportedKeys,
  listReplacedRecords,
  listSetLogKeys,
  listUsedExerciseIds,
  saveReplacedActivityLogs,
} from './importRepository.js';
import { createPreview, planImport } from './planImport.js';

// Other requests run between two batches, and each statement stays far below its timeout.
const BATCH_CHANGE_COUNT = 2000;

function listBetween(client, userId, type, dates) {
  return REPOSITORIES_BY_TYPE[type].listWhere(client, userId, 'date BETWEEN $2 AND $3', dates);
}

async function loadStoredEvents(client, userId, history) {
  const fileDates = history.entries.map(({ event }) => event.date).sort();
  const dates = [addDays(fileDates[0], -1), addDays(fileDates.at(-1), 1)];
  return listTrainingEvents({
    sessions: await listBetween(client, userId, 'session', dates),
    runLogs: await listBetween(client, userId, 'runLog', dates),
    activityLogs: await listBetween(client, userId, 'activityLog', dates),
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

async function replaceActivityLogs(client, userId, importId, activityIds) {
  const activityLogs = await REPOSITORIES_BY_TYPE.activityLog.findByIds(
    client,
    userId,
    activityIds,
  );
  const keys = await saveReplacedActivityLogs(client, userId, importId, activityLogs);
  await deleteRecords(client, userId, keys);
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
  await saveChanges(client, userId, [createUpsert('import', importRecord)]);
  await saveMissingExercises(client, userId, exerciseChanges);
  await saveInBatches(client, userId, readEntryChanges(entries));
  await insertImportedKeys(client, userId, fields.id, [...events, ...exerciseChanges]);
  await replaceActivityLogs(client, userId, fields.id, replacedActivityIds);
  await markPlanDue(client, userId);
  return importRecord;
}

/** Deletes what `importId` created, except custom exercises that are still in use. */
export async function undoImport(client, userId, importId) {
  const [storedImport] = await importRepository.findByIds(client, userId, [importId]);
  if (!storedImport) return;

  const keys = await listImportedKeys(client, userId, importId);
  const eventKeys = keys.filter(({ type }) => type !== 'customExercise');
  const sessionIds = keys.filter(({ type }) => type === 'session').map((key) => key.id);
  const setLogKeys = await listSetLogKeys(client, userId, sessionIds);
  await deleteRecords(client, userId, [...eventKeys, ...setLogKeys]);

  const usedIds = new Set(await listUsedExerciseIds(client, userId));
  const exerciseKeys = keys.filter(({ type, id }) => type === 'customExercise' && !usedIds.has(id));
  await saveInBatches(client, userId, await listReplacedRecords(client, userId, importId));
  await deleteRecords(client, userId, [...exerciseKeys, { type: 'import', id: importId }]);
  await markPlanDue(client, userId);
}

export async function loadIntakeSuggestions(client, userId, today) {
  const dates = [getRecentHistoryStart(today), today];
  return suggestIntakeAnswers({
    setLogs: await listBetween(client, userId, 'setLog', dates),
    runLogs: await listBetween(client, userId, 'runLog', dates),
    today,
  });
}
