import {
  findCurrentRun,
  getWeekEnd,
  getWeekStart,
  listRecentRuns,
  sortSessions,
} from '@kilomile/domain';
import { useSessions } from '../../hooks/usePlan.js';
import { useRecord, useRecordList } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { getFirstPreloadedDate } from '../../stores/syncStore.js';

/** Returns the `run` with `sessionId` (or else the current one), and the runs to list below it. */
export function useRuns(sessionId) {
  const today = useToday();
  const firstDate = getFirstPreloadedDate(today);
  const runs = sortSessions(
    useRecordList('session', ({ kind, date }) => kind === 'run' && date >= firstDate),
  );
  const run = useRecord('session', sessionId) ?? findCurrentRun(runs, today);

  const startDate = getWeekStart(run?.date ?? today);
  const weekRuns = useSessions(startDate, getWeekEnd(startDate)).filter(
    ({ kind }) => kind === 'run',
  );

  return {
    run,
    isThisWeek: startDate === getWeekStart(today),
    otherWeekRuns: weekRuns.filter((weekRun) => weekRun !== run),
    recentRuns: listRecentRuns(runs, weekRuns),
  };
}
