import { createRequire } from 'node:module';
import path from 'node:path';
import { withAndroidDrawable } from './plugins/withAndroidDrawable.js';
import { withHealthPrivacyPolicy } from './plugins/withHealthPrivacyPolicy.js';
import { withMidnightWidgetUpdate } from './plugins/withMidnightWidgetUpdate.js';
import { withoutPushEntitlement } from './plugins/withoutPushEntitlement.js';
import { withRunForegroundService } from './plugins/withRunForegroundService.js';
import { APP_VERSION } from './src/appVersion.js';

const APP_ID = process.env.APP_ID || 'com.kilomile.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const DARK_BACKGROUND = '#0f172a';
const LIGHT_BACKGROUND = '#f5f7fb';
const MICROPHONE_TEXT =
  'Kilomile records your voice only when you dictate a message to the coach or the nutrition assistant.';
const WIDGET = { name: 'TodayWidget', description: 'Today’s workout or run, and your streak.' };

const HTTPS_URL = { pattern: /^https:\/\/\S+$/, description: 'an https:// URL' };
const RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: HTTPS_URL,
  EXPO_PUBLIC_TERMS_URL: HTTPS_URL,
  EXPO_PUBLIC_PRIVACY_URL: HTTPS_URL,
  EXPO_PUBLIC_ACCOUNT_DELETION_URL: HTTPS_URL,
  EXPO_PUBLIC_SUPPORT_EMAIL: { pattern: /^\S+@\S+$/, description: 'an email address' },
};

function requireReleaseSettings() {
  const problems = Object.entries(RELEASE_SETTINGS)
    .filter(([name, { pattern }]) => !pattern.test(process.env[name] ?? ''))
    .map(([name, { description }]) => `${name} must be ${description}`);
  if (problems.length > 0)
    throw new Error(`Invalid release settings: ${problems.join('; ')}. See docs/phone-builds.md.`);
}

// Xcode and Gradle run this Expo command to bundle a release build. `expo export` needs no settings.
// Neither does the widgets' runtime, which Xcode bundles with the same command in every build.
const isWidgetBundle = process.argv.some((argument) => argument.endsWith('ExpoWidgets.bundle'));
if (process.argv.includes('export:embed') && !isWidgetBundle) requireReleaseSettings();

// Notifee's Android core is a Maven repository inside its package, which npm hoists out of app/.
function findNotifeeRepository() {
  const { resolve } = createRequire(path.resolve('package.json'));
  return path.join(path.dirname(resolve('@notifee/react-native/package.json')), 'android/libs');
}

// dev/ spreads this configuration, so the path must resolve from both sibling directories.
function getAssetPath(fileName) {
  return `../app/assets/${fileName}`;
}

export default {
  name: 'Kilomile',
  slug: 'kilomile',
  scheme: 'kilomile',
  version: APP_VERSION,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's Save Image needs this.
      NSPhotoLibraryAddUsageDescription: 'Kilomile saves a share card to your photos when you ask.',
      // A run's steps are spoken while the screen is locked.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // The server holds the data, and a restored copy of the queue would replay old operations.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: DARK_BACKGROUND,
    },
    permissions: [
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      // expo-task-manager delivers locations through persisted jobs, which throw without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.health.READ_DISTANCE',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_HEART_RATE',
      'android.permission.health.READ_WEIGHT',
    ],
    // The template or a library declares these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Kilomile reads your workouts, their heart rate and your weight, to add them to your training log.',
        // Never requested, but Apple rejects a binary that links HealthKit's write calls without this text.
        NSHealthUpdateUsageDescription: 'Kilomile only reads from Health, and never writes to it.',
        background: false,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_TEXT, enableBackgroundPlayback: false }],
    [
      'expo-build-properties',
      {
        // Health Connect's client library needs Android 8.
        android: { extraMavenRepos: [findNotifeeRepository()], minSdkVersion: 26 },
        // The iOS 27 SDK requires the scene lifecycle, which Expo SDK 57's template lacks.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Kilomile uses the camera to photograph your plate and estimate what’s on it.',
        photosPermission:
          'Kilomile reads only the meal photo that you choose, to estimate what’s on the plate.',
        microphonePermission: MICROPHONE_TEXT,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Kilomile uses your location only while you record a run, to measure its distance, pace and route.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested, but Apple rejects a binary that links Core Motion without this text.
        motionUsagePermission:
          'Kilomile would use motion data only to measure a run that you record.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 112,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: getAssetPath('splash-icon.png'), backgroundColor: DARK_BACKGROUND },
      },
    ],
    withoutPushEntitlement,
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            ...WIDGET,
            displayName: 'Today',
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
        ],
      },
    ],
    [withMidnightWidgetUpdate, WIDGET.name],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...WIDGET,
            label: 'Today',
            minWidth: '130dp',
            minHeight: '130dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: 'horizontal',
            previewImage: getAssetPath('widget-preview.png'),
            // Each update sets the midnight alarm again, which a change of time zone needs.
            updatePeriodMillis: 30 * 60_000,
          },
        ],
      },
    ],
    withHealthPrivacyPolicy,
    withRunForegroundService,
    [withAndroidDrawable, getAssetPath('notification_icon.xml')],
  ],
  extra: {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    accountDeletionUrl: process.env.EXPO_PUBLIC_ACCOUNT_DELETION_URL,
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    storeUrls: {
      ios: process.env.EXPO_PUBLIC_APP_STORE_URL || 'itms-apps://apps.apple.com',
      android: `https://play.google.com/store/apps/details?id=${APP_ID}`,
    },
  },
};
