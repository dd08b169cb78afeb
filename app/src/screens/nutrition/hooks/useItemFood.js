import { convertPortionsToMetric, findItemFood } from '@kilomile/domain';
import { useProfile } from '../../../hooks/useRecords.js';
import { useRecordStore } from '../../../stores/AppContext.js';

/** Returns the catalog or custom food of `item`, with portions in the athlete's measures. */
export function useItemFood(item) {
  const { weightUnit } = useProfile();
  const customFoodsById = useRecordStore((state) => state.records.customFood);
  const food = findItemFood(item, customFoodsById);
  return food && weightUnit === 'kg' ? convertPortionsToMetric(food) : food;
}
