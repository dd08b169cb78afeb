import { useMemo } from 'react';
import { useAuthStore, useSyncStore } from '../../stores/AppContext.js';

/** Returns the `account` argument of the billing service. */
export function useBillingAccount() {
  const userId = useAuthStore((state) => state.credentials?.userId);
  const sendRequestAfterQueue = useAuthStore((state) => state.sendRequestAfterQueue);
  const syncInBackground = useSyncStore((state) => state.syncInBackground);

  return useMemo(() => {
    // Purchases are also verified without a tap, so a failed download must not open the Error sheet.
    async function sendRequest(request) {
      const status = await sendRequestAfterQueue(request);
      await syncInBackground();
      return status;
    }
    return { userId, sendRequest };
  }, [userId, sendRequestAfterQueue, syncInBackground]);
}
