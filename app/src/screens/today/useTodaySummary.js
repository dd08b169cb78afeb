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

  return {
    today,
    week,
    sessions,
    raceGoal: getRacePhase(raceGoal, today) ? raceGoal : null,
    ...summarizeToday({ weeks, sessions, today }),
  };
}
