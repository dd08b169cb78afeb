import { useClockStore } from '../stores/AppContext.js';

export function useToday() {
  return useClockStore((state) => state.today);
}
