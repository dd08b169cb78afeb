import { findItemFood } from '@kilomile/domain';
import { useRecordStore } from '../../../stores/AppContext.js';

export function useItemFood(item) {
  return findItemFood(
    item,
    useRecordStore((state) => state.records.customFood),
  );
}
