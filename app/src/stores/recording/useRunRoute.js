import { useCallback } from 'react';
import { useRecordingStore, useSyncStore } from '../AppContext.js';
import { useQueryOutcome } from '../useQueryOutcome.js';

/** Returns the `useQueryOutcome` of the route `routeId`. Without one, its `result` is null. */
export function useRunRoute(routeId) {
  const loadRoute = useRecordingStore((state) => state.loadRoute);
  const isOnline = useSyncStore((state) => state.isOnline);
  const loadResult = useCallback(
    async () => (routeId ? loadRoute(routeId) : null),
    [routeId, loadRoute],
  );
  return useQueryOutcome(loadResult, isOnline);
}
