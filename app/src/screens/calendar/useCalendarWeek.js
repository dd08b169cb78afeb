import {
  DAYS_PER_WEEK,
  addDays,
  applyRestPreferences,
  calculateCalendarTotals,
  getWeekEnd,
  listCalendarDays,
  listEffectiveSessions,
  listRecoveryWarnings,
} from '@kilomile/domain';
import { useLoadedDateRange } from '../../hooks/useLoadedDateRange.js';
import { useSessions, useWeek } from '../../hooks/usePlan.js';
import { useProfile, useRecordList, useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useRecoveryEntries } from '../activities/useActivities.js';

/** Selects the week from `startDate`. `nearbySessions` adds its neighbours and hard activities, for the recovery rules. */
export function useCalendarWeek(startDate) {
  const today = useToday();
  const profile = useProfile();
  const endDate = getWeekEnd(startDate);
  const fromDate = addDays(startDate, -DAYS_PER_WEEK);
  const toDate = addDays(endDate, DAYS_PER_WEEK);
  const isLoaded = useLoadedDateRange(fromDate, toDate);
  const week = useWeek(startDate);
  const preferences = useRecords((records) => records.exercisePreference);
  const sessions = useSessions(startDate, endDate).map((session) =>
    applyRestPreferences(session, preferences),
  );
  const nearbySessions = useRecoveryEntries(fromDate, toDate);

  // Only finished workouts, so that logging a set does not render the calendar again.
  const doneIds = new Set(sessions.filter(({ state }) => state === 'done').map(({ id }) => id));
  const setLogs = useRecordList('setLog', ({ sessionId }) => doneIds.has(sessionId));
  const runLogs = useRecordList('runLog', ({ id }) => doneIds.has(id));
  const activityLogs = useRecordList('activityLog', ({ id }) => doneIds.has(id));

  return {
    // Browsing loads one week ahead, so a week that already has sessions shows at once.
    isLoading: !isLoaded && sessions.length === 0,
    week,
    nearbySessions,
    hasTraining: listEffectiveSessions(sessions, today).length > 0,
    days: listCalendarDays({
      startDate,
      sessions,
      setLogs,
      runLogs,
      activityLogs,
      today,
      units: profile,
    }),
    totals: calculateCalendarTotals({ sessions, setLogs, runLogs, today }),
    warnings: listRecoveryWarnings(listEffectiveSessions(nearbySessions, today), startDate),
  };
}
