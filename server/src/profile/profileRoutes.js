import { idSchema, profileChangesSchema } from '@kilomile/domain';
import { withUserTransaction } from '../database/transactions.js';
import { refreshPlan } from '../plan/refreshPlan.js';
import { requireProfile, updateProfile } from './profiles.js';

// `id` is accepted and ignored, so that a client can send back what GET returned.
const profileBodySchema = profileChangesSchema.shape({ id: idSchema.optional() });

export function registerProfileRoutes(server, { pool, clock }) {
  server.get('/profile', (request) => requireProfile(pool, request.user.id));

  server.put('/profile', { schema: { body: profileBodySchema } }, (request) =>
    withUserTransaction(pool, request.user.id, async (client, user) => {
      const { id, ...changes } = request.body;
      const now = clock.getNow();
      await updateProfile(client, { user, changes, now });
      await refreshPlan(client, { user, now });
      return requireProfile(client, user.id);
    }),
  );
}
