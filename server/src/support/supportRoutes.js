import {
  SEC_PER_HOUR,
  formatSupportText,
  getSupportSubject,
  normalizeEmail,
  supportRequestSchema,
} from '@kilomile/domain';
import { hashWithSecret } from '../auth/signIn.js';
import { findRequestUser } from '../auth/tokens.js';
import { getNetwork } from '../http/networks.js';
import { createLimiter, withRateLimits } from '../http/rateLimits.js';

const windowSec = SEC_PER_HOUR;

function describeSender(user) {
  return user ? `Account: ${user.id}` : 'Account: signed out, so the reply address is unverified';
}

export function registerSupportRoutes(server, dependencies) {
  const { pool, mailer, config } = dependencies;
  const senderLimiter = createLimiter(pool, { name: 'support-sender', maxCount: 5, windowSec });
  const networkLimiter = createLimiter(pool, { name: 'support-network', maxCount: 20, windowSec });
  const hashKey = (key) => hashWithSecret(config.authSecret, key);

  server.post(
    '/support',
    { config: { isPublic: true }, schema: { body: supportRequestSchema } },
    async (request) => {
      const networkHash = hashKey(getNetwork(request.ip));
      const user = await findRequestUser(dependencies, request);
      const email = user?.email ?? normalizeEmail(request.body.email);
      // Never the address alone, so that a stranger who types it cannot use up its owner's limit.
      const senderKey = user ? hashKey(user.id) : `${hashKey(email)}:${networkHash}`;
      const limits = [
        [networkLimiter, networkHash],
        [senderLimiter, senderKey],
      ];

      await withRateLimits(limits, () =>
        mailer.sendMail({
          to: config.supportEmail,
          replyTo: email,
          subject: getSupportSubject(request.body),
          text: `${describeSender(user)}\n${formatSupportText(request.body)}`,
        }),
      );
      return {};
    },
  );
}
