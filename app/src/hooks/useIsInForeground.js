import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** iOS's 'inactive' state, as under a system prompt or the app switcher, counts as foreground. */
export function useIsInForeground() {
  const [appState, setAppState] = useState(() => AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return appState !== 'background';
}
