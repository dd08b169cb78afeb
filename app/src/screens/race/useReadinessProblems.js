import { listReadinessProblems } from '@kilomile/domain';
import { useMemo } from 'react';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';

/** Returns why the athlete cannot get ready for `raceGoal`, which may be null. */
export function useReadinessProblems(raceGoal) {
  const today = useToday();
  const records = useRecords((allRecords) => allRecords);
  const { distance, date } = raceGoal ?? {};
  return useMemo(
    () => (date ? listReadinessProblems(records, { raceGoal: { distance, date }, today }) : []),
    [records, distance, date, today],
  );
}
