import { useLocalValue } from '../../hooks/useLocalValue.js';

/** Returns `[restTimer, saveRestTimer]`. The timer is null when no rest is running. */
export function useRestTimer() {
  return useLocalValue('restTimer');
}
