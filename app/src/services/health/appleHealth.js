import {
  AuthorizationRequestStatus,
  WorkoutActivityType as Type,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamplesWithAnchor,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { findSport } from './sports.js';

const BODY_MASS = 'HKQuantityTypeIdentifierBodyMass';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const PERMISSIONS = {
  toRead: [
    'HKWorkoutTypeIdentifier',
    'HKQuantityTypeIdentifierDistanceWalkingRunning',
    HEART_RATE,
    BODY_MASS,
  ],
};
const NO_LIMIT = 0;

const TYPES_BY_SPORT = {
  run: [Type.running],
  lift: [Type.traditionalStrengthTraining, Type.functionalStrengthTraining],
  ride: [Type.cycling],
  swim: [Type.swimming],
  walk: [Type.walking],
  hike: [Type.hiking],
  class: [Type.highIntensityIntervalTraining, Type.yoga, Type.pilates, Type.cardioDance],
  match: [Type.soccer, Type.basketball, Type.tennis, Type.squash, Type.rugby, Type.volleyball],
};

function convertSample({ uuid, startDate, metadata }) {
  return { id: uuid, startedAt: startDate.toISOString(), timeZone: metadata.HKTimeZone };
}

async function readWorkout(workout) {
  const heartRate = await workout.getStatistic(HEART_RATE, 'count/min');
  return {
    ...convertSample(workout),
    sport: findSport(TYPES_BY_SPORT, workout.workoutActivityType),
    durationSec: workout.duration.quantity,
    distanceKm: (workout.totalDistance?.quantity ?? 0) / 1000,
    heartRateBpm: heartRate?.averageQuantity?.quantity,
  };
}

// A refused type reads as empty. Its anchor must not advance, or allowing it later would skip samples.
function getNextAnchor(anchor, { workouts, samples = workouts, deletedSamples, newAnchor }) {
  return samples.length + deletedSamples.length > 0 ? newAnchor : anchor;
}

export const appleHealth = {
  name: 'Apple Health',
  permissionDirections: 'In Health, tap your picture, then Apps, then Kilomile.',
  openSettings: () => Linking.openURL('x-apple-health://'),

  /** iOS hides a refusal: once the athlete has been asked, it reads as a store without records. */
  async getAccess() {
    if (!isHealthDataAvailable()) return 'unavailable';
    const status = await getRequestStatusForAuthorization(PERMISSIONS);
    return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'denied';
  },

  requestAccess: () => requestAuthorization(PERMISSIONS),

  async readChanges({ token, since }) {
    const options = { limit: NO_LIMIT, filter: { date: { startDate: since } } };
    const [workoutChanges, weightChanges] = await Promise.all([
      queryWorkoutSamplesWithAnchor({ ...options, anchor: token?.workouts }),
      queryQuantitySamplesWithAnchor(BODY_MASS, { ...options, anchor: token?.weights, unit: 'kg' }),
    ]);
    const deletedSamples = [...workoutChanges.deletedSamples, ...weightChanges.deletedSamples];
    return {
      workouts: await Promise.all(workoutChanges.workouts.map(readWorkout)),
      weights: weightChanges.samples.map((sample) => ({
        ...convertSample(sample),
        weightKg: sample.quantity,
      })),
      deletedIds: deletedSamples.map(({ uuid }) => uuid),
      token: {
        workouts: getNextAnchor(token?.workouts, workoutChanges),
        weights: getNextAnchor(token?.weights, weightChanges),
      },
    };
  },
};
