import { createRecordSet, mergeChanges } from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

function createEmptyState() {
  return { records: createRecordSet(), localValues: {}, pendingOperations: [] };
}

/** The in-memory copy of the open account's SQLite data. Only committed updates reach it. */
export function createRecordStore() {
  return createStore((set) => ({
    ...createEmptyState(),

    clearRecords: () => set(createEmptyState()),

    applyUpdate: ({ changes = [], localValues, pendingOperations, addedOperation }) =>
      set((state) => {
        // An unchanged record keeps its identity, so the server's echo re-renders nothing.
        const realChanges = changes.filter(
          ({ type, id, value }) => !isDeepEqual(state.records[type][id] ?? null, value),
        );
        const queue = pendingOperations ?? state.pendingOperations;
        return {
          records: mergeChanges(state.records, realChanges),
          localValues: { ...state.localValues, ...localValues },
          pendingOperations: addedOperation ? [...queue, addedOperation] : queue,
        };
      }),
  }));
}
