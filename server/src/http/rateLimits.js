import { SEC_PER_HOUR, SEC_PER_MIN, formatCount } from '@kilomile/domain';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './errors.js';

function formatDelay(delaySec) {
  if (delaySec < SEC_PER_MIN) return formatCount(delaySec, 'second');
  if (delaySec <= SEC_PER_HOUR) return formatCount(Math.ceil(delaySec / SEC_PER_MIN), 'minute');
  return formatCount(Math.ceil(delaySec / SEC_PER_HOUR), 'hour');
}

export function createRateLimitError(delayMs = 0) {
  const retryAfterSec = Math.max(1, Math.ceil(delayMs / 1000));
  const message = `Too many tries. Try again in ${formatDelay(retryAfterSec)}.`;
  return new HttpError(429, 'rate_limited', message, { retryAfterSec });
}

/** Counts one request on a rate-limiter-flexible `limiter`, and throws a 429 over its limit. */
export async function consumePoint(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw createRateLimitError(rejection.msBeforeNext);
  }
}

/** Allows each key `maxCount` requests in `windowSec`, counted across all server instances. */
export function createLimiter(pool, { name, maxCount, windowSec }) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowSec,
  });
}

/** Returns `consumeRequest(key)`, which throws a 429 over the limit that `options` describes. */
export function createRateLimit(pool, options) {
  const limiter = createLimiter(pool, options);
  return (key) => consumePoint(limiter, key);
}

/**
 * Calls `runAction` within all `limits`, each `[limiter, key]`. A request that one of them refuses,
 * or whose action fails, counts against none.
 */
export async function withRateLimits(limits, runAction) {
  const countedLimits = [];
  try {
    for (const [limiter, key] of limits) {
      const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
      countedLimits.push([limiter, key]);
      if (consumedPoints > limiter.points) throw createRateLimitError(msBeforeNext);
    }
    return await runAction();
  } catch (error) {
    for (const [limiter, key] of countedLimits) await limiter.reward(key);
    throw error;
  }
}
