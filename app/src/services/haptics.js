import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

const IOS_STYLES = [
  ImpactFeedbackStyle.Soft,
  ImpactFeedbackStyle.Light,
  ImpactFeedbackStyle.Medium,
  ImpactFeedbackStyle.Heavy,
];
// Every Android version has these; other types can reject.
const ANDROID_TYPES = [
  AndroidHaptics.Clock_Tick,
  AndroidHaptics.Context_Click,
  AndroidHaptics.Virtual_Key,
  AndroidHaptics.Long_Press,
];

export const haptics = {
  /** `intensity` runs from 1 (softest) to 4. The system skips the pulse if haptics are off. */
  playPulse(intensity) {
    // On Android, impactAsync drives the vibrator directly and ignores the system setting.
    if (Platform.OS === 'android') return performAndroidHapticsAsync(ANDROID_TYPES[intensity - 1]);
    return impactAsync(IOS_STYLES[intensity - 1]);
  },

  /** Unlike a pulse, this can be felt in a pocket, and plays on a locked phone. */
  playVibration: () => Vibration.vibrate(),
};
