import { Platform } from 'react-native';

/** Jest runs the file once for iOS and once for Android. This group exists in only one of the runs. */
export function describeOnPlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
