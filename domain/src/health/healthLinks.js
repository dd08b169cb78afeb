import { sortBy } from '../collections/collections.js';
import { IMPORTED_ID_PREFIX } from '../import/importRequests.js';
import { SEC_PER_MIN } from '../units/durations.js';

// A `healthLink` is `{ id, kind, date, logId, sourceRecords }`. It holds every app's copy of one
// workout, or every weight of one day. It outlives its log, so a deleted log never comes back.
// `logId` is null once the source has no log to follow: the athlete's own stands in its place, or
// the athlete has corrected or deleted it.

export const MAX_SOURCE_RECORD_COUNT = 20;

const RANK_FUNCTIONS = {
  // A copy with a distance, and then the longest.
  workout: ({ distanceKm, durationSec }) => (distanceKm === null ? 1 : 0) + 1 / durationSec,
  // The first weight of a day varies least with meals and training.
  weight: ({ startedAt }) => startedAt,
};

export function getWeightLinkId(date) {
  return `weight-${date}`;
}

export function createHealthLink(kind, id) {
  return { id, kind, date: null, logId: null, sourceRecords: [] };
}

/** Adds `sourceRecords` to `link`, or replaces those with their ids. The one to log comes first. */
export function mergeSourceRecords(link, sourceRecords) {
  const recordsById = new Map(
    [...link.sourceRecords, ...sourceRecords].map((record) => [record.id, record]),
  );
  const rankedRecords = sortBy(
    sortBy([...recordsById.values()], RANK_FUNCTIONS[link.kind]),
    ({ isDeleted }) => Number(isDeleted),
  ).slice(0, MAX_SOURCE_RECORD_COUNT);
  return { ...link, date: rankedRecords[0]?.date ?? null, sourceRecords: rankedRecords };
}

/** Returns the source record to log, or undefined if the source has deleted them all. */
export function findCurrentRecord({ sourceRecords }) {
  return sourceRecords.find(({ isDeleted }) => !isDeleted);
}

/** Only one of the apps that recorded a workout may have its heart rate. */
export function findHeartRateBpm({ sourceRecords }) {
  return sourceRecords.find(({ heartRateBpm }) => heartRateBpm !== null)?.heartRateBpm;
}

/** Returns the log fields that a source `workout` decides. A run without a distance is an activity. */
export function getLogMeasurements({ date, sport, distanceKm, durationSec }) {
  if (distanceKm !== null) return { date, distanceKm, durationSec };
  const type = sport === 'run' || sport === 'lift' ? 'other' : sport;
  return { date, type, durationMin: Math.round(durationSec / SEC_PER_MIN) };
}

/** An activity log from a health app has its link's id, after a prefix if it was backfilled. */
export function getActivityLinkId(logId) {
  return logId.replace(IMPORTED_ID_PREFIX, '');
}

/** Returns `activityLog` with the derived `sourceSport` of its link, if it has one in `linksById`. */
export function addSourceSport(activityLog, linksById) {
  const workout = linksById[getActivityLinkId(activityLog.id)]?.sourceRecords[0];
  return workout ? { ...activityLog, sourceSport: workout.sport } : activityLog;
}

export function findWorkoutLog(records, logId) {
  return records.runLog[logId] ?? records.activityLog[logId];
}

/** Returns the log of a workout's `link`, unless the athlete has deleted or corrected it. */
export function findFollowedLog(records, link) {
  const log = findWorkoutLog(records, link.logId);
  if (log?.source !== 'health') return undefined;
  const isShown = (workout) =>
    Object.entries(getLogMeasurements(workout)).every(([name, value]) => log[name] === value);
  return link.sourceRecords.some(isShown) ? log : undefined;
}

export function hasAthleteInput({ effort, note }) {
  return effort !== null || note !== null;
}

/** Returns the operation that saves `sourceRecords` in `link`, and puts its log at `logId`. */
export function createWorkoutOperation(link, records, { logId, sourceRecords = [] }) {
  const session = records.session[logId];
  return {
    op: 'saveHealthWorkout',
    payload: { linkId: link.id, sourceRecords, previousLogId: link.logId, logId, session },
  };
}
