import { startTransition, useOptimistic } from 'react';

/** Returns `[value, changeValue]`. A change shows before its save ends, so quick taps add up. */
export function useOptimisticValue(storedValue, saveValue) {
  const [value, setValue] = useOptimistic(storedValue);

  function changeValue(nextValue) {
    startTransition(async () => {
      setValue(nextValue);
      await saveValue(nextValue);
    });
  }
  return [value, changeValue];
}
