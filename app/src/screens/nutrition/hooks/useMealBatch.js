import { summarizeBatch } from '@kilomile/domain';
import { useRecordList } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';

/** Returns the summary of the batch that `meal` is a portion of, with `isLeftover`, or else null. */
export function useMealBatch(meal) {
  const today = useToday();
  const meals = useRecordList('meal', ({ batch }) => Boolean(batch) && batch.id === meal.batch?.id);
  const batch = summarizeBatch({ meals, meal, today });
  return batch && { ...batch, isLeftover: batch.portions[0].meal.id !== meal.id };
}
