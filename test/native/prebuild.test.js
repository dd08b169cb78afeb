import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';

// Prebuild needs neither Xcode nor the Android SDK. It runs in a sibling of app/, where the
// configuration's asset paths resolve and a developer's own native projects stay untouched.
const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const projectDirectory = mkdtempSync(path.join(ROOT_DIRECTORY, 'prebuild-'));

const readProjectFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

before(() => {
  copyFileSync(
    path.join(ROOT_DIRECTORY, 'app/package.json'),
    path.join(projectDirectory, 'package.json'),
  );
  writeFileSync(
    path.join(projectDirectory, 'app.config.js'),
    "export { default } from '../app/app.config.js';",
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      APP_ID: 'com.example.kilomile',
      EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
      CI: '1',
    },
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('the iOS extension holds the widget and the live activity', () => {
  const source = readProjectFile('ios/ExpoWidgetsTarget/index.swift');

  assert.match(source, /TodayWidget\(\)\s+WidgetLiveActivity\(\)/);
});

for (const target of ['Kilomile', 'ExpoWidgetsTarget']) {
  test(`the iOS target ${target} is in the app group`, () => {
    const entitlements = readProjectFile(`ios/${target}/${target}.entitlements`);

    assert.match(entitlements, /<string>group\.com\.example\.kilomile<\/string>/);
  });
}

test('the iOS app declares live activities', () => {
  assert.match(
    readProjectFile('ios/Kilomile/Info.plist'),
    /NSSupportsLiveActivities<\/key>\s+<true/,
  );
});

test('the iOS app needs no push capability', () => {
  assert.doesNotMatch(readProjectFile('ios/Kilomile/Kilomile.entitlements'), /aps-environment/);
});

test('the Android manifest declares the widget', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  assert.match(manifest, /<receiver android:name="\.widget\.TodayWidget"/);
});

test('the Android widget sets an alarm for midnight', () => {
  const source = readProjectFile(
    'android/app/src/main/java/com/example/kilomile/widget/TodayWidget.java',
  );

  assert.match(source, /^package com\.example\.kilomile\.widget;.*scheduleAtMidnight/s);
});

test('the Android manifest makes Notifee’s foreground service one for media playback', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  assert.match(
    manifest,
    /"app\.notifee\.core\.ForegroundService" android:foregroundServiceType="mediaPlayback" tools:replace=/,
  );
});

test('the Android manifest has a permission for each foreground service of a run', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  assert.deepEqual(manifest.match(/(?<=permission\.FOREGROUND_SERVICE_)\w+/g), [
    'LOCATION',
    'MEDIA_PLAYBACK',
  ]);
});

for (const mode of ['audio', 'location']) {
  test(`the iOS app has the background mode ${mode}`, () => {
    const plist = readProjectFile('ios/Kilomile/Info.plist');

    assert.match(plist.match(/UIBackgroundModes.*?<\/array>/s)[0], new RegExp(`>${mode}<`));
  });
}

test('the Android notification icon has the name that the location service looks up', () => {
  const iconPath = 'android/app/src/main/res/drawable/notification_icon.xml';

  assert.ok(existsSync(path.join(projectDirectory, iconPath)));
});

test('the iOS app may use HealthKit, in the foreground only', () => {
  const entitlements = readProjectFile('ios/Kilomile/Kilomile.entitlements');

  assert.deepEqual(entitlements.match(/com\.apple\.developer\.healthkit[\w.-]*/g), [
    'com.apple.developer.healthkit',
  ]);
});

test('the Android manifest asks Health Connect only for reading', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  assert.deepEqual(manifest.match(/(?<=permission\.health\.)\w+/g), [
    'READ_DISTANCE',
    'READ_EXERCISE',
    'READ_HEART_RATE',
    'READ_WEIGHT',
  ]);
});

test('Health Connect’s privacy link opens the policy', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const source = readProjectFile(
    'android/app/src/main/java/com/example/kilomile/HealthPrivacyPolicyActivity.kt',
  );

  assert.match(manifest, /android:targetActivity="\.HealthPrivacyPolicyActivity"/);
  assert.match(source, /https:\/\/example\.com\/privacy/);
});
