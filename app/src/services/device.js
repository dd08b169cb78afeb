import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';

export const device = {
  createId: randomUUID,
  getMeasurementSystem: () => getLocales()[0].measurementSystem,
  getRegionCode: () => getLocales()[0].regionCode,
  openSettings,
  openUrl: openURL,
};
