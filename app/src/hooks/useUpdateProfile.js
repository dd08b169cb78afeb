import { useCallback } from 'react';
import { useDispatchOperation } from './useDispatchOperation.js';
import { useToday } from './useToday.js';

/** Returns `updateProfile(changes, shownLists)`, which takes effect today. `shownLists` is optional. */
export function useUpdateProfile() {
  const dispatchOperation = useDispatchOperation();
  const date = useToday();
  return useCallback(
    (changes, shownLists) => dispatchOperation('updateProfile', { date, changes, shownLists }),
    [dispatchOperation, date],
  );
}
