import {
  DAYS_PER_WEEK,
  addDays,
  getRacePhase,
  getWeekEnd,
  getWeekStart,
  summarizeToday,
} from '@kilomile/domain';
import { useSessions, useWeek } from '../../hooks/usePlan.js';
import { useProfile, useRecordList } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useActivities } from '../activities/useActivities.js';
import { useHasRecoveryAhead } from '../race/useHasRecoveryAhead.js';

/** `sessions` run from last Sunday to the end of next week. `raceGoal` is null once it is over. */
export function useTodaySummary() {
  const today = useToday();
  const { raceGoal } = useProfile();
  const week = useWeek(today);
  const weeks = useRecordList('week');
  const sessions = useSessions(
    addDays(getWeekStart(today), -1),
    addDays(getWeekEnd(today), DAYS_PER_WEEK),
  );
  const activities = useActivities(addDays(today, -1), addDays(today, 1));
  const isRaceCurrent = useHasRecoveryAhead() || raceGoal?.date >= today;

  return {
    today,
    week,
    sessions,
    activities,
    raceGoal: isRaceCurrent && getRacePhase(raceGoal, today) ? raceGoal : null,
    ...summarizeToday({ weeks, sessions, today }),
  };
}
