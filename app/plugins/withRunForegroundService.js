import configPlugins from 'expo/config-plugins.js';
import { upsertElement } from './manifestElements.js';

// Node cannot detect all named exports of this CommonJS module.
const { AndroidConfig, withAndroidManifest } = configPlugins;

const SERVICE = {
  $: {
    'android:name': 'app.notifee.core.ForegroundService',
    'android:foregroundServiceType': 'mediaPlayback',
    'tools:replace': 'android:foregroundServiceType',
  },
};

/**
 * A config plugin that lets Notifee's foreground service speak a run's cues. Notifee declares it as
 * a `shortService`, which Android stops after three minutes.
 */
export function withRunForegroundService(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = upsertElement(application.service, SERVICE);
    return modConfig;
  });
}
