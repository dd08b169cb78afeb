import { lockUser } from '../account/userRepository.js';
import { createAccountDeletedError } from '../http/errors.js';

export async function withTransaction(pool, runQueries) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}

/**
 * Calls `runQueries(client, user)` in a transaction that holds the lock on the user's row, so
 * that one user's writes run one at a time on all server instances.
 */
export function withUserTransaction(pool, userId, runQueries) {
  return withTransaction(pool, async (client) => {
    const user = await lockUser(client, userId);
    if (!user) throw createAccountDeletedError();
    return runQueries(client, user);
  });
}
