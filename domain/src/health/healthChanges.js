import isDeepEqual from 'fast-deep-equal';
import { groupBy, sortBy } from '../collections/collections.js';
import { getSeparateRunNoticeId } from '../import/duplicateEvents.js';
import { IMPORTED_ID_PREFIX } from '../import/importRequests.js';
import { saveHealthWorkout } from '../operations/healthOperations.js';
import { assignChanges, copyRecordSet } from '../records/records.js';
import {
  createHealthLink,
  createWorkoutOperation,
  findCurrentRecord,
  findFollowedLog,
  getWeightLinkId,
  hasAthleteInput,
  mergeSourceRecords,
} from './healthLinks.js';
import { isSessionSport, pairPlannedSessions } from './sessionMatches.js';
import { addWorkouts, pairDuplicateLinks } from './workoutGroups.js';

/** Health Connect gives an app the 30 days before its permission, and nothing older. */
export const HEALTH_BACKFILL_DAY_COUNT = 28;

function listLinks(records, kind) {
  return Object.values(records.healthLink).filter((link) => link.kind === kind);
}

function markDeleted(link, isDeleted) {
  const deletedRecords = link.sourceRecords.filter(isDeleted);
  return mergeSourceRecords(
    link,
    deletedRecords.map((record) => ({ ...record, isDeleted: true })),
  );
}

function listChangedRecords(link, records) {
  const storedRecords = records.healthLink[link.id]?.sourceRecords ?? [];
  return link.sourceRecords.filter(
    (record) => !storedRecords.some((storedRecord) => isDeepEqual(record, storedRecord)),
  );
}

function listUpdateOperations(storedLinks, records) {
  return storedLinks.flatMap((link) => {
    const sourceRecords = listChangedRecords(link, records);
    if (sourceRecords.length === 0) return [];

    const session = records.session[link.logId];
    const workout = findCurrentRecord(link);
    const hasLeftSession = session && workout && !isSessionSport(session, workout);
    const logId = hasLeftSession ? link.id : link.logId;
    return createWorkoutOperation(link, records, { logId, sourceRecords });
  });
}

/** `runLogId` is that of the athlete's own log of the workout, or null if that is no run. */
function canWithdrawLog(link, runLogId, records) {
  const log = findFollowedLog(records, link);
  if (!log) return false;
  // Only a run log takes over an effort and a note.
  return runLogId ? !records.notice[getSeparateRunNoticeId(runLogId)] : !hasAthleteInput(log);
}

/** Logs `newLinks`, and withdraws the logs of earlier links that the athlete has since logged too. */
function listLoggingOperations(newLinks, records, { today, isBackfill }) {
  const storedLinks = listLinks(records, 'workout').filter(findCurrentRecord);
  // A link without a log pairs first, so that one typed run cannot also hide a second run.
  const logIdsByDuplicate = pairDuplicateLinks(
    [...sortBy(storedLinks, (link) => Number(link.logId !== null)), ...newLinks],
    records,
  );
  const withdrawnLinks = storedLinks.filter(
    (link) =>
      logIdsByDuplicate.has(link) && canWithdrawLog(link, logIdsByDuplicate.get(link), records),
  );
  const distinctLinks = newLinks.filter((link) => !logIdsByDuplicate.has(link));
  const sessionsByLink = pairPlannedSessions(distinctLinks, records);

  function getLogId(link) {
    if (logIdsByDuplicate.has(link)) return logIdsByDuplicate.get(link);
    if (sessionsByLink.has(link)) return sessionsByLink.get(link).id;
    // As with a file, the gaps in earlier weeks must not spend the streak's freezes.
    return isBackfill && link.date < today ? `${IMPORTED_ID_PREFIX}${link.id}` : link.id;
  }

  return [...withdrawnLinks, ...newLinks].map((link) =>
    createWorkoutOperation(link, records, {
      logId: getLogId(link),
      sourceRecords: listChangedRecords(link, records),
    }),
  );
}

function listWorkoutOperations({ workouts, deletedIds }, records, options) {
  const storedLinks = listLinks(records, 'workout').map((link) =>
    markDeleted(link, ({ id }) => deletedIds.includes(id)),
  );
  const links = addWorkouts(storedLinks, workouts);
  const isStored = ({ id }) => id in records.healthLink;

  // A deletion can reopen a planned run for a new workout.
  const updateOperations = listUpdateOperations(links.filter(isStored), records);
  const updatedRecords = copyRecordSet(records);
  for (const { payload } of updateOperations)
    assignChanges(updatedRecords, saveHealthWorkout.calculateChanges(payload, updatedRecords));

  const newLinks = links.filter((link) => !isStored(link));
  return [...updateOperations, ...listLoggingOperations(newLinks, updatedRecords, options)];
}

function listWeightOperations({ weights, deletedIds }, records, { today }) {
  const weightsByDate = groupBy(weights, ({ date }) => date);
  // An updated weight leaves its stored day, and joins the day that it has now.
  const removedIds = new Set([...deletedIds, ...weights.map(({ id }) => id)]);
  const storedDates = listLinks(records, 'weight').map(({ date }) => date);

  return [...new Set([...storedDates, ...weightsByDate.keys()])].sort().flatMap((date) => {
    const linkId = getWeightLinkId(date);
    const storedLink = records.healthLink[linkId] ?? createHealthLink('weight', linkId);
    const link = mergeSourceRecords(
      markDeleted(storedLink, ({ id }) => removedIds.has(id)),
      weightsByDate.get(date) ?? [],
    );
    const sourceRecords = listChangedRecords(link, records);
    if (sourceRecords.length === 0) return [];
    return { op: 'saveHealthWeights', payload: { date, sourceRecords, today } };
  });
}

/**
 * Returns the operations that follow the parsed `changes`, and none for those already followed.
 * `records` must hold their links, and the links, sessions and logs of the days around them.
 * `options` are `today`, and `isBackfill` for the first read after the athlete opts in.
 */
export function listHealthOperations(changes, records, options) {
  return [
    ...listWorkoutOperations(changes, records, options),
    ...listWeightOperations(changes, records, options),
  ];
}
