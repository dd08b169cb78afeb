import {
  findCurrentSession,
  findSession,
  getWeekStart,
  listRecentRuns,
  listSessions,
  sortSessions,
  summarizeRunWeek,
} from '@kilomile/domain';
import { useProfile, useRecordList, useRecords } from '../../hooks/useRecords.js';
import { useRetainedToday } from '../../hooks/useRetainedToday.js';
import { getFirstPreloadedDate } from '../../stores/syncStore.js';
import { useRecordedSessionId } from '../recording/useIsRecording.js';

/** Returns the `run` with `sessionId` (or else the current one), and the `week` and runs below it. */
export function useRuns(sessionId) {
  const today = useRetainedToday();
  const { distanceUnit } = useProfile();
  const firstDate = getFirstPreloadedDate(today);
  const runLogs = useRecordList('runLog', ({ date }) => date >= firstDate);
  const runs = useRecords((records) =>
    sortSessions(
      listSessions(records).filter(({ kind, date }) => kind === 'run' && date >= firstDate),
    ),
  );
  const recordedSessionId = useRecordedSessionId();
  const run =
    useRecords((records) => findSession(records, sessionId ?? recordedSessionId)) ??
    findCurrentSession(runs, { today });

  // A run of an earlier week is followed by this week's runs, which lead back to the present.
  const startDate = getWeekStart(run && run.date > today ? run.date : today);
  const weekRuns = runs.filter(({ date }) => getWeekStart(date) === startDate);

  return {
    run,
    startDate,
    week: summarizeRunWeek(startDate, { runs: weekRuns, runLogs, today, distanceUnit }),
    otherWeekRuns: weekRuns.filter((weekRun) => weekRun !== run),
    recentRuns: listRecentRuns(runs, [run, ...weekRuns]),
  };
}
