import {
  describeFirstDish,
  describeFirstRuns,
  describeMainLift,
  previewFirstMenu,
  previewFirstWeek,
} from '@kilomile/domain';
import { useCustomExercises } from '../../hooks/useExercise.js';
import { useProjection } from '../../hooks/useProjection.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';

/** Each value is undefined while it is calculated. `lift` and `runs` are null for a week without any. */
export function useFirstWeekHighlights() {
  const today = useToday();
  const profile = useProfile();
  const customExercises = useCustomExercises();
  const firstWeek = useProjection(previewFirstWeek);
  const meals = useProjection(previewFirstMenu);

  return {
    firstWeek,
    lift: firstWeek && describeMainLift(firstWeek.sessions, { profile, customExercises }),
    runs: firstWeek && describeFirstRuns(firstWeek.sessions, profile),
    dish: meals && describeFirstDish(meals, today),
  };
}
