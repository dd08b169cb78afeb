import { RECENT_MEAL_DAY_COUNT, addDays, hasItems } from '@kilomile/domain';
import { useRecordList } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';

/** Returns the unskipped meals with food from the last two weeks, today included. */
export function useRecentMeals() {
  const today = useToday();
  const firstDate = addDays(today, -RECENT_MEAL_DAY_COUNT);
  return useRecordList(
    'meal',
    (meal) => meal.date >= firstDate && meal.date <= today && hasItems(meal) && !meal.isSkipped,
  );
}
