import { useCallback } from 'react';
import { useSyncStore } from '../stores/AppContext.js';
import { getFirstPreloadedDate } from '../stores/syncStore.js';
import { useQueryOutcome, useReportedResult } from '../stores/useQueryOutcome.js';
import { useToday } from './useToday.js';

/** Brings older records of a date range into memory. Returns true once they are there. */
export function useLoadedDateRange(fromDate, toDate) {
  const loadDateRange = useSyncStore((state) => state.loadDateRange);
  const isPreloaded = fromDate >= getFirstPreloadedDate(useToday());
  const loadRange = useCallback(async () => {
    if (isPreloaded) return null;
    await loadDateRange({ fromDate, toDate });
    return { fromDate, toDate };
  }, [fromDate, toDate, isPreloaded, loadDateRange]);
  const loadedRange = useReportedResult(useQueryOutcome(loadRange));

  return isPreloaded || (loadedRange?.fromDate === fromDate && loadedRange.toDate === toDate);
}
