import { getExerciseLimits } from '@kilomile/domain';
import { useWeek } from '../../hooks/usePlan.js';
import { useProfile } from '../../hooks/useRecords.js';

/** Returns the `{ equipment, restrictedAreas }` of the week of `session`. */
export function useExerciseLimits(session) {
  return getExerciseLimits(useProfile(), useWeek(session.date));
}
