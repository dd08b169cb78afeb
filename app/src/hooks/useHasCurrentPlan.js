import { getWeekStart } from '@kilomile/domain';
import { useRecordList } from './useRecords.js';
import { useToday } from './useToday.js';

/** Returns whether this week or a later one is planned. */
export function useHasCurrentPlan() {
  const weekStart = getWeekStart(useToday());
  return useRecordList('week', ({ startDate }) => startDate >= weekStart).length > 0;
}
