import pTimeout from 'p-timeout';
import { withUserTransaction } from '../database/transactions.js';
import { HttpError, describeError, logError } from '../http/errors.js';
import { saveChanges } from '../records/recordStorage.js';
import { createModelTimeoutError, createModelUnavailableError } from './modelErrors.js';
import {
  claimModelRequest,
  deleteModelRequests,
  findModelRequest,
  saveModelRequestOutcome,
} from './modelRequestRepository.js';

// Below the app's 10 s timeout.
const RESPONSE_DEADLINE_MS = 8000;
// Above the model client's timeout, so a claim expires only if its server instance has died.
const CLAIM_LIFETIME_MS = 60_000;
const RETENTION_MS = 24 * 3_600_000;
const SHUTDOWN_WAIT_MS = 8000;

function waitWithTimeout(promise, timeoutMs) {
  return pTimeout(promise, { milliseconds: timeoutMs, fallback: () => {} });
}

/**
 * Runs slow work once for each request id. The state is in PostgreSQL, so any server instance can
 * answer a poll or a retry.
 */
export function createModelRequestRunner({ pool, clock }) {
  const claimsByRunningAttempt = new Map();

  function claimRequest(key) {
    const now = clock.getNow();
    return withUserTransaction(pool, key.userId, async (client) => {
      const expiredBefore = new Date(now.getTime() - RETENTION_MS);
      await deleteModelRequests(client, { userId: key.userId, expiredBefore });
      const expiresAt = new Date(now.getTime() + CLAIM_LIFETIME_MS);
      return claimModelRequest(client, { ...key, now, expiresAt });
    });
  }

  async function runAttempt(claim, performWork, log) {
    try {
      const { result, changes = [] } = await performWork();
      await withUserTransaction(pool, claim.userId, async (client) => {
        const isLatestAttempt = await saveModelRequestOutcome(client, claim, {
          status: 'done',
          outcome: result,
        });
        if (isLatestAttempt) await saveChanges(client, claim.userId, changes);
      });
    } catch (error) {
      const failure = describeError(error);
      if (failure.statusCode >= 500 || error.cause?.code)
        logError(log, error, 'model request failed');
      await saveModelRequestOutcome(pool, claim, { status: 'failed', outcome: failure });
    }
  }

  /** Answers 200 with the result, 202 while the work runs, or with the work's error. */
  async function sendStatus(key, reply) {
    const modelRequest = await findModelRequest(pool, key);
    if (!modelRequest)
      throw new HttpError(404, 'model_request_not_found', 'That request didn’t reach Kilomile.');

    const { status, outcome, expiresAt } = modelRequest;
    if (status === 'done') return reply.send({ status, ...outcome });
    if (status === 'failed') throw new HttpError(outcome.statusCode, outcome.code, outcome.message);
    if (new Date(expiresAt) <= clock.getNow()) throw createModelTimeoutError();
    return reply.status(202).send({ status });
  }

  /**
   * `performWork()` resolves to `{ result, changes }`: the response's fields, and the record changes
   * to save with it. It runs outside any transaction, and continues after a 202.
   */
  async function runRequest(request, reply, performWork) {
    const key = { userId: request.user.id, requestId: request.body.requestId };
    const attempt = await claimRequest(key);
    if (attempt !== undefined) {
      const claim = { ...key, attempt };
      const runningAttempt = runAttempt(claim, performWork, request.log)
        .catch((error) => logError(request.log, error, 'model request failed'))
        .finally(() => claimsByRunningAttempt.delete(runningAttempt));
      claimsByRunningAttempt.set(runningAttempt, claim);
      // The app's timeout includes the upload.
      await waitWithTimeout(runningAttempt, Math.max(0, RESPONSE_DEADLINE_MS - reply.elapsedTime));
    }
    return sendStatus(key, reply);
  }

  /** Fails the attempts that outlast the wait, so that Retry can claim them at once. */
  async function endRunningAttempts() {
    await waitWithTimeout(Promise.all(claimsByRunningAttempt.keys()), SHUTDOWN_WAIT_MS);
    const outcome = describeError(createModelUnavailableError());
    for (const claim of claimsByRunningAttempt.values())
      await saveModelRequestOutcome(pool, claim, { status: 'failed', outcome });
  }

  return { runRequest, sendStatus, endRunningAttempts };
}
