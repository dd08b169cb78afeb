import { isStorageFull } from '../account/storageQuota.js';
import { saveRunRoute } from './runRouteRepository.js';

/** Stores the routes that the applied `operations` carry, once their run logs are saved. */
export async function saveRunRoutes(client, user, operations) {
  // At the quota a new run log is refused. An operation that only rewrites one must add no route.
  if (isStorageFull(user)) return;

  for (const { op, payload } of operations) {
    if (op === 'saveRunLog' && payload.route) {
      const runLogId = payload.session?.id ?? payload.id;
      await saveRunRoute(client, user.id, { runLogId, route: payload.route });
    }
  }
}
