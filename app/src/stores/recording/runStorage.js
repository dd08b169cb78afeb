import { deleteFixes, insertFixes, selectFixes } from '../../sync/runFixTable.js';
import { selectRoute, writeRoute } from '../../sync/runRouteTable.js';

/** Reads and writes the open run, its fixes and the routes of the open account. */
export function createRunStorage({ authStore, errorStore, recordStore, syncStore }) {
  const { runQuery, saveLocalValues } = syncStore.getState();
  let unsavedFixes = [];
  let hasWriteError = false;

  const storeRoute = (entry) => runQuery((connection) => writeRoute(connection, entry));

  function clearFixes() {
    unsavedFixes = [];
    return runQuery(deleteFixes);
  }

  return {
    clearFixes,
    storeRoute,

    /** Resolves to `{ openRun, savedAtMs, fixes }`, or to null if no run is open. */
    async loadRun() {
      unsavedFixes = [];
      const { storedRun } = recordStore.getState().localValues;
      return storedRun ? { ...storedRun, fixes: await runQuery(selectFixes) } : null;
    },

    storeRun: (openRun, savedAtMs) => saveLocalValues({ storedRun: { openRun, savedAtMs } }),

    /** Resolves to whether the run was deleted. */
    async deleteRun() {
      const isDeleted = await saveLocalValues({ storedRun: null });
      if (isDeleted) await clearFixes();
      return isDeleted;
    },

    /** A failure is reported once, and its fixes are written with the next ones. */
    async storeFixes(newFixes) {
      const fixes = [...unsavedFixes, ...newFixes];
      unsavedFixes = [];
      try {
        await runQuery((connection) => insertFixes(connection, fixes));
        hasWriteError = false;
      } catch (error) {
        unsavedFixes = [...unsavedFixes, ...fixes];
        if (!hasWriteError) errorStore.getState().showError(error);
        hasWriteError = true;
      }
    },

    /** Downloads the route `id`, unless this phone has it. */
    async loadRoute(id) {
      const storedRoute = await runQuery((connection) => selectRoute(connection, id));
      if (storedRoute) return storedRoute;

      const request = { method: 'GET', url: `/run-routes/${id}` };
      const entry = await authStore.getState().sendRequestAfterQueue(request);
      await storeRoute(entry);
      return entry.route;
    },
  };
}
