import { sumBy } from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import {
  ExerciseSegmentType,
  ExerciseType as Type,
  SdkAvailabilityStatus,
  aggregateRecord,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
} from 'react-native-health-connect';
import { findSport } from './sports.js';

const PERMISSIONS = ['ExerciseSession', 'Distance', 'HeartRate', 'Weight'].map((recordType) => ({
  accessType: 'read',
  recordType,
}));

const TYPES_BY_SPORT = {
  run: [Type.RUNNING, Type.RUNNING_TREADMILL],
  lift: [Type.STRENGTH_TRAINING, Type.WEIGHTLIFTING, Type.CALISTHENICS],
  ride: [Type.BIKING, Type.BIKING_STATIONARY],
  swim: [Type.SWIMMING_POOL, Type.SWIMMING_OPEN_WATER],
  walk: [Type.WALKING],
  hike: [Type.HIKING],
  class: [Type.EXERCISE_CLASS, Type.HIGH_INTENSITY_INTERVAL_TRAINING, Type.YOGA, Type.PILATES],
  match: [Type.SOCCER, Type.BASKETBALL, Type.TENNIS, Type.SQUASH, Type.RUGBY, Type.VOLLEYBALL],
};

/** The athlete can allow any part of PERMISSIONS. Sessions are read only with their distances. */
async function readGrants() {
  const grantedTypes = (await getGrantedPermissions()).map(({ recordType }) => recordType);
  const hasWorkouts = grantedTypes.includes('ExerciseSession') && grantedTypes.includes('Distance');
  return {
    recordTypes: [
      ...(hasWorkouts ? ['ExerciseSession'] : []),
      ...(grantedTypes.includes('Weight') ? ['Weight'] : []),
    ],
    hasHeartRate: grantedTypes.includes('HeartRate'),
  };
}

function getDurationSec({ startTime, endTime }) {
  return (Date.parse(endTime) - Date.parse(startTime)) / 1000;
}

// A session holds neither figure. Without the filter, the phone's own distance would count too.
async function readRunTotals({ startTime, endTime, metadata }, { hasHeartRate }) {
  const readTotal = (recordType) =>
    aggregateRecord({
      recordType,
      timeRangeFilter: { operator: 'between', startTime, endTime },
      dataOriginFilter: [metadata.dataOrigin],
    });
  return {
    distanceKm: (await readTotal('Distance')).DISTANCE.inKilometers,
    heartRateBpm: hasHeartRate ? (await readTotal('HeartRate')).BPM_AVG : undefined,
  };
}

async function readWorkout(session, grants) {
  const sport = findSport(TYPES_BY_SPORT, session.exerciseType);
  const pauses = session.segments.filter(
    ({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE,
  );
  return {
    id: session.metadata.id,
    sport,
    startedAt: session.startTime,
    timeZone: getTimeZone(session.startZoneOffset),
    durationSec: getDurationSec(session) - sumBy(pauses, getDurationSec),
    ...(sport === 'run' && (await readRunTotals(session, grants))),
  };
}

function convertWeight({ metadata, time, zoneOffset, weight }) {
  const timeZone = getTimeZone(zoneOffset);
  return { id: metadata.id, startedAt: time, timeZone, weightKg: weight.inKilograms };
}

function getTimeZone(zoneOffset) {
  return zoneOffset?.id === 'Z' ? 'UTC' : zoneOffset?.id;
}

async function readAllPages(recordType, since, pageToken) {
  const timeRangeFilter = { operator: 'after', startTime: since.toISOString() };
  const page = await readRecords(recordType, { timeRangeFilter, pageToken });
  const laterRecords = page.pageToken ? await readAllPages(recordType, since, page.pageToken) : [];
  return [...page.records.map((record) => ({ ...record, recordType })), ...laterRecords];
}

// The token comes first, so that a record written during the read is not missed.
async function readBackfill(recordTypes, since) {
  const { nextChangesToken } = await getChanges({ recordTypes });
  const records = await Promise.all(recordTypes.map((type) => readAllPages(type, since)));
  return { records: records.flat(), deletedIds: [], changesToken: nextChangesToken };
}

/** Resolves to null if `changesToken` has expired, as it does after 30 days. */
async function readChangePages(changesToken) {
  const page = await getChanges({ changesToken });
  if (page.changesTokenExpired) return null;

  const later = page.hasMore
    ? await readChangePages(page.nextChangesToken)
    : { records: [], deletedIds: [], changesToken: page.nextChangesToken };
  const records = page.upsertionChanges
    .map(({ record }) => record)
    .filter(({ metadata }) => !later.deletedIds.includes(metadata.id));
  return {
    records: [...records, ...later.records],
    deletedIds: [...page.deletionChanges.map(({ recordId }) => recordId), ...later.deletedIds],
    changesToken: later.changesToken,
  };
}

export const healthConnect = {
  name: 'Health Connect',
  permissionDirections: 'In Health Connect, tap App permissions, then Kilomile.',
  installUrl: 'market://details?id=com.google.android.apps.healthdata',
  openSettings: async () => openHealthConnectSettings(),

  async getAccess() {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unavailable';
    if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'notInstalled';
    await initialize();
    return (await readGrants()).recordTypes.length > 0 ? 'granted' : 'denied';
  },

  requestAccess: () => requestPermission(PERMISSIONS),

  async readChanges({ token, since }) {
    const grants = await readGrants();
    const { recordTypes } = grants;
    // A token covers only the types that it was made for, and fails once one of them is revoked.
    const isTokenUsable = isDeepEqual(token?.recordTypes, recordTypes);
    const changes = isTokenUsable ? await readChangePages(token.changesToken) : null;
    const { records, deletedIds, changesToken } =
      changes ?? (await readBackfill(recordTypes, since));

    const filterRecords = (type) => records.filter(({ recordType }) => recordType === type);
    return {
      workouts: await Promise.all(
        filterRecords('ExerciseSession').map((session) => readWorkout(session, grants)),
      ),
      weights: filterRecords('Weight').map(convertWeight),
      deletedIds,
      token: { recordTypes, changesToken },
    };
  },
};
