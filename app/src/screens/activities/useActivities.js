import { listActivities, listHardActivityEntries } from '@kilomile/domain';
import { useMemo } from 'react';
import { useSessions } from '../../hooks/usePlan.js';
import { useRecordList } from '../../hooks/useRecords.js';

/** Returns the logged and planned activities from `fromDate` to `toDate` inclusive. */
export function useActivities(fromDate, toDate) {
  const activityPlans = useRecordList('activityPlan');
  const activityLogs = useRecordList('activityLog');
  return useMemo(
    () => listActivities({ activityPlans, activityLogs }, { fromDate, toDate }),
    [activityPlans, activityLogs, fromDate, toDate],
  );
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
