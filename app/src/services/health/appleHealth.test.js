import * as HealthKit from '@kingstinct/react-native-healthkit';
import { appleHealth } from './appleHealth.js';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  WorkoutActivityType: { running: 37, traditionalStrengthTraining: 50 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
}));

const SAMPLE = { startDate: new Date('2027-01-04T07:00:00Z'), metadata: {} };
const RUN = {
  ...SAMPLE,
  uuid: 'run',
  metadata: { HKTimeZone: 'Europe/Berlin' },
  workoutActivityType: 37,
  duration: { unit: 's', quantity: 2100.4 },
  totalDistance: { unit: 'meters', quantity: 6040 },
  getStatistic: async () => ({ averageQuantity: { unit: 'count/min', quantity: 151.6 } }),
};
const TOKEN = { workouts: 'workouts-1', weights: 'weights-1' };

function readChanges({ workouts = [], samples = [], deletedSamples = [] }) {
  HealthKit.queryWorkoutSamplesWithAnchor.mockResolvedValue({
    workouts,
    deletedSamples,
    newAnchor: 'workouts-2',
  });
  HealthKit.queryQuantitySamplesWithAnchor.mockResolvedValue({
    samples,
    deletedSamples: [],
    newAnchor: 'weights-2',
  });
  return appleHealth.readChanges({ token: TOKEN, since: new Date('2026-12-07') });
}

test('reads a run with its zone, distance and heart rate', async () => {
  const { workouts } = await readChanges({ workouts: [RUN] });

  expect(workouts).toEqual([
    {
      id: 'run',
      sport: 'run',
      startedAt: '2027-01-04T07:00:00.000Z',
      timeZone: 'Europe/Berlin',
      durationSec: 2100.4,
      distanceKm: 6.04,
      heartRateBpm: 151.6,
    },
  ]);
});

test('reads a lift that has neither a distance nor a heart rate', async () => {
  const missingTotals = { totalDistance: undefined, getStatistic: async () => undefined };

  const { workouts } = await readChanges({
    workouts: [{ ...RUN, ...missingTotals, workoutActivityType: 50 }],
  });

  expect(workouts).toMatchObject([{ sport: 'lift', distanceKm: 0, heartRateBpm: undefined }]);
});

test('reads weights and deletions', async () => {
  const samples = [{ ...SAMPLE, uuid: 'scale', quantity: 78.4 }];

  const changes = await readChanges({ samples, deletedSamples: [{ uuid: 'run' }] });

  expect(changes).toMatchObject({
    weights: [{ id: 'scale', weightKg: 78.4 }],
    deletedIds: ['run'],
  });
});

test('advances only the anchor of a type that had changes', async () => {
  const { token } = await readChanges({ workouts: [RUN] });

  expect(token).toEqual({ workouts: 'workouts-2', weights: 'weights-1' });
});

test.each([
  [false, 1, 'unavailable'],
  [true, 1, 'denied'],
  [true, 2, 'granted'],
])(
  'with availability %s and request status %d, access is %s',
  async (isAvailable, status, expected) => {
    HealthKit.isHealthDataAvailable.mockReturnValue(isAvailable);
    HealthKit.getRequestStatusForAuthorization.mockResolvedValue(status);

    expect(await appleHealth.getAccess()).toBe(expected);
  },
);
