import { SEC_PER_HOUR, purchaseSchema } from '@kilomile/domain';
import { hashWithSecret } from '../auth/signIn.js';
import { createRateLimit } from '../http/rateLimits.js';
import { verifyPurchase } from './purchases.js';

export function registerBillingRoutes(server, dependencies) {
  const { pool, config } = dependencies;
  const limitByUser = createRateLimit(pool, {
    name: 'purchase-user',
    maxCount: 30,
    windowSec: SEC_PER_HOUR,
  });

  server.post('/billing/verify', { schema: { body: purchaseSchema } }, async (request) => {
    await limitByUser(hashWithSecret(config.authSecret, request.user.id));
    return verifyPurchase(dependencies, { ...request.body, userId: request.user.id });
  });
}
