import {
  SEC_PER_HOUR,
  SEC_PER_MIN,
  codeRequestSchema,
  codeVerificationSchema,
  normalizeEmail,
  normalizeSignInCode,
} from '@kilomile/domain';
import { isLastSignInNetwork } from '../account/userRepository.js';
import { getNetwork } from '../http/networks.js';
import { createLimiter, createRateLimit, withRateLimits } from '../http/rateLimits.js';
import { hashWithSecret, sendSignInCode, verifySignInCode } from './signIn.js';
import { revokeOtherTokens, revokeToken } from './tokens.js';

const QUARTER_HOUR_SEC = 15 * SEC_PER_MIN;
const DAY_SEC = 24 * SEC_PER_HOUR;

// A requester is one network that asks for one address.
const CODES_BY_NETWORK = { name: 'code-network', maxCount: 30, windowSec: QUARTER_HOUR_SEC };
const CODES_BY_REQUESTER = { name: 'code-requester', maxCount: 5, windowSec: QUARTER_HOUR_SEC };
const DAILY_CODES_BY_REQUESTER = { name: 'code-requester-day', maxCount: 20, windowSec: DAY_SEC };
const DAILY_CODES_BY_EMAIL = { name: 'code-email-day', maxCount: 200, windowSec: DAY_SEC };
const ATTEMPTS_BY_NETWORK = { name: 'verify-network', maxCount: 60, windowSec: QUARTER_HOUR_SEC };

export function registerAuthRoutes(server, dependencies) {
  const { pool, config } = dependencies;
  const networkLimiter = createLimiter(pool, CODES_BY_NETWORK);
  const requesterLimiter = createLimiter(pool, CODES_BY_REQUESTER);
  const dailyRequesterLimiter = createLimiter(pool, DAILY_CODES_BY_REQUESTER);
  const dailyEmailLimiter = createLimiter(pool, DAILY_CODES_BY_EMAIL);
  const limitAttempts = createRateLimit(pool, ATTEMPTS_BY_NETWORK);
  const hashKey = (key) => hashWithSecret(config.authSecret, key);

  async function listCodeLimits({ email, networkHash }) {
    const emailHash = hashKey(email);
    const requesterKey = `${emailHash}:${networkHash}`;
    const networkLimits = [
      [networkLimiter, networkHash],
      [requesterLimiter, requesterKey],
      [dailyRequesterLimiter, requesterKey],
    ];
    // The address's total bounds the guesses of a stranger with many networks, who can use it up.
    if (await isLastSignInNetwork(pool, { email, networkHash })) return networkLimits;
    return [...networkLimits, [dailyEmailLimiter, emailHash]];
  }

  server.post(
    '/auth/request-code',
    { config: { isPublic: true }, schema: { body: codeRequestSchema } },
    async (request) => {
      const requester = {
        email: normalizeEmail(request.body.email),
        networkHash: hashKey(getNetwork(request.ip)),
      };
      const limits = await listCodeLimits(requester);
      await withRateLimits(limits, () => sendSignInCode(dependencies, requester));
      return {};
    },
  );

  server.post(
    '/auth/verify',
    { config: { isPublic: true }, schema: { body: codeVerificationSchema } },
    async (request) => {
      const networkHash = hashKey(getNetwork(request.ip));
      await limitAttempts(networkHash);
      return verifySignInCode(dependencies, {
        email: normalizeEmail(request.body.email),
        code: normalizeSignInCode(request.body.code),
        networkHash,
      });
    },
  );

  server.post('/auth/sign-out', async (request) => {
    await revokeToken(pool, request);
    return {};
  });

  server.post('/auth/sign-out-others', async (request) => ({
    signedOutCount: await revokeOtherTokens(dependencies, request),
  }));
}
