import { listRunRecords } from '@kilomile/domain';
import { useMemo } from 'react';
import { selectEarlierRuns } from '../../sync/runQueries.js';
import { useHistoryQuery } from '../useHistoryQuery.js';

/** Returns `listRunRecords` for `runLog`, which is empty until the earlier runs are loaded. */
export function useRunRecords(runLog) {
  const { id, date, loggedAt } = runLog;
  const { result: earlierLogs } = useHistoryQuery(selectEarlierRuns, { id, date, loggedAt });
  return useMemo(() => listRunRecords(runLog, earlierLogs ?? []), [runLog, earlierLogs]);
}
