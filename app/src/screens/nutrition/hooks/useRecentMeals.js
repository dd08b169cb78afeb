import { addDays, hasItems } from '@kilomile/domain';
import { useRecordList } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';

const RECENT_DAY_COUNT = 14;

/** Returns the meals with food from the last two weeks, today included. */
export function useRecentMeals() {
  const today = useToday();
  const firstDate = addDays(today, -RECENT_DAY_COUNT);
  return useRecordList(
    'meal',
    (meal) => meal.date >= firstDate && meal.date <= today && hasItems(meal),
  );
}
