import pLimit from 'p-limit';
import { selectLocalValues } from './localValueTable.js';
import { createQueueReader } from './queueReader.js';
import { selectReceiptBatch, selectRouteBatch } from './receiptTable.js';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** A refusal can be reopened days later, and Support needs the id of the request that refused it. */
function addRequestIdToRefusals(response, requestId) {
  const operationResults = response.operationResults.map((result) =>
    result.status === 'refused' ? { ...result, error: { ...result.error, requestId } } : result,
  );
  return { ...response, operationResults };
}

/** `onResponse` receives each stored POST /sync response; `onFailure` each background error. */
export function createSyncClient({
  localStore,
  sendRequest,
  getLastRequestId,
  onResponse,
  onFailure,
}) {
  const enqueueTask = pLimit(1);
  let waitingSync = null;
  let retryTimeoutId;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  function scheduleRetry() {
    clearTimeout(retryTimeoutId);
    retryTimeoutId = setTimeout(syncInBackground, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function cancelRetry() {
    clearTimeout(retryTimeoutId);
    retryDelayMs = FIRST_RETRY_DELAY_MS;
  }

  async function sendReceipts(cursor, position = 0) {
    const rows = await localStore.runQuery((connection) =>
      selectReceiptBatch(connection, { cursor, position }),
    );
    if (rows.length === 0) return;

    const receipts = rows.map(({ issuedAt, signature, recordsJson }) => ({
      issuedAt,
      signature,
      recordsJson,
    }));
    await sendRequest({ url: '/sync/restore', data: { receipts } });
    if (!isStopped) await sendReceipts(cursor, rows.at(-1).position);
  }

  async function sendRoutes(cursor, afterId = '') {
    const runRoutes = await localStore.runQuery((connection) =>
      selectRouteBatch(connection, { cursor, afterId }),
    );
    if (runRoutes.length === 0) return;

    await sendRequest({ url: '/sync/restore', data: { receipts: [], runRoutes } });
    if (!isStopped) await sendRoutes(cursor, runRoutes.at(-1).id);
  }

  /** Sends back what a restored server has lost after `cursor`, and continues from there. */
  async function repairServer(cursor) {
    await sendReceipts(cursor);
    if (!isStopped) await sendRoutes(cursor);
    if (!isStopped) await localStore.saveLocalValues({ cursor });
  }

  /** Sends the next batch of `queue`. The response `isLast` once all is sent and downloaded. */
  async function sendBatch(queue) {
    const { clientId = null, cursor = 0 } = await localStore.runQuery(selectLocalValues);
    const { operations, hasMore } = await localStore.runQuery(queue.readBatch);
    const body = await sendRequest({
      url: '/sync',
      data: { clientId, cursor, operations, hasMore },
    });

    body.operationResults.forEach(({ status }, index) => {
      if (status !== 'applied') queue.blockOperation(operations[index]);
    });
    return {
      ...addRequestIdToRefusals(body, getLastRequestId()),
      isLast: !hasMore && !body.hasMore,
    };
  }

  /** Resolves to the last response, or to undefined if syncing stops first. */
  async function exchangeBatches() {
    const queue = createQueueReader();
    while (!isStopped) {
      const response = await sendBatch(queue);
      if (isStopped) break;
      if (response.isRestored) {
        await repairServer(response.cursor);
        return exchangeBatches();
      }

      await localStore.saveSyncResponse(response);
      onResponse(response);
      if (response.isLast) return response;
    }
  }

  /** Sends the queue and downloads all changes. Callers share a sync that has not begun yet. */
  function syncNow() {
    waitingSync ??= enqueueTask(async () => {
      waitingSync = null;
      const response = await exchangeBatches();
      if (response?.isPlanDue) scheduleRetry();
      else cancelRetry();
    });
    return waitingSync;
  }

  /** Like `syncNow`, but never rejects: it reports a failure and retries with backoff. */
  async function syncInBackground() {
    try {
      await syncNow();
    } catch (error) {
      if (isStopped) return;
      onFailure(error);
      scheduleRetry();
    }
  }

  function stopSyncing() {
    isStopped = true;
    clearTimeout(retryTimeoutId);
  }

  return { syncNow, syncInBackground, stopSyncing };
}
