import { finished } from 'node:stream';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { consumePoint, createRateLimitError } from './rateLimits.js';

export const DEFAULT_ACCOUNT_REQUESTS_PER_SEC = 20;

// No longer than the app waits before it repeats a request by itself.
const RATE_WINDOW_SEC = 10;
const MAX_CONCURRENT_REQUEST_COUNT = 10;

/**
 * Returns `limitAccount(request, reply)`, which throws a 429 for an account over its rate or
 * concurrency limit. The counts are in memory: they protect this instance, and cost no query.
 */
export function createAccountLimit({ accountRequestsPerSec }) {
  const rateLimiter = new RateLimiterMemory({
    points: accountRequestsPerSec * RATE_WINDOW_SEC,
    duration: RATE_WINDOW_SEC,
  });
  const requestCountsByUserId = new Map();

  function releaseRequest(userId) {
    const requestCount = requestCountsByUserId.get(userId) - 1;
    if (requestCount === 0) requestCountsByUserId.delete(userId);
    else requestCountsByUserId.set(userId, requestCount);
  }

  return async function limitAccount(request, reply) {
    const userId = request.user.id;
    await consumePoint(rateLimiter, userId);

    const requestCount = requestCountsByUserId.get(userId) ?? 0;
    if (requestCount === MAX_CONCURRENT_REQUEST_COUNT) throw createRateLimitError();
    requestCountsByUserId.set(userId, requestCount + 1);
    finished(reply.raw, () => releaseRequest(userId));
  };
}
