import { useMemo } from 'react';
import { useAuthStore } from '../../stores/AppContext.js';

/** Returns the `account` argument of the billing service. */
export function useBillingAccount() {
  const userId = useAuthStore((state) => state.credentials?.userId);
  const sendRequest = useAuthStore((state) => state.sendSyncedRequest);
  return useMemo(() => ({ userId, sendRequest }), [userId, sendRequest]);
}
