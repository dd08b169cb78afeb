import Constants from 'expo-constants';

/** Returns the `extra` settings of app.config.js, such as `apiUrl`. */
export function getBuildSettings() {
  return Constants.expoConfig.extra;
}
