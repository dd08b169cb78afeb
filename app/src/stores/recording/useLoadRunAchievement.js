import { PROFILE_ID, createRunAchievement, listRunRecords } from '@kilomile/domain';
import { selectEarlierRuns } from '../../sync/runQueries.js';
import { useRecordStore, useSyncStore } from '../AppContext.js';

/** Returns `loadRunAchievement({ session, runLog })`, which resolves to the run's achievement with its records. */
export function useLoadRunAchievement() {
  const profile = useRecordStore((state) => state.records.profile[PROFILE_ID]);
  const runQuery = useSyncStore((state) => state.runQuery);

  return async function loadRunAchievement({ session, runLog }) {
    const earlierLogs = await runQuery((connection) => selectEarlierRuns(connection, runLog));
    const runRecords = listRunRecords(runLog, earlierLogs);
    return createRunAchievement({ session, runLog, runRecords }, profile);
  };
}
