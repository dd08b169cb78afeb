import { createMeal, getMealId } from '@kilomile/domain';
import { useRecord } from '../../../hooks/useRecords.js';

export function useMeal({ date, slot }) {
  return useRecord('meal', getMealId(date, slot)) ?? createMeal({ date, slot });
}
