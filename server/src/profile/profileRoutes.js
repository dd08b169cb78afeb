import { idSchema, profileChangesSchema } from '@kilomile/domain';
import { withUserTransaction } from '../database/transactions.js';
import { markPlanDue, refreshDuePlan } from '../sync/planRefresh.js';
import { requireProfile, updateProfile } from './profiles.js';

// `id` is accepted and ignored, so that a client can send back what GET returned.
const profileBodySchema = profileChangesSchema.shape({ id: idSchema.optional() });

export function registerProfileRoutes(server, dependencies) {
  const { pool, clock } = dependencies;

  server.get('/profile', (request) => requireProfile(pool, request.user.id));

  server.put('/profile', { schema: { body: profileBodySchema } }, async (request) => {
    const { id, ...body } = request.body;
    await withUserTransaction(pool, request.user.id, async (client, user) => {
      await updateProfile(client, { user, body, now: clock.getNow() });
      await markPlanDue(client, user.id);
    });
    await refreshDuePlan(dependencies, request, { canWait: true });
    return requireProfile(pool, request.user.id);
  });
}
