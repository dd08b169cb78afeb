import { useCallback } from 'react';
import { useDispatchOperation } from './useDispatchOperation.js';
import { useToday } from './useToday.js';

/** Returns `updateProfile(changes)`, which takes effect today. */
export function useUpdateProfile() {
  const dispatchOperation = useDispatchOperation();
  const date = useToday();
  return useCallback(
    (changes) => dispatchOperation('updateProfile', { date, changes }),
    [dispatchOperation, date],
  );
}
