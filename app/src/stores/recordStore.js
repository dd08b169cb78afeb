import { createRecordSet, mergeChanges } from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

function createEmptyState() {
  return { records: createRecordSet(), localValues: {}, pendingOperations: [] };
}

function needsUpdate(records, { type, id, value }) {
  // A type from a newer release waits in SQLite until this app is updated.
  if (!(type in records)) return false;
  // An unchanged record keeps its identity, so the server's echo re-renders nothing. A deletion
  // always counts, because a query over SQLite may show a record that is not in memory.
  return value === null || !isDeepEqual(records[type][id], value);
}

function applyResults(queue, operationResults) {
  const resultsById = new Map(operationResults.map((result) => [result.id, result]));
  return queue.flatMap((operation) => {
    const { status, error } = resultsById.get(operation.id) ?? {};
    if (status === 'applied') return [];
    return status === 'refused' ? { ...operation, refusal: { error } } : operation;
  });
}

function updateQueue(queue, { pendingOperations, addedOperation, operationResults }) {
  if (addedOperation) return [...queue, addedOperation];
  if (operationResults) return applyResults(queue, operationResults);
  return pendingOperations ?? queue;
}

/** The in-memory copy of the open account's SQLite data. Only committed updates reach it. */
export function createRecordStore() {
  return createStore((set) => ({
    ...createEmptyState(),

    clearRecords: () => set(createEmptyState()),

    applyUpdate: ({ changes = [], localValues, ...queueUpdate }) =>
      set((state) => ({
        records: mergeChanges(
          state.records,
          changes.filter((change) => needsUpdate(state.records, change)),
        ),
        localValues: { ...state.localValues, ...localValues },
        pendingOperations: updateQueue(state.pendingOperations, queueUpdate),
      })),
  }));
}
