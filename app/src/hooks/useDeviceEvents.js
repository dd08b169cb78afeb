import { useEffect } from 'react';
import { useClockStore, useServices, useSyncStore } from '../stores/AppContext.js';

/** Updates the stores from the phone's clock and connection. */
export function useDeviceEvents() {
  const { clock, network } = useServices();
  const refreshClock = useClockStore((state) => state.refreshClock);
  const setIsOnline = useSyncStore((state) => state.setIsOnline);

  useEffect(() => {
    // The stores can be hours older than this mount.
    refreshClock();
    return clock.subscribeToTicks(refreshClock);
  }, [clock, refreshClock]);

  useEffect(() => {
    network.isOnline().then(setIsOnline);
    return network.subscribeToChanges(setIsOnline);
  }, [network, setIsOnline]);
}
