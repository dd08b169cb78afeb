import { getPlannedAerobicNouns } from '@kilomile/domain';
import { useWeek } from '../../hooks/usePlan.js';
import { useToday } from '../../hooks/useToday.js';

/** Returns the nouns for the runs or walks that this week would have with `answers`. */
export function usePlannedAerobicNouns(answers) {
  return getPlannedAerobicNouns(answers, useWeek(useToday()));
}
