import { listMatchOperations } from '@kilomile/domain';
import { useDispatchOperations } from '../../hooks/useDispatchOperations.js';
import { useRecordingStore, useServices, useStores } from '../../stores/AppContext.js';

/**
 * Returns `changeMatch(runLog, session)`, which makes the run count as the planned `session`, or as
 * an extra run without one. It resolves to whether that was saved.
 */
export function useChangeMatch() {
  const { device } = useServices();
  const { recordStore } = useStores();
  const loadRoute = useRecordingStore((state) => state.loadRoute);
  const storeRoute = useRecordingStore((state) => state.storeRoute);
  const dispatchOperations = useDispatchOperations();

  // The server keeps no route for an account that was at its storage quota.
  function findRoute(routeId) {
    return loadRoute(routeId).catch((error) => {
      if (error.code !== 'not_found') throw error;
    });
  }

  return async function changeMatch(runLog, session) {
    const routeId = runLog.recording?.routeId;
    const route = routeId && (await findRoute(routeId));
    const extraId = device.createId();
    // First, because this phone's copy of a route is deleted with its log.
    if (route) await storeRoute({ id: routeId, runLogId: session?.id ?? extraId, route });
    const { records } = recordStore.getState();
    return dispatchOperations(listMatchOperations(runLog, { session, route, extraId }, records));
  };
}
