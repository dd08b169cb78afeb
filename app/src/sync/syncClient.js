import { MAX_BATCH_SIZE, listOperationKeys, serializeKey } from '@kilomile/domain';
import { createSerialQueue } from '../utils/serialQueue.js';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Leaves out refused operations, and later ones on the same records. */
function listSendableOperations(pendingOperations) {
  const blockedKeys = new Set();
  const sendableOperations = [];
  for (const { refusal, ...operation } of pendingOperations) {
    const keys = listOperationKeys(operation).map(serializeKey);
    if (refusal || keys.some((key) => blockedKeys.has(key)))
      keys.forEach((key) => blockedKeys.add(key));
    else sendableOperations.push(operation);
  }
  return sendableOperations;
}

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
  const enqueueTask = createSerialQueue();
  let waitingSync = null;
  let retryTimeoutId;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  /** Returns true while there is more to send or to download. */
  async function exchangeBatch() {
    const { localValues, pendingOperations } = await localStore.readSyncState();
    const sendableOperations = listSendableOperations(pendingOperations);
    const data = {
      cursor: localValues.cursor ?? 0,
      operations: sendableOperations.slice(0, MAX_BATCH_SIZE),
    };

    const responseBody = await sendRequest({ url: '/sync', data });
    if (isStopped) return false;
    const response = addRequestIdToRefusals(responseBody, getLastRequestId());
    if (localValues.hasDownloaded) await localStore.saveSyncResponse(response);
    else await localStore.saveDownloadPage(response);
    onResponse(response);
    return response.hasMore || sendableOperations.length > MAX_BATCH_SIZE;
  }

  /** Sends the queue and downloads all changes. Callers share a sync that has not begun yet. */
  function syncNow() {
    waitingSync ??= enqueueTask(async () => {
      waitingSync = null;
      let hasMore = true;
      while (hasMore && !isStopped) hasMore = await exchangeBatch();
      clearTimeout(retryTimeoutId);
      retryDelayMs = FIRST_RETRY_DELAY_MS;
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
      clearTimeout(retryTimeoutId);
      retryTimeoutId = setTimeout(syncInBackground, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function stopSyncing() {
    isStopped = true;
    clearTimeout(retryTimeoutId);
  }

  return { syncNow, syncInBackground, stopSyncing };
}
