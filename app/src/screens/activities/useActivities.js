import { addSourceSport, listActivities, listHardActivityEntries } from '@kilomile/domain';
import { useMemo } from 'react';
import { useSessions } from '../../hooks/usePlan.js';
import { useRecordList, useRecords } from '../../hooks/useRecords.js';

/** Returns the logged and planned activities from `fromDate` to `toDate` inclusive. */
export function useActivities(fromDate, toDate) {
  const activityPlans = useRecordList('activityPlan');
  const storedLogs = useRecordList('activityLog');
  const linksById = useRecords((records) => records.healthLink);
  return useMemo(() => {
    const activityLogs = storedLogs.map((log) => addSourceSport(log, linksById));
    return listActivities({ activityPlans, activityLogs }, { fromDate, toDate });
  }, [activityPlans, storedLogs, linksById, fromDate, toDate]);
}

/** Returns the sessions and the hard activities of those dates: all that the recovery rules read. */
export function useRecoveryEntries(fromDate, toDate) {
  const sessions = useSessions(fromDate, toDate);
  const activities = useActivities(fromDate, toDate);
  return useMemo(
    () => [...sessions, ...listHardActivityEntries(activities)],
    [sessions, activities],
  );
}
