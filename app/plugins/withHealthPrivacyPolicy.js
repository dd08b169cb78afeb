import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { upsertElement } from './manifestElements.js';

// Node cannot detect all named exports of this CommonJS module.
const { AndroidConfig, withAndroidManifest, withDangerousMod } = configPlugins;

const ACTIVITY_NAME = 'HealthPrivacyPolicyActivity';

const createNamedElement = (name) => ({ $: { 'android:name': name } });

// Up to Android 13, Health Connect sends this intent.
const ACTIVITY = {
  $: {
    'android:name': `.${ACTIVITY_NAME}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [
    { action: [createNamedElement('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')] },
  ],
};

// From Android 14, it grants no permission to an app without this alias.
const ACTIVITY_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': `.${ACTIVITY_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [createNamedElement('android.intent.action.VIEW_PERMISSION_USAGE')],
      category: [createNamedElement('android.intent.category.HEALTH_PERMISSIONS')],
    },
  ],
};

function formatActivitySource(packageName, privacyUrl) {
  return `package ${packageName}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse("""${privacyUrl}""")))
    finish()
  }
}
`;
}

function declareActivity(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.activity = upsertElement(application.activity, ACTIVITY);
  application['activity-alias'] = upsertElement(application['activity-alias'], ACTIVITY_ALIAS);
  return modConfig;
}

async function writeActivity(modConfig) {
  const { android, extra, modRequest } = modConfig;
  const mainActivity = await AndroidConfig.Paths.getMainActivityAsync(modRequest.projectRoot);
  await writeFile(
    path.join(path.dirname(mainActivity.path), `${ACTIVITY_NAME}.kt`),
    formatActivitySource(android.package, extra.privacyUrl),
  );
  return modConfig;
}

/**
 * A config plugin that opens `extra.privacyUrl` from the link in Health Connect's permission dialog,
 * as Google Play requires. It replaces react-native-health-connect's, which only opens the app.
 */
export function withHealthPrivacyPolicy(config) {
  return withDangerousMod(withAndroidManifest(config, declareActivity), ['android', writeActivity]);
}
