import { getExerciseLimits } from '@kilomile/domain';
import { useMemo } from 'react';
import { useWeek } from '../../hooks/usePlan.js';
import { useProfile } from '../../hooks/useRecords.js';

/** Returns the `{ equipment, restrictedAreas }` of the week of `date`. */
export function useExerciseLimits(date) {
  const profile = useProfile();
  const week = useWeek(date);
  return useMemo(() => getExerciseLimits(profile, week), [profile, week]);
}
