import { useEffect, useState } from 'react';
import { useErrorStore, useSyncStore } from '../stores/AppContext.js';
import { getFirstPreloadedDate } from '../stores/syncStore.js';
import { useToday } from './useToday.js';

/** Brings older records of a date range into memory. Returns true once they are there. */
export function useLoadedDateRange(fromDate, toDate) {
  const loadDateRange = useSyncStore((state) => state.loadDateRange);
  const runBackgroundTask = useErrorStore((state) => state.runBackgroundTask);
  const isPreloaded = fromDate >= getFirstPreloadedDate(useToday());
  const [loadedRange, setLoadedRange] = useState(null);

  useEffect(() => {
    if (isPreloaded) return;
    const range = { fromDate, toDate };
    runBackgroundTask(async () => {
      await loadDateRange(range);
      setLoadedRange(range);
    });
  }, [fromDate, toDate, isPreloaded, loadDateRange, runBackgroundTask]);

  return isPreloaded || (loadedRange?.fromDate === fromDate && loadedRange.toDate === toDate);
}
