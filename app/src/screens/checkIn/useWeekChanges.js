import {
  DAYS_PER_WEEK,
  addDays,
  calculateWeekReview,
  createWeekAchievement,
  describeAdjustments,
  describePainWarning,
  getWeekEnd,
} from '@kilomile/domain';
import { useMemo } from 'react';
import { useCustomExercises } from '../../hooks/useExercise.js';
import { useLoadedDateRange } from '../../hooks/useLoadedDateRange.js';
import { useProfile, useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';

// The reviewed week, the week before it, and one more for sessions that were started early.
const HISTORY_DAY_COUNT = 3 * DAYS_PER_WEEK;

/** Returns the changes of the week `weekId`, and the review of the week before it if there is one. */
export function useWeekChanges(weekId) {
  const today = useToday();
  const profile = useProfile();
  const customExercises = useCustomExercises();
  const isLoaded = useLoadedDateRange(addDays(weekId, -HISTORY_DAY_COUNT), getWeekEnd(weekId));
  const records = useRecords((allRecords) => allRecords);

  const startDate = addDays(weekId, -DAYS_PER_WEEK);
  const week = records.week[weekId];
  const reviewedWeek = records.week[startDate];
  const checkIn = records.checkIn[startDate];
  const previousCheckIn = records.checkIn[addDays(startDate, -DAYS_PER_WEEK)];
  const adjustments = week?.adjustments ?? [];
  const hasReview = isLoaded && reviewedWeek !== undefined;
  const review = useMemo(
    () => (hasReview ? calculateWeekReview(records, { startDate, today }) : null),
    [hasReview, records, startDate, today],
  );

  return {
    isLoaded,
    week,
    reviewedWeek,
    review,
    checkIn,
    painWarning: checkIn && describePainWarning(checkIn, previousCheckIn),
    groups: describeAdjustments(adjustments, profile, customExercises),
    achievement:
      review &&
      createWeekAchievement({ week: reviewedWeek, review, adjustments, units: profile, today }),
  };
}
