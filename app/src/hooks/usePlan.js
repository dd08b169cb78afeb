import {
  findCheckInWeek,
  getWeekStart,
  getWeekState,
  isCheckInDue,
  listSessions,
  sortSessions,
} from '@kilomile/domain';
import { useRecord, useRecordList, useRecords } from './useRecords.js';
import { useToday } from './useToday.js';

export function useHasPlan() {
  return useRecords((records) => Object.keys(records.week).length > 0);
}

/** Returns whether this week or a later one is planned. */
export function useHasCurrentPlan() {
  const weekStart = getWeekStart(useToday());
  return useRecordList('week', ({ startDate }) => startDate >= weekStart).length > 0;
}

/** Returns the plan's week that contains `date`, if there is one. */
export function useWeek(date) {
  return useRecord('week', getWeekStart(date));
}

/** Returns the sessions from `fromDate` to `toDate` inclusive, in date order. */
export function useSessions(fromDate, toDate) {
  return useRecords((records) =>
    sortSessions(listSessions(records).filter(({ date }) => date >= fromDate && date <= toDate)),
  );
}

/** Returns the `week` that a check-in would close (if any), and whether it `isDue`. */
export function useCheckInWeek() {
  const today = useToday();
  // Offline, the stored states lag behind the calendar.
  const weeks = useRecordList('week').map((storedWeek) => ({
    ...storedWeek,
    state: getWeekState(storedWeek, today),
  }));
  const week = findCheckInWeek(weeks);
  const sessions = useRecordList('session', (session) => session.weekId === week?.id);
  return { week, isDue: week !== undefined && isCheckInDue({ week, sessions, today }) };
}
