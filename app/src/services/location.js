import { AppError } from '@kilomile/domain';
import { openSettings, sendIntent } from 'expo-linking';
import {
  Accuracy,
  ActivityType,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

const TASK_NAME = 'run-recording';
const UPDATE_OPTIONS = {
  accuracy: Accuracy.BestForNavigation,
  activityType: ActivityType.Fitness,
  timeInterval: 1000,
  distanceInterval: 0,
  // By default, iOS stops the updates at a traffic light and does not start them again.
  pausesUpdatesAutomatically: false,
  // These two keep the updates coming on a locked phone, with the "while in use" permission alone.
  showsBackgroundLocationIndicator: true,
  // Its text cannot change in the background, so the run's figures have their own notification.
  foregroundService: {
    notificationTitle: 'GPS is on',
    notificationBody: 'It turns off when you finish your run.',
  },
};

let fixListener = null;

function convertToFix({ timestamp, coords: { latitude, longitude, accuracy } }) {
  return { timestampMs: Math.round(timestamp), latitude, longitude, accuracyM: accuracy };
}

// At module scope, because the system can start JavaScript for this task alone, without a screen.
// An event without locations reports a lost signal, which the run notices by itself.
defineTask(TASK_NAME, async ({ data }) => {
  if (data?.locations?.length > 0) await fixListener(data.locations.map(convertToFix));
});

async function describeAccess({ granted, ios, android }) {
  if (!(await hasServicesEnabledAsync())) return 'off';
  if (!granted) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export const location = {
  /** Resolves to 'granted', 'approximate', 'denied' or 'off'. */
  getAccess: async () => describeAccess(await getForegroundPermissionsAsync()),
  requestAccess: async () => describeAccess(await requestForegroundPermissionsAsync()),

  /** Android has its location switch outside the app's own settings. iOS allows no link to its own. */
  async openSettings() {
    const isSwitchedOff = Platform.OS === 'android' && !(await hasServicesEnabledAsync());
    await (isSwitchedOff
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings());
  },

  /** The async `listener` receives each batch of `{ timestampMs, latitude, longitude, accuracyM }`. */
  setFixListener(listener) {
    fixListener = listener;
  },

  /** Works only while the app is in the foreground. Calling it again is harmless. */
  async startUpdates() {
    try {
      await startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS);
    } catch (cause) {
      throw new AppError('location_unavailable', 'GPS didn’t start. Check that location is on.', {
        cause,
      });
    }
  },

  async stopUpdates() {
    if (await hasStartedLocationUpdatesAsync(TASK_NAME)) await stopLocationUpdatesAsync(TASK_NAME);
  },
};
