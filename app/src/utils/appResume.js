import { AppState } from 'react-native';

/** Calls `listener` each time the app becomes active. Returns the unsubscriber. */
export function subscribeToResume(listener) {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => subscription.remove();
}
