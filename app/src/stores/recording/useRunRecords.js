import { listRunRecords } from '@kilomile/domain';
import { useCallback, useMemo } from 'react';
import { selectEarlierRuns } from '../../sync/runQueries.js';
import { useSyncStore } from '../AppContext.js';
import { useQueryOutcome } from '../useQueryOutcome.js';

/** Returns `listRunRecords` for `runLog`, which is empty until the earlier runs are loaded. */
export function useRunRecords(runLog) {
  const { id, date, loggedAt } = runLog;
  const runQuery = useSyncStore((state) => state.runQuery);
  const loadEarlierRuns = useCallback(
    () => runQuery((connection) => selectEarlierRuns(connection, { id, date, loggedAt })),
    [id, date, loggedAt, runQuery],
  );
  const { result: earlierLogs } = useQueryOutcome(loadEarlierRuns);
  return useMemo(() => listRunRecords(runLog, earlierLogs ?? []), [runLog, earlierLogs]);
}
