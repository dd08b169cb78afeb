import Constants from 'expo-constants';

/** Returns `{ apiUrl, termsUrl, privacyUrl, accountDeletionUrl, supportEmail }` from app.config.js. */
export function getBuildSettings() {
  return Constants.expoConfig.extra;
}
