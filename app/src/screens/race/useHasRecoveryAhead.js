import { getWeekStart } from '@kilomile/domain';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';

/** Returns whether this week or the next recovers from a race. A skipped race has no recovery. */
export function useHasRecoveryAhead() {
  const weekStart = getWeekStart(useToday());
  return useRecords(({ week }) =>
    Object.values(week).some(
      ({ startDate, phase }) => startDate >= weekStart && phase === 'recovery',
    ),
  );
}
