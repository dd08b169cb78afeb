import { AppError, addDays, getWeekStart } from '@kilomile/domain';
import { createStore } from 'zustand/vanilla';
import { openLocalStore } from '../sync/localStore.js';
import { createSyncClient } from '../sync/syncClient.js';
import { convertToAppError } from './errorStore.js';

const PRELOADED_DAY_COUNT = 14;
const LAST_DATE = '9999-12-31';

/** Records dated from this day on are always in memory. Older ones load on demand. */
export function getFirstPreloadedDate(today) {
  return addDays(getWeekStart(today), -PRELOADED_DAY_COUNT);
}

/** Connects the open account's SQLite store, its queue and the server. */
export function createSyncStore({ services, recordStore, errorStore }) {
  const { api, clock, database, device } = services;
  const { applyUpdate, clearRecords } = recordStore.getState();
  const { showError } = errorStore.getState();
  let localStore = null;
  let syncClient = null;

  function getPreloadedRange() {
    return { fromDate: getFirstPreloadedDate(clock.getToday()), toDate: LAST_DATE };
  }

  return createStore((set, get) => {
    function handleResponse({ operationResults, cursor, latestCursor }) {
      set({ syncError: null, downloadProgress: cursor / latestCursor });
      const refusedResult = operationResults.find((result) => result.status === 'refused');
      if (refusedResult) get().showRefusal(refusedResult);
    }

    /** Resolves to whether `writeData` succeeded. A failure opens the Error sheet. */
    async function attemptWrite(writeData) {
      try {
        await writeData();
        return true;
      } catch (error) {
        showError(error, { onRetry: () => attemptWrite(writeData) });
        return false;
      }
    }

    function changeQueue(writeData) {
      return attemptWrite(async () => {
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
          userId,
          getPreloadedRange,
          onUpdate: applyUpdate,
        });
        await localStore.loadInitialState();
        syncClient = createSyncClient({
          localStore,
          sendRequest,
          onResponse: handleResponse,
          onFailure: (error) => set({ syncError: convertToAppError(error) }),
        });
      },

      async closeAccount({ shouldDelete }) {
        syncClient.stopSyncing();
        await localStore.closeStore({ shouldDelete });
        clearRecords();
        set({ syncError: null, downloadProgress: 0 });
      },

      setIsOnline: (isOnline) => set({ isOnline }),
      syncNow: () => syncClient.syncNow(),
      syncInBackground: () => syncClient.syncInBackground(),
      loadDateRange: (range) => localStore.loadDateRange(range),
      runQuery: (query) => localStore.runQuery(query),
      saveLocalValues: (localValues) => attemptWrite(() => localStore.saveLocalValues(localValues)),

      /** Applies and queues an operation. Resolves to whether it was saved on this phone. */
      dispatchOperation(op, payload) {
        const operation = {
          id: device.createId(),
          op,
          payload,
          createdAt: clock.getNow().toISOString(),
        };
        return changeQueue(() => localStore.saveOperation(operation));
      },

      showRefusal({ id, error }) {
        showError(new AppError(error.code, error.message, { requestId: api.getLastRequestId() }), {
          onRetry: () => changeQueue(() => localStore.clearRefusal(id)),
          onDiscard: () => changeQueue(() => localStore.discardRefusedOperation(id)),
        });
      },
    };
  });
}
