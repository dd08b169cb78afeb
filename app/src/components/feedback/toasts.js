import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const MIN_DURATION_MS = 2500;
const READING_MS_PER_CHARACTER = 70;
const DURATION_WITH_ACTION_MS = 6000;

/** `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast(message, { icon = 'checkmark-circle', color = 'success', action } = {}) {
  // iOS has no live regions, so VoiceOver would not read the toast by itself.
  AccessibilityInfo.announceForAccessibility(message);
  const readingMs = Math.max(MIN_DURATION_MS, message.length * READING_MS_PER_CHARACTER);
  Toast.show({
    type: 'message',
    text1: message,
    props: { icon, color, action },
    visibilityTime: action ? DURATION_WITH_ACTION_MS : readingMs,
  });
}

export function hideToast() {
  Toast.hide();
}
