import { isStorageFull } from '../account/storageQuota.js';
import { saveRunRoute } from './runRouteRepository.js';

/**
 * Sends at once the queries that store the routes of the applied `operations`. They must follow the
 * one that saves the run logs.
 */
export function saveRunRoutes(client, user, operations) {
  // At the quota a new run log is refused. An operation that only rewrites one must add no route.
  const routeOperations = operations.filter(
    ({ op, payload }) => op === 'saveRunLog' && payload.route && !isStorageFull(user),
  );
  return Promise.all(
    routeOperations.map(({ payload: { id, session, route } }) =>
      saveRunRoute(client, user.id, { runLogId: session?.id ?? id, route }),
    ),
  );
}
