import { calculateStreak, listActiveDates } from '@kilomile/domain';
import { useCallback, useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { selectActiveDates } from '../sync/activeDateQueries.js';
import { useClockStore, useRecordStore, useSyncStore } from './AppContext.js';
import { findUsableCheckpoint } from './streakCheckpoint.js';
import { getFirstPreloadedDate } from './syncStore.js';
import { useQueryOutcome } from './useQueryOutcome.js';

function useCheckpoint(today) {
  return useRecordStore((state) => findUsableCheckpoint(state.localValues, today));
}

/** Returns the result of `calculateStreak` for recent days, or null until there is a checkpoint. */
export function useStreak() {
  const today = useClockStore((state) => state.today);
  const checkpoint = useCheckpoint(today);
  const records = useRecordStore(
    useShallow(({ records: { session, runLog, activityLog, meal, recoveryCheck } }) => ({
      session,
      runLog,
      activityLog,
      meal,
      recoveryCheck,
    })),
  );

  return useMemo(() => {
    if (!checkpoint) return null;
    const activeDates = listActiveDates(records, { fromDate: checkpoint.date, toDate: today });
    return calculateStreak({ activeDates, today, checkpoint });
  }, [checkpoint, records, today]);
}

/** Returns `readFullStreak()`, which resolves to the streak with the status of every past day. */
export function useReadFullStreak() {
  const today = useClockStore((state) => state.today);
  const runQuery = useSyncStore((state) => state.runQuery);

  return useCallback(
    async () => calculateStreak({ activeDates: await runQuery(selectActiveDates), today }),
    [runQuery, today],
  );
}

/** Returns the outcome of `readFullStreak`, which runs again whenever the recent streak changes. */
export function useStreakHistory() {
  return useQueryOutcome(useReadFullStreak(), useStreak());
}

/** Builds the first checkpoint, and moves it forward once a week. Mount it once. */
export function useStreakCheckpointUpdates() {
  const today = useClockStore((state) => state.today);
  const saveStreakCheckpoint = useSyncStore((state) => state.saveStreakCheckpoint);
  const hasCheckpoint = useCheckpoint(today) !== null;

  useEffect(() => {
    if (!hasCheckpoint) saveStreakCheckpoint(getFirstPreloadedDate(today));
  }, [hasCheckpoint, today, saveStreakCheckpoint]);
}
