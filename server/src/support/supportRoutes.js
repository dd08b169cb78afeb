import {
  SEC_PER_HOUR,
  formatSupportText,
  getSupportSubject,
  normalizeEmail,
  supportRequestSchema,
} from '@kilomile/domain';
import { hashWithSecret } from '../auth/signIn.js';
import { findRequestUser } from '../auth/tokens.js';
import { createRateLimit } from '../http/rateLimits.js';

const windowSec = SEC_PER_HOUR;

function describeSender(user) {
  return user ? `Account: ${user.id}` : 'Account: signed out, so the reply address is unverified';
}

export function registerSupportRoutes(server, { pool, mailer, config }) {
  const limitBySender = createRateLimit(pool, { name: 'support-sender', maxCount: 5, windowSec });
  const limitByIp = createRateLimit(pool, { name: 'support-ip', maxCount: 20, windowSec });
  const hashKey = (key) => hashWithSecret(config.authSecret, key);

  server.post(
    '/support',
    { config: { isPublic: true }, schema: { body: supportRequestSchema } },
    async (request) => {
      await limitByIp(hashKey(request.ip));
      const user = await findRequestUser(pool, request);
      const email = user?.email ?? normalizeEmail(request.body.email);
      // By id when signed in, so that a stranger who types the address cannot use up its limit.
      await limitBySender(hashKey(user?.id ?? email));

      await mailer.sendMail({
        to: config.supportEmail,
        replyTo: email,
        subject: getSupportSubject(request.body),
        text: `${describeSender(user)}\n${formatSupportText(request.body)}`,
      });
      return {};
    },
  );
}
