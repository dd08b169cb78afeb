import {
  calculateStreak,
  createRecordSet,
  createStreakCheckpoint,
  hasActivityChangedBefore,
  listActiveDates,
} from '@kilomile/domain';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { selectActiveDates } from '../sync/activeDateQueries.js';
import { useClockStore, useRecordStore, useStores, useSyncStore } from './AppContext.js';
import { getFirstPreloadedDate } from './syncStore.js';

// The local value `streakCheckpoint` summarises the days before the preloaded ones. A start or a
// tap therefore replays at most three weeks, from memory, however long the history is.

function useCheckpoint(today) {
  const checkpoint = useRecordStore((state) => state.localValues.streakCheckpoint);
  const isUsable =
    checkpoint && checkpoint.date >= getFirstPreloadedDate(today) && checkpoint.date <= today;
  return isUsable ? checkpoint : null;
}

/** Returns the result of `calculateStreak` for recent days, or null until there is a checkpoint. */
export function useStreak() {
  const today = useClockStore((state) => state.today);
  const checkpoint = useCheckpoint(today);
  const records = useRecordStore(
    useShallow(({ records: { session, meal, recoveryCheck } }) => ({
      session,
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

/** Rebuilds the checkpoint once a week, and when a day before it changes. Mount it once. */
export function useStreakCheckpointUpdates() {
  const { authStore, errorStore, recordStore, syncStore } = useStores();
  const today = useClockStore((state) => state.today);
  const checkpoint = useCheckpoint(today);
  const date = checkpoint?.date ?? getFirstPreloadedDate(today);

  async function rebuildCheckpoint() {
    const { runQuery, saveLocalValues } = syncStore.getState();
    try {
      const activeDates = await runQuery(selectActiveDates);
      if (!authStore.getState().credentials) return;
      await saveLocalValues({ streakCheckpoint: createStreakCheckpoint({ activeDates, date }) });
    } catch (error) {
      errorStore.getState().showError(error, { onRetry: rebuildCheckpoint });
    }
  }

  const rebuildIfStale = useEffectEvent((previousRecords, records) => {
    const isStale = !checkpoint || hasActivityChangedBefore(date, previousRecords, records);
    if (isStale && authStore.getState().credentials) rebuildCheckpoint();
  });

  useEffect(() => {
    // An older record that is already in memory may have come from a sync.
    rebuildIfStale(createRecordSet(), recordStore.getState().records);

    return recordStore.subscribe((state, previousState) => {
      // Every write replaces the queue. Loading older days into memory does not.
      if (state.pendingOperations !== previousState.pendingOperations)
        rebuildIfStale(previousState.records, state.records);
    });
  }, [recordStore, date]);
}
