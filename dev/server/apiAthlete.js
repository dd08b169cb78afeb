import { randomUUID } from 'node:crypto';
import { assignChanges, createRecordSet } from '@kilomile/domain';
import { signInUser } from '@kilomile/server/src/auth/signIn.js';
import { withTransaction } from '@kilomile/server/src/database/transactions.js';

export function createOperation(op, payload) {
  return { id: randomUUID(), op, payload };
}

/**
 * Signs in and uses `server`'s real routes in process, keeping the downloaded `records` in memory.
 * Demo accounts, server tests and benchmarks are built on it.
 */
export async function createApiAthlete(
  { server, pool, clock },
  { email = `${randomUUID()}@example.com` } = {},
) {
  const credentials = await withTransaction(pool, (client) =>
    signInUser(client, { email, now: clock.getNow() }),
  );
  const records = createRecordSet();
  let cursor = 0;

  /** Returns Fastify's response, whatever its status. */
  function sendRequest(method, url, payload) {
    return server.inject({
      method,
      url,
      payload,
      headers: { authorization: `Bearer ${credentials.token}` },
    });
  }

  async function postJson(url, payload) {
    const response = await sendRequest('POST', url, payload);
    if (response.statusCode >= 400) throw new Error(`POST ${url} failed: ${response.body}`);
    return response.json();
  }

  /** Sends `operations`, downloads every page, and returns the operations' results. */
  async function syncOperations(operations = []) {
    const response = await postJson('/sync', { cursor, operations });
    assignChanges(records, response.changedRecords);
    cursor = response.cursor;
    if (response.hasMore) await syncOperations();
    return response.operationResults;
  }

  /** Like `syncOperations`, but throws unless all of them are applied. */
  async function applyOperations(operations) {
    const failure = (await syncOperations(operations)).find(
      (result) => result.status !== 'applied',
    );
    if (failure) throw new Error(`Operation ${failure.id} was refused: ${failure.error.message}`);
  }

  return {
    credentials,
    records,
    sendRequest,
    syncOperations,
    applyOperations,
    getCursor: () => cursor,
    applyOperation: (op, payload) => applyOperations([createOperation(op, payload)]),

    /** Posts to a route that must succeed, downloads what it changed, and returns its body. */
    async callRoute(url, payload = {}) {
      const body = await postJson(url, payload);
      await syncOperations();
      return body;
    },
  };
}
