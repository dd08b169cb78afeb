import * as HealthConnect from 'react-native-health-connect';
import { healthConnect } from './healthConnect.js';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateRecord: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
}));

const ALL_TYPES = ['ExerciseSession', 'Distance', 'HeartRate', 'Weight'];
const TOKEN = { recordTypes: ['ExerciseSession', 'Weight'], changesToken: 'old' };
const TOTALS = { Distance: { DISTANCE: { inKilometers: 6.04 } }, HeartRate: { BPM_AVG: 152 } };
const RUN = {
  metadata: { id: 'run', dataOrigin: 'com.example.watch' },
  exerciseType: 56,
  startTime: '2027-01-04T07:00:00Z',
  endTime: '2027-01-04T07:40:00Z',
  startZoneOffset: { id: 'Z', totalSeconds: 0 },
  segments: [
    { segmentType: 39, startTime: '2027-01-04T07:10:00Z', endTime: '2027-01-04T07:15:00Z' },
  ],
};
const WEIGHT = {
  metadata: { id: 'scale' },
  time: '2027-01-04T06:30:00Z',
  zoneOffset: null,
  weight: { inKilograms: 78.4 },
};

function grantTypes(recordTypes) {
  const permissions = recordTypes.map((recordType) => ({ accessType: 'read', recordType }));
  HealthConnect.getGrantedPermissions.mockResolvedValue(permissions);
}

/** `pagesByToken` holds what `getChanges` returns beyond an empty last page. */
function readChanges({ token = null, grantedTypes = ALL_TYPES, pagesByToken = {} } = {}) {
  grantTypes(grantedTypes);
  HealthConnect.aggregateRecord.mockImplementation(async ({ recordType }) => TOTALS[recordType]);
  HealthConnect.readRecords.mockImplementation(async (recordType) => ({
    records: { ExerciseSession: [RUN], Weight: [WEIGHT] }[recordType],
  }));
  HealthConnect.getChanges.mockImplementation(async ({ changesToken }) => ({
    upsertionChanges: [],
    deletionChanges: [],
    nextChangesToken: 'new',
    ...pagesByToken[changesToken],
  }));
  return healthConnect.readChanges({ token, since: new Date('2026-12-07') });
}

test('reads a run without its pause, with the totals of its own app', async () => {
  const { workouts } = await readChanges();

  expect(workouts).toEqual([
    {
      id: 'run',
      sport: 'run',
      startedAt: '2027-01-04T07:00:00Z',
      timeZone: 'UTC',
      durationSec: 2100,
      distanceKm: 6.04,
      heartRateBpm: 152,
    },
  ]);
  expect(HealthConnect.aggregateRecord).toHaveBeenLastCalledWith(
    expect.objectContaining({ dataOriginFilter: ['com.example.watch'] }),
  );
});

test('follows every page, and drops a record that a later page deletes', async () => {
  const upsertionChanges = [
    { record: { ...RUN, recordType: 'ExerciseSession' } },
    { record: { ...WEIGHT, recordType: 'Weight' } },
  ];
  const pagesByToken = {
    old: { upsertionChanges, hasMore: true, nextChangesToken: 'middle' },
    middle: { deletionChanges: [{ recordId: 'run' }] },
  };

  expect(await readChanges({ token: TOKEN, pagesByToken })).toMatchObject({
    workouts: [],
    weights: [{ id: 'scale', weightKg: 78.4 }],
    deletedIds: ['run'],
    token: { changesToken: 'new' },
  });
});

test('reads everything again when the token has expired', async () => {
  const pagesByToken = { old: { changesTokenExpired: true, nextChangesToken: '' } };

  expect(await readChanges({ token: TOKEN, pagesByToken })).toMatchObject({
    workouts: [{ id: 'run' }],
    token: { changesToken: 'new' },
  });
});

test('reads only weights, with a new token, once distance is revoked', async () => {
  const changes = await readChanges({ token: TOKEN, grantedTypes: ['ExerciseSession', 'Weight'] });

  expect(changes).toMatchObject({
    workouts: [],
    weights: [{ id: 'scale' }],
    token: { recordTypes: ['Weight'] },
  });
});

test('reads no heart rate without its permission', async () => {
  const { workouts } = await readChanges({ grantedTypes: ['ExerciseSession', 'Distance'] });

  expect(workouts).toMatchObject([{ distanceKm: 6.04, heartRateBpm: undefined }]);
});

test.each([
  [1, [], 'unavailable'],
  [2, [], 'notInstalled'],
  [3, ['HeartRate'], 'denied'],
  [3, ['Weight'], 'granted'],
])(
  'with SDK status %d and permissions %j, access is %s',
  async (status, grantedTypes, expected) => {
    HealthConnect.getSdkStatus.mockResolvedValue(status);
    grantTypes(grantedTypes);

    expect(await healthConnect.getAccess()).toBe(expected);
  },
);
