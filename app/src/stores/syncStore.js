import { AppError, addDays, getWeekStart, describeOperationSubject } from '@kilomile/domain';
import { createStore } from 'zustand/vanilla';
import { openLocalStore } from '../sync/localStore.js';
import { LAST_DATE } from '../sync/recordTable.js';
import { createSyncClient } from '../sync/syncClient.js';
import { isSessionEnded } from './credentials.js';
import { convertToAppError } from './errorStore.js';

const PRELOADED_DAY_COUNT = 14;

/** Records dated from this day on are always in memory. Older ones load on demand. */
export function getFirstPreloadedDate(today) {
  return addDays(getWeekStart(today), -PRELOADED_DAY_COUNT);
}

/** Connects the open account's SQLite store, its queue and the server. */
export function createSyncStore({ services, recordStore, errorStore }) {
  const { api, clock, database, device } = services;
  const { applyUpdate, clearRecords } = recordStore.getState();
  const { showError, dismissAllErrors } = errorStore.getState();
  let localStore = null;
  let syncClient = null;

  function getPreloadedRange() {
    return { fromDate: getFirstPreloadedDate(clock.getToday()), toDate: LAST_DATE };
  }

  /** Opens the Error sheet, and resolves to whether the athlete chose Retry. */
  function askForRetry(error) {
    return new Promise((resolve) => {
      showError(error, { onRetry: () => resolve(true), onDismiss: () => resolve(false) });
    });
  }

  /** Resolves to true once `runTask` succeeds, or to false once its Error sheet is dismissed. */
  async function runWithRetry(runTask) {
    try {
      await runTask();
      return true;
    } catch (error) {
      if (isSessionEnded(error)) throw error;
      const shouldRetry = await askForRetry(error);
      return shouldRetry && runWithRetry(runTask);
    }
  }

  return createStore((set, get) => {
    function handleResponse({ operationResults, cursor, latestCursor }) {
      set({ syncError: null, downloadProgress: cursor / latestCursor });
      operationResults.filter((result) => result.status === 'refused').forEach(get().showRefusal);
    }

    function changeQueue(writeData) {
      return runWithRetry(async () => {
        await writeData();
        get().syncInBackground();
      });
    }

    return {
      isOnline: true,
      syncError: null,
      downloadProgress: 0,

      async openAccount({ userId, sendRequest }) {
        localStore = await openLocalStore({
          database,
          clock,
          userId,
          getPreloadedRange,
          onUpdate: applyUpdate,
        });
        syncClient = createSyncClient({
          localStore,
          sendRequest,
          getLastRequestId: () => api.getLastRequestId(),
          onResponse: handleResponse,
          onFailure: (error) => set({ syncError: convertToAppError(error) }),
        });
      },

      async closeAccount({ shouldDelete }) {
        syncClient.stopSyncing();
        try {
          await localStore.closeStore({ shouldDelete });
        } finally {
          // Neither a record nor a Retry of this account may reach the next one.
          clearRecords();
          dismissAllErrors();
          set({ syncError: null, downloadProgress: 0 });
        }
      },

      setIsOnline: (isOnline) => set({ isOnline }),
      syncNow: () => syncClient.syncNow(),
      syncInBackground: () => syncClient.syncInBackground(),
      loadDateRange: (range) => localStore.loadDateRange(range),
      runQuery: (query) => localStore.runQuery(query),
      saveLocalValues: (localValues) => runWithRetry(() => localStore.saveLocalValues(localValues)),
      saveStreakCheckpoint: (date) => runWithRetry(() => localStore.saveStreakCheckpoint(date)),
      discardOperation: (id) => changeQueue(() => localStore.discardRefusedOperation(id)),

      /** A failure opens the Error sheet. Once that is dismissed, the retries go on with backoff. */
      async downloadChanges() {
        const isDownloaded = await runWithRetry(get().syncNow);
        if (!isDownloaded) get().syncInBackground();
      },

      /**
       * Applies and queues an operation. Resolves to whether it was saved on this phone, and stays
       * pending while the Error sheet offers Retry.
       */
      dispatchOperation(op, payload) {
        const operation = {
          id: device.createId(),
          op,
          payload,
          createdAt: clock.getNow().toISOString(),
        };
        return changeQueue(() => localStore.saveOperation(operation));
      },

      showRefusal({ id, error: { code, message, requestId } }) {
        const operation = recordStore.getState().pendingOperations.find((entry) => entry.id === id);
        showError(new AppError(code, message, { requestId }), {
          subject: describeOperationSubject(operation),
          // A wrong clock refuses every set of a workout, so one answer covers a whole date.
          key: code === 'future_date' ? message : id,
          onRetry: () => changeQueue(() => localStore.clearRefusal(id)),
          onDiscard: () => get().discardOperation(id),
        });
      },
    };
  });
}
