import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../base/AppText.jsx';

export function FieldError({ message }) {
  // iOS has no live regions, so VoiceOver would not read the error by itself.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
