import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../stores/AppContext.js';

// Shorter than a second, so that timer drift never skips a digit.
const POLL_INTERVAL_MS = 250;

/** Returns the primitive `selectValue(now)`, and re-renders only when time changes it. */
export function useClockValue(selectValue) {
  const { clock } = useServices();

  const subscribeToTime = useCallback(
    (listener) => {
      const intervalId = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribeFromTicks = clock.subscribeToTicks(listener);
      return () => {
        clearInterval(intervalId);
        unsubscribeFromTicks();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribeToTime, () => selectValue(clock.getNow()));
}
