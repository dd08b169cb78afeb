import {
  DAYS_PER_WEEK,
  addDays,
  getWeekStart,
  listMealsAndExtras,
  summarizeNutritionDay,
} from '@kilomile/domain';
import { useRecordList } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useRecordStore } from '../../../stores/AppContext.js';

/** Returns the summary of each of `dates`, which must lie in one week. */
export function useNutritionDays(dates) {
  const today = useToday();
  const weekStart = getWeekStart(dates[0]);
  const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
  const targetsList = useRecordList('targets');
  const weeks = useRecordList('week', ({ startDate }) => startDate === weekStart);
  const isInWeek = ({ date }) => date >= weekStart && date <= nextWeekStart;
  const training = {
    sessions: useRecordList('session', isInWeek),
    runLogs: useRecordList('runLog', isInWeek),
    activityLogs: useRecordList('activityLog', isInWeek),
    activityPlans: useRecordList('activityPlan'),
  };
  const mealsById = useRecordStore((state) => state.records.meal);
  return dates.map((date) =>
    summarizeNutritionDay({
      date,
      today,
      meals: listMealsAndExtras(mealsById, date),
      targetsList,
      weeks,
      ...training,
    }),
  );
}
