import {
  SEC_PER_MIN,
  codeRequestSchema,
  codeVerificationSchema,
  normalizeEmail,
  normalizeSignInCode,
} from '@kilomile/domain';
import { createRateLimit } from '../http/rateLimits.js';
import { hashWithSecret, sendSignInCode, verifySignInCode } from './signIn.js';
import { revokeToken } from './tokens.js';

const windowSec = 15 * SEC_PER_MIN;

export function registerAuthRoutes(server, dependencies) {
  const { pool, config } = dependencies;
  const limitCodesByEmail = createRateLimit(pool, { name: 'code-email', maxCount: 5, windowSec });
  const limitCodesByIp = createRateLimit(pool, { name: 'code-ip', maxCount: 30, windowSec });
  const limitAttemptsByIp = createRateLimit(pool, { name: 'verify-ip', maxCount: 60, windowSec });
  const hashKey = (key) => hashWithSecret(config.authSecret, key);

  server.post(
    '/auth/request-code',
    { config: { isPublic: true }, schema: { body: codeRequestSchema } },
    async (request) => {
      const email = normalizeEmail(request.body.email);
      await limitCodesByIp(hashKey(request.ip));
      await limitCodesByEmail(hashKey(email));
      await sendSignInCode(dependencies, email);
      return {};
    },
  );

  server.post(
    '/auth/verify',
    { config: { isPublic: true }, schema: { body: codeVerificationSchema } },
    async (request) => {
      await limitAttemptsByIp(hashKey(request.ip));
      return verifySignInCode(dependencies, {
        email: normalizeEmail(request.body.email),
        code: normalizeSignInCode(request.body.code),
      });
    },
  );

  server.post('/auth/sign-out', async (request) => {
    await revokeToken(pool, request);
    return {};
  });
}
