import assert from 'node:assert/strict';
import { test } from 'node:test';
import { repeatInParallel } from '@kilomile/test/server/repeatInParallel.js';
import { repeatInSequence } from '@kilomile/test/server/repeatInSequence.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';
import { lockUser } from '../account/userRepository.js';
import { withUserTransaction } from '../database/transactions.js';

function countStatus(responses, statusCode) {
  return responses.filter((response) => response.statusCode === statusCode).length;
}

/** Sends `count` updates at once. Those that are admitted wait until `finishRequests()`. */
async function startUpdates(context, count) {
  const api = await createTestApi();
  const athlete = await api.createAthlete();
  const lockClient = await api.pool.connect();
  context.after(() => lockClient.release());
  await lockClient.query('BEGIN');
  await lockUser(lockClient, athlete.credentials.userId);

  const pendingResponses = Array.from({ length: count }, () =>
    athlete.sendRequest('PUT', '/profile', { displayName: 'Sam' }),
  );
  const firstResponse = await Promise.race(pendingResponses);

  async function finishRequests() {
    await lockClient.query('ROLLBACK');
    return Promise.all(pendingResponses);
  }
  return { api, athlete, firstResponse, finishRequests };
}

async function useUpRateLimit() {
  const api = await createTestApi({ config: { accountRequestsPerSec: 1 } });
  const athlete = await api.createAthlete();
  await repeatInSequence(10, () => athlete.sendRequest('GET', '/profile'));
  return { api, athlete };
}

test('refuses an account’s 11th simultaneous request', async (context) => {
  const { finishRequests } = await startUpdates(context, 11);

  const responses = await finishRequests();

  assert.deepEqual([countStatus(responses, 200), countStatus(responses, 429)], [10, 1]);
});

test('asks the refused request to retry after a second', async (context) => {
  const { firstResponse, finishRequests } = await startUpdates(context, 11);

  await finishRequests();

  assert.equal(firstResponse.headers['retry-after'], '1');
});

test('admits the account again once its requests have finished', async (context) => {
  const { athlete, finishRequests } = await startUpdates(context, 11);
  await finishRequests();

  const responses = await repeatInParallel(10, () => athlete.sendRequest('GET', '/profile'));

  assert.equal(countStatus(responses, 200), 10);
});

test('serves another account during one account’s 80 simultaneous requests', async (context) => {
  const { api, finishRequests } = await startUpdates(context, 80);

  await api.createAthlete();

  assert.equal(countStatus(await finishRequests(), 503), 0);
});

test('refuses a transaction when 20 of the account’s are waiting', async () => {
  const api = await createTestApi();
  const { credentials } = await api.createAthlete();
  const runTransaction = () => withUserTransaction(api.pool, credentials.userId, () => {});
  const admittedTransactions = repeatInParallel(21, runTransaction);

  await assert.rejects(runTransaction(), { statusCode: 429 });

  await admittedTransactions;
});

test('refuses an account that is over its rate', async () => {
  const { athlete } = await useUpRateLimit();

  const response = await athlete.sendRequest('GET', '/profile');

  assert.equal(response.json().error.code, 'rate_limited');
});

test('counts each account’s rate separately', async () => {
  const { api } = await useUpRateLimit();
  const otherAthlete = await api.createAthlete();

  const response = await otherAthlete.sendRequest('GET', '/profile');

  assert.equal(response.statusCode, 200);
});
