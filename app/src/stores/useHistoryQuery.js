import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRecordStore, useSyncStore } from './AppContext.js';
import { useQueryOutcome } from './useQueryOutcome.js';

/**
 * Reads the phone's database with `query(connection, parameters)`, and returns its outcome as
 * `useQueryOutcome` does. It reads again when `parameters` or `selectSources(records)` change
 * shallowly. `query` must keep its identity.
 */
export function useHistoryQuery(query, parameters, selectSources = () => null) {
  const runQuery = useSyncStore((state) => state.runQuery);
  const stableParameters = useShallow((value) => value)(parameters);
  const sources = useRecordStore(useShallow((state) => selectSources(state.records)));
  const loadResult = useCallback(
    () => runQuery((connection) => query(connection, stableParameters)),
    [runQuery, query, stableParameters],
  );
  return useQueryOutcome(loadResult, sources);
}
