import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { selectRoadmapRecords } from '../sync/roadmapQueries.js';
import { useRecordStore, useSyncStore } from './AppContext.js';
import { useQueryOutcome } from './useQueryOutcome.js';

/** Reads the records of the roadmap's past weeks, which can be older than those in memory. */
export function useRoadmapHistory(fromDate) {
  const runQuery = useSyncStore((state) => state.runQuery);
  const reloadKey = useRecordStore(
    useShallow(({ records }) => [records.week, records.session, records.runLog]),
  );
  const loadRecords = useCallback(
    () => runQuery((connection) => selectRoadmapRecords(connection, fromDate)),
    [runQuery, fromDate],
  );
  return useQueryOutcome(loadRecords, reloadKey);
}
