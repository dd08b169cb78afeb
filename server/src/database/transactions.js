import AsyncLock from 'async-lock';
import { lockUser } from '../account/userRepository.js';
import { createAccountDeletedError } from '../http/errors.js';
import { createRateLimitError } from '../http/rateLimits.js';
import { isDatabaseUnavailable } from './databaseErrors.js';

// Twice an account's concurrent requests, so only a client that abandons requests can fill it.
const MAX_WAITING_TRANSACTION_COUNT = 20;

const IDLE_TRANSACTION_STATUS = 'I';

const userLock = new AsyncLock({ maxPending: MAX_WAITING_TRANSACTION_COUNT });

/** Returns whether the connection can be used again. */
async function rollBackTransaction(client) {
  try {
    await client.query('ROLLBACK');
    return true;
  } catch {
    return false;
  }
}

export async function withTransaction(pool, runQueries) {
  const client = await pool.connect();
  let isBroken = false;
  try {
    // BEGIN shares a round trip with the first query.
    const [, result] = await Promise.all([client.query('BEGIN'), runQueries(client)]);
    if (client.getTransactionStatus() !== IDLE_TRANSACTION_STATUS) await client.query('COMMIT');
    return result;
  } catch (error) {
    // A ROLLBACK would wait behind an unanswered query. Closing the connection rolls back too.
    isBroken = isDatabaseUnavailable(error) || !(await rollBackTransaction(client));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/**
 * Ends the transaction in the same round trip as its last queries, which must have been sent, and
 * resolves to their results. If one of them fails, PostgreSQL rolls back instead.
 */
export function commitAfter(client, sentQueries) {
  return Promise.all([...sentQueries, client.query('COMMIT')]);
}

/**
 * Calls `runQueries(client, user, inputs)` in a transaction that holds the lock on the user's row,
 * so that one user's writes run one at a time on all server instances. They first wait in memory,
 * so that one user holds at most one of this instance's connections. `inputs` come from the
 * optional `readInputs(client)`, which runs under the lock and shares its round trip.
 */
export async function withUserTransaction(pool, userId, runQueries, { readInputs } = {}) {
  async function runLockedQueries(client) {
    const [user, inputs] = await Promise.all([lockUser(client, userId), readInputs?.(client)]);
    if (!user) throw createAccountDeletedError();
    return runQueries(client, user, inputs);
  }

  try {
    return await userLock.acquire(userId, () => withTransaction(pool, runLockedQueries));
  } catch (error) {
    throw error instanceof AsyncLock.AsyncLockMaxPendingError ? createRateLimitError() : error;
  }
}
