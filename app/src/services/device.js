import { randomUUID } from 'expo-crypto';
import {
  addEventListener,
  clearInitialURL,
  getLinkingURL,
  openSettings,
  openURL,
} from 'expo-linking';
import { getLocales } from 'expo-localization';

/** Calls `listener(url)` once for each link that opens the app, also for one that launched it. Returns the unsubscriber. */
function subscribeToLinks(listener) {
  function reportLink(url) {
    // The library keeps the latest link, which the next subscriber would receive again.
    clearInitialURL();
    listener(url);
  }

  const pendingUrl = getLinkingURL();
  if (pendingUrl) reportLink(pendingUrl);
  const subscription = addEventListener('url', ({ url }) => reportLink(url));
  return () => subscription.remove();
}

export const device = {
  createId: randomUUID,
  getMeasurementSystem: () => getLocales()[0].measurementSystem,
  getRegionCode: () => getLocales()[0].regionCode,
  openSettings,
  openUrl: openURL,
  subscribeToLinks,
};
