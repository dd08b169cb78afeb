import { DAYS_PER_WEEK, addDays } from '@kilomile/domain';
import { NoPlanCard } from '../../../components/index.js';
import { useWeek } from '../../../hooks/usePlan.js';
import { useToday } from '../../../hooks/useToday.js';

/** Offers a plan when neither this week nor the next has one. */
export function UpcomingPlanPrompt() {
  const today = useToday();
  const week = useWeek(today);
  const nextWeek = useWeek(addDays(today, DAYS_PER_WEEK));
  return week || nextWeek ? null : <NoPlanCard />;
}
