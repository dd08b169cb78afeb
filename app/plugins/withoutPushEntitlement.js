import { withEntitlementsPlist } from 'expo/config-plugins.js';

/**
 * A config plugin that removes `aps-environment`, which expo-widgets always adds. The app sends no
 * push notifications. List it before expo-widgets, because mods run in reverse order.
 */
export function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}
