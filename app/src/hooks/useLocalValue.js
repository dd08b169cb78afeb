import { useCallback } from 'react';
import { useRecordStore, useSyncStore } from '../stores/AppContext.js';

/** Like `useState`, for a JSON value that survives a restart but never leaves this phone. */
export function useLocalValue(key) {
  const value = useRecordStore((state) => state.localValues[key] ?? null);
  const saveLocalValues = useSyncStore((state) => state.saveLocalValues);
  const saveValue = useCallback(
    (nextValue) => saveLocalValues({ [key]: nextValue }),
    [key, saveLocalValues],
  );
  return [value, saveValue];
}
