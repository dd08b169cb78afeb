import { array } from 'yup';
import {
  MAX_SOURCE_RECORD_COUNT,
  createHealthLink,
  findCurrentRecord,
  findFollowedLog,
  findHeartRateBpm,
  findWorkoutLog,
  getLogMeasurements,
  getWeightLinkId,
  hasAthleteInput,
  mergeSourceRecords,
} from '../health/healthLinks.js';
import { sourceWeightSchema, sourceWorkoutSchema } from '../health/sourceRecords.js';
import { guessRunFocus } from '../import/trainingEvents.js';
import { createDeletion, createKey, createUpsert, deduplicateByKey } from '../records/records.js';
import { logSchema, sessionSchema } from '../sessions/sessionSchemas.js';
import { createObjectSchema, dateSchema } from '../validation/fieldSchemas.js';
import { saveActivityLog, saveRunLog } from './runOperations.js';
import { deleteSessionLog } from './scheduleOperations.js';
import { deleteWeighIn, saveWeighIn } from './weighInOperations.js';

// These apply the logging operations together with a `healthLink`. They check the log again when
// they are applied, so the source replaces nothing that another phone has typed meanwhile.

const logIdSchema = logSchema.fields.id;

function createRecordsSchema(recordSchema) {
  return array(recordSchema).max(MAX_SOURCE_RECORD_COUNT).required();
}

function createLinkUpsert(link, logId) {
  return createUpsert('healthLink', { ...link, logId });
}

function createDeletionPayload(logId) {
  return { sessionId: logId, setLogIds: [] };
}

function addHeartRate(recording, link) {
  const averageHeartRateBpm = findHeartRateBpm(link);
  return averageHeartRateBpm ? { averageHeartRateBpm, ...recording } : recording;
}

/** `previousLog` passes on what the athlete added to it. */
function listLogChanges({ link, logId, session, previousLog }, records) {
  const workout = findCurrentRecord(link);
  const fields = {
    ...getLogMeasurements(workout),
    id: logId,
    session,
    effort: previousLog?.effort ?? session?.effort ?? null,
    note: previousLog?.note ?? null,
    source: 'health',
    startedAt: workout.startedAt,
    loggedAt: new Date(Date.parse(workout.startedAt) + workout.durationSec * 1000).toISOString(),
  };
  if (workout.distanceKm === null) return saveActivityLog.calculateChanges(fields, records);

  const { focus = guessRunFocus(workout), workoutType } = session ?? records.runLog[logId] ?? {};
  const recording = addHeartRate(null, link) ?? previousLog?.recording ?? null;
  return saveRunLog.calculateChanges({ ...fields, focus, workoutType, recording }, records);
}

/** `runLog` is the athlete's own log of the workout. It gains what it lacks, also from `previousLog`. */
function listMergeChanges(runLog, { link, previousLog }) {
  if (!runLog) return [];
  const additions = {
    effort: runLog.effort ?? previousLog?.effort ?? null,
    note: runLog.note ?? previousLog?.note ?? null,
    recording: addHeartRate(runLog.recording, link),
  };
  return [createUpsert('runLog', { ...runLog, ...additions })];
}

/**
 * Saves the changed `sourceRecords` of one workout, and moves its log from `previousLogId` to
 * `logId`. If `logId` is null or another log's, the workout is a duplicate, and gets no log.
 */
export const saveHealthWorkout = {
  affectsPlan: true,
  payloadSchema: createObjectSchema({
    linkId: logIdSchema,
    sourceRecords: createRecordsSchema(sourceWorkoutSchema),
    previousLogId: logIdSchema.nullable(),
    logId: logIdSchema.nullable(),
    session: sessionSchema.optional(),
  }).test(
    'session',
    'session.id must equal logId',
    (payload) => !payload?.session || payload.session.id === payload.logId,
  ),
  getClockReading: ({ sourceRecords }) => sourceRecords[0]?.date,
  listRecordKeys: ({ linkId, previousLogId, logId }) => [
    createKey('healthLink', linkId),
    ...[...new Set([logId, previousLogId])]
      .filter((id) => id !== null)
      .flatMap((id) => deleteSessionLog.listRecordKeys(createDeletionPayload(id))),
  ],
  calculateChanges({ linkId, sourceRecords, previousLogId, logId, session }, records) {
    const storedLink = records.healthLink[linkId];
    const link = mergeSourceRecords(
      storedLink ?? createHealthLink('workout', linkId),
      sourceRecords,
    );
    const previousLog = storedLink && findFollowedLog(records, storedLink);
    if (storedLink && !previousLog) return [createLinkUpsert(link, null)];
    // Another phone has logged or moved this workout first.
    if (previousLog && previousLog.id !== previousLogId)
      return [createLinkUpsert(link, previousLog.id)];

    const isDeleted = !findCurrentRecord(link);
    const otherLog = logId !== previousLog?.id && findWorkoutLog(records, logId);
    const isDuplicate = logId === null || (otherLog && !otherLog.isAssumed);
    const deletions = previousLog
      ? deleteSessionLog.calculateChanges(createDeletionPayload(previousLog.id), records)
      : [];

    if (!isDeleted && !isDuplicate) {
      const logChanges = listLogChanges({ link, logId, session, previousLog }, records);
      return deduplicateByKey([createLinkUpsert(link, logId), ...deletions, ...logChanges]);
    }
    const ownRunLog = isDuplicate && !isDeleted ? records.runLog[logId] : undefined;
    if (previousLog && hasAthleteInput(previousLog) && !ownRunLog)
      return [createLinkUpsert(link, previousLog.id)];
    if (isDeleted) return [createDeletion('healthLink', linkId), ...deletions];
    return [
      createLinkUpsert(link, null),
      ...deletions,
      ...listMergeChanges(ownRunLog, { link, previousLog }),
    ];
  },
};

const getWeightLinkKey = ({ date }) => createKey('healthLink', getWeightLinkId(date));

/** Saves the changed `sourceRecords` of `date`, and the weigh-in that they give. */
export const saveHealthWeights = {
  affectsPlan: true,
  payloadSchema: createObjectSchema({
    date: dateSchema,
    sourceRecords: createRecordsSchema(sourceWeightSchema).min(1),
    today: dateSchema,
  }),
  getClockReading: saveWeighIn.getClockReading,
  listRecordKeys: (payload) => [getWeightLinkKey(payload), ...saveWeighIn.listRecordKeys(payload)],
  listReadKeys: (payload) => [getWeightLinkKey(payload), ...saveWeighIn.listReadKeys(payload)],
  calculateChanges({ date, sourceRecords, today }, records) {
    const linkId = getWeightLinkId(date);
    const storedLink = records.healthLink[linkId];
    const link = mergeSourceRecords(
      storedLink ?? createHealthLink('weight', linkId),
      sourceRecords,
    );
    const weighIn = records.weighIn[date];
    const isShown = ({ weightKg }) => weightKg === weighIn?.weightKg;
    const isFollowed = storedLink
      ? storedLink.logId !== null && storedLink.sourceRecords.some(isShown)
      : !weighIn;
    if (!isFollowed) return [createLinkUpsert(link, null)];

    const weightKg = findCurrentRecord(link)?.weightKg;
    if (!weightKg) {
      const deletions = deleteWeighIn.calculateChanges({ date, today }, records);
      return [createDeletion('healthLink', linkId), ...deletions];
    }
    const weighInChanges = saveWeighIn.calculateChanges({ date, weightKg, today }, records);
    return [createLinkUpsert(link, date), ...weighInChanges];
  },
};
