import { SEC_PER_MIN, formatCount } from '@kilomile/domain';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './errors.js';

/** Returns `consumeRequest(key)`, which throws a 429 after `maxCount` calls in `windowSec`. */
export function createRateLimit(pool, { name, maxCount, windowSec }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowSec,
  });

  return async function consumeRequest(key) {
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const delay = formatCount(Math.ceil(rejection.msBeforeNext / 1000 / SEC_PER_MIN), 'minute');
      throw new HttpError(429, 'rate_limited', `Too many tries. Try again in ${delay}.`);
    }
  };
}
